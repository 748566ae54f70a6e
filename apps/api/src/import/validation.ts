import { RequestError } from '../errors/requestError.ts';
import type { SourceLine, ValidationCode, ValidationError } from '../schemas/imports.ts';
import { createTextError, getSourceLine } from './table.ts';

const MAX_QUOTED_ERROR_COUNT = 10;

export interface CheckedRows<Row> {
  rows: Row[];
  validationErrors: ValidationError[];
}

export interface ParsedRows<Row> extends CheckedRows<Row> {
  ignoredLines: SourceLine[];
}

/** Runs `checkLine`, which returns a row or the code of what is wrong, on each line in order. */
export function checkLines<Line extends SourceLine, Row extends object>(
  lines: Line[],
  checkLine: (line: Line, earlierRows: Row[]) => Row | ValidationCode,
): CheckedRows<Row> {
  const rows: Row[] = [];
  const validationErrors: ValidationError[] = [];
  for (const line of lines) {
    const outcome = checkLine(line, rows);
    if (typeof outcome === 'string') validationErrors.push({ ...getSourceLine(line), code: outcome });
    else rows.push(outcome);
  }
  return { rows, validationErrors };
}

export function rejectTable(code: 'no_rows' | 'columns_not_found'): ParsedRows<never> {
  return { rows: [], validationErrors: [createTextError(code)], ignoredLines: [] };
}

export function mergeErrors(...errorLists: ValidationError[][]): ValidationError[] {
  return errorLists.flat().sort((a, b) => a.lineNumber - b.lineNumber);
}

export function requireValidRows(validationErrors: ValidationError[]): void {
  if (validationErrors.length === 0) return;
  const summary = validationErrors
    .slice(0, MAX_QUOTED_ERROR_COUNT)
    .map(({ lineNumber, code }) => `line ${lineNumber}: ${code}`)
    .join('; ');
  throw new RequestError('invalid_rows', `Invalid lines (${validationErrors.length}): ${summary}`, {
    validationErrors,
  });
}
