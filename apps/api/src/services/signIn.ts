import { profiles } from '../db/schema/accounts.ts';
import type { Context } from '../dependencies.ts';
import { requireRow } from '../errors/requestError.ts';
import type { Locale } from '../rules/enums.ts';
import type { Session } from '../schemas/accounts.ts';
import { presentProfile } from './profiles.ts';
import { createSession } from './sessions.ts';
import { consumeSignInCode } from './signInCodes.ts';

/** Opens a session for an address whose ownership is proven, creating its account on first use. */
export async function signInVerifiedEmail(context: Context, email: string, locale: Locale): Promise<Session> {
  const rows = await context.db
    .insert(profiles)
    .values({ email, locale, createdAt: context.now })
    .onConflictDoUpdate({ target: profiles.email, set: { email } })
    .returning();
  const profile = presentProfile(requireRow(rows, 'Profile'));
  return { token: await createSession(context, profile.id), profile };
}

export async function signInWithCode(context: Context, email: string, code: string): Promise<Session> {
  const locale = await consumeSignInCode(context, email, code);
  return signInVerifiedEmail(context, email, locale);
}
