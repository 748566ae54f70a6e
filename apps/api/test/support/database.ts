import { randomUUID } from 'node:crypto';
import { inject } from 'vitest';
import { createDatabaseIfMissing, getDatabaseName, replaceDatabaseName } from '../../dev/databaseAdmin.ts';

/** Creates an empty, migrated database and returns its address. */
export async function createTestDatabase() {
  const templateUrl = inject('templateUrl');
  const databaseUrl = replaceDatabaseName(
    templateUrl,
    `${getDatabaseName(templateUrl)}_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}

/** Empties every table in one statement, at whose end foreign keys are checked. It is faster than TRUNCATE. */
export async function deleteAllRows(pool) {
  const { rows } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`);
  await pool.query(
    `with ${deletions.join(', ')} select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
}
