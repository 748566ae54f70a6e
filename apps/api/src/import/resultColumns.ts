import { type Columns, RIDER_LABELS, type Table } from './headers.ts';
import { matchRiders, matchTeams, type Participants } from './matching.ts';
import { parseBib, parsePlacing } from './riderCells.ts';
import { findMaximum, getCell, isMajority, listColumns, type TableLine } from './table.ts';

const SAMPLE_LINE_COUNT = 30;
const FULL_NAME_PATTERN = /^\p{Letter}\D* \p{Lu}/u;

// "No" and "#" head positions on some sites and bibs on others, so the cells decide.
// prettier-ignore
export const RESULT_LABELS = {
  ...RIDER_LABELS,
  position: ['position', 'pos', 'rank', 'rnk', 'rang', 'rg', 'place', 'pl', 'classement', 'clt', 'ranking'],
};

type ResultField = keyof typeof RESULT_LABELS;
export type ResultColumns = Columns<ResultField>;

/** A column of numbers without a known header. */
interface NumberColumn {
  column: number;
  cells: string[];
  numbers: number[];
  precedesName: boolean;
  /** The fraction of its numbers that are the bib of the rider named on their line. */
  bibMatchRatio: number;
}

function scoreNameColumns(lines: TableLine[], columns: number[], { entrants }: Participants): number {
  return lines
    .map((line) => matchRiders(getCell(line, ...columns), entrants))
    .reduce((score, { riders, level }) => score + (riders.length === 1 ? level : 0), 0);
}

/** Finds the names in one column or, where that fits better, in two neighbouring ones. */
function findNameColumns(
  lines: TableLine[],
  freeColumns: number[],
  participants: Participants,
): ResultColumns {
  const candidates = [
    ...freeColumns.map((column) => [column]),
    ...freeColumns.filter((column) => freeColumns.includes(column + 1)).map((column) => [column, column + 1]),
  ];
  const columns =
    findMaximum(candidates, (candidate) => scoreNameColumns(lines, candidate, participants)) ?? [];
  return { givenName: columns.at(-2), name: columns.at(-1) };
}

function findTeamColumn(
  lines: TableLine[],
  freeColumns: number[],
  { teams }: Participants,
): number | undefined {
  return findMaximum(
    freeColumns,
    (column) =>
      lines
        .map((line) => getCell(line, column))
        .filter((cell) => parsePlacing(cell) === null && matchTeams(cell, teams).length === 1).length,
  );
}

/** Names that match nobody must be reported: without them, another race's result would read as bibs or teams. */
function findUnknownNameColumn(lines: TableLine[], freeColumns: number[]): number | undefined {
  return freeColumns.find((column) => {
    const names = lines.map((line) => getCell(line, column)).filter((cell) => FULL_NAME_PATTERN.test(cell));
    return new Set(names).size > lines.length / 2;
  });
}

function listFreeColumns(lines: TableLine[], columns: ResultColumns): number[] {
  return listColumns(lines).filter((column) => !Object.values(columns).includes(column));
}

function listNumberColumns(
  lines: TableLine[],
  columns: ResultColumns,
  { entrants }: Participants,
): NumberColumn[] {
  const namedLines = lines.map((line) => ({
    line,
    riders: matchRiders(getCell(line, columns.givenName, columns.name), entrants).riders,
  }));
  const riderLines = namedLines.filter(({ riders }) => riders.length > 0);
  const dataLines =
    riderLines.length > 0 ? riderLines : namedLines.filter(({ line }) => line.cells.some(parsePlacing));

  return listFreeColumns(lines, columns).flatMap((column) => {
    const cells = dataLines.map(({ line }) => getCell(line, column));
    if (cells[0] === '0' || !isMajority(cells, (cell) => parsePlacing(cell) !== null)) return [];
    const numbers = cells.flatMap((cell) => parsePlacing(cell)?.position ?? []);
    const bibMatchCount = dataLines.filter(({ line, riders }) =>
      riders.some(({ bib }) => bib === parseBib(getCell(line, column))),
    ).length;
    return {
      column,
      cells,
      numbers,
      precedesName: column < (columns.name ?? columns.bib ?? columns.team ?? Infinity),
      bibMatchRatio: bibMatchCount / cells.length,
    };
  });
}

function isAscending(numbers: number[]): boolean {
  return numbers.every((number, index) => number >= (numbers[index - 1] ?? 0));
}

function isPositionColumn(
  { cells, numbers, precedesName, bibMatchRatio }: NumberColumn,
  hasHeader: boolean,
): boolean {
  const hasRankNotation = cells.some((cell) => parsePlacing(cell) !== null && parseBib(cell) === null);
  if (hasRankNotation && precedesName) return true;
  // Such as a column that repeats the stage number.
  if (numbers.length > 2 && new Set(numbers).size === 1) return false;
  if (numbers[0] === 1 && isAscending(numbers)) return precedesName || !hasHeader;
  if (!precedesName || bibMatchRatio > 0.5) return false;
  return isAscending(numbers) || (!hasHeader && Math.max(...numbers) <= numbers.length);
}

/** Without a header, distinct numbers in no order are bibs even if they contradict the names, as in another edition. */
function isBibColumn({ numbers, bibMatchRatio }: NumberColumn, hasHeader: boolean): boolean {
  if (bibMatchRatio >= 0.5) return true;
  const isSorted = isAscending(numbers) || isAscending(numbers.toReversed());
  return !hasHeader && !isSorted && new Set(numbers).size === numbers.length;
}

function findNumberColumns(
  candidates: NumberColumn[],
  columns: ResultColumns,
  hasHeader: boolean,
): ResultColumns {
  const needsBibs = [columns.name, columns.bib, columns.team, columns.teamCode].every(
    (column) => column === undefined,
  );
  const positionCandidates = needsBibs ? candidates.slice(0, -1) : candidates;
  const position =
    columns.position ??
    positionCandidates.find((candidate) => isPositionColumn(candidate, hasHeader))?.column;
  const otherCandidates = candidates.filter(({ column }) => column !== position);
  if (needsBibs)
    return { position, bib: otherCandidates.length === 1 ? otherCandidates[0]?.column : undefined };

  const [bibCandidate] = otherCandidates
    .filter((candidate) => columns.name !== undefined && isBibColumn(candidate, hasHeader))
    .sort((a, b) => b.bibMatchRatio - a.bibMatchRatio);
  return { position, bib: columns.bib ?? bibCandidate?.column };
}

/** Completes the columns that the header names with those that the cells reveal. */
export function findResultColumns(table: Table<ResultField>, participants: Participants): ResultColumns {
  const lines = table.bodyLines.slice(0, SAMPLE_LINE_COUNT);
  const columns = { ...table.columns };
  if (columns.name === undefined) {
    Object.assign(columns, findNameColumns(lines, listFreeColumns(lines, columns), participants));
  }
  columns.team ??= findTeamColumn(lines, listFreeColumns(lines, columns), participants);
  columns.name ??= findUnknownNameColumn(lines, listFreeColumns(lines, columns));
  const numberColumns = listNumberColumns(table.bodyLines, columns, participants);
  return { ...columns, ...findNumberColumns(numberColumns, columns, table.header !== undefined) };
}
