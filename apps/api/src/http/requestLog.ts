import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { z } from 'zod';

const matchedRouteSchema = z.object({ path: z.string() });

/** Returns the matched pattern, such as `/stages/:id`. Unlike the URL, it holds no invite code or address. */
export function getRoutePattern(request: Request): string {
  return matchedRouteSchema.safeParse(request.route).data?.path ?? 'unmatched';
}

/** Logs one line per request, without its URL, headers or body, and returns its id in `X-Request-Id`. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, timing: { responseTime: number }) =>
      describeRequest(request, response, timing),
  });
}

function describeRequest(request: Request, response: Response, { responseTime }: { responseTime: number }) {
  return {
    method: request.method,
    route: getRoutePattern(request),
    status: response.statusCode,
    durationMs: responseTime,
  };
}
