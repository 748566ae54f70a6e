import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { createPartnerLeague, createPrivateLeague, insertMembers, listPseudos } from '../support/leagues.ts';
import { signInPlayers } from '../support/players.ts';

const context = setUpTestContext();

async function getMembers(player, league, query) {
  return (await player.get(`/leagues/${league.id}/members`).query(query).expect(200)).body;
}

it('pages through the members in joining order', async () => {
  const [anna, boris, chloe] = await signInPlayers(context, ['Anna', 'Boris', 'Chloe']);
  const league = await createPrivateLeague([chloe, anna, boris]);

  const firstPage = await getMembers(anna, league, { limit: 2 });
  const lastPage = await getMembers(anna, league, { limit: 2, cursor: firstPage.nextCursor });

  expect([firstPage, lastPage].map(listPseudos)).toEqual([['Chloe', 'Anna'], ['Boris']]);
  expect(lastPage.nextCursor).toBeNull();
});

it.each([
  ['THEO', ['Mathéo', 'Théo_B']],
  ['_', ['Théo_B']],
  ['%', []],
])('finds the members whose pseudo contains %j, ignoring case and accents', async (search, expected) => {
  const [, ...members] = await signInPlayers(context, ['Theo_Outside', 'Anna', 'Théo_B', 'Mathéo']);
  const league = await createPrivateLeague(members);

  const page = await getMembers(members[0], league, { search });

  expect(listPseudos(page)).toEqual(expected);
});

it('searches a league of more than 500 members by prefix', async () => {
  const members = await signInPlayers(context, ['Théo_B', 'Mathéo']);
  const league = await createPartnerLeague(context, members);
  await insertMembers(context, league, 499);

  const page = await getMembers(members[0], league, { search: 'theo' });

  expect(listPseudos(page)).toEqual(['Théo_B']);
});
