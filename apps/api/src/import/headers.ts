import { foldText } from '../rules/text.ts';
import { countFilledCells, findMaximum, getCell, isMajority, listColumns, type TableLine } from './table.ts';

const MAX_TITLE_LINE_COUNT = 10;

/** The headers of each field, best first, in lower case and without accents or punctuation. */
type Labels<Field extends string> = Record<Field, string[]>;

export type Columns<Field extends string> = Partial<Record<Field, number>>;

export interface Table<Field extends string> {
  header: TableLine | undefined;
  columns: Columns<Field>;
  titleLines: TableLine[];
  bodyLines: TableLine[];
}

// prettier-ignore
export const RIDER_LABELS = {
  bib: ['bib', 'bib no', 'bib number', 'dossard', 'dos', 'doss', 'n dossard', 'n de dossard', 'rider no', 'rider number', 'start number'],
  name: ['last name', 'lastname', 'surname', 'family name', 'nom de famille', 'rider', 'rider name', 'riders', 'coureur', 'coureuse', 'coureurs', 'coureuses', 'nom du coureur', 'name', 'full name', 'nom', 'nom prenom', 'prenom nom', 'cyclist', 'cycliste', 'renner', 'corridore', 'corredor', 'fahrer'],
  givenName: ['first name', 'firstname', 'given name', 'prenom'],
  team: ['team', 'team name', 'teams', 'equipe', 'equipes', 'nom de l equipe', 'formation'],
  teamCode: ['team code', 'teamcode', 'code equipe', 'code', 'sigle'],
};

function normalizeLabel(cell: string): string {
  return foldText(cell)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function findLabelledColumns<Field extends string>(line: TableLine, labels: Labels<Field>): Columns<Field> {
  const cellLabels = line.cells.map(normalizeLabel);
  const columns: Columns<Field> = {};
  for (const field in labels) {
    const label = labels[field].find((candidate) => cellLabels.includes(candidate));
    if (label !== undefined) columns[field] = cellLabels.indexOf(label);
  }
  return columns;
}

/** Finds the header, if there is one, and the columns that it names. A repeated header is left out of the body. */
export function splitAtHeader<Field extends string>(lines: TableLine[], labels: Labels<Field>): Table<Field> {
  const minCellCount = isMajority(lines, (line) => countFilledCells(line) === 1) ? 1 : 2;
  const candidates = lines
    .slice(0, MAX_TITLE_LINE_COUNT + 1)
    .filter((line) => countFilledCells(line) >= minCellCount && !line.cells.some((cell) => /^\d/.test(cell)));
  const header = findMaximum(candidates, (line) => Object.keys(findLabelledColumns(line, labels)).length);
  if (!header) return { header, columns: {}, titleLines: [], bodyLines: lines };

  const headerIndex = lines.indexOf(header);
  return {
    header,
    columns: findLabelledColumns(header, labels),
    titleLines: lines.slice(0, headerIndex),
    bodyLines: lines.slice(headerIndex + 1).filter(({ text }) => text !== header.text),
  };
}

/** True when an unquoted separator inside a value has shifted the cells of `line`. */
export function hasExtraCells(line: TableLine, header: TableLine | undefined): boolean {
  return header !== undefined && line.cells.slice(header.cells.length).some(Boolean);
}

/** Returns a function that takes the first free column where `parseCell` accepts most cells. */
export function createColumnFinder(
  lines: TableLine[],
): (parseCell: (cell: string) => unknown) => number | undefined {
  const freeColumns = new Set(listColumns(lines));
  return (parseCell) => {
    const column = [...freeColumns].find((index) =>
      isMajority(lines, (line) => Boolean(parseCell(getCell(line, index)))),
    );
    if (column !== undefined) freeColumns.delete(column);
    return column;
  };
}
