import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { publishRevocation } from '../../db/revocations.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { requireRow } from '../../errors/requestError.ts';
import type { PageQuery } from '../../schemas/common.ts';
import type { SuspendedPlayer } from '../../schemas/moderation.ts';
import type { Page } from '../../schemas/paging.ts';
import { createPage } from '../paging.ts';
import { playerKeyColumn, publicPlayerColumns } from '../players.ts';

/** The sessions stay, so that the player can still read why and delete the account. */
export async function suspendAccount(tx: Database, now: Date, userId: string): Promise<void> {
  await tx
    .update(profiles)
    .set({ suspendedAt: now })
    .where(and(eq(profiles.id, userId), isNull(profiles.suspendedAt)));
  await publishRevocation(tx, { scope: 'account', userId });
}

export async function liftSuspension(db: Database, userId: string): Promise<void> {
  const rows = await db
    .update(profiles)
    .set({ suspendedAt: null })
    .where(eq(profiles.id, userId))
    .returning({ id: profiles.id });
  requireRow(rows, `Player ${userId}`);
}

export async function listSuspendedPlayers(
  db: Database,
  { cursor = 0, limit }: PageQuery,
): Promise<Page<SuspendedPlayer>> {
  const suspendedAt = sql`${profiles.suspendedAt}`.mapWith(profiles.suspendedAt);
  const rows = await db
    .select({ playerKey: playerKeyColumn, player: { ...publicPlayerColumns, suspendedAt } })
    .from(profiles)
    .where(and(isNotNull(profiles.suspendedAt), gt(profiles.playerKey, cursor)))
    .orderBy(profiles.playerKey)
    .limit(limit + 1);
  const { entries, nextCursor } = createPage(rows, limit, (row) => row.playerKey);
  return { entries: entries.map(({ player }) => player), nextCursor };
}
