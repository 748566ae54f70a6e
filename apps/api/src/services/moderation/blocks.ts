import { and, eq, gt } from 'drizzle-orm';
import { publishChatEvents } from '../../db/chatEvents.ts';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { blocks } from '../../db/schema/moderation.ts';
import { RequestError } from '../../errors/requestError.ts';
import type { PublicPlayer } from '../../schemas/accounts.ts';
import type { PageQuery } from '../../schemas/common.ts';
import type { Page } from '../../schemas/paging.ts';
import { lockPlayer } from '../leagues/access.ts';
import { createPage } from '../paging.ts';
import { publicPlayerColumns } from '../players.ts';

function selectBlockedPlayers(db: Database, blockerKey: number, afterKey = 0) {
  return db
    .select({ playerKey: blocks.blockedKey, player: publicPlayerColumns })
    .from(blocks)
    .innerJoin(profiles, eq(profiles.playerKey, blocks.blockedKey))
    .where(and(eq(blocks.blockerKey, blockerKey), gt(blocks.blockedKey, afterKey)))
    .orderBy(blocks.blockedKey);
}

export async function listBlockedIds(db: Database, blockerKey: number): Promise<string[]> {
  return (await selectBlockedPlayers(db, blockerKey)).map(({ player }) => player.userId);
}

export async function listBlockedPlayers(
  db: Database,
  blockerKey: number,
  { cursor, limit }: PageQuery,
): Promise<Page<PublicPlayer>> {
  const rows = await selectBlockedPlayers(db, blockerKey, cursor).limit(limit + 1);
  const { entries, nextCursor } = createPage(rows, limit, (row) => row.playerKey);
  return { entries: entries.map(({ player }) => player), nextCursor };
}

export async function setBlocked(
  db: Database,
  blockerId: string,
  blockedId: string,
  isBlocked: boolean,
): Promise<void> {
  if (blockedId === blockerId)
    throw new RequestError('self_target', `Player ${blockerId} cannot block themselves`);
  await db.transaction(async (tx) => {
    const { playerKey: blockerKey } = await lockPlayer(tx, blockerId);
    const { playerKey: blockedKey } = await lockPlayer(tx, blockedId);
    if (isBlocked) await tx.insert(blocks).values({ blockerKey, blockedKey }).onConflictDoNothing();
    else
      await tx
        .delete(blocks)
        .where(and(eq(blocks.blockerKey, blockerKey), eq(blocks.blockedKey, blockedKey)));
    await publishChatEvents(tx, [{ name: 'block', payload: { blockerId, blockedId, isBlocked } }]);
  });
}
