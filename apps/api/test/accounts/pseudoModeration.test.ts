import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { signInAccount } from '../support/players.ts';
import { signInSuspendedPlayer } from '../support/suspensions.ts';

const context = setUpTestContext();

it('refuses an offensive pseudo', async () => {
  const account = await signInAccount(context);

  const response = await account.patch('/me').send({ pseudo: 'Connard_59' });

  expect(response.body.error.code).toBe('offensive_text');
});

it('refuses a new pseudo for a suspended account', async () => {
  const player = await signInSuspendedPlayer(context);

  const response = await player.patch('/me').send({ pseudo: 'Fresh_start' });

  expect(response.body.error.code).toBe('account_suspended');
});
