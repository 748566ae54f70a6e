import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { runWithSessionLock } from './locks.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  await runWithSessionLock(pool, 'migrations', async (db) => {
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool });
  });
}
