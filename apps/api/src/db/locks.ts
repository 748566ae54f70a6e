import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { type Database, getConnectionDatabase } from './client.ts';

/** Holds the advisory lock `lockName` until the transaction `tx` ends. For limits that have no row to lock. */
export async function acquireTransactionLock(tx: Database, lockName: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}

/**
 * Runs `work` on one connection that already holds the advisory lock `lockName`, so a snapshot
 * that `work` opens includes everything that the previous holder committed.
 */
export async function runWithSessionLock<Result>(
  pool: pg.Pool,
  lockName: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
    const result = await work(getConnectionDatabase(client));
    await client.query('select pg_advisory_unlock_all()');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection releases the lock in every state, an aborted transaction included.
    client.release(true);
    throw error;
  }
}
