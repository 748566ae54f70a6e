import { eq } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { isUniqueViolation } from '../db/errors.ts';
import { profiles } from '../db/schema/accounts.ts';
import type { Context } from '../dependencies.ts';
import { RequestError, requireRow } from '../errors/requestError.ts';
import type { Role } from '../rules/enums.ts';
import { foldText } from '../rules/text.ts';
import type { Profile, ProfileChanges } from '../schemas/accounts.ts';
import { requireAcceptableText } from './moderation/wordFilter.ts';
import { allocatePlayerKey, getImageUrl } from './players.ts';

export function presentProfile(row: typeof profiles.$inferSelect): Profile {
  const { id, email, pseudo, locale, role, createdAt } = row;
  return {
    id,
    email,
    pseudo,
    locale,
    role,
    createdAt,
    avatarUrl: getImageUrl(row.avatarImageId),
    isSuspended: row.suspendedAt !== null,
  };
}

export async function getProfile(db: Database, userId: string): Promise<Profile> {
  const rows = await db.select().from(profiles).where(eq(profiles.id, userId));
  return presentProfile(requireRow(rows, `Profile ${userId}`));
}

/** The first pseudo ends sign-up: the account accepts the terms and enters the rankings. */
async function setPseudo(tx: Database, now: Date, userId: string, pseudo: string): Promise<void> {
  requireAcceptableText('pseudo', pseudo);
  const rows = await tx.select().from(profiles).where(eq(profiles.id, userId)).for('update');
  const { playerKey, suspendedAt } = requireRow(rows, `Profile ${userId}`);
  if (suspendedAt !== null) throw new RequestError('account_suspended', `Account ${userId} is suspended`);
  const isSignUp = playerKey === null;
  const signUpFields = isSignUp ? { playerKey: await allocatePlayerKey(tx), termsAcceptedAt: now } : {};
  try {
    await tx
      .update(profiles)
      .set({ pseudo, pseudoKey: foldText(pseudo), ...signUpFields })
      .where(eq(profiles.id, userId));
  } catch (error) {
    if (!isUniqueViolation(error, 'profiles_pseudo_key_unique')) throw error;
    throw new RequestError(
      'pseudo_taken',
      `Another account has the pseudo ${pseudo}, ignoring case and accents`,
    );
  }
}

export function updateProfile(
  { db, now }: Context,
  userId: string,
  { pseudo, locale }: ProfileChanges,
): Promise<Profile> {
  return db.transaction(async (tx) => {
    if (pseudo !== undefined) await setPseudo(tx, now, userId, pseudo);
    if (locale !== undefined) await tx.update(profiles).set({ locale }).where(eq(profiles.id, userId));
    return getProfile(tx, userId);
  });
}

/** Returns false when no account has the address `email`. */
export async function setRole(db: Database, email: string, role: Role): Promise<boolean> {
  const rows = await db
    .update(profiles)
    .set({ role })
    .where(eq(profiles.email, email))
    .returning({ id: profiles.id });
  return rows.length > 0;
}
