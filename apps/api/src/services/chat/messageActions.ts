import { and, eq } from 'drizzle-orm';
import { publishChatEvents } from '../../db/chatEvents.ts';
import type { Database } from '../../db/client.ts';
import { type MessageRow, messages, reactions } from '../../db/schema/chat.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import type { ReactPayload } from '../../schemas/chat.ts';
import { ADMINISTRATOR_ROLES, lockPlayer, requireMembership, requireRole } from '../leagues/access.ts';
import { removeMessages } from './erasure.ts';
import { allocateRevision } from './revisions.ts';

export async function getMessageRow(db: Database, messageId: string): Promise<MessageRow> {
  return requireRow(
    await db.select().from(messages).where(eq(messages.id, messageId)),
    `Message ${messageId}`,
  );
}

/** Adds the player's reaction, or removes it when it exists. */
export function toggleReaction(
  db: Database,
  userId: string,
  { messageId, emoji }: ReactPayload,
): Promise<void> {
  return db.transaction(async (tx) => {
    const { playerKey } = await lockPlayer(tx, userId);
    const { leagueId } = await getMessageRow(tx, messageId);
    await requireMembership(tx, leagueId, playerKey);
    const revision = await allocateRevision(tx, leagueId);
    // Only a read under the chat's lock includes every earlier reaction and deletion.
    const { isDeleted, reactionCounts } = await getMessageRow(tx, messageId);
    if (isDeleted) throw new RequestError('not_found', `Message ${messageId} is deleted`);

    const { rowCount } = await tx
      .delete(reactions)
      .where(
        and(
          eq(reactions.messageId, messageId),
          eq(reactions.playerKey, playerKey),
          eq(reactions.emoji, emoji),
        ),
      );
    const isAdded = rowCount === 0;
    if (isAdded) await tx.insert(reactions).values({ messageId, playerKey, emoji });
    const count = (reactionCounts[emoji] ?? 0) + (isAdded ? 1 : -1);
    await tx
      .update(messages)
      .set({ revision, reactionCounts: { ...reactionCounts, [emoji]: count } })
      .where(eq(messages.id, messageId));
    await publishChatEvents(tx, [
      { name: 'reaction', payload: { leagueId, messageId, revision, userId, emoji, isAdded, count } },
    ]);
  });
}

/** Deletes a message as its author, or as the league's owner or manager. Deleting twice changes nothing. */
export function deleteMessage(db: Database, playerKey: number, messageId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { leagueId, authorKey, stageId } = await getMessageRow(tx, messageId);
    if (authorKey === playerKey) await requireMembership(tx, leagueId, playerKey);
    else await requireRole(tx, leagueId, playerKey, ADMINISTRATOR_ROLES);
    if (stageId !== null) throw new RequestError('forbidden', `Message ${messageId} is a recap`);
    await removeMessages(tx, eq(messages.id, messageId));
  });
}
