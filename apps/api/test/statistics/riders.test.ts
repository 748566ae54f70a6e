import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { createOpenStage, markAbandon, passDeadline, pickRider, scoreStage } from '../support/races.ts';

const context = setUpTestContext();

/**
 * Scores one stage per item of `outcomes`, which is the first rider's position, status or null when unlisted.
 * The second rider is always 5th, and one more stage stays open.
 */
async function createResults(outcomes, raceOptions = {}) {
  const fixture = await createOpenStage(context, { stageCount: outcomes.length + 1, ...raceOptions });
  for (const [index, outcome] of outcomes.entries())
    await publishOutcome(fixture, fixture.stages[index], outcome);
  return { ...fixture, openStage: fixture.stages.at(-1) };
}

function publishOutcome({ riders }, stage, outcome) {
  const rows = [{ riderId: riders[1].id, position: 5, status: 'finished' }];
  if (typeof outcome === 'number')
    rows.push({ riderId: riders[0].id, position: outcome, status: 'finished' });
  if (typeof outcome === 'string') rows.push({ riderId: riders[0].id, position: null, status: outcome });
  return scoreStage(context, stage, [], { riderIds: undefined, rows, isProvisional: true });
}

describe('rider statistics', () => {
  async function getStatistics({ operator, rider }, query = {}) {
    return (await operator.get(`/riders/${rider.id}/statistics`).query(query).expect(200)).body;
  }

  it('has no average position without a placing', async () => {
    expect(await getStatistics(await createResults([]))).toMatchObject({
      winCount: 0,
      pickCount: 0,
      averagePosition: null,
    });
  });

  it('counts wins, podiums and top tens', async () => {
    expect(await getStatistics(await createResults([1, 3, 10, 11]))).toMatchObject({
      winCount: 1,
      podiumCount: 2,
      topTenCount: 3,
    });
  });

  it('averages uncapped positions over the placings alone', async () => {
    expect(await getStatistics(await createResults([2, 121, null, 'dnf']))).toMatchObject({
      averagePosition: 61.5,
      placingCount: 2,
    });
  });

  it('counts a non-finish, but not an absence from a result', async () => {
    expect(await getStatistics(await createResults([null, 'otl']))).toMatchObject({ nonFinishCount: 1 });
  });

  it('counts an abandon that only an operator recorded', async () => {
    const fixture = await createResults([7, null]);

    await markAbandon(context, fixture.race, fixture.rider, 2);

    expect(await getStatistics(fixture)).toMatchObject({ nonFinishCount: 1 });
  });

  it('splits the results by stage type', async () => {
    const fixture = await createResults([1, 40, 4], { stageTypes: ['mountain', 'flat', 'mountain'] });

    expect((await getStatistics(fixture)).stageTypes).toMatchObject([
      { type: 'flat', stageCount: 1, winCount: 0, bestPosition: 40, averagePosition: 40 },
      { type: 'mountain', stageCount: 2, winCount: 1, bestPosition: 1, averagePosition: 2.5 },
    ]);
  });

  it('lists no stage after an abandon', async () => {
    const { results } = await getStatistics(await createResults([7, 'dnf', null]));

    expect(results).toMatchObject([
      { stage: { number: 2 }, position: null, status: 'dnf' },
      { stage: { number: 1 }, position: 7, status: 'finished' },
    ]);
  });

  it('counts picks on scored and locked stages, and none on an open stage', async () => {
    const fixture = await createOpenStage(context, { stageCount: 3 });
    const { operator, stages, rider, riders } = fixture;
    for (const stage of stages) await pickRider(operator, stage, rider);

    await scoreStage(context, stages[0], riders);
    passDeadline(context, stages[1]);

    expect(await getStatistics(fixture)).toMatchObject({ pickCount: 2 });
  });

  it('counts a pick once when its stage is read before and after scoring', async () => {
    const fixture = await createOpenStage(context);
    await pickRider(fixture.operator, fixture.stage, fixture.rider);
    passDeadline(context, fixture.stage);
    await getStatistics(fixture);

    await scoreStage(context, fixture.stage, fixture.riders);

    expect(await getStatistics(fixture)).toMatchObject({ pickCount: 1 });
  });

  it('covers every race without raceId', async () => {
    await createResults([1]);

    expect(await getStatistics(await createResults([4]))).toMatchObject({
      winCount: 1,
      averagePosition: 2.5,
    });
  });

  it('covers one race with raceId', async () => {
    await createResults([1]);
    const fixture = await createResults([4]);

    expect(await getStatistics(fixture, { raceId: fixture.race.id })).toMatchObject({
      winCount: 0,
      averagePosition: 4,
    });
  });

  it('answers 404 for an unknown race', async () => {
    const { operator, rider } = await createResults([]);

    const response = await operator.get(`/riders/${rider.id}/statistics?raceId=${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});

describe('rider search', () => {
  it('matches parts of a name in any order, case and accents', async () => {
    const { operator } = await createResults([]);

    const response = await operator.get('/riders').query({ search: 'BRAV dylàn' });

    expect(response.body.entries).toMatchObject([{ name: 'Dylan Bravo', team: { name: 'Team Bravo' } }]);
  });
});

describe('form guide', () => {
  async function getFormGuide({ operator, openStage }) {
    return (await operator.get(`/stages/${openStage.id}/form-guide`).expect(200)).body;
  }

  async function listRecentPositions(fixture) {
    const { placingsByRider } = await getFormGuide(fixture);
    return placingsByRider[fixture.rider.id].map(({ position }) => position);
  }

  it('is empty before any result, whatever the picks', async () => {
    const fixture = await createResults([]);
    await pickRider(fixture.operator, fixture.openStage, fixture.rider);

    expect(await getFormGuide(fixture)).toEqual({ stageType: 'flat', placingsByRider: {}, shortlist: [] });
  });

  it('gives the last three positions, oldest first, with a gap for an unlisted one', async () => {
    expect(await listRecentPositions(await createResults([1, 28, null, 18]))).toEqual([28, null, 18]);
  });

  it('uses an earlier race before the first stage', async () => {
    await createResults([2]);

    expect(await listRecentPositions(await createResults([]))).toEqual([2]);
  });

  it('follows a correction', async () => {
    const fixture = await createResults([2]);
    await getFormGuide(fixture);

    await publishOutcome(fixture, fixture.stage, 9);

    expect(await listRecentPositions(fixture)).toEqual([9]);
  });

  it('shortlists riders on their results on the same stage type', async () => {
    const fixture = await createResults([1, 8], { stageTypes: ['flat', 'mountain', 'mountain'] });

    expect((await getFormGuide(fixture)).shortlist).toMatchObject([
      { riderId: fixture.riders[1].id, bestPosition: 5, topTenCount: 1, stageCount: 1 },
      { riderId: fixture.riders[0].id, bestPosition: 8, topTenCount: 1, stageCount: 1 },
    ]);
  });

  it("follows a scored stage's corrected type", async () => {
    const fixture = await createResults([1]);
    await getFormGuide(fixture);

    await fixture.operator.patch(`/operator/stages/${fixture.stage.id}`).send({ type: 'hilly' }).expect(204);

    expect((await getFormGuide(fixture)).shortlist).toEqual([]);
  });

  it('drops a rider who abandons from the shortlist', async () => {
    const fixture = await createResults([1]);
    await getFormGuide(fixture);

    await markAbandon(context, fixture.race, fixture.rider, 2);

    expect((await getFormGuide(fixture)).shortlist).toMatchObject([{ riderId: fixture.riders[1].id }]);
  });
});
