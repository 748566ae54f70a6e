import cors from 'cors';
import express from 'express';
import createPrettyStream from 'pino-pretty';
import { createApp } from '../src/app.ts';
import { createDatabase } from '../src/db/client.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { systemClock } from '../src/dependencies.ts';
import { startWorker } from '../src/jobs/runner.ts';
import { connectPool, runEntryPoint, stopOnSignal } from '../src/lifecycle.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { readDevConfig } from './config.ts';
import { createDatabaseIfMissing } from './databaseAdmin.ts';
import { createDevRouter } from './devRouter.ts';
import { findSignInCode } from './memoryMailer.ts';
import { seedIfEmpty } from './seed/index.ts';
import { createStandIns } from './standIns.ts';

/** Only the browser preview needs CORS. Other origins are refused, since /dev exposes sign-in codes. */
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

await runEntryPoint(async () => {
  const config = readDevConfig();
  const logger = createLogger(config.LOG_LEVEL, createPrettyStream({ sync: true }));
  await createDatabaseIfMissing(config.DATABASE_URL);
  const pool = await connectPool(config, logger);
  await migrateDatabase(pool);

  const standIns = createStandIns((email) => console.log(`Code for ${email.to}: ${findSignInCode(email)}`));
  const dependencies = { config, logger, clock: systemClock, pool, db: createDatabase(pool), ...standIns };
  await seedIfEmpty(dependencies);

  const app = express();
  app.use(
    cors({ origin: PREVIEW_ORIGIN_PATTERN, exposedHeaders: ['X-Server-Time', 'Retry-After'], maxAge: 600 }),
  );
  app.use('/dev', createDevRouter(dependencies));
  app.use(createApp(dependencies));

  const worker = await startWorker(dependencies);
  const server = await startServer(dependencies, app);
  stopOnSignal(logger, async () => {
    await Promise.all([server.stop(), worker.stop()]);
    await pool.end();
  });
  console.log(`API: http://localhost:${server.port}`);
});
