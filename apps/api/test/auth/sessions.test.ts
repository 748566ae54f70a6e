import { expect, it } from 'vitest';
import { sessions } from '../../src/db/schema/accounts.ts';
import { DAY_MS } from '../../src/rules/time.ts';
import { setUpTestContext } from '../support/context.ts';
import { createClient, signInAccount } from '../support/players.ts';

const context = setUpTestContext();

it('rejects an unknown token', async () => {
  const response = await createClient(context, 'unknown-token').get('/me');

  expect(response.status).toBe(401);
  expect(response.body.error.code).toBe('unauthenticated');
});

it('stores only a hash of the token', async () => {
  const { token } = await signInAccount(context);

  const rows = await context.db.select().from(sessions);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

it('expires a session that is unused for 180 days', async () => {
  const account = await signInAccount(context);
  context.clock.advanceTime(180 * DAY_MS);

  const response = await account.get('/me');

  expect(response.status).toBe(401);
});

it('extends a session that is in use', async () => {
  const account = await signInAccount(context);
  context.clock.advanceTime(179 * DAY_MS);
  await account.get('/me').expect(200);
  context.clock.advanceTime(179 * DAY_MS);

  const response = await account.get('/me');

  expect(response.status).toBe(200);
});

it('revokes the session on sign-out', async () => {
  const account = await signInAccount(context);
  await account.post('/auth/signout').expect(204);

  const response = await account.get('/me');

  expect(response.status).toBe(401);
});

it("keeps another device's session on sign-out", async () => {
  const phone = await signInAccount(context);
  const tablet = await signInAccount(context, { email: phone.email });
  await phone.post('/auth/signout').expect(204);

  const response = await tablet.get('/me');

  expect(response.status).toBe(200);
});
