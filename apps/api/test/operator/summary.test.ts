import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { createEmptyRace } from '../support/operator.ts';
import { signInOperator } from '../support/players.ts';
import {
  createOpenStage,
  createRace,
  enterJerseyWinners,
  passDeadline,
  scoreStage,
} from '../support/races.ts';

const context = setUpTestContext();

async function getSummary(operator) {
  return (await operator.get('/operator/summary').expect(200)).body;
}

it('lists nothing for a race that is ready to start', async () => {
  const { operator } = await createRace(context, { riderCount: 1, jerseys: ['gc'] });

  expect(await getSummary(operator)).toEqual({
    stagesAwaitingResult: [],
    racesWithoutStages: [],
    racesWithoutStartList: [],
    missingJerseyWinners: [],
    failedScorings: [],
    openReportCount: 0,
  });
});

it('lists a race without stages or a start list', async () => {
  const operator = await signInOperator(context);
  const { id } = await createEmptyRace(operator);

  expect(await getSummary(operator)).toMatchObject({
    racesWithoutStages: [{ id }],
    racesWithoutStartList: [{ id }],
  });
});

it('lists the locked stages without a final result', async () => {
  const { operator, stages, riders } = await createRace(context, { riderCount: 1, stageCount: 4 });
  await scoreStage(context, stages[0], riders);
  await scoreStage(context, stages[1], riders, { isProvisional: true });
  passDeadline(context, stages[2]);

  expect((await getSummary(operator)).stagesAwaitingResult).toMatchObject([
    { stage: { number: 2, isProvisional: true } },
    { stage: { number: 3, hasResult: false } },
  ]);
});

it('lists the jerseys without a winner once the last stage is locked', async () => {
  const { operator, race, stage, rider } = await createOpenStage(context, {
    riderCount: 1,
    jerseys: ['gc', 'kom'],
  });
  passDeadline(context, stage);
  await enterJerseyWinners(context, race, { gc: rider.id });

  expect((await getSummary(operator)).missingJerseyWinners).toMatchObject([
    { race: { id: race.id }, jerseys: ['kom'] },
  ]);
});

describe('a scoring job that ran out of attempts', () => {
  async function createFailedScoring() {
    const fixture = await createOpenStage(context, { riderCount: 1 });
    await context.pool.query('alter table selection_scores add constraint injected_failure check (false)');
    try {
      await expect(scoreStage(context, fixture.stage, fixture.riders)).rejects.toThrow('injected_failure');
    } finally {
      await context.pool.query('alter table selection_scores drop constraint injected_failure');
    }
    // runJobs reports a dead job for as long as the queue holds it.
    await context.pool.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
    return fixture;
  }

  it('is listed with its error', async () => {
    const { operator, race } = await createFailedScoring();

    expect((await getSummary(operator)).failedScorings).toMatchObject([
      { race: { id: race.id }, message: expect.stringContaining('injected_failure') },
    ]);
  });

  it('scores the race on retry', async () => {
    const { operator, race } = await createFailedScoring();

    await operator.post(`/operator/races/${race.id}/scoring/retry`);
    await runJobs(context);

    expect((await operator.get(`/operator/races/${race.id}`)).body).toMatchObject({
      status: 'finished',
      scoringFailedAt: null,
    });
  });
});
