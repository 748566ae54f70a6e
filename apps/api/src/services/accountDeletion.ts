import { eq } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { enqueueJob } from '../db/jobQueue.ts';
import { publishRevocation } from '../db/revocations.ts';
import { identities, profiles, signInCodes } from '../db/schema/accounts.ts';
import { races } from '../db/schema/races.ts';
import type { Context } from '../dependencies.ts';
import { revokeAppleTokenJob } from './appleTokens.ts';
import { anonymizeMessages } from './chat/erasure.ts';
import { deleteImage } from './images.ts';
import { removePlayerFromLeagues } from './leagues/accountRemoval.ts';
import { requestRebuild } from './rankings/rebuilds.ts';
import { consumeSignInCode } from './signInCodes.ts';

interface DeletionOptions {
  /** Otherwise the player's chat messages stay, without an author. */
  shouldEraseMessages: boolean;
}

async function unlinkIdentities(tx: Database, userId: string): Promise<void> {
  const rows = await tx.delete(identities).where(eq(identities.userId, userId)).returning();
  for (const { appleRefreshToken: refreshToken } of rows) {
    if (refreshToken !== null) await enqueueJob(tx, revokeAppleTokenJob, { refreshToken });
  }
}

/** Deletes an account in one transaction. Foreign keys delete or anonymise the rows that are not named here. */
export async function deleteAccount(
  { db, now }: Context,
  userId: string,
  { shouldEraseMessages }: DeletionOptions,
): Promise<void> {
  await db.transaction(async (tx) => {
    const [profile] = await tx.select().from(profiles).where(eq(profiles.id, userId)).for('update');
    if (!profile) return;
    const { playerKey, email, avatarImageId } = profile;
    if (playerKey !== null) {
      await removePlayerFromLeagues(tx, now, { id: userId, playerKey });
      await anonymizeMessages(tx, playerKey, shouldEraseMessages);
      await requestRebuild(tx, await tx.select({ id: races.id, year: races.year }).from(races));
    }
    await unlinkIdentities(tx, userId);
    if (email !== null) await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await tx.delete(profiles).where(eq(profiles.id, userId));
    await deleteImage(tx, avatarImageId);
    await publishRevocation(tx, { scope: 'account', userId });
  });
}

/** For a player without the app. Returns false when the code is right but `email` has no account. */
export async function deleteAccountWithCode(
  context: Context,
  email: string,
  code: string,
  options: DeletionOptions,
): Promise<boolean> {
  await consumeSignInCode(context, email, code);
  const [profile] = await context.db
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.email, email));
  if (!profile) return false;
  await deleteAccount(context, profile.id, options);
  return true;
}
