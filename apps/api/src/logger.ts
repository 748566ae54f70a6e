import { type DestinationStream, type Logger, pino } from 'pino';
import { describeError, unwrapQueryError } from './db/errors.ts';

/** Keeps the type, message and stack. Other properties can hold request bodies, row values or credentials. */
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  const message = describeError(cause);
  return cause instanceof Error ? { type: cause.name, message, stack: cause.stack } : { message };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
