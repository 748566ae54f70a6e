import { randomUUID } from 'node:crypto';
import { readDevConfig } from '../../dev/config.ts';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/databaseAdmin.ts';
import { createPool } from '../../src/db/client.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = replaceDatabaseName(
    readDevConfig().DATABASE_URL,
    `dossard_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(templateUrl);
  const pool = createPool(templateUrl, 2, createLogger('silent'));
  await migrateDatabase(pool);
  await pool.end();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
