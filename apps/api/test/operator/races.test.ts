import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { createEmptyRace, getRefusal, pickJerseys } from '../support/operator.ts';
import { signInOperator } from '../support/players.ts';
import {
  createOpenStage,
  createRace,
  enterJerseyWinners,
  passDeadline,
  pickRider,
  scoreStage,
  setJoker,
} from '../support/races.ts';

const context = setUpTestContext();

function sendChanges(operator, race, changes) {
  return operator.patch(`/operator/races/${race.id}`).send(changes);
}

describe('editing a race', () => {
  it('changes only the given fields', async () => {
    const operator = await signInOperator(context);
    const race = await createEmptyRace(operator);

    await sendChanges(operator, race, { year: 2031, jerseys: ['kom', 'gc'], jerseyColors: { gc: 'pink' } });

    expect((await operator.get(`/operator/races/${race.id}`)).body).toMatchObject({
      name: 'Giro di Prova',
      year: 2031,
      jerseys: ['gc', 'kom'],
      jerseyColors: { gc: 'pink', kom: 'red_dots' },
    });
  });

  it('keeps the category once there is a start list', async () => {
    const { operator, race } = await createRace(context, { riderCount: 1 });

    expect(getRefusal(await sendChanges(operator, race, { category: 'women' }))).toEqual([
      422,
      'has_start_entries',
    ]);
  });

  it('keeps the year once there is a result', async () => {
    const { operator, race, stage, riders } = await createOpenStage(context, { riderCount: 1 });
    await scoreStage(context, stage, riders);

    expect(getRefusal(await sendChanges(operator, race, { year: 2031 }))).toEqual([422, 'has_results']);
  });

  it('adds no jersey after the start', async () => {
    const { operator, race, stage } = await createOpenStage(context, { riderCount: 1 });
    passDeadline(context, stage);

    expect(getRefusal(await sendChanges(operator, race, { jerseys: ['gc'] }))).toEqual([422, 'race_started']);
  });

  it('keeps a jersey that has a winner', async () => {
    const { operator, race, riders } = await createRace(context, { riderCount: 1, jerseys: ['gc'] });
    await enterJerseyWinners(context, race, { gc: riders[0].id });

    expect(getRefusal(await sendChanges(operator, race, { jerseys: [] }))).toEqual([422, 'has_results']);
  });

  it('finishes the race when its only missing jersey is removed', async () => {
    const { operator, race, stage, riders } = await createOpenStage(context, {
      riderCount: 1,
      jerseys: ['youth'],
    });
    await scoreStage(context, stage, riders);

    await sendChanges(operator, race, { jerseys: [] });
    await runJobs(context);

    expect((await operator.get(`/races/${race.id}`)).body.status).toBe('finished');
  });
});

describe('deleting a race', () => {
  it('removes a race that has stages, a start list and rankings', async () => {
    const { operator, race } = await createRace(context, { riderCount: 1 });
    await runJobs(context);

    await operator.delete(`/operator/races/${race.id}`);

    expect((await operator.get('/races')).body.races).toEqual([]);
  });

  it.each([
    ['a pick', 'has_picks', ({ operator, stage, rider }) => pickRider(operator, stage, rider)],
    ['a joker', 'has_picks', ({ operator, stage }) => setJoker(operator, stage)],
    [
      'a jersey pick',
      'has_picks',
      ({ operator, race, rider }) => pickJerseys(operator, race, { gc: rider.id }),
    ],
    ['a result', 'has_results', ({ stage, riders }) => scoreStage(context, stage, riders)],
  ])('is refused after %s with %s', async (_record, code, createRecord) => {
    const fixture = await createOpenStage(context, { riderCount: 1, jerseys: ['gc'] });
    await createRecord(fixture);

    const response = await fixture.operator.delete(`/operator/races/${fixture.race.id}`);

    expect(getRefusal(response)).toEqual([422, code]);
  });
});

describe('jersey winners', () => {
  it('accepts one rider for several jerseys', async () => {
    const { operator, race, rider } = await createOpenStage(context, {
      riderCount: 1,
      jerseys: ['gc', 'kom'],
    });

    await enterJerseyWinners(context, race, { gc: rider.id, kom: rider.id });

    expect((await operator.get(`/operator/races/${race.id}`)).body.jerseyWinners).toEqual([
      { jersey: 'gc', riderId: rider.id },
      { jersey: 'kom', riderId: rider.id },
    ]);
  });

  it('refuses a jersey that the race does not award', async () => {
    const { operator, race, rider } = await createOpenStage(context, { riderCount: 1 });

    const response = await operator.put(`/operator/races/${race.id}/jersey-winners`).send({ gc: rider.id });

    expect(getRefusal(response)).toEqual([422, 'jersey_not_awarded']);
  });
});
