import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Runs `statement` in a transaction that keeps its locks until the returned function commits it. */
export async function holdLock(context, statement) {
  const client = new pg.Client(context.config.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  return () => client.query('commit');
}

export async function waitForBlockedQueries(context, queryCount) {
  async function countBlockedQueries() {
    const { rowCount } = await context.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }
  await expect.poll(countBlockedQueries).toBeGreaterThanOrEqual(queryCount);
}
