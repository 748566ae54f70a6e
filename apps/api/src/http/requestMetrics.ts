import type { NextFunction, Request, Response } from 'express';
import { requestDuration } from '../metrics.ts';
import { getRoutePattern } from './requestLog.ts';

export function measureRequest(request: Request, response: Response, next: NextFunction): void {
  const stopTimer = requestDuration.startTimer();
  response.on('finish', () => {
    stopTimer({ method: request.method, route: getRoutePattern(request), status: response.statusCode });
  });
  next();
}
