import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { sendResult } from '../support/operator.ts';
import { signInOperator } from '../support/players.ts';
import { createOpenStage, createRace, enterJerseyWinners, passDeadline } from '../support/races.ts';

const context = setUpTestContext();

async function getAuditPage(operator, query = {}) {
  return (await operator.get('/operator/audit-records').query(query).expect(200)).body;
}

it('records who corrected a result, when, why, and the placings before and after', async () => {
  const { operator, stage } = await createOpenStage(context, { riderCount: 3 });
  passDeadline(context, stage);
  await sendResult(operator, stage, { bibs: [1, 2, 3] });
  const secondOperator = await signInOperator(context, { pseudo: 'Jury' });
  context.clock.setTime('2030-07-01T18:00:00Z');

  await sendResult(secondOperator, stage, { bibs: [2, 1, 3], reason: 'Irregular sprint' });

  expect((await getAuditPage(operator)).records[0]).toMatchObject({
    operatorPseudo: 'Jury',
    createdAt: '2030-07-01T18:00:00.000Z',
    reason: 'Irregular sprint',
    stageNumber: 1,
    change: {
      action: 'publish_result',
      rows: [
        { riderName: 'Bruno Alpha', before: { position: 2 }, after: { position: 1 } },
        { riderName: 'Anton Alpha', before: { position: 1 }, after: { position: 2 } },
      ],
    },
  });
});

it('keeps one record when the same result is published twice at once', async () => {
  const { operator, stage } = await createOpenStage(context, { riderCount: 1 });
  passDeadline(context, stage);

  await Promise.all([sendResult(operator, stage, { bibs: [1] }), sendResult(operator, stage, { bibs: [1] })]);

  expect((await getAuditPage(operator)).records).toMatchObject([
    { change: { before: null, after: { rowCount: 1 } } },
  ]);
});

it('records deadline changes and a cancellation, newest first', async () => {
  const { operator, stage } = await createOpenStage(context, { riderCount: 1 });

  await operator.patch(`/operator/stages/${stage.id}`).send({ deadline: '2030-07-01T13:00:00Z' });
  await operator.post(`/operator/stages/${stage.id}/lock`);
  await operator.post(`/operator/stages/${stage.id}/cancel`);

  expect((await getAuditPage(operator)).records.map(({ change }) => change)).toEqual([
    { action: 'cancel_stage', before: 'locked', after: 'cancelled' },
    { action: 'move_deadline', before: '2030-07-01T13:00:00.000Z', after: '2030-07-01T08:00:00.000Z' },
    { action: 'move_deadline', before: '2030-07-01T12:00:00.000Z', after: '2030-07-01T13:00:00.000Z' },
  ]);
});

it('records a change of jersey winner', async () => {
  const { operator, race, riders } = await createRace(context, { riderCount: 2, jerseys: ['gc'] });
  await enterJerseyWinners(context, race, { gc: riders[0].id });

  await enterJerseyWinners(context, race, { gc: riders[1].id });

  expect((await getAuditPage(operator, { raceId: race.id })).records[0].change).toMatchObject({
    before: [{ jersey: 'gc', riderName: 'Anton Alpha' }],
    after: [{ jersey: 'gc', riderName: 'Bruno Alpha' }],
  });
});

describe('with a record on each of three stages', () => {
  async function lockThreeStages() {
    const fixture = await createRace(context, { riderCount: 1, stageCount: 3 });
    for (const { id } of fixture.stages) await fixture.operator.post(`/operator/stages/${id}/lock`);
    return fixture;
  }

  it('filters by stage', async () => {
    const { operator, stages } = await lockThreeStages();

    expect((await getAuditPage(operator, { stageId: stages[1].id })).records).toMatchObject([
      { stageNumber: 2 },
    ]);
  });

  it('continues from a cursor', async () => {
    const { operator } = await lockThreeStages();
    const { nextCursor } = await getAuditPage(operator, { limit: 2 });

    const page = await getAuditPage(operator, { limit: 2, cursor: nextCursor });

    expect(page).toMatchObject({ records: [{ stageNumber: 1 }], nextCursor: null });
  });
});
