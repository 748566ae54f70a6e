import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { type Config, StartupError } from '../config.ts';
import { describeError } from '../db/errors.ts';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../rules/time.ts';
import { APPLE_ISSUER } from './identityVerifier.ts';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;
const SETTING_NAMES = ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

type AppleSettings = Pick<Config, (typeof SETTING_NAMES)[number]>;

/** The Sign in with Apple REST API. Apple requires an app to revoke the token of a deleted account. */
export interface AppleTokenClient {
  /** Returns the refresh token. `authorizationCode` works once, for five minutes. */
  exchangeCode(authorizationCode: string, now: Date): Promise<string>;
  revokeToken(refreshToken: string, now: Date): Promise<void>;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** Returns null when Apple sign-in is not configured. */
async function readCredentials(settings: AppleSettings) {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: pem,
  } = settings;
  if (!clientId || !teamId || !keyId || !pem) {
    const missingNames = SETTING_NAMES.filter((name) => !settings[name]);
    if (missingNames.length === SETTING_NAMES.length) return null;
    throw new StartupError(`Invalid configuration: Apple sign-in also needs ${missingNames.join(', ')}`);
  }
  try {
    // A single-line environment variable holds the key's line breaks as "\n".
    const privateKey = await importPKCS8(pem.replaceAll('\\n', '\n').trim(), 'ES256');
    return { clientId, teamId, keyId, privateKey };
  } catch (error) {
    throw new StartupError(`Invalid configuration: APPLE_PRIVATE_KEY: ${describeError(error)}`);
  }
}

export async function createAppleTokenClient(
  settings: AppleSettings,
  baseUrl: string,
): Promise<AppleTokenClient> {
  const credentials = await readCredentials(settings);

  async function postForm(path: string, fields: Record<string, string>, now: Date): Promise<string> {
    if (!credentials) throw new Error(`Apple's ${path} needs ${SETTING_NAMES.join(', ')}`);
    const { clientId, teamId, keyId, privateKey } = credentials;
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(now)
      .setExpirationTime(addMilliseconds(now, CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Apple's ${path} answered ${response.status}: ${body}`);
    return body;
  }

  return {
    async exchangeCode(code, now) {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code }, now);
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },
    async revokeToken(token, now) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }, now);
    },
  };
}
