import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { getRefusal, sendResult } from '../support/operator.ts';
import { cancelStage, createOpenStage, passDeadline, pickRider, scoreStage } from '../support/races.ts';

const context = setUpTestContext();

async function createLockedStage(riderCount = 3) {
  const fixture = await createOpenStage(context, { riderCount });
  passDeadline(context, fixture.stage);
  return fixture;
}

function listBibs(bibCount) {
  return Array.from({ length: bibCount }, (_, index) => index + 1);
}

describe('publishing', () => {
  it.each([
    ['riderIds', ([first, second]) => [second.id, first.id]],
    ['bibs', () => [2, 1]],
    ['csv', () => 'Rang;Coureur\n1;B. ALPHA\n2;Alpha Anton'],
    [
      'rows',
      (riders) => riders.map(({ id }, index) => ({ riderId: id, position: 2 - index, status: 'finished' })),
    ],
  ])('stores a result given as %s', async (field, createValue) => {
    const { operator, stage, riders } = await createLockedStage(2);

    await sendResult(operator, stage, { [field]: createValue(riders) }).expect(202);

    expect((await operator.get(`/operator/stages/${stage.id}`)).body.result.rows).toEqual([
      { riderId: riders[1].id, position: 1, status: 'finished' },
      { riderId: riders[0].id, position: 2, status: 'finished' },
    ]);
  });

  it('needs a locked stage', async () => {
    const { operator, stage } = await createOpenStage(context, { riderCount: 1 });

    expect(getRefusal(await sendResult(operator, stage, { bibs: [1] }))).toEqual([422, 'stage_not_locked']);
  });

  it('is refused on a cancelled stage', async () => {
    const { operator, stage } = await createLockedStage(1);
    await cancelStage(context, stage);

    expect(getRefusal(await sendResult(operator, stage, { bibs: [1] }))).toEqual([422, 'stage_cancelled']);
  });

  it('is blocked by one invalid line', async () => {
    const { operator, stage } = await createLockedStage();

    const response = await sendResult(operator, stage, { bibs: [1, 2, 3, 2] });

    expect(response.body.error).toMatchObject({
      code: 'invalid_rows',
      details: { validationErrors: [{ lineNumber: 4, code: 'duplicate_rider' }] },
    });
  });

  it('keeps ties and gaps', async () => {
    const { operator, stage } = await createLockedStage(4);

    await sendResult(operator, stage, { csv: 'position,bib\n1,1\n1,2\n3,3\n9,4' });
    await runJobs(context);

    const { body } = await operator.get(`/stages/${stage.id}/result`);
    expect(body.finishers.map(({ position }) => position)).toEqual([1, 1, 3, 9]);
  });

  it("scores a rider on the team's position in a team ranking", async () => {
    const { operator, stage, rider } = await createOpenStage(context, {
      riderCount: 8,
      stageTypes: ['team_time_trial'],
    });
    await pickRider(operator, stage, rider);
    passDeadline(context, stage);

    await sendResult(operator, stage, { csv: 'position,team\n1,Team Bravo\n2,Team Alpha' });
    await runJobs(context);

    expect((await operator.get(`/stages/${stage.id}`)).body.playerPoints).toBe(2);
  });

  it('enqueues no job for the same result again', async () => {
    const { operator, stage, riders } = await createLockedStage();
    await scoreStage(context, stage, riders);
    const { rows: previousJobs } = await context.pool.query('select id from graphile_worker.jobs');

    await sendResult(operator, stage, { csv: 'position,bib\n3,3\n2,2\n1,1' }).expect(202);

    expect((await context.pool.query('select id from graphile_worker.jobs')).rows).toEqual(previousJobs);
  });

  it('shows players when a result was corrected', async () => {
    const { operator, stage } = await createLockedStage();
    await sendResult(operator, stage, { bibs: [1, 2, 3] });
    context.clock.setTime('2030-07-01T18:00:00Z');

    await sendResult(operator, stage, { bibs: [2, 1, 3] });

    expect((await operator.get(`/stages/${stage.id}`)).body.correctedAt).toBe('2030-07-01T18:00:00.000Z');
  });
});

describe('a result that omits a rider', () => {
  it('is incomplete with 49 riders placed', async () => {
    const { operator, stage } = await createLockedStage(51);

    expect(getRefusal(await sendResult(operator, stage, { bibs: listBibs(49) }))).toEqual([
      422,
      'result_incomplete',
    ]);
  });

  it('is incomplete with 49 riders placed and a non-finisher', async () => {
    const { operator, stage } = await createLockedStage(51);
    const csv = ['position,bib', ...listBibs(49).map((bib) => `${bib},${bib}`), 'DNF,50'].join('\n');

    expect(getRefusal(await sendResult(operator, stage, { csv }))).toEqual([422, 'result_incomplete']);
  });

  it('is complete with 50 riders placed', async () => {
    const { operator, stage } = await createLockedStage(51);

    expect((await sendResult(operator, stage, { bibs: listBibs(50) })).status).toBe(202);
  });

  it('is scored and labelled when provisional', async () => {
    const { operator, stage, riders } = await createOpenStage(context, { riderCount: 3 });
    await pickRider(operator, stage, riders[1]);

    await scoreStage(context, stage, riders.slice(0, 2), { isProvisional: true });

    expect((await operator.get(`/stages/${stage.id}`)).body).toMatchObject({
      isProvisional: true,
      playerPoints: 2,
    });
  });

  it('scores 50 for that rider, who is not thereby abandoned', async () => {
    const { operator, stage, riders } = await createOpenStage(context, { riderCount: 3 });
    await pickRider(operator, stage, riders[2]);

    await scoreStage(context, stage, riders.slice(0, 2), { isProvisional: true });

    const { body } = await operator.get(`/stages/${stage.id}`);
    expect(body.pick).toMatchObject({ points: 50, selection: { abandonedAtStage: null } });
  });

  it('is completed without counting as a correction', async () => {
    const { operator, stage } = await createLockedStage();
    await sendResult(operator, stage, { bibs: [1], isProvisional: true }).expect(202);

    await sendResult(operator, stage, { bibs: [1, 2, 3] });

    expect((await operator.get(`/stages/${stage.id}`)).body).toMatchObject({
      isProvisional: false,
      correctedAt: null,
    });
  });
});

describe('the preview', () => {
  it('names the race, the stage and each rider', async () => {
    const { operator, stage } = await createLockedStage();

    const { body } = await operator
      .post(`/operator/stages/${stage.id}/result/preview`)
      .send({ csv: 'position,bib\n1,2' });

    expect(body).toMatchObject({
      race: { name: 'Tour de Test' },
      stage: { number: 1 },
      rows: [{ lineNumber: 2, position: 1, status: 'finished', rider: { name: 'Bruno Alpha' } }],
      isComplete: false,
      changes: null,
    });
  });

  it('lists only what a correction changes', async () => {
    const { operator, stage } = await createLockedStage();
    await sendResult(operator, stage, { bibs: [1, 2, 3] });

    const { body } = await operator
      .post(`/operator/stages/${stage.id}/result/preview`)
      .send({ bibs: [1, 3] });

    expect(body.changes).toMatchObject([
      { riderName: 'Carlos Alpha', before: { position: 3 }, after: { position: 2 } },
      { riderName: 'Bruno Alpha', before: { position: 2 }, after: null },
    ]);
  });
});
