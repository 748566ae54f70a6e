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
  // Test data need not survive a crash of PostgreSQL, so commits do not wait for the disk.
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c synchronous_commit=off');
  return url.href;
}
