import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { createEmptyRace, getRefusal, getStartList, sendStartList } from '../support/operator.ts';
import { signInOperator } from '../support/players.ts';
import {
  createOpenStage,
  createRace,
  markAbandon,
  passDeadline,
  pickRider,
  scoreStage,
} from '../support/races.ts';

const context = setUpTestContext();

const ANTON = '1,Anton Alpha,Team Alpha,ALP,FR';
const BRUNO = '2,Bruno Alpha,Team Alpha,ALP,FR';

describe('importing again', () => {
  it('changes nothing, and keeps an abandon', async () => {
    const { operator, race, riders } = await createRace(context, { riderCount: 2 });
    await markAbandon(context, race, riders[0], 1);
    const startList = await getStartList(operator, race);

    await sendStartList(operator, race, [ANTON, BRUNO]).expect(204);

    expect(await getStartList(operator, race)).toEqual(startList);
  });

  it('keeps a rider and a team that an operator renamed', async () => {
    const { operator, race, riders, teams } = await createRace(context, { riderCount: 1 });
    await operator.patch(`/operator/riders/${riders[0].id}`).send({ surname: 'Omega' });
    await operator.patch(`/operator/teams/${teams[0].id}`).send({ name: 'Nordbank' });

    await sendStartList(operator, race, [ANTON]).expect(204);

    expect(await getStartList(operator, race)).toMatchObject({
      entries: [{ riderId: riders[0].id, name: 'Anton Omega' }],
      teams: [{ id: teams[0].id, name: 'Nordbank' }],
    });
  });

  it('corrects the name order when the operator states it', async () => {
    const { operator, race, riders } = await createRace(context, { riderCount: 1 });

    await sendStartList(operator, race, [ANTON], { nameOrder: 'surname_first' });

    expect((await getStartList(operator, race)).entries).toMatchObject([
      { riderId: riders[0].id, name: 'Alpha Anton', surname: 'Anton' },
    ]);
  });

  it('exchanges two bibs', async () => {
    const { operator, race, riders } = await createRace(context, { riderCount: 2 });

    await sendStartList(operator, race, [ANTON.replace('1', '2'), BRUNO.replace('2', '1')]);

    expect((await getStartList(operator, race)).entries).toMatchObject([
      { riderId: riders[1].id },
      { riderId: riders[0].id },
    ]);
  });

  it('previews who is added and who is removed', async () => {
    const { operator, race } = await createRace(context, { riderCount: 2 });
    const csv = `${ANTON}\n2,SOTO Iker,Team Alpha,ALP,ES`;

    const { body } = await operator.post(`/operator/races/${race.id}/start-list/preview`).send({ csv });

    expect(body).toMatchObject({
      rows: [{ action: 'none' }, { action: 'create', riderId: null, name: 'Iker Soto' }],
      removedRiders: [{ name: 'Bruno Alpha' }],
    });
  });

  it('flags the pick of an omitted rider', async () => {
    const { operator, race, stage, rider } = await createOpenStage(context, { riderCount: 2 });
    await pickRider(operator, stage, rider);

    await sendStartList(operator, race, [BRUNO]);

    expect((await operator.get(`/stages/${stage.id}`)).body.pick.selection).toMatchObject({
      name: 'Anton Alpha',
      abandonedAtStage: 1,
    });
  });

  it('removes nobody after the start', async () => {
    const { operator, race, stage } = await createOpenStage(context, { riderCount: 2 });
    passDeadline(context, stage);

    expect(getRefusal(await sendStartList(operator, race, [BRUNO]))).toEqual([422, 'race_started']);
  });

  it('keeps the team of a rider who has a result', async () => {
    const { operator, race, stage, riders } = await createOpenStage(context, { riderCount: 2 });
    await scoreStage(context, stage, riders);

    const { body } = await sendStartList(operator, race, [ANTON, '2,Bruno Alpha,Nordbank,NOR,FR']);

    expect(body.error.details.validationErrors).toMatchObject([
      { lineNumber: 3, code: 'team_change_after_result' },
    ]);
  });
});

describe('across races', () => {
  it('changes no past score when a rider transfers', async () => {
    const { operator, stage, riders, teams } = await createOpenStage(context, { riderCount: 2 });
    await operator.put(`/stages/${stage.id}/pick`).send({ teamId: teams[0].id });
    const nextRace = await createEmptyRace(operator, { year: 2031 });
    await sendStartList(operator, nextRace, ['7,ALPHA Anton,Nordbank,NB1,FR']).expect(204);

    await scoreStage(context, stage, riders);

    expect((await operator.get(`/stages/${stage.id}`)).body.playerPoints).toBe(6);
  });

  it.each([
    [2031, 'NB1'],
    [2029, 'ALP'],
  ])('keeps one rider after a start list of %i, in the team %s', async (year, code) => {
    const { operator, riders } = await createRace(context, { riderCount: 1 });

    await sendStartList(operator, await createEmptyRace(operator, { year }), [
      '7,ALPHA Anton,Nordbank,NB1,FR',
    ]).expect(204);

    expect((await operator.get('/operator/riders')).body.riders).toMatchObject([
      { id: riders[0].id, team: { code } },
    ]);
  });

  it('creates a rider once when two races import at the same time', async () => {
    const operator = await signInOperator(context);
    const races = [await createEmptyRace(operator), await createEmptyRace(operator)];

    await Promise.all(races.map((race) => sendStartList(operator, race, [ANTON]).expect(204)));

    expect((await operator.get('/operator/riders')).body.riders).toHaveLength(1);
  });

  it('repeats a team code in the other category as another team', async () => {
    const { operator } = await createRace(context, { riderCount: 1 });

    await sendStartList(operator, await createEmptyRace(operator, { category: 'women' }), [
      '1,Léa Roux,Team Alpha,ALP,FR',
    ]);

    expect((await operator.get('/operator/teams')).body.teams).toMatchObject([
      { code: 'ALP' },
      { code: 'ALP' },
    ]);
  });

  it('matches results to a spelling that the operator confirmed', async () => {
    const { operator, race, stage, rider } = await createOpenStage(context, { riderCount: 1 });
    const riderChoices = [{ lineNumber: 2, riderId: rider.id }];
    await sendStartList(operator, race, ['1,Anton MERCIER,Team Alpha,ALP,FR'], { riderChoices });

    const { body } = await operator
      .post(`/operator/stages/${stage.id}/result/preview`)
      .send({ csv: '1. A. MERCIER' });

    expect(body.rows).toMatchObject([{ riderId: rider.id }]);
  });
});
