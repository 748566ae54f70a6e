import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import {
  createEmptyRace,
  getAbandonStage,
  getRefusal,
  getStartList,
  sendStage,
} from '../support/operator.ts';
import { signInPlayer } from '../support/players.ts';
import { createOpenStage, passDeadline, pickRider, scoreStage } from '../support/races.ts';

const context = setUpTestContext();

/** Adds Iker Soto, who is on no start list, to the fixture of `createOpenStage`. */
async function createRaceWithSubstitute(riderCount = 2) {
  const fixture = await createOpenStage(context, { riderCount });
  const { operator, race, rider } = fixture;
  const { body: substitute } = await operator
    .post('/operator/riders')
    .send({ givenName: 'Iker', surname: 'Soto', teamId: rider.teamId })
    .expect(201);
  const listPath = `/operator/races/${race.id}/start-list`;
  return { ...fixture, substitute, listPath, entryPath: `${listPath}/${rider.id}` };
}

function sendReplacement({ operator, entryPath, substitute }) {
  return operator.post(`${entryPath}/replace`).send({ riderId: substitute.id });
}

/** Replaces bib 1 after a pick of the rider at `pickedIndex`. */
async function replaceAfterPick(pickedIndex = 0) {
  const fixture = await createRaceWithSubstitute();
  await pickRider(await signInPlayer(context), fixture.stage, fixture.riders[pickedIndex]);
  await sendReplacement(fixture).expect(204);
  return fixture;
}

describe('replacing a rider', () => {
  it('gives the bib to the substitute', async () => {
    const fixture = await createRaceWithSubstitute(1);

    await sendReplacement(fixture);

    expect((await getStartList(fixture.operator, fixture.race)).entries).toMatchObject([
      { bib: 1, name: 'Iker Soto' },
    ]);
  });

  it('is refused after the start', async () => {
    const fixture = await createRaceWithSubstitute();
    passDeadline(context, fixture.stage);

    expect(getRefusal(await sendReplacement(fixture))).toEqual([422, 'race_started']);
  });

  it.each([
    ['that rider', 0],
    ['another rider', 1],
  ])('keeps a non-starter when a rival picked %s, which reveals no pick', async (_picked, pickedIndex) => {
    const { operator, race, rider } = await replaceAfterPick(pickedIndex);

    expect((await operator.get(`/operator/races/${race.id}`)).body.withdrawnRiderIds).toEqual([rider.id]);
  });

  it('resolves the bib to the substitute in a result', async () => {
    const { operator, stage } = await replaceAfterPick();

    const { body } = await operator.post(`/operator/stages/${stage.id}/result/preview`).send({ bibs: [1] });

    expect(body.rows).toMatchObject([{ rider: { name: 'Iker Soto' } }]);
  });

  it('keeps the replaced rider out of a prologue that is added later', async () => {
    const { operator, race, rider } = await replaceAfterPick();

    await sendStage(operator, race, { number: 0 });

    expect(await getAbandonStage(operator, race, rider)).toBe(0);
  });

  it('does not unmark the replaced rider while the bib is taken', async () => {
    const { operator, entryPath } = await replaceAfterPick();

    expect(getRefusal(await operator.patch(entryPath).send({ abandonedAtStage: null }))).toEqual([
      422,
      'bib_taken',
    ]);
  });
});

describe('entering a rider', () => {
  it('adds a forgotten rider after the start', async () => {
    const { operator, race, stage, rider, substitute, listPath } = await createRaceWithSubstitute(1);
    passDeadline(context, stage);

    await operator.post(listPath).send({ riderId: substitute.id, teamId: rider.teamId, bib: 8 });

    expect((await getStartList(operator, race)).entries).toMatchObject([
      { bib: 1 },
      { bib: 8, name: 'Iker Soto' },
    ]);
  });

  it('refuses a bib that is taken', async () => {
    const { operator, rider, substitute, listPath } = await createRaceWithSubstitute();

    const response = await operator
      .post(listPath)
      .send({ riderId: substitute.id, teamId: rider.teamId, bib: 2 });

    expect(getRefusal(response)).toEqual([422, 'bib_taken']);
  });

  it('refuses a rider who is already entered', async () => {
    const { operator, rider, listPath } = await createRaceWithSubstitute();

    const response = await operator.post(listPath).send({ riderId: rider.id, teamId: rider.teamId, bib: 8 });

    expect(getRefusal(response)).toEqual([422, 'rider_already_entered']);
  });

  it('refuses a rider of the other category', async () => {
    const { operator, rider } = await createOpenStage(context, { riderCount: 1 });
    const race = await createEmptyRace(operator, { category: 'women' });

    const response = await operator
      .post(`/operator/races/${race.id}/start-list`)
      .send({ riderId: rider.id, teamId: rider.teamId, bib: 1 });

    expect(getRefusal(response)).toEqual([422, 'category_mismatch']);
  });
});

describe('a rider with a result', () => {
  it('cannot be removed', async () => {
    const { operator, stage, riders, entryPath } = await createRaceWithSubstitute();
    await scoreStage(context, stage, riders);

    expect(getRefusal(await operator.delete(entryPath))).toEqual([422, 'has_results']);
  });

  it('cannot change team in that race', async () => {
    const { operator, stage, riders, teams, entryPath } = await createRaceWithSubstitute(5);
    await scoreStage(context, stage, riders);

    expect(getRefusal(await operator.patch(entryPath).send({ teamId: teams[1].id }))).toEqual([
      422,
      'has_results',
    ]);
  });
});

it("keeps a team's last rider in it once the race has picks", async () => {
  const { operator, stage, riders, teams, listPath } = await createRaceWithSubstitute(5);
  await pickRider(operator, stage, riders[0]);

  const response = await operator.patch(`${listPath}/${riders[4].id}`).send({ teamId: teams[0].id });

  expect(getRefusal(response)).toEqual([422, 'has_picks']);
});
