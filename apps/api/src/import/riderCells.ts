import type { ResultStatus } from '../rules/enums.ts';
import type { Placing } from '../rules/results.ts';
import { foldText } from '../rules/text.ts';

const NON_FINISH_PATTERNS: [ResultStatus, RegExp][] = [
  ['dnf', /^(dnf|ab|abd|abandons?|did not finish)$/],
  ['dns', /^(dns|np|non[ -]partante?s?|did not start)$/],
  ['otl', /^(otl|hd|hors[ -]delais?)$/],
  ['dsq', /^(dsq|dq|disqualified|disqualifiee?s?)$/],
];

/** Spreadsheets export integers as "12.0" when their column has gaps. */
const BIB_PATTERN = /^#?(\d{1,3})([.,]0+)?$/;
const POSITION_PATTERN = /^[=#]?(\d{1,3})([.,]0+|[.)=°]|st|nd|rd|th|er|re|ere|e|eme)?$/;

export function parseBib(cell: string): number | null {
  return Number(BIB_PATTERN.exec(cell)?.[1]) || null;
}

export function parseNonFinish(cell: string): Placing | null {
  const text = foldText(cell)
    .replace(/[.:()]/g, '')
    .trim();
  const [status] = NON_FINISH_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  return status ? { position: null, status } : null;
}

/** Reads "3", "3.", "3e", "3rd", or a non-finish such as "DNF" or "AB". */
export function parsePlacing(cell: string): Placing | null {
  const position = Number(POSITION_PATTERN.exec(foldText(cell))?.[1]);
  return position > 0 ? { position, status: 'finished' } : parseNonFinish(cell);
}
