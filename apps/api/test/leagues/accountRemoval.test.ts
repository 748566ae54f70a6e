import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import {
  createLeagueWithRace,
  createPartnerLeague,
  createPrivateLeague,
  getAllowance,
  spendMalus,
} from '../support/leagues.ts';
import { signInPlayers } from '../support/players.ts';
import { passDeadline } from '../support/races.ts';

const context = setUpTestContext();

async function deleteAccount(player) {
  await player.delete('/account').expect(204);
}

async function listReceivedMaluses(player, league, stage) {
  return (await player.get(`/leagues/${league.id}/stages/${stage.id}/result`)).body.ownBreakdown.maluses;
}

it('passes an owned league to the member who joined first', async () => {
  const [anna, boris, chloe] = await signInPlayers(context, ['Anna', 'Boris', 'Chloe']);
  const league = await createPrivateLeague([anna, chloe, boris]);

  await deleteAccount(anna);

  expect((await chloe.get(`/leagues/${league.id}`)).body).toMatchObject({ role: 'owner', memberCount: 2 });
});

it('leaves the league an owner when the owner and the oldest member are deleted concurrently', async () => {
  const [anna, boris, chloe] = await signInPlayers(context, ['Anna', 'Boris', 'Chloe']);
  const league = await createPrivateLeague([anna, boris, chloe]);

  await Promise.all([deleteAccount(anna), deleteAccount(boris)]);

  expect((await chloe.get(`/leagues/${league.id}`)).body).toMatchObject({ role: 'owner', memberCount: 1 });
});

it('deletes an owned league that has no other member', async () => {
  const [anna, boris] = await signInPlayers(context, ['Anna', 'Boris']);
  const league = await createPrivateLeague([anna]);

  await deleteAccount(anna);

  expect((await boris.get(`/invites/${league.code}`)).status).toBe(404);
});

it("does not pass a manager's partner league to a member", async () => {
  const [anna, boris] = await signInPlayers(context, ['Anna', 'Boris']);
  const league = await createPartnerLeague(context, [anna, boris]);

  await deleteAccount(anna);

  expect((await boris.get(`/leagues/${league.id}`)).body.role).toBe('member');
});

it("keeps a revealed malus without its sender's name", async () => {
  const { league, stage, anna, boris } = await createLeagueWithRace(context);
  await spendMalus(boris, league, stage, anna);
  passDeadline(context, stage);

  await deleteAccount(boris);

  expect(await listReceivedMaluses(anna, league, stage)).toMatchObject([{ sender: null }]);
});

it('drops a malus whose sender is deleted before the deadline', async () => {
  const { league, stage, anna, boris } = await createLeagueWithRace(context);
  await spendMalus(boris, league, stage, anna);

  await deleteAccount(boris);
  passDeadline(context, stage);

  expect(await listReceivedMaluses(anna, league, stage)).toEqual([]);
});

it('refunds a malus on the deleted player only where the stage is still open', async () => {
  const { league, stages, anna, boris } = await createLeagueWithRace(context, { stageCount: 2 });
  await spendMalus(anna, league, stages[0], boris);
  await spendMalus(anna, league, stages[1], boris);
  passDeadline(context, stages[0]);

  await deleteAccount(boris);

  expect(await getAllowance(anna, stages[1])).toMatchObject({ remainingMalusCount: 1, stageTokens: [] });
});
