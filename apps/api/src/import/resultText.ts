import type { Placing } from '../rules/results.ts';
import { foldText } from '../rules/text.ts';
import type { SourceLine } from '../schemas/imports.ts';
import { splitAtHeader } from './headers.ts';
import {
  matchRiders,
  matchTeams,
  type Participants,
  removeTeamSuffix,
  suggestSelections,
  trimNameSuffix,
} from './matching.ts';
import { isParticle } from './nameWords.ts';
import { findResultColumns, RESULT_LABELS, type ResultColumns } from './resultColumns.ts';
import { parseBib, parseNonFinish, parsePlacing } from './riderCells.ts';
import { countFilledCells, getCell, getSourceLine, isMajority, readTable, type TableLine } from './table.ts';

/** A line of an article: a rank, an optional bib, then the name and whatever follows it. */
const ARTICLE_LINE_PATTERN = /^(\d+\.|\S+ )(?: ?[-–:])? ?(?:(#?\d+) )?([\p{Letter}(].*)$/u;
/** A comment sign, brackets, a label and a colon, or a word of race reports. */
const REMARK_PATTERN =
  /^#|^\(.*\)$|^\p{Letter}+ ?:|\b(stage|etape|results?|resultats?|classement|peloton|groupe?|gruppetto)\b/u;
const MIN_SENTENCE_WORD_COUNT = 3;
const MAX_NAME_WORD_COUNT = 5;

/** One line of a result in any input form, before its rider or team is known. A missing cell is empty. */
export interface ResultLine extends SourceLine {
  placing: Placing | null;
  selectionId?: string;
  bib?: string;
  name?: string;
  team?: string;
  /** A title or a remark, which takes no position. */
  isNote?: boolean;
}

export interface ParsedResult {
  lines: ResultLine[];
  usesRowOrder: boolean;
  isTeamRanking: boolean;
}

function splitArticleLine(text: string): [rank: string, bib: string, name: string] | null {
  const [, rank = '', bib = '', name = ''] = ARTICLE_LINE_PATTERN.exec(text) ?? [];
  return parsePlacing(rank.trim()) ? [rank.trim(), bib, name] : null;
}

/** Gives the rank and the bib their own cells in a list such as "1. Léa Roux (FRA)". */
function splitArticleLines(lines: TableLine[]): TableLine[] {
  const articleLineCount = lines.filter((line) => splitArticleLine(getCell(line, 0))).length;
  if (articleLineCount < lines.length / 2) return lines;
  return lines.map((line) => {
    const [firstCell = '', ...otherCells] = line.cells;
    return { ...line, cells: [...(splitArticleLine(firstCell) ?? ['', '', firstCell]), ...otherCells] };
  });
}

/** A non-finish counts wherever the line states it: as the rank, in a status or time cell, or after the name. */
function readLine(line: TableLine, columns: ResultColumns): ResultLine {
  const team = getCell(line, columns.team);
  const nameCell = getCell(line, columns.givenName, columns.name);
  const nameWords = removeTeamSuffix(nameCell.split(' '), team.split(' '));
  const nonFinish = [...line.cells, ...nameWords].map(parseNonFinish).find(Boolean);
  return {
    ...getSourceLine(line),
    placing: nonFinish ?? parsePlacing(getCell(line, columns.position)),
    bib: getCell(line, columns.bib),
    name: nameWords.filter((word) => !parseNonFinish(word)).join(' '),
    team: team || getCell(line, columns.teamCode),
  };
}

function matchesParticipant(
  text: string,
  isTeamRanking: boolean,
  { entrants, teams }: Participants,
): boolean {
  return (isTeamRanking ? matchTeams(text, teams) : matchRiders(text, entrants).riders).length > 0;
}

/** Text that may be an unknown or misspelt name is no remark: skipping it would shift every later position. */
function isRemark(text: string, { entrants, teams }: Participants): boolean {
  const words = trimNameSuffix(text)
    .split(' ')
    .filter((word) => /\p{Letter}/u.test(word) && !isParticle(word));
  if (REMARK_PATTERN.test(foldText(text))) return true;
  const lowerCaseCount = words.filter((word) => /^\p{Ll}/u.test(word)).length;
  if (words.length < MIN_SENTENCE_WORD_COUNT || lowerCaseCount < words.length / 2) return false;
  const selections = [...entrants.map(({ rider }) => rider), ...teams];
  return words.length > MAX_NAME_WORD_COUNT || suggestSelections(text, selections).length === 0;
}

function isNote(
  tableLine: TableLine,
  columns: ResultColumns,
  isTeamRanking: boolean,
  participants: Participants,
): boolean {
  const { text, placing, bib = '', name = '', team = '' } = readLine(tableLine, columns);
  if (parseBib(bib) !== null) return false;
  const isSingleCell = countFilledCells(tableLine) === 1;
  if (placing && !isSingleCell) return false;

  // A row with another separator than the rest is one cell, and must be reported rather than skipped.
  const subject = (isTeamRanking ? team : name) || text.replace(/^[^\p{Letter}]+|[,;\t].*$/gu, '');
  if (matchesParticipant(subject, isTeamRanking, participants)) return false;
  if (columns.position !== undefined) return true;
  return (
    parseNonFinish(text) !== null ||
    [isSingleCell ? text : subject, bib].some((cell) => isRemark(cell, participants))
  );
}

/** A header in another language names no rider, and has a word above a column of numbers. */
function isUnknownHeader(
  line: TableLine,
  lines: TableLine[],
  columns: ResultColumns,
  { entrants }: Participants,
): boolean {
  const { text, placing, name = '' } = readLine(line, columns);
  if (line !== lines[0] || placing || /\d/.test(text) || matchRiders(name, entrants).riders.length > 0)
    return false;
  return line.cells.some(
    (cell, column) => cell && isMajority(lines, (row) => /^\d+$/.test(getCell(row, column))),
  );
}

/** Applies a heading such as "DNF" or "Abandons" to the lines below it that state no placing. */
function applyStatusHeadings(lines: ResultLine[]): ResultLine[] {
  let headingPlacing: Placing | null = null;
  return lines.map((line) => {
    if (line.placing) headingPlacing = parseNonFinish(line.text);
    return { ...line, placing: line.placing ?? headingPlacing };
  });
}

/** Reads a pasted result. Returns null when no column identifies riders or teams. */
export function parseResultText(text: string, participants: Participants): ParsedResult | null {
  const tableLines = splitArticleLines(readTable(text));
  const table = splitAtHeader(tableLines, RESULT_LABELS);
  const columns = findResultColumns(table, participants);
  const { position, ...identifyingColumns } = columns;
  if (table.bodyLines.length > 0 && !Object.values(identifyingColumns).some(Number.isInteger)) return null;

  const isTeamRanking = isMajority(
    table.bodyLines
      .map((line) => readLine(line, columns))
      .filter(({ bib, name, team }) => bib || name || team),
    ({ bib, name }) => !bib && !name,
  );
  const titleLines = table.titleLines.map((line) => ({
    ...getSourceLine(line),
    placing: null,
    isNote: true,
  }));
  const bodyLines = table.bodyLines.map((line) => ({
    ...readLine(line, columns),
    isNote:
      isNote(line, columns, isTeamRanking, participants) ||
      isUnknownHeader(line, tableLines, columns, participants),
  }));
  return {
    lines: [...titleLines, ...applyStatusHeadings(bodyLines)],
    usesRowOrder: position === undefined,
    isTeamRanking,
  };
}
