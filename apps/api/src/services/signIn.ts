import { and, eq } from 'drizzle-orm';
import type { Identity } from '../auth/identityVerifier.ts';
import type { Database } from '../db/client.ts';
import { enqueueJob } from '../db/jobQueue.ts';
import { acquireTransactionLock } from '../db/locks.ts';
import { identities, profiles } from '../db/schema/accounts.ts';
import type { Context } from '../dependencies.ts';
import { requireRow } from '../errors/requestError.ts';
import type { Locale } from '../rules/enums.ts';
import type { AppleSignIn, GoogleSignIn, Profile, Session } from '../schemas/accounts.ts';
import { exchangeAppleCodeJob } from './appleTokens.ts';
import { getProfile, presentProfile } from './profiles.ts';
import { createSession } from './sessions.ts';
import { consumeSignInCode } from './signInCodes.ts';

/** Without an `email`, the profile is always a new one. */
async function findOrCreateProfile(
  db: Database,
  now: Date,
  email: string | null,
  locale: Locale,
): Promise<Profile> {
  const rows = await db
    .insert(profiles)
    .values({ email, locale, createdAt: now })
    .onConflictDoUpdate({ target: profiles.email, set: { email } })
    .returning();
  return presentProfile(requireRow(rows, 'Profile'));
}

async function openSession(context: Context, profile: Profile): Promise<Session> {
  return { token: await createSession(context, profile.id), profile };
}

/** Opens a session for an address whose ownership is proven, creating its account on first use. */
export async function signInVerifiedEmail(context: Context, email: string, locale: Locale): Promise<Session> {
  return openSession(context, await findOrCreateProfile(context.db, context.now, email, locale));
}

export async function signInWithCode(context: Context, email: string, code: string): Promise<Session> {
  const locale = await consumeSignInCode(context, email, code);
  return signInVerifiedEmail(context, email, locale);
}

/** A new identity joins the account that has its verified address, and keeps that account if the address changes. */
async function signInIdentity(
  context: Context,
  { provider, subject, verifiedEmail }: Identity,
  locale: Locale,
): Promise<Session> {
  const profile = await context.db.transaction(async (tx) => {
    await acquireTransactionLock(tx, `identity:${provider}:${subject}`);
    const [identity] = await tx
      .select({ userId: identities.userId })
      .from(identities)
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    if (identity) return getProfile(tx, identity.userId);

    const linkedProfile = await findOrCreateProfile(tx, context.now, verifiedEmail, locale);
    await tx.insert(identities).values({ provider, subject, userId: linkedProfile.id });
    return linkedProfile;
  });
  return openSession(context, profile);
}

export async function signInWithApple(
  context: Context,
  { identityToken, nonce, authorizationCode, locale }: AppleSignIn,
): Promise<Session> {
  const identity = await context.identityVerifier.verify(
    { provider: 'apple', identityToken, nonce },
    context.now,
  );
  const session = await signInIdentity(context, identity, locale);
  await enqueueJob(context.db, exchangeAppleCodeJob, { subject: identity.subject, authorizationCode });
  return session;
}

export async function signInWithGoogle(
  context: Context,
  { identityToken, locale }: GoogleSignIn,
): Promise<Session> {
  const identity = await context.identityVerifier.verify({ provider: 'google', identityToken }, context.now);
  return signInIdentity(context, identity, locale);
}
