import { randomInt } from 'node:crypto';
import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { failedInviteAttempts, type LeagueRow, leagues } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { RateLimitError, RequestError, requireRow } from '../../errors/requestError.ts';
import { INVITE_CODE_LENGTH } from '../../rules/constants.ts';
import { addMilliseconds, HOUR_MS } from '../../rules/time.ts';
import type { League, LeaguePreview } from '../../schemas/leagues.ts';
import { lockLeagueWithRole, selectLeagueAccess } from './access.ts';
import { getLeague, presentLeaguePreview } from './leagueViews.ts';

/** Omits 0, O, 1 and I, which are easily confused. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const MAX_FAILED_ATTEMPTS_PER_HOUR = 10;

/** Applies no attempt limit: the caller must have its own. */
async function findLeagueByCode(db: Database, code: string): Promise<LeagueRow | undefined> {
  const [league] = await db.select().from(leagues).where(eq(leagues.code, code));
  return league;
}

/** Returns a code that no league has, and reserves it until `tx` ends. */
export async function allocateInviteCode(tx: Database): Promise<string> {
  for (;;) {
    const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
      CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
    ).join('');
    await acquireTransactionLock(tx, `invite-code:${code}`);
    if (!(await findLeagueByCode(tx, code))) return code;
  }
}

async function requireAttemptAllowance(tx: Database, now: Date, playerKey: number): Promise<void> {
  await acquireTransactionLock(tx, `invite-attempts:${playerKey}`);
  const windowStart = addMilliseconds(now, -HOUR_MS);
  const isOwnAttempt = eq(failedInviteAttempts.playerKey, playerKey);
  await tx
    .delete(failedInviteAttempts)
    .where(and(isOwnAttempt, lte(failedInviteAttempts.attemptedAt, windowStart)));
  const attempts = await tx
    .select()
    .from(failedInviteAttempts)
    .where(isOwnAttempt)
    .orderBy(failedInviteAttempts.attemptedAt);
  const [oldestAttempt] = attempts;
  if (!oldestAttempt || attempts.length < MAX_FAILED_ATTEMPTS_PER_HOUR) return;
  throw new RateLimitError(
    `The player entered ${attempts.length} wrong invite codes within an hour`,
    oldestAttempt.attemptedAt.getTime() - windowStart.getTime(),
  );
}

/** Returns the league that has `code`. A wrong code counts towards the player's hourly limit. */
export async function resolveInviteCode(
  { db, now }: Context,
  playerKey: number,
  code: string,
): Promise<LeagueRow> {
  const league = await db.transaction(async (tx) => {
    await requireAttemptAllowance(tx, now, playerKey);
    const match = await findLeagueByCode(tx, code);
    if (!match) await tx.insert(failedInviteAttempts).values({ playerKey, attemptedAt: now });
    return match;
  });
  // Thrown outside the transaction, which must commit the failed attempt.
  if (!league) throw new RequestError('invalid_invite_code', `No league has the code ${code}`);
  return league;
}

export async function previewInvite(
  context: Context,
  playerKey: number,
  code: string,
): Promise<LeaguePreview> {
  const { id } = await resolveInviteCode(context, playerKey, code);
  const rows = await selectLeagueAccess(context.db, playerKey).where(eq(leagues.id, id));
  return presentLeaguePreview(requireRow(rows, `League ${id}`));
}

export async function replaceInviteCode(
  context: Context,
  playerKey: number,
  leagueId: string,
): Promise<League> {
  await context.db.transaction(async (tx) => {
    await lockLeagueWithRole(tx, leagueId, playerKey, ['owner']);
    const code = await allocateInviteCode(tx);
    await tx.update(leagues).set({ code }).where(eq(leagues.id, leagueId));
  });
  return getLeague(context, playerKey, leagueId);
}
