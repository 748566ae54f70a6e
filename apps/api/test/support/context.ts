import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { DEV_SETTINGS } from '../../dev/config.ts';
import { deleteAllRows, dropDatabase } from '../../dev/databaseAdmin.ts';
import { createStandIns } from '../../dev/standIns.ts';
import { createApp } from '../../src/app.ts';
import { configSchema, parseConfig } from '../../src/config.ts';
import { createDatabase, createPool } from '../../src/db/client.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/server.ts';
import { createTestDatabase } from './database.ts';

const START_TIME = '2030-07-01T08:00:00.000Z';

function createManualClock() {
  let time = new Date(START_TIME);
  return {
    getTime: () => time,
    setTime(newTime) {
      time = new Date(newTime);
    },
    advanceTime(durationMs) {
      time = new Date(time.getTime() + durationMs);
    },
  };
}

/**
 * Gives each test of a file empty tables, a stopped clock, fresh stand-ins and a listening server.
 * The returned object is the server's Dependencies, with its `url` and its parsed `logLines`.
 */
export function setUpTestContext(settings = {}) {
  const context = {};

  beforeAll(async () => {
    const databaseUrl = await createTestDatabase();
    context.config = parseConfig(configSchema, {
      ...DEV_SETTINGS,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      ...settings,
    });
    context.logger = createLogger('info', { write: (line) => context.logLines.push(JSON.parse(line)) });
    context.pool = createPool(databaseUrl, context.config.DATABASE_POOL_SIZE, context.logger);
    context.db = createDatabase(context.pool);
  });

  beforeEach(async () => {
    Object.assign(context, createStandIns(), { clock: createManualClock(), logLines: [] });
    await deleteAllRows(context.pool);
    context.server = await startServer(context, createApp(context));
    context.url = `http://127.0.0.1:${context.server.port}`;
  });

  afterEach(() => context.server.stop());

  afterAll(async () => {
    await context.pool.end();
    await dropDatabase(context.config.DATABASE_URL);
  });

  return context;
}
