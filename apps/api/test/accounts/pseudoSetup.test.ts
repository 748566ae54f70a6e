import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { signInAccount } from '../support/players.ts';
import { signInSuspendedPlayer } from '../support/suspensions.ts';

const context = setUpTestContext();

it('records the acceptance of the terms at the first pseudo', async () => {
  const account = await signInAccount(context);
  context.clock.setTime('2030-07-02T08:00:00.000Z');
  await account.patch('/me').send({ pseudo: 'Anna' }).expect(200);
  context.clock.setTime('2030-07-03T08:00:00.000Z');
  await account.patch('/me').send({ pseudo: 'Annie' }).expect(200);

  const { rows } = await context.pool.query('select terms_accepted_at from profiles');

  expect(rows).toEqual([{ terms_accepted_at: new Date('2030-07-02T08:00:00.000Z') }]);
});

it('refuses a pseudo with a slur', async () => {
  const account = await signInAccount(context);

  const response = await account.patch('/me').send({ pseudo: 'Salope_59' });

  expect(response.body.error.code).toBe('offensive_text');
});

it('refuses a new pseudo for a suspended account', async () => {
  const player = await signInSuspendedPlayer(context);

  const response = await player.patch('/me').send({ pseudo: 'Fresh_start' });

  expect(response.body.error.code).toBe('account_suspended');
});
