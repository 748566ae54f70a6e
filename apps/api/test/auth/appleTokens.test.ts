import { once } from 'node:events';
import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createAppleTokenClient } from '../../src/auth/appleTokenClient.ts';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { createClient } from '../support/players.ts';

const context = setUpTestContext();

const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
const APPLE_SETTINGS = {
  APPLE_CLIENT_ID: 'app.dossard',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: (await exportPKCS8(privateKey)).replaceAll('\n', '\\n'),
};

/** Points the real client at a local mock of Apple's API, and returns the requests that it receives. */
async function startAppleMock({ failureCount = 0 } = {}) {
  const requests = [];
  const app = express().use(express.urlencoded(), ({ path, body }, response) => {
    requests.push({ path, ...body });
    if (requests.length <= failureCount) response.sendStatus(503);
    else if (path === '/auth/token') response.json({ refresh_token: 'refresh-token-1' });
    else response.end();
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => once(server.close(), 'close'));
  context.appleTokenClient = await createAppleTokenClient(
    APPLE_SETTINGS,
    `http://127.0.0.1:${server.address().port}`,
  );
  return requests;
}

async function signInWithApple() {
  const { body } = await createClient(context)
    .post('/auth/apple')
    .send({ identityToken: 'anna@example.org', nonce: 'nonce-1', authorizationCode: 'code-1' })
    .expect(200);
  return createClient(context, body.token);
}

it('exchanges the authorization code after sign-in', async () => {
  const requests = await startAppleMock();

  await signInWithApple();
  await runJobs(context);

  expect(requests).toMatchObject([
    { path: '/auth/token', client_id: 'app.dossard', grant_type: 'authorization_code', code: 'code-1' },
  ]);
});

it("signs the client secret with the team's key", async () => {
  const requests = await startAppleMock();
  await signInWithApple();
  await runJobs(context);

  const secret = await jwtVerify(requests[0].client_secret, publicKey, {
    currentDate: context.clock.getTime(),
  });

  expect(secret).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', sub: 'app.dossard', aud: 'https://appleid.apple.com' },
  });
});

it('retries a request that Apple fails', async () => {
  const requests = await startAppleMock({ failureCount: 1 });

  await signInWithApple();
  await runJobs(context);

  expect(requests).toMatchObject([{ code: 'code-1' }, { code: 'code-1' }]);
});

it.each([
  { moment: 'after', isExchanged: true },
  { moment: 'before', isExchanged: false },
])('revokes the token of an account deleted $moment the exchange', async ({ isExchanged }) => {
  const requests = await startAppleMock();
  const account = await signInWithApple();
  if (isExchanged) await runJobs(context);

  await account.delete('/account').expect(204);
  await runJobs(context);

  expect(requests.at(-1)).toMatchObject({
    path: '/auth/revoke',
    token: 'refresh-token-1',
    token_type_hint: 'refresh_token',
  });
});

it.each([
  { changes: { APPLE_KEY_ID: undefined }, expected: 'Apple sign-in also needs APPLE_KEY_ID' },
  { changes: { APPLE_PRIVATE_KEY: 'not-a-key' }, expected: 'Invalid configuration: APPLE_PRIVATE_KEY' },
])('refuses to start with "$expected"', async ({ changes, expected }) => {
  await expect(createAppleTokenClient({ ...APPLE_SETTINGS, ...changes }, context.url)).rejects.toThrow(
    expected,
  );
});
