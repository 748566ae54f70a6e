import Papa from 'papaparse';
import { RequestError } from '../errors/requestError.ts';
import { MAX_ROW_COUNT } from '../rules/constants.ts';
import type { SourceLine, ValidationError } from '../schemas/imports.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Both bound the work of finding columns and matching names. No valid cell comes near the length. */
const MAX_COLUMN_COUNT = 60;
const MAX_CELL_LENGTH = 300;

export interface TableLine extends SourceLine {
  cells: string[];
}

/** Each line votes, because Papa Parse guesses from the first lines alone, which may be titles. */
function findDelimiter(lines: string[]): string {
  const votes = lines
    .map((line) => Papa.parse(line, { delimitersToGuess: DELIMITERS }))
    .filter(({ errors }) => errors.every(({ code }) => code !== 'UndetectableDelimiter'))
    .map(({ meta }) => meta.delimiter);
  return findMaximum(DELIMITERS, (delimiter) => votes.filter((vote) => vote === delimiter).length) ?? '\t';
}

function parseRecords(lines: string[], delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  if (errors.length === 0) return data;
  // An unbalanced quote must not swallow the lines that follow it.
  return lines.map((line) => Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
}

/** Removes Markdown links and emphasis, line breaks, invisible characters and the dash of an empty cell. */
function cleanCell(cell: string): string {
  return cell
    .replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/\*\*|[\p{Format}\p{Surrogate}]/gu, '')
    .replace(/(<br ?\/?>|[\s\p{Control}])+/giu, ' ')
    .trim()
    .replace(/^"(.*)"$/, '$1')
    .replace(/^[-–—]$/, '')
    .normalize('NFC')
    .slice(0, MAX_CELL_LENGTH);
}

/** Splits pasted text into cells. Lines without a letter or a digit are left out, but keep their number. */
export function readTable(text: string): TableLine[] {
  const textLines = text.split(/\r\n|\r|\n/);
  const filledLines = textLines.filter(hasContent);
  const rowCount = filledLines.length - 1;
  if (rowCount > MAX_ROW_COUNT) {
    throw new RequestError('payload_too_large', `csv has ${rowCount} rows; the limit is ${MAX_ROW_COUNT}`);
  }

  const delimiter = findDelimiter(filledLines);
  const lines: TableLine[] = [];
  let lineNumber = 1;
  for (const record of parseRecords(textLines, delimiter)) {
    const rawCells = record.slice(0, MAX_COLUMN_COUNT);
    const cells = (delimiter === '|' ? joinEscapedPipes(rawCells) : rawCells).map(cleanCell);
    if (cells.some(hasContent)) lines.push({ lineNumber, text: cells.filter(Boolean).join(' · '), cells });
    lineNumber += record.join('').split('\n').length;
  }
  return lines;
}

/** Markdown writes a pipe inside a cell as `\|`. */
function joinEscapedPipes(cells: string[]): string[] {
  const joinedCells: string[] = [];
  for (const cell of cells) {
    const previousCell = joinedCells.at(-1);
    if (previousCell?.endsWith('\\')) joinedCells.splice(-1, 1, `${previousCell.slice(0, -1)}|${cell}`);
    else joinedCells.push(cell);
  }
  return joinedCells;
}

function hasContent(text: string): boolean {
  return /[\p{Letter}\d]/u.test(text);
}

/** Joins the cells of `line` at `columns`, skipping the columns that the table lacks. */
export function getCell(line: TableLine, ...columns: (number | undefined)[]): string {
  return columns
    .map((column) => (column === undefined ? '' : line.cells[column]))
    .filter(Boolean)
    .join(' ');
}

export function getSourceLine({ lineNumber, text }: SourceLine): SourceLine {
  return { lineNumber, text };
}

/** Returns an error that concerns the whole text. */
export function createTextError(code: 'no_rows' | 'columns_not_found'): ValidationError {
  return { lineNumber: 1, text: '', code };
}

export function countFilledCells({ cells }: TableLine): number {
  return cells.filter(Boolean).length;
}

/** A heading or a note has one cell. So has a row with another separator, but it starts with its number. */
export function isHeading(line: TableLine): boolean {
  return countFilledCells(line) === 1 && !/^\d{1,3}\b/.test(line.text);
}

export function listColumns(lines: TableLine[]): number[] {
  const columnCount = Math.max(0, ...lines.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, column) => column);
}

export function isMajority<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

/** Returns the first of the items with the highest score, unless no score is positive. */
export function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? items[scores.indexOf(maxScore)] : undefined;
}
