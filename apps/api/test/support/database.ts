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
