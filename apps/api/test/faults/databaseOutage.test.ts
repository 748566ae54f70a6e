import { expect, it } from 'vitest';
import { createDatabase, createPool } from '../../src/db/client.ts';
import { createChat, joinChat, postMessage } from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { runJobs } from '../support/jobs.ts';
import { holdLock, waitForBlockedQueries } from '../support/locks.ts';
import { createClient, signInPlayer } from '../support/players.ts';
import { startEntryPoint } from '../support/processes.ts';
import { createOpenStage, passDeadline } from '../support/races.ts';

const context = setUpTestContext();

it('answers 503 during an outage, then recovers without a restart', async () => {
  const proxy = await startDatabaseProxy(context);
  const api = await startEntryPoint(context, 'src/main.ts', { DATABASE_URL: proxy.databaseUrl });
  const client = createClient(api, (await signInPlayer(context)).token);
  async function listStatuses() {
    const responses = await Promise.all([client.get('/health'), client.get('/home'), client.patch('/me')]);
    return responses.map(({ status }) => status);
  }
  await listStatuses();

  proxy.startOutage();
  expect(await listStatuses()).toEqual([503, 503, 503]);

  proxy.endOutage();
  await expect.poll(listStatuses).toEqual([200, 200, 200]);
});

it('delivers chat messages again after an outage', async () => {
  const proxy = await startDatabaseProxy(context);
  const api = await startEntryPoint(context, 'src/main.ts', { DATABASE_URL: proxy.databaseUrl });
  const { anna, boris, league } = await createChat(context);
  const socket = await joinChat(api, anna, league);

  proxy.startOutage();
  await socket.waitForEvents('disconnect');
  proxy.endOutage();

  await socket.waitForEvents('connect', 2);
  await expect.poll(() => socket.emitWithAck('join', { leagueId: league.id })).toEqual({ ok: true });
  await postMessage(context, boris, league, 'Back again');
  expect(await socket.waitForEvents('message')).toMatchObject([{ text: 'Back again' }]);
});

it('finishes a scoring run that an outage interrupted, without a restart', async () => {
  const { operator, race, stage, riders } = await createOpenStage(context);
  await runJobs(context);
  passDeadline(context, stage);
  await operator.put(`/operator/stages/${stage.id}/result`).send({ riderIds: riders.map(({ id }) => id) });
  const releaseLock = await holdLock(context, 'lock table entry_blocks in share mode');
  const proxy = await startDatabaseProxy(context);
  const worker = await startEntryPoint(context, 'src/worker.ts', { DATABASE_URL: proxy.databaseUrl });
  await waitForBlockedQueries(context, 1);

  proxy.startOutage();
  await releaseLock();
  await expect.poll(() => worker.outputLines.join()).toContain('Job runner failed');
  proxy.endOutage();

  await expect.poll(async () => (await operator.get(`/races/${race.id}`)).body.isScoring).toBe(false);
});

it('frees the pool slot of a connection that is lost at the start of a transaction', async () => {
  const proxy = await startDatabaseProxy(context);
  const pool = createPool(proxy.databaseUrl, 1, context.logger);
  await pool.query('select 1');

  proxy.startOutage();
  await expect(createDatabase(pool).transaction((tx) => tx.execute('select 1'))).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(0);
});
