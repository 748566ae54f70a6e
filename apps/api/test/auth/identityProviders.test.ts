import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { createIdentityVerifier } from '../../src/auth/identityVerifier.ts';
import { setUpTestContext } from '../support/context.ts';
import { createClient, signInPlayer } from '../support/players.ts';

const context = setUpTestContext({ APPLE_CLIENT_ID: 'app.dossard', GOOGLE_WEB_CLIENT_ID: 'web-client' });

const NONCE = 'abc';
const NONCE_DIGEST = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const PROVIDER_CLAIMS = {
  apple: {
    iss: 'https://appleid.apple.com',
    aud: 'app.dossard',
    nonce: NONCE_DIGEST,
    email_verified: 'true',
  },
  google: { iss: 'https://accounts.google.com', aud: 'web-client', email_verified: true },
};

const [providerKeys, foreignKeys] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')]);
const keySet = createLocalJWKSet({ keys: [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'key-1' }] });

function setKeySet(getKey, config = context.config) {
  context.identityVerifier = createIdentityVerifier(config, { apple: getKey, google: getKey });
}

beforeEach(() => setKeySet(keySet));

function createClaims(provider, overrides) {
  const exp = context.clock.getTime() / 1000 + 600;
  return { ...PROVIDER_CLAIMS[provider], sub: 'subject-1', email: 'Anna@example.org', exp, ...overrides };
}

function signToken(provider, claims, { privateKey } = providerKeys, kid = 'key-1') {
  return new SignJWT(createClaims(provider, claims))
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(privateKey);
}

function sendToken(provider, identityToken) {
  return createClient(context)
    .post(`/auth/${provider}`)
    .send({ identityToken, nonce: NONCE, authorizationCode: 'code-1', locale: 'fr' });
}

async function signInWithClaims(provider, claims) {
  return (await sendToken(provider, await signToken(provider, claims)).expect(200)).body;
}

describe.each(['apple', 'google'])('%s sign-in', (provider) => {
  it('creates an account with a working session', async () => {
    const { token } = await signInWithClaims(provider);

    const { body } = await createClient(context, token).get('/me');

    expect(body).toMatchObject({ email: 'anna@example.org', pseudo: null, locale: 'fr' });
  });

  it('joins the account that has the verified address', async () => {
    const player = await signInPlayer(context, { email: 'anna@example.org' });

    const { profile } = await signInWithClaims(provider);

    expect(profile.id).toBe(player.id);
  });

  it.each([false, 'false', undefined])('ignores an address with email_verified %j', async (isVerified) => {
    await signInPlayer(context, { email: 'anna@example.org' });

    const { profile } = await signInWithClaims(provider, { email_verified: isVerified });

    expect(profile).toMatchObject({ email: null, pseudo: null });
  });

  it('keeps the account when the address changes', async () => {
    const firstSession = await signInWithClaims(provider);

    const { profile } = await signInWithClaims(provider, { email: 'new@example.org' });

    expect(profile.id).toBe(firstSession.profile.id);
  });

  it('creates one account for two concurrent sign-ins without an address', async () => {
    const sessions = await Promise.all([1, 2].map(() => signInWithClaims(provider, { email: undefined })));

    expect(sessions[0].profile.id).toBe(sessions[1].profile.id);
  });

  it.each([
    ['a wrong signature', () => signToken(provider, {}, foreignKeys)],
    ['an unknown key', () => signToken(provider, {}, foreignKeys, 'key-2')],
    ['no signature', () => new UnsecuredJWT(createClaims(provider)).encode()],
    ['another issuer', () => signToken(provider, { iss: 'https://issuer.example' })],
    ['another audience', () => signToken(provider, { aud: 'other-app' })],
    ['a past expiry', () => signToken(provider, { exp: context.clock.getTime() / 1000 })],
    ['no expiry', () => signToken(provider, { exp: undefined })],
    ['no JWT structure', () => 'not-a-token'],
  ])('rejects a token with %s', async (_fault, createToken) => {
    const response = await sendToken(provider, await createToken());

    expect(response.status).toBe(400);
    expect(response.body.error.code).toBe('invalid_identity_token');
  });

  it.each([
    ['the key set cannot be fetched', () => setKeySet(() => Promise.reject(new TypeError('fetch failed')))],
    ['the server has no client id', () => setKeySet(keySet, {})],
  ])('is unavailable when %s', async (_fault, breakVerifier) => {
    breakVerifier();

    const response = await sendToken(provider, await signToken(provider));

    expect(response.status).toBe(503);
    expect(response.body.error.code).toBe('identity_provider_unavailable');
  });
});

it.each([undefined, NONCE, 'other-digest'])(
  'rejects an Apple token whose nonce claim is %j',
  async (nonce) => {
    const response = await sendToken('apple', await signToken('apple', { nonce }));

    expect(response.body.error.code).toBe('invalid_identity_token');
  },
);
