import { ACCOUNT_ERROR_STATUSES } from './accountCodes.ts';
import { CHAT_ERROR_STATUSES } from './chatCodes.ts';
import { COMMON_ERROR_STATUSES } from './commonCodes.ts';
import { LEAGUE_ERROR_STATUSES } from './leagueCodes.ts';
import { OPERATOR_ERROR_STATUSES } from './operatorCodes.ts';
import { PICK_ERROR_STATUSES } from './pickCodes.ts';

/** The HTTP status of every error code. */
export const ERROR_STATUSES = {
  ...COMMON_ERROR_STATUSES,
  ...ACCOUNT_ERROR_STATUSES,
  ...PICK_ERROR_STATUSES,
  ...LEAGUE_ERROR_STATUSES,
  ...CHAT_ERROR_STATUSES,
  ...OPERATOR_ERROR_STATUSES,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** A refusal that the client receives as `{ error: { code, message, details } }`. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export class RateLimitError extends RequestError {
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterMs: number) {
    const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
    super('rate_limited', message, { retryAfterSeconds });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns the first of `rows`, or refuses with `not_found`. `description` is, for example, `Stage ${id}`. */
export function requireRow<Row>(rows: Row[], description: string): Row {
  const [row] = rows;
  if (row === undefined) throw new RequestError('not_found', `${description} does not exist`);
  return row;
}
