import { and, eq, type SQL, sql } from 'drizzle-orm';
import { publishBulkChange, publishChatEvents } from '../../db/chatEvents.ts';
import { type Database, equalsAny } from '../../db/client.ts';
import { type MessageRow, messages, reactions } from '../../db/schema/chat.ts';
import { assignRevisions } from './revisions.ts';

/** Sets `fields` on the messages that match `condition`. Each gets a new revision, so catching up returns it. */
async function reviseMessages(tx: Database, condition: SQL | undefined, fields: Partial<MessageRow>) {
  const targets = await tx
    .select({ messageId: messages.id, leagueId: messages.leagueId })
    .from(messages)
    .where(condition);
  if (targets.length === 0) return [];

  const changes = await assignRevisions(tx, targets);
  const messageIds = changes.map(({ messageId }) => messageId);
  const revisions = changes.map(({ revision }) => revision);
  await tx
    .update(messages)
    .set({ ...fields, revision: sql`changes.revision` })
    .from(
      sql`unnest(${sql.param(messageIds)}::uuid[], ${sql.param(revisions)}::int[]) as changes (id, revision)`,
    )
    .where(eq(messages.id, sql`changes.id`));
  return changes;
}

/** Clears the content and reactions of the messages that match `condition`, and tells their readers. */
export async function removeMessages(tx: Database, condition: SQL): Promise<void> {
  const deletions = await reviseMessages(tx, and(condition, eq(messages.isDeleted, false)), {
    isDeleted: true,
    text: null,
    recap: null,
    reactionCounts: {},
  });
  if (deletions.length === 0) return;

  const messageIds = deletions.map(({ messageId }) => messageId);
  await tx.delete(reactions).where(equalsAny(reactions.messageId, messageIds));
  await publishChatEvents(
    tx,
    deletions.map((payload) => ({ name: 'deleted', payload })),
  );
}

/**
 * Takes a player's name off their messages, in open chats too, and with `shouldErase` removes them.
 * `tx` must hold the lock of the player's profile, for which a message in flight waits.
 */
export async function anonymizeMessages(
  tx: Database,
  playerKey: number,
  shouldErase: boolean,
): Promise<void> {
  const changes = await reviseMessages(tx, eq(messages.authorKey, playerKey), { authorKey: null });
  const messageIds = changes.map(({ messageId }) => messageId);
  const leagueIds = changes.map(({ leagueId }) => leagueId);
  if (shouldErase) await removeMessages(tx, equalsAny(messages.id, messageIds));
  await publishBulkChange(tx, leagueIds);
}
