import { describe, expect, it, onTestFinished } from 'vitest';
import { DEV_SETTINGS } from '../../dev/config.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import { configSchema, parseConfig } from '../../src/config.ts';
import { createPool } from '../../src/db/client.ts';
import { setUpTestContext } from '../support/context.ts';
import { holdLock, waitForBlockedQueries } from '../support/locks.ts';
import { createClient, signInPlayer } from '../support/players.ts';
import { runEntryPoint, startEntryPoint } from '../support/processes.ts';

const context = setUpTestContext();

function getUnusedDatabaseUrl() {
  const { DATABASE_URL } = context.config;
  return replaceDatabaseName(DATABASE_URL, `${getDatabaseName(DATABASE_URL)}_unused`);
}

describe('configuration', () => {
  it('names every missing variable', () => {
    const environment = { ...DEV_SETTINGS, DATABASE_URL: undefined, SMTP_URL: undefined };

    expect(() => parseConfig(configSchema, environment)).toThrow(
      'DATABASE_URL is not set; SMTP_URL is not set',
    );
  });

  it('names an invalid variable without printing its value', () => {
    const environment = { ...DEV_SETTINGS, SERVER_SECRET: 'hunter2' };

    expect(() => parseConfig(configSchema, environment)).toThrow(
      /^Invalid configuration: SERVER_SECRET(?!.*hunter2)/,
    );
  });

  it('exits with one line that names DATABASE_URL when the database does not exist', async () => {
    const result = await runEntryPoint('src/main.ts', { DATABASE_URL: getUnusedDatabaseUrl() });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot connect to DATABASE_URL: .*\n$/),
    });
  });
});

describe('API process', () => {
  it('answers a request in flight before it exits on SIGTERM', async () => {
    const { token } = await signInPlayer(context);
    const api = await startEntryPoint(context, 'src/main.ts');
    const releaseLock = await holdLock(context, 'lock table profiles in share mode');
    const pendingStatus = createClient(api, token)
      .patch('/me')
      .send({ locale: 'fr' })
      .then(({ status }) => status);
    await waitForBlockedQueries(context, 1);

    const pendingExitCode = api.stop('SIGTERM');
    await expect.poll(() => api.outputLines.join()).toContain('Shutting down');
    await releaseLock();

    expect([await pendingStatus, await pendingExitCode]).toEqual([200, 0]);
  });

  it('serves metrics on the private port only', async () => {
    const api = await startEntryPoint(context, 'src/main.ts');
    await createClient(api).get('/metrics').expect(404);

    const response = await fetch(api.metricsUrl);

    expect(await response.text()).toContain(
      'dossard_http_request_duration_seconds_count{method="GET",route="unmatched",status="404"} 1',
    );
  });
});

describe('CLI', () => {
  function runCli(command, databaseUrl = context.config.DATABASE_URL) {
    return runEntryPoint(`src/cli.ts ${command}`, { DATABASE_URL: databaseUrl });
  }

  it('grants the operator role', async () => {
    const player = await signInPlayer(context, { email: 'anna@example.org' });

    await runCli('grant-operator Anna@example.org');

    expect((await player.get('/me')).body.role).toBe('operator');
  });

  it('fails for an address without an account', async () => {
    const result = await runCli('grant-operator anna@example.org');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'No account has the address anna@example.org; sign in with it first\n',
    });
  });

  it('migrates an empty database', async () => {
    const databaseUrl = getUnusedDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    const pool = createPool(databaseUrl, 1, context.logger);
    onTestFinished(() => pool.end().then(() => dropDatabase(databaseUrl)));

    await runCli('migrate', databaseUrl);

    expect((await pool.query('select from profiles, graphile_worker.jobs')).rowCount).toBe(0);
  });
});
