import { describe, expect, it } from 'vitest';
import { recordHeartbeat, unlockOrphanedJobs } from '../../src/db/jobRecovery.ts';
import { setUpTestContext } from '../support/context.ts';
import { holdLock, waitForBlockedQueries } from '../support/locks.ts';
import { startEntryPoint } from '../support/processes.ts';
import { createOpenStage, pickRider, scoreStage } from '../support/races.ts';

const context = setUpTestContext();

it('keeps the old rankings when the worker is killed, and a new worker finishes the publication', async () => {
  const { operator, race, stage, riders } = await createOpenStage(context);
  await pickRider(operator, stage, riders[0]);
  await scoreStage(context, stage, riders);
  async function readPoints() {
    const { body: detail } = await operator.get(`/races/${race.id}`);
    const { body: season } = await operator.get('/rankings?season=2030');
    return [detail.stages[0].playerPoints, detail.ownEntry.totalPoints, season.ownEntry.totalPoints];
  }
  const releaseLock = await holdLock(context, 'lock table entry_blocks in share mode');
  const reversedRiderIds = riders.map(({ id }) => id).reverse();
  await operator.put(`/operator/stages/${stage.id}/result`).send({ riderIds: reversedRiderIds }).expect(202);
  const worker = await startEntryPoint(context, 'src/worker.ts');
  await waitForBlockedQueries(context, 1);

  await worker.stop('SIGKILL');
  await releaseLock();
  expect(await readPoints()).toEqual([1, 1, 1]);

  await startEntryPoint(context, 'src/worker.ts');
  await expect.poll(readPoints).toEqual([12, 12, 12]);
});

describe('a locked job', () => {
  async function lockJob(lockAge) {
    await context.pool.query(`select graphile_worker.add_job('example')`);
    await context.pool.query(
      `update graphile_worker._private_jobs set locked_by = 'worker-1', locked_at = now() - $1::interval`,
      [lockAge],
    );
  }

  it.each([
    {
      title: 'is unlocked when its worker is silent',
      lockAge: '1 minute',
      hasHeartbeat: false,
      lockedBy: null,
    },
    {
      title: 'stays with a worker that sends heartbeats',
      lockAge: '1 hour',
      hasHeartbeat: true,
      lockedBy: 'worker-1',
    },
    {
      title: 'stays with a worker that has just taken it',
      lockAge: '5 seconds',
      hasHeartbeat: false,
      lockedBy: 'worker-1',
    },
  ])('$title', async ({ lockAge, hasHeartbeat, lockedBy }) => {
    await lockJob(lockAge);
    if (hasHeartbeat) await recordHeartbeat(context.db, 'worker-1');

    await unlockOrphanedJobs(context.db);

    const { rows } = await context.pool.query('select locked_by from graphile_worker.jobs');
    expect(rows).toEqual([{ locked_by: lockedBy }]);
  });
});
