import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable, isDeadlock, isForeignKeyViolation } from '../db/errors.ts';
import { ERROR_STATUSES, RateLimitError, RequestError } from '../errors/requestError.ts';

/** What Express and its body parsers throw for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

export function convertToRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError?.limit !== undefined) {
    return new RequestError('payload_too_large', `The request body exceeds ${clientError.limit} bytes`);
  }
  if (clientError) return new RequestError('invalid_request', clientError.message);
  if (isForeignKeyViolation(error))
    return new RequestError('not_found', 'A record that the request refers to was deleted while it ran');
  if (isDeadlock(error))
    return new RequestError('service_unavailable', 'The request deadlocked with another; send it again');
  if (isDatabaseUnavailable(error))
    return new RequestError('service_unavailable', 'The database is unreachable');
  return new RequestError('internal_error', 'Unexpected server error');
}

export function rejectUnknownRoute(request: Request): never {
  throw new RequestError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const requestError = convertToRequestError(error);
    const { code, message, details } = requestError;
    const status = ERROR_STATUSES[code];
    if (status >= 500) logger.error({ err: error, reqId: request.id }, 'Request failed');
    if (requestError instanceof RateLimitError)
      response.set('Retry-After', String(requestError.retryAfterSeconds));
    response.status(status).json({ error: { code, message, details } });
  };
}
