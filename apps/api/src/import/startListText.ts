import type { SourceLine, ValidationCode } from '../schemas/imports.ts';
import { nameSchema } from '../schemas/operator.ts';
import { teamCodeSchema } from '../schemas/operatorRiders.ts';
import { type Columns, createColumnFinder, hasExtraCells, RIDER_LABELS, splitAtHeader } from './headers.ts';
import { createTeamKey, splitWords } from './nameWords.ts';
import { parseNationality } from './nationalities.ts';
import { parseBib } from './riderCells.ts';
import { getCell, getSourceLine, isHeading, readTable, type TableLine } from './table.ts';
import { checkLines, type ParsedRows, rejectTable } from './validation.ts';

const START_LIST_LABELS = {
  ...RIDER_LABELS,
  bib: [...RIDER_LABELS.bib, 'number', 'numero', 'num', 'no', 'nr', 'n'],
  nationality: ['nationality', 'nationalite', 'nat', 'nation', 'country', 'pays'],
};

type StartListColumns = Columns<keyof typeof START_LIST_LABELS>;

export interface StartLine extends SourceLine {
  bib: number;
  /** As pasted. Two name columns are joined as "Surname, Given name". */
  pastedName: string;
  teamName: string;
  teamCode: string | null;
  nationality: string | null;
}

/** Refuses U+FFFD, which shows that the text was decoded with the wrong character set. */
function isName(cell: string): boolean {
  return /^\(?\p{Letter}/u.test(cell) && !cell.includes('\uFFFD') && nameSchema.safeParse(cell).success;
}

/** Without a header, the team is the last of the text columns, after the name in one column or two. */
function inferColumns(lines: TableLine[]): StartListColumns {
  const takeColumn = createColumnFinder(lines);
  const bib = takeColumn(parseBib);
  const nationality = takeColumn(parseNationality);
  const teamCode = takeColumn((cell) => /^[A-Z0-9]{3}$/.test(cell) && parseBib(cell) === null);
  const [first, second, third] = [takeColumn(isName), takeColumn(isName), takeColumn(isName)];
  const textColumns =
    third === undefined ? { name: first, team: second } : { name: first, givenName: second, team: third };
  return { bib, nationality, teamCode, ...textColumns };
}

function readName(line: TableLine, { name, givenName }: StartListColumns, hasHeader: boolean): string {
  // Only a header tells which of two name columns is the surname.
  return [getCell(line, name), getCell(line, givenName)].filter(Boolean).join(hasHeader ? ', ' : ' ');
}

function readLine(
  line: TableLine,
  columns: StartListColumns,
  header: TableLine | undefined,
): StartLine | ValidationCode {
  if (hasExtraCells(line, header)) return 'extra_cells';
  const bib = parseBib(getCell(line, columns.bib));
  if (bib === null) return 'invalid_bib';
  const pastedName = readName(line, columns, header !== undefined);
  if (!isName(pastedName)) return 'invalid_name';
  const teamName = getCell(line, columns.team);
  if (createTeamKey(teamName) === '' || !nameSchema.safeParse(teamName).success) return 'invalid_team';

  const codeCell = getCell(line, columns.teamCode);
  const teamCode = teamCodeSchema.safeParse(codeCell).data ?? null;
  if (codeCell && teamCode === null) return 'invalid_team_code';
  const nationalityCell = getCell(line, columns.nationality);
  const nationality = parseNationality(nationalityCell);
  if (nationalityCell && nationality === null) return 'invalid_nationality';
  return { ...getSourceLine(line), bib, pastedName, teamName, teamCode, nationality };
}

/** Namesakes exist, so only a name that repeats within a team and a nationality is a duplicate. */
function createRiderKey({ pastedName, teamName, nationality }: StartLine): string {
  return [splitWords(pastedName).join(' '), createTeamKey(teamName), nationality].join('|');
}

export function parseStartListText(text: string): ParsedRows<StartLine> {
  const { header, titleLines, bodyLines, ...table } = splitAtHeader(readTable(text), START_LIST_LABELS);
  const dataLines = bodyLines.filter((line) => !isHeading(line));
  if (dataLines.length === 0) return rejectTable('no_rows');
  const inferredColumns = inferColumns(dataLines);
  // A bib column headed "#" has no label.
  const columns = header ? { bib: inferredColumns.bib, ...table.columns } : inferredColumns;
  if ([columns.bib, columns.name, columns.team].includes(undefined)) return rejectTable('columns_not_found');

  const riderKeys = new Set<string>();
  const checkedRows = checkLines(dataLines, (line, earlierRows: StartLine[]) => {
    const row = readLine(line, columns, header);
    if (typeof row === 'string') return row;
    if (earlierRows.some(({ bib }) => bib === row.bib)) return 'duplicate_bib';
    if (riderKeys.has(createRiderKey(row))) return 'duplicate_rider';
    riderKeys.add(createRiderKey(row));
    return row;
  });
  return { ...checkedRows, ignoredLines: [...titleLines, ...bodyLines.filter(isHeading)].map(getSourceLine) };
}
