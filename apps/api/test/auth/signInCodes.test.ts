import { expect, it } from 'vitest';
import { signInCodes } from '../../src/db/schema/accounts.ts';
import { MINUTE_MS } from '../../src/rules/time.ts';
import { setUpTestContext } from '../support/context.ts';
import { createClient, signInPlayer } from '../support/players.ts';
import { EMAIL, receiveCode, requestCode, verifyCode, WRONG_CODE } from '../support/signIn.ts';

const context = setUpTestContext();

it('creates a profile in the requested language on the first sign-in', async () => {
  const code = await receiveCode(context, EMAIL, 'fr');

  const { body: session } = await verifyCode(context, code);

  const response = await createClient(context, session.token).get('/me');
  expect(response.body).toMatchObject({
    email: 'anna@example.org',
    pseudo: null,
    locale: 'fr',
    role: 'player',
  });
});

it('signs in to the same account whatever the case and surrounding spaces of the address', async () => {
  const player = await signInPlayer(context, { email: EMAIL });
  const code = await receiveCode(context, ' ANNA@example.org');

  const response = await verifyCode(context, code, 'Anna@Example.org ');

  expect(response.body.profile.id).toBe(player.id);
});

it('rejects a malformed address without sending an e-mail', async () => {
  const response = await requestCode(context, 'anna@example.org\r\nBcc: boris@example.org');

  expect(response.status).toBe(400);
  expect(context.mailer.emails).toEqual([]);
});

it('rejects a wrong code', async () => {
  await receiveCode(context);

  const response = await verifyCode(context, WRONG_CODE);

  expect(response.status).toBe(400);
  expect(response.body.error.code).toBe('invalid_sign_in_code');
});

it('rejects a code that was sent to another address', async () => {
  const code = await receiveCode(context);

  const response = await verifyCode(context, code, 'boris@example.org');

  expect(response.status).toBe(400);
});

it('accepts a code only once, among concurrent attempts too', async () => {
  const code = await receiveCode(context);

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(context, code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

it.each([
  { ageMs: 10 * MINUTE_MS - 1, status: 200 },
  { ageMs: 10 * MINUTE_MS, status: 400 },
])('answers $status to a code that is $ageMs ms old', async ({ ageMs, status }) => {
  const code = await receiveCode(context);
  context.clock.advanceTime(ageMs);

  const response = await verifyCode(context, code);

  expect(response.status).toBe(status);
});

it('rejects a code once a newer one is sent', async () => {
  const firstCode = await receiveCode(context);
  await receiveCode(context);

  const response = await verifyCode(context, firstCode);

  expect(response.status).toBe(400);
});

it('stores only a hash of the code', async () => {
  const code = await receiveCode(context);

  const rows = await context.db.select().from(signInCodes);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(code);
});

it('answers alike for addresses with and without an account', async () => {
  await signInPlayer(context, { email: EMAIL });
  async function listAnswers(email) {
    const responses = [await requestCode(context, email), await verifyCode(context, WRONG_CODE, email)];
    return responses.map(({ status, text }) => ({ status, text }));
  }

  expect(await listAnswers(EMAIL)).toEqual(await listAnswers('unknown@example.org'));
});
