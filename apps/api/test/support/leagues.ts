import { signInOperator, signInPlayers } from './players.ts';
import { assertSuccess, createOpenStage, pickRider, scoreStage } from './races.ts';

export async function joinLeague(player, league) {
  await player.post('/leagues/join').send({ code: league.code }).expect(assertSuccess);
}

export async function leaveLeague(player, league) {
  await player.post(`/leagues/${league.id}/leave`).expect(assertSuccess);
}

/** Creates a private league that the first player owns and the others join. Returns the owner's League. */
export async function createPrivateLeague([owner, ...members], { name = 'Les Baroudeurs' } = {}) {
  const { body: league } = await owner.post('/leagues').send({ name }).expect(assertSuccess);
  for (const member of members) await joinLeague(member, league);
  return league;
}

/** Creates a partner league that the first player manages and the others join. Returns the manager's League. */
export async function createPartnerLeague(context, [manager, ...members], { name = 'Cycles Valdorne' } = {}) {
  const operator = await signInOperator(context);
  const { body } = await operator
    .post('/operator/leagues')
    .send({ name, managerId: manager.id })
    .expect(assertSuccess);
  const { body: league } = await manager.get(`/leagues/${body.id}`).expect(assertSuccess);
  for (const member of members) await joinLeague(member, league);
  return league;
}

/** For a test that runs on both types of league. */
export function createLeague(context, type, players) {
  return type === 'private' ? createPrivateLeague(players) : createPartnerLeague(context, players);
}

export function requestBonus(player, league, stage) {
  return player.post(`/leagues/${league.id}/tokens`).send({ kind: 'bonus', stageId: stage.id });
}

export function requestMalus(player, league, stage, target) {
  return player
    .post(`/leagues/${league.id}/tokens`)
    .send({ kind: 'malus', stageId: stage.id, targetUserId: target.id });
}

/** Returns the token's `{ id }`. */
export async function spendBonus(player, league, stage) {
  return (await requestBonus(player, league, stage).expect(assertSuccess)).body;
}

/** Returns the token's `{ id }`. */
export async function spendMalus(player, league, stage, target) {
  return (await requestMalus(player, league, stage, target).expect(assertSuccess)).body;
}

/** Adds `memberCount` members named `member_1` and up, without the cost of signing them in. */
export async function insertMembers(context, league, memberCount) {
  await context.pool.query(
    `with counter as (update counters set value = value + $2 where name = 'player_key' returning value),
     league as (update leagues set member_count = member_count + $2 where id = $1),
     players as (
       insert into profiles (player_key, pseudo, pseudo_key, locale, created_at)
       select value - $2 + number, 'member_' || number, 'member_' || number, 'en', $3
       from counter, generate_series(1, $2) as number
       returning player_key)
     insert into memberships (league_id, player_key, joined_at) select $1, player_key, $3 from players`,
    [league.id, memberCount, context.clock.getTime()],
  );
}

/** Creates a race, and a league of `type` that Anna runs and Boris and Chloe have joined. */
export async function createLeagueWithRace(context, { type = 'private', ...raceOptions } = {}) {
  const fixture = await createOpenStage(context, raceOptions);
  const [anna, boris, chloe] = await signInPlayers(context, ['Anna', 'Boris', 'Chloe']);
  const league = await createLeague(context, type, [anna, boris, chloe]);
  return { ...fixture, league, anna, boris, chloe };
}

/** As `createLeagueWithRace`, with the first stage scored: Anna 8, Boris 3 and Chloe, without a pick, 50. */
export async function createScoredLeague(context, options) {
  const fixture = await createLeagueWithRace(context, options);
  const { stage, riders, anna, boris } = fixture;
  await pickRider(anna, stage, riders[7]);
  await pickRider(boris, stage, riders[2]);
  await scoreStage(context, stage, riders);
  return fixture;
}

/** `period` is a race or `{ season }`. */
export async function getLeagueRanking(player, league, period, query = {}) {
  const response = await player
    .get(`/leagues/${league.id}/ranking`)
    .query({ raceId: period.id, season: period.season, ...query })
    .expect(assertSuccess);
  return response.body;
}

export async function getOwnLeaguePoints(player, league, period) {
  return (await getLeagueRanking(player, league, period)).ownEntry.totalPoints;
}

/** Returns the player's token allowance in their first league. */
export async function getAllowance(player, stage) {
  return (await player.get(`/stages/${stage.id}/tokens`).expect(assertSuccess)).body.allowances[0];
}

export function listPseudos({ entries }) {
  return entries.map(({ pseudo }) => pseudo);
}
