import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import {
  createLeague,
  createLeagueWithRace,
  createScoredLeague,
  getLeagueRanking,
  getOwnLeaguePoints,
  joinLeague,
  leaveLeague,
  listPseudos,
  spendMalus,
} from '../support/leagues.ts';
import { signInPlayer } from '../support/players.ts';
import {
  assertSuccess,
  createOpenStage,
  enterJerseyWinners,
  pickRider,
  scoreStage,
} from '../support/races.ts';

const context = setUpTestContext();

const SEASON = { season: 2030 };

describe.each(['private', 'partner'])('a %s league', (type) => {
  it('lists every member on 0 before any stage is scored', async () => {
    const { league, race, anna } = await createLeagueWithRace(context, { type });

    const ranking = await getLeagueRanking(anna, league, race);

    expect(ranking.entries).toMatchObject([
      { rank: 1, pseudo: 'Anna', totalPoints: 0 },
      { rank: 2, pseudo: 'Boris', totalPoints: 0 },
      { rank: 3, pseudo: 'Chloe', totalPoints: 0 },
    ]);
  });

  it('counts a malus that other leagues and the overall ranking ignore', async () => {
    const { league, race, stage, riders, anna, boris } = await createLeagueWithRace(context, { type });
    const otherLeague = await createLeague(context, type, [anna, boris]);
    await pickRider(boris, stage, riders[9]);
    await spendMalus(anna, league, stage, boris);

    await scoreStage(context, stage, riders);

    expect(await getOwnLeaguePoints(boris, league, race)).toBe(15);
    expect(await getOwnLeaguePoints(boris, otherLeague, race)).toBe(10);
    expect((await boris.get(`/rankings?raceId=${race.id}`)).body.ownEntry.totalPoints).toBe(10);
  });

  it('pages through the ranks and pins the own entry', async () => {
    const { league, race, boris } = await createScoredLeague(context, { type });

    const firstPage = await getLeagueRanking(boris, league, race, { limit: 2 });
    const lastPage = await getLeagueRanking(boris, league, race, { limit: 2, cursor: firstPage.nextCursor });

    expect([firstPage, lastPage].map(listPseudos)).toEqual([['Boris', 'Anna'], ['Chloe']]);
    expect(lastPage).toMatchObject({ nextCursor: null, ownEntry: { rank: 1, totalPoints: 3 } });
  });

  it('finds a member by pseudo, with their rank and points', async () => {
    const { league, race, boris } = await createScoredLeague(context, { type });

    const ranking = await getLeagueRanking(boris, league, race, { search: 'ann' });

    expect(ranking.entries).toMatchObject([{ pseudo: 'Anna', rank: 2, totalPoints: 8 }]);
  });

  it('sums the season and measures movement across its latest stage', async () => {
    const { league, anna } = await createScoredLeague(context, { type });
    const { stage, riders } = await createOpenStage(context);
    await pickRider(anna, stage, riders[0]);
    await scoreStage(context, stage, riders);

    const ranking = await getLeagueRanking(anna, league, SEASON);

    expect(ranking.entries).toMatchObject([
      { pseudo: 'Anna', totalPoints: 9, exactWinnerCount: 1, movement: 1 },
      { pseudo: 'Boris', totalPoints: 53, exactWinnerCount: 0, movement: -1 },
      { pseudo: 'Chloe', totalPoints: 100, exactWinnerCount: 0, movement: 0 },
    ]);
  });

  it('gives a late member the median of the current members', async () => {
    const { league, race, chloe } = await createScoredLeague(context, { type });
    const lateMember = await signInPlayer(context);
    await getLeagueRanking(chloe, league, race);

    await leaveLeague(chloe, league);
    await joinLeague(lateMember, league);
    await runJobs(context);

    expect((await getLeagueRanking(lateMember, league, race)).ownEntry).toMatchObject({
      rank: 2,
      totalPoints: 6,
    });
  });

  it('keeps a late member on the median after a correction', async () => {
    const { league, race, stage, riders } = await createScoredLeague(context, { type });
    const lateMember = await signInPlayer(context);
    await joinLeague(lateMember, league);
    const pointsBefore = await getOwnLeaguePoints(lateMember, league, race);

    await scoreStage(context, stage, riders.toReversed());

    expect([pointsBefore, await getOwnLeaguePoints(lateMember, league, race)]).toEqual([8, 10]);
  });

  describe('with a member who joins after the finish', () => {
    /** Nobody has a stage pick. Anna picked the jersey's winner, and Boris picked nobody. */
    async function createFinishedRace() {
      const fixture = await createLeagueWithRace(context, { type, jerseys: ['gc'] });
      const { league, race, stage, rider, riders, anna, chloe } = fixture;
      await leaveLeague(chloe, league);
      await anna.put(`/races/${race.id}/jersey-picks`).send({ gc: rider.id }).expect(assertSuccess);
      await scoreStage(context, stage, riders);
      await enterJerseyWinners(context, race, { gc: rider.id });
      const lateMember = await signInPlayer(context);
      await joinLeague(lateMember, league);
      return { ...fixture, lateMember };
    }

    it('gives them the median of the jersey points', async () => {
      const { league, race, lateMember } = await createFinishedRace();

      expect(await getOwnLeaguePoints(lateMember, league, race)).toBe(60);
    });

    it('keeps that median after a correction', async () => {
      const { league, race, stage, riders, lateMember } = await createFinishedRace();

      await scoreStage(context, stage, riders.toReversed());

      expect(await getOwnLeaguePoints(lateMember, league, race)).toBe(60);
    });
  });

  it('gives a rejoined member the higher of the median and their own points', async () => {
    const { league, race, boris, chloe } = await createScoredLeague(context, { type });

    for (const member of [boris, chloe]) {
      await leaveLeague(member, league);
      await joinLeague(member, league);
    }

    expect(await getOwnLeaguePoints(boris, league, race)).toBe(8);
    expect(await getOwnLeaguePoints(chloe, league, race)).toBe(50);
  });

  it('drops a member who leaves at once', async () => {
    const { league, race, anna, boris } = await createScoredLeague(context, { type });
    await getLeagueRanking(anna, league, race);

    await leaveLeague(boris, league);

    expect(listPseudos(await getLeagueRanking(anna, league, race))).toEqual(['Anna', 'Chloe']);
  });

  it('shows the gap to its leader on Home', async () => {
    const { anna } = await createScoredLeague(context, { type });

    const response = await anna.get('/home');

    expect(response.body.leagues[0].standing).toMatchObject({
      ownEntry: { rank: 2 },
      leader: { pseudo: 'Boris' },
      pointsBehindLeader: 5,
      pointsAheadOfSecond: null,
    });
  });
});

describe('the list of own leagues', () => {
  it("shows the leader's margin", async () => {
    const { boris } = await createScoredLeague(context);

    const response = await boris.get('/leagues');

    expect(response.body.leagues[0].standing).toMatchObject({
      pointsBehindLeader: 0,
      pointsAheadOfSecond: 5,
    });
  });

  it('has no standing before a stage is scored', async () => {
    const { anna } = await createLeagueWithRace(context);

    const response = await anna.get('/leagues');

    expect(response.body.leagues).toMatchObject([{ name: 'Les Baroudeurs', standing: null }]);
  });
});
