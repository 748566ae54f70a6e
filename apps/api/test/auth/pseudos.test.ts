import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { signInAccount, signInPlayer, signInPlayers } from '../support/players.ts';

const context = setUpTestContext();

function savePseudo(account, pseudo) {
  return account.patch('/me').send({ pseudo });
}

it.each(['Zoé', 'Łukasz_99', 'Twenty_characters_20'])('accepts the pseudo %s', async (pseudo) => {
  const response = await savePseudo(await signInAccount(context), pseudo);

  expect(response.body.pseudo).toBe(pseudo);
});

it.each(['Al', 'Twenty_one_characters', 'Anna B', 'Anna-B', 'Анна', 'Anna🚴', 'A×B'])(
  'rejects the pseudo %s',
  async (pseudo) => {
    const response = await savePseudo(await signInAccount(context), pseudo);

    expect(response.status).toBe(400);
  },
);

it('trims a pseudo and composes its accents', async () => {
  const response = await savePseudo(await signInAccount(context), ' Zoe\u0301 ');

  expect(response.body.pseudo).toBe('Zo\u00e9');
});

it.each(['Søren_é', 'SØREN_É', 'soren_e'])('rejects %s when Søren_é is taken', async (pseudo) => {
  await signInPlayer(context, { pseudo: 'Søren_é' });

  const response = await savePseudo(await signInAccount(context), pseudo);

  expect(response.status).toBe(422);
  expect(response.body.error.code).toBe('pseudo_taken');
});

it('gives a pseudo to one of two accounts that claim it at once', async () => {
  const accounts = [await signInAccount(context), await signInAccount(context)];

  const responses = await Promise.all(accounts.map((account) => savePseudo(account, 'Anna')));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

it('lets a player change the case of their own pseudo', async () => {
  const player = await signInPlayer(context, { pseudo: 'anna' });

  const response = await savePseudo(player, 'ANNA');

  expect(response.body.pseudo).toBe('ANNA');
});

it('keeps the sign-up order of a player who changes pseudo', async () => {
  const [anna] = await signInPlayers(context, ['Anna', 'Boris']);

  await savePseudo(anna, 'Zelda');

  const response = await anna.get('/rankings?season=2030');
  expect(response.body.entries).toMatchObject([{ pseudo: 'Zelda' }, { pseudo: 'Boris' }]);
});

it('requires a pseudo to play', async () => {
  const account = await signInAccount(context);

  const response = await account.get('/home');

  expect(response.status).toBe(403);
  expect(response.body.error.code).toBe('pseudo_required');
});
