import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Database } from '../../db/client.ts';
import { runWithSessionLock } from '../../db/locks.ts';

/**
 * Runs `work` as the only writer of a season's rankings, on one snapshot and with one commit.
 * The lock is per season because overlapping races share a season ranking.
 */
export function runSeasonTransaction(
  pool: pg.Pool,
  season: number,
  work: (tx: Database) => Promise<void>,
): Promise<void> {
  return runWithSessionLock(pool, `season:${season}`, (db) =>
    db.transaction(
      async (tx) => {
        await tx.execute(sql`set local work_mem = '128MB'`);
        await work(tx);
      },
      { isolationLevel: 'repeatable read' },
    ),
  );
}
