import { and, eq, gt, sql } from 'drizzle-orm';
import { generateSessionToken, hashSessionToken } from '../auth/secrets.ts';
import { publishRevocation } from '../db/revocations.ts';
import { profiles, sessions } from '../db/schema/accounts.ts';
import { defineStatement } from '../db/statements.ts';
import type { Context } from '../dependencies.ts';
import type { Role } from '../rules/enums.ts';
import { addMilliseconds, DAY_MS } from '../rules/time.ts';

/** Long enough to span the winter between two seasons. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;
const RENEWAL_INTERVAL_MS = 7 * DAY_MS;

export interface Account {
  id: string;
  sessionId: string;
  playerKey: number | null;
  pseudo: string | null;
  role: Role;
  isSuspended: boolean;
}

/** An account that has chosen its pseudo. */
export interface Player extends Account {
  playerKey: number;
  pseudo: string;
}

/** Returns the new session's token, of which only a hash is stored. */
export async function createSession({ db, now }: Context, userId: string): Promise<string> {
  const token = generateSessionToken();
  await db.insert(sessions).values({
    userId,
    tokenHash: hashSessionToken(token),
    expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
  });
  return token;
}

const prepareSelectAccount = defineStatement('select_account', (db) =>
  db
    .select({
      id: profiles.id,
      sessionId: sessions.id,
      playerKey: profiles.playerKey,
      pseudo: profiles.pseudo,
      role: profiles.role,
      suspendedAt: profiles.suspendedAt,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    ),
);

/** Returns the account of a valid session, and extends a session that is in use. */
export async function findAccountByToken({ db, now }: Context, token: string): Promise<Account | null> {
  const [row] = await prepareSelectAccount(db).execute({ tokenHash: hashSessionToken(token), now });
  if (!row) return null;

  const { expiresAt, suspendedAt, ...account } = row;
  const renewedExpiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (addMilliseconds(expiresAt, RENEWAL_INTERVAL_MS) < renewedExpiresAt) {
    await db.update(sessions).set({ expiresAt: renewedExpiresAt }).where(eq(sessions.id, account.sessionId));
  }
  return { ...account, isSuspended: suspendedAt !== null };
}

export async function revokeSession({ db }: Context, { sessionId }: Account): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.id, sessionId));
    await publishRevocation(tx, { scope: 'session', sessionId });
  });
}
