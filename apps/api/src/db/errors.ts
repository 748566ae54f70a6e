import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK = '40P01';
/** SQLSTATE classes: connection exception, insufficient resources, server shutdown. Then Node's socket errors. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
/** node-postgres reports these failures without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** Returns the driver's error. Drizzle's wrapper quotes the query's parameters, which must not be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    cause.constraint === constraintName
  );
}

function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getSqlState(error) === FOREIGN_KEY_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return getSqlState(error) === DEADLOCK;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? UNAVAILABLE_CODE_PATTERN.test(String(cause.code))
    : UNAVAILABLE_MESSAGE_PATTERN.test(cause.message);
}

export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof AggregateError) return cause.errors.map(describeError).join('; ');
  return cause instanceof Error ? cause.message : String(cause);
}
