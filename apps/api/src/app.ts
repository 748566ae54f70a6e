import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { handleError, rejectUnknownRoute } from './http/errorHandler.ts';
import { logRequests } from './http/requestLog.ts';
import { measureRequest } from './http/requestMetrics.ts';
import { createRouter } from './http/router.ts';
import { createPageRouter } from './pages/router.ts';
import { routes } from './routes/index.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(logRequests(dependencies.logger));
  app.use(measureRequest);
  app.use(helmet());
  app.use(createRouter(dependencies, routes));
  app.use(createPageRouter(dependencies));
  app.use(rejectUnknownRoute);
  app.use(handleError(dependencies.logger));
  return app;
}
