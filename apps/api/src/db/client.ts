import { type Column, type SQL, sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Frees the locks of a process whose machine vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(connectionString: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An `error` event without a listener ends the process. The pool only listens to idle clients.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return pool;
}

const databaseByClient = new WeakMap<pg.PoolClient, Database>();

/** Returns the handle of one connection. It is reused, so that statements prepared on it are too. */
export function getConnectionDatabase(client: pg.PoolClient): Database {
  const db = databaseByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  databaseByClient.set(client, db);
  return db;
}

export function createDatabase(pool: pg.Pool): Database {
  const db: Database = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle's own method never releases a connection on which BEGIN fails, so an outage would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await getConnectionDatabase(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Runs several reads on one snapshot, so that a scoring commit cannot fall between them. */
export function readSnapshot<Result>(db: Database, read: (tx: Database) => Promise<Result>): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

/** Like Drizzle's `inArray`, with one parameter whatever the number of `values`. */
export function equalsAny(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
