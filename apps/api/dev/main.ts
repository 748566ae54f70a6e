import { parseArgs } from 'node:util';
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
import { createDevRouter, PREVIEW_ORIGIN_PATTERN } from './devRouter.ts';
import { findSignInCode } from './memoryMailer.ts';
import { isSeedNeeded, resetData } from './seed/index.ts';
import { createStandIns } from './standIns.ts';
import { listTestLogins } from './testLogins.ts';

function printInstructions(port: number, hasDemo: boolean): void {
  const logins = listTestLogins(hasDemo).map(({ label, email }) => `  ${label.padEnd(18)}${email}`);
  console.log(`
Dossard is running
  Browser preview   http://localhost:8082
  Metro (phone)     http://localhost:8081
  API               http://localhost:${port}
  Mail, push, demo  http://localhost:${port}/dev

Test logins (sign-in codes are printed here)
${logins.join('\n')}
`);
}

await runEntryPoint(async () => {
  const { values: flags } = parseArgs({ options: { 'no-demo': { type: 'boolean' } } });
  const hasDemo = !flags['no-demo'];
  const config = readDevConfig();
  const logger = createLogger(config.LOG_LEVEL, createPrettyStream({ sync: true }));
  await createDatabaseIfMissing(config.DATABASE_URL);
  const pool = await connectPool(config, logger);
  await migrateDatabase(pool);

  const standIns = createStandIns((email) => console.log(`Code for ${email.to}: ${findSignInCode(email)}`));
  const dependencies = { config, logger, clock: systemClock, pool, db: createDatabase(pool), ...standIns };
  if (await isSeedNeeded(dependencies)) {
    console.log('Seeding the database…');
    await resetData(dependencies, hasDemo);
  }

  const workerPool = await connectPool(config, logger);
  const workerDependencies = { ...dependencies, pool: workerPool, db: createDatabase(workerPool) };
  let worker = startWorker(workerDependencies);
  let pendingReset: Promise<void> | undefined;

  /** The worker pauses, because the seed runs each job itself at the simulated time. */
  async function resetWithoutWorker(): Promise<void> {
    await worker.stop();
    try {
      await resetData(dependencies, hasDemo);
    } finally {
      worker = startWorker(workerDependencies);
      pendingReset = undefined;
    }
  }

  const app = express();
  app.use(
    cors({ origin: PREVIEW_ORIGIN_PATTERN, exposedHeaders: ['X-Server-Time', 'Retry-After'], maxAge: 600 }),
  );
  app.use(
    '/dev',
    createDevRouter(dependencies, { hasDemo, resetDemo: () => (pendingReset ??= resetWithoutWorker()) }),
  );
  app.use(createApp(dependencies));

  const server = await startServer(dependencies, app);
  stopOnSignal(logger, async () => {
    await Promise.all([server.stop(), worker.stop()]);
    await Promise.all([pool.end(), workerPool.end()]);
  });
  printInstructions(server.port, hasDemo);
});
