import type pg from 'pg';
import type { Logger } from 'pino';
import { type Config, StartupError } from './config.ts';
import { createPool } from './db/client.ts';
import { describeError } from './db/errors.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs an entry point. A StartupError prints as one line, without a stack. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Creates the pool and checks that the database accepts a connection. */
export async function connectPool(
  config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  logger: Logger,
): Promise<pg.Pool> {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  try {
    await pool.query('select 1');
  } catch (error) {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${describeError(error)}`);
  }
  return pool;
}

/** Calls `stop` on SIGINT or SIGTERM, then exits. */
export function stopOnSignal(logger: Logger, stop: () => Promise<void>): void {
  let isStopping = false;
  function handleSignal(signal: NodeJS.Signals) {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    stop().then(
      () => process.exit(0),
      (error: unknown) => {
        logger.error({ err: error }, 'Shutdown failed');
        process.exit(1);
      },
    );
  }
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
