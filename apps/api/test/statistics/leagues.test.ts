import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import {
  createLeagueWithRace,
  createPrivateLeague,
  joinLeague,
  leaveLeague,
  spendMalus,
} from '../support/leagues.ts';
import { assertSuccess, enterJerseyWinners, pickRider, scoreStage, setJoker } from '../support/races.ts';

const context = setUpTestContext();

/** In bib order, the picks are worth 1, 7 and 2 points to Anna, and 4, 2 and 2 to Boris. Chloe makes none. */
async function createPickedLeague(options = {}) {
  const fixture = await createLeagueWithRace(context, { stageCount: 3, ...options });
  const { anna, boris, stages, riders } = fixture;
  for (const [index, bib] of [1, 7, 2].entries()) await pickRider(anna, stages[index], riders[bib - 1]);
  for (const [index, bib] of [4, 2, 2].entries()) await pickRider(boris, stages[index], riders[bib - 1]);
  return fixture;
}

async function scoreStages({ stages, riders }, stageCount) {
  for (const stage of stages.slice(0, stageCount)) await scoreStage(context, stage, riders);
}

describe('head to head', () => {
  function requestHeadToHead({ league, race }, player, rival) {
    return player.get(`/leagues/${league.id}/members/${rival.id}/head-to-head?raceId=${race.id}`);
  }

  it.each(['private', 'partner'])('gives the running gap in a %s league, with its tokens', async (type) => {
    const fixture = await createPickedLeague({ type });
    await spendMalus(fixture.chloe, fixture.league, fixture.stage, fixture.boris);
    await scoreStages(fixture, 3);

    const { body } = await requestHeadToHead(fixture, fixture.anna, fixture.boris);

    expect(body.comparisons).toMatchObject([
      { own: { points: 1 }, rival: { points: 9 }, gap: -8 },
      { own: { points: 7 }, rival: { points: 2 }, gap: -3 },
      { own: { points: 2 }, rival: { points: 2 }, gap: -3 },
    ]);
  });

  it('counts a stage with equal points for neither side', async () => {
    const fixture = await createPickedLeague();
    await scoreStages(fixture, 3);

    const { body } = await requestHeadToHead(fixture, fixture.anna, fixture.boris);

    expect(body).toMatchObject({
      own: { pseudo: 'Anna', totalPoints: 10, stageWinCount: 1 },
      rival: { pseudo: 'Boris', totalPoints: 8, stageWinCount: 1 },
    });
  });

  it('ends with the jerseys of a finished race', async () => {
    const fixture = await createPickedLeague({ jerseys: ['gc'] });
    const { anna, boris, race, rider } = fixture;
    await anna.put(`/races/${race.id}/jersey-picks`).send({ gc: rider.id }).expect(assertSuccess);
    await scoreStages(fixture, 3);
    await enterJerseyWinners(context, race, { gc: rider.id });

    const { body } = await requestHeadToHead(fixture, anna, boris);

    expect(body.comparisons.at(-1)).toMatchObject({
      stage: null,
      own: { points: 0 },
      rival: { points: 20 },
      gap: -18,
    });
  });

  it("omits the rival's open picks", async () => {
    const fixture = await createPickedLeague();

    const { body } = await requestHeadToHead(fixture, fixture.anna, fixture.boris);

    expect(body.comparisons).toEqual([]);
  });

  it('refuses a caller outside the league', async () => {
    const fixture = await createLeagueWithRace(context);

    const response = await requestHeadToHead(fixture, fixture.operator, fixture.boris);

    expect(response.body.error.code).toBe('not_member');
  });

  it('answers 404 for a rival outside the league', async () => {
    const fixture = await createLeagueWithRace(context);

    const response = await requestHeadToHead(fixture, fixture.anna, fixture.operator);

    expect(response.status).toBe(404);
  });
});

describe('honours', () => {
  function requestHonours({ league, race }, player) {
    return player.get(`/leagues/${league.id}/honours?raceId=${race.id}`);
  }

  async function getHonours(fixture) {
    return (await requestHonours(fixture, fixture.anna).expect(200)).body;
  }

  describe.each(['private', 'partner'])('of a %s league', (type) => {
    it("names each stage's best picks", async () => {
      const fixture = await createPickedLeague({ type });
      await scoreStages(fixture, 3);

      expect((await getHonours(fixture)).stages).toMatchObject([
        { basePoints: 1, winnerCount: 1, winners: [{ pseudo: 'Anna' }], isOwnWin: true },
        { basePoints: 2, winnerCount: 1, winners: [{ pseudo: 'Boris' }], isOwnWin: false },
        { basePoints: 2, winnerCount: 2, winners: [{ pseudo: 'Anna' }, { pseudo: 'Boris' }], isOwnWin: true },
      ]);
    });

    it('counts stage wins among the current members', async () => {
      const fixture = await createPickedLeague({ type });
      await scoreStages(fixture, 2);

      await leaveLeague(fixture.boris, fixture.league);
      await runJobs(context);

      expect((await getHonours(fixture)).leaders).toMatchObject([{ pseudo: 'Anna', winCount: 2 }]);
    });

    it('names the winner of a finished race', async () => {
      const fixture = await createPickedLeague({ type });
      await scoreStages(fixture, 3);

      expect((await getHonours(fixture)).pastRaces).toMatchObject([
        { race: { name: 'Tour de Test' }, winner: { pseudo: 'Boris', totalPoints: 8 } },
      ]);
    });
  });

  it('lists the member with the most stage wins first', async () => {
    const fixture = await createPickedLeague();
    await pickRider(fixture.boris, fixture.stages[2], fixture.rider);
    await scoreStages(fixture, 3);

    expect((await getHonours(fixture)).leaders).toMatchObject([
      { pseudo: 'Boris', winCount: 2 },
      { pseudo: 'Anna', winCount: 1 },
    ]);
  });

  it('gives no stage win for a joker', async () => {
    const fixture = await createLeagueWithRace(context);
    await setJoker(fixture.chloe, fixture.stage);
    await scoreStages(fixture, 1);

    expect(await getHonours(fixture)).toMatchObject({
      stages: [{ winnerCount: 0, isOwnWin: false }],
      leaders: [],
    });
  });

  it('gives a late member no stage from before joining', async () => {
    const fixture = await createPickedLeague();
    await pickRider(fixture.operator, fixture.stage, fixture.rider);
    await scoreStages(fixture, 1);

    await joinLeague(fixture.operator, fixture.league);

    expect((await getHonours(fixture)).leaders).toMatchObject([{ pseudo: 'Anna' }]);
  });

  it('names no winner of a race in progress', async () => {
    const fixture = await createPickedLeague();
    await scoreStages(fixture, 1);

    expect((await getHonours(fixture)).pastRaces).toEqual([]);
  });

  it('omits a race that ended before the league existed', async () => {
    const fixture = await createLeagueWithRace(context);
    await scoreStages(fixture, 1);

    const league = await createPrivateLeague([fixture.anna]);

    expect((await getHonours({ ...fixture, league })).pastRaces).toEqual([]);
  });

  it('refuses a caller outside the league', async () => {
    const fixture = await createLeagueWithRace(context);

    const response = await requestHonours(fixture, fixture.operator);

    expect(response.body.error.code).toBe('not_member');
  });
});
