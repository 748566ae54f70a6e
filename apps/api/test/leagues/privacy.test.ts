import { expect, it } from 'vitest';
import { routes } from '../../src/routes/index.ts';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { createLeagueWithRace, createPrivateLeague, spendBonus, spendMalus } from '../support/leagues.ts';
import { signInPlayers } from '../support/players.ts';
import { assertSuccess, pickRider, scoreStage, setJoker } from '../support/races.ts';

const context = setUpTestContext();

const READ_PATHS = routes
  .map(({ definition }) => definition)
  .filter(({ method, access }) => method === 'get' && access !== 'public')
  .map(({ path }) => path);

/** Fills each path parameter with the fixture's record for the segment before it. Boris is the player in view. */
function buildUrl(path, { league, race, stage, rider, boris }) {
  const idByCollection = {
    leagues: league.id,
    invites: league.code,
    races: race.id,
    stages: stage.id,
    riders: rider.id,
    teams: rider.teamId,
  };
  const filledPath = path.replace(
    /([\w-]+)\/:\w+/g,
    (_, collection) => `${collection}/${idByCollection[collection] ?? boris.id}`,
  );
  return `${filledPath}?raceId=${race.id}`;
}

async function readEveryRoute(viewers, fixture) {
  const bodyByRequest = {};
  for (const viewer of viewers) {
    for (const path of READ_PATHS) {
      bodyByRequest[`${viewer.pseudo} ${path}`] = (await viewer.get(buildUrl(path, fixture))).body;
    }
  }
  return bodyByRequest;
}

it.each(['private', 'partner'])(
  'changes no response to a rival, the administrator of a %s league or an operator when a player edits open choices',
  async (type) => {
    const fixture = await createLeagueWithRace(context, { type, stageCount: 2 });
    const { league, stages, riders, rider, anna, boris, chloe, operator } = fixture;
    const stage = stages[1];
    await pickRider(boris, stage, riders[5]);
    await scoreStage(context, stages[0], riders);
    const before = await readEveryRoute([anna, chloe, operator], { ...fixture, stage });

    await pickRider(boris, stage, rider);
    await setJoker(boris, stage);
    await spendBonus(boris, league, stage);
    await spendMalus(boris, league, stage, chloe);
    await runJobs(context);

    expect(await readEveryRoute([anna, chloe, operator], { ...fixture, stage })).toEqual(before);
  },
);

it('changes no response to a rival or an operator when a player edits open jersey picks', async () => {
  const fixture = await createLeagueWithRace(context, { jerseys: ['gc'] });
  const { race, rider, anna, boris, operator } = fixture;
  const before = await readEveryRoute([anna, operator], fixture);

  await boris.put(`/races/${race.id}/jersey-picks`).send({ gc: rider.id }).expect(assertSuccess);

  expect(await readEveryRoute([anna, operator], fixture)).toEqual(before);
});

it('refuses every read of a private league to a non-member, operators included', async () => {
  const fixture = await createLeagueWithRace(context);
  const leaguePaths = READ_PATHS.filter((path) => path.startsWith('/leagues/:'));

  const responses = await Promise.all(
    leaguePaths.map((path) => fixture.operator.get(buildUrl(path, fixture))),
  );

  expect(new Set(responses.map(({ body }) => body.error?.code))).toEqual(new Set(['not_member']));
});

it('refuses to join a private league by its id', async () => {
  const [owner, nonMember] = await signInPlayers(context, ['Anna', 'Boris']);
  const league = await createPrivateLeague([owner]);

  const response = await nonMember.post(`/leagues/${league.id}/join`);

  expect(response.status).toBe(403);
});
