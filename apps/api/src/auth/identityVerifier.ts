import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { describeError } from '../db/errors.ts';
import { RequestError } from '../errors/requestError.ts';
import { emailSchema } from '../schemas/accounts.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const ISSUERS = { apple: [APPLE_ISSUER], google: ['https://accounts.google.com', 'accounts.google.com'] };

export type IdentityProvider = 'apple' | 'google';

/** `nonce` is the value whose SHA-256 digest, in hexadecimal, the app passed to Apple. */
export type IdentityProof =
  { provider: 'apple'; identityToken: string; nonce: string } | { provider: 'google'; identityToken: string };

export interface Identity {
  provider: IdentityProvider;
  subject: string;
  /** Null unless the provider has verified the address. */
  verifiedEmail: string | null;
}

export interface IdentityVerifier {
  /** Refuses with `invalid_identity_token` or `identity_provider_unavailable`. */
  verify(proof: IdentityProof, now: Date): Promise<Identity>;
}

type KeySets = Record<IdentityProvider, JWTVerifyGetKey>;

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string().optional(),
  email: emailSchema.nullable().catch(null),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

export function createRemoteKeySets(): KeySets {
  return {
    apple: createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER)),
    google: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  };
}

/** Tells a key set that cannot be fetched from a token that names an unknown key. */
function reportKeySetOutage(provider: IdentityProvider, getKey: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new RequestError(
        'identity_provider_unavailable',
        `Cannot load the ${provider} key set: ${describeError(error)}`,
      );
    }
  };
}

function hashNonce(nonce: string): string {
  return createHash('sha256').update(nonce).digest('hex');
}

export function createIdentityVerifier(
  config: Pick<Config, 'APPLE_CLIENT_ID' | 'GOOGLE_WEB_CLIENT_ID'>,
  keySets: KeySets,
): IdentityVerifier {
  const audiences = { apple: config.APPLE_CLIENT_ID, google: config.GOOGLE_WEB_CLIENT_ID };

  async function readClaims({ provider, identityToken }: IdentityProof, now: Date) {
    const audience = audiences[provider];
    if (audience === undefined) {
      throw new RequestError('identity_provider_unavailable', `The server has no client id for ${provider}`);
    }
    try {
      const { payload } = await jwtVerify(identityToken, reportKeySetOutage(provider, keySets[provider]), {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        audience,
        requiredClaims: ['exp', 'sub'],
        currentDate: now,
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      if (error instanceof RequestError) throw error;
      throw new RequestError(
        'invalid_identity_token',
        `The ${provider} token is invalid: ${describeError(error)}`,
      );
    }
  }

  return {
    async verify(proof, now) {
      const claims = await readClaims(proof, now);
      if (proof.provider === 'apple' && claims.nonce !== hashNonce(proof.nonce)) {
        throw new RequestError(
          'invalid_identity_token',
          "The token's nonce claim is not the digest of nonce",
        );
      }
      return {
        provider: proof.provider,
        subject: claims.sub,
        verifiedEmail: claims.email_verified ? claims.email : null,
      };
    },
  };
}
