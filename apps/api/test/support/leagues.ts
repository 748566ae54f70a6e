import { signInOperator } from './players.ts';
import { assertSuccess } from './races.ts';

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
