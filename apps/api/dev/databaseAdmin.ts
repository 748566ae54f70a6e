import pg from 'pg';
import { StartupError } from '../src/config.ts';
import { describeError } from '../src/db/errors.ts';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminQuery(databaseUrl: string, text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new StartupError(
      `DATABASE_URL must name a running PostgreSQL server and a role with CREATEDB: ${describeError(error)}`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount !== 0) return;
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runAdminQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}

export async function deleteAllJobs(pool: pg.Pool): Promise<void> {
  await pool.query(`
    select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
}

/** Empties every table in one statement, at whose end foreign keys are checked. It is faster than TRUNCATE. */
export async function deleteAllRows(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`);
  await pool.query(`with ${deletions.join(', ')} select`);
  await deleteAllJobs(pool);
}
