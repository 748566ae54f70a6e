import { and, eq, type SQL, sql } from 'drizzle-orm';
import { publishChatEvents } from '../../db/chatEvents.ts';
import { type Database, equalsAny } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { messages, reactions } from '../../db/schema/chat.ts';
import { assignRevisions } from './revisions.ts';

/** Clears the content and reactions of the messages that match `condition`, and tells their readers. */
export async function removeMessages(tx: Database, condition: SQL): Promise<void> {
  const targets = await tx
    .select({ messageId: messages.id, leagueId: messages.leagueId })
    .from(messages)
    .where(and(condition, eq(messages.isDeleted, false)));
  if (targets.length === 0) return;

  const deletions = await assignRevisions(tx, targets);
  const messageIds = deletions.map(({ messageId }) => messageId);
  const revisions = deletions.map(({ revision }) => revision);
  await tx
    .update(messages)
    .set({ isDeleted: true, text: null, recap: null, reactionCounts: {}, revision: sql`deletions.revision` })
    .from(
      sql`unnest(${sql.param(messageIds)}::uuid[], ${sql.param(revisions)}::int[]) as deletions (id, revision)`,
    )
    .where(eq(messages.id, sql`deletions.id`));
  await tx.delete(reactions).where(equalsAny(reactions.messageId, messageIds));
  await publishChatEvents(
    tx,
    deletions.map((payload) => ({ name: 'deleted', payload })),
  );
}

/** Removes everything that a player wrote. Call it in the transaction that deletes the profile, before that deletion. */
export async function eraseMessages(tx: Database, playerKey: number): Promise<void> {
  // Waits for a message in flight, which holds a lock on its author's profile.
  await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.playerKey, playerKey)).for('update');
  await removeMessages(tx, eq(messages.authorKey, playerKey));
}
