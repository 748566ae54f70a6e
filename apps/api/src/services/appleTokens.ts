import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, enqueueJob } from '../db/jobQueue.ts';
import { identities } from '../db/schema/accounts.ts';
import type { Context } from '../dependencies.ts';

const exchangePayloadSchema = z.object({ subject: z.string(), authorizationCode: z.string() });

/** A job, so that sign-in does not wait for Apple. Its attempts fit in the code's five minutes. */
export const exchangeAppleCodeJob = defineJob('exchange_apple_code', exchangePayloadSchema, {
  maxAttempts: 5,
  priority: -5,
});

export const revokeAppleTokenJob = defineJob('revoke_apple_token', z.object({ refreshToken: z.string() }), {
  maxAttempts: 15,
});

/** Stores the refresh token that account deletion revokes, or revokes it now if the account is gone already. */
export async function exchangeAppleCode(
  { db, now, appleTokenClient }: Context,
  { subject, authorizationCode }: z.infer<typeof exchangePayloadSchema>,
): Promise<void> {
  const refreshToken = await appleTokenClient.exchangeCode(authorizationCode, now);
  const rows = await db
    .update(identities)
    .set({ appleRefreshToken: refreshToken })
    .where(and(eq(identities.provider, 'apple'), eq(identities.subject, subject)))
    .returning({ userId: identities.userId });
  if (rows.length === 0) await enqueueJob(db, revokeAppleTokenJob, { refreshToken });
}
