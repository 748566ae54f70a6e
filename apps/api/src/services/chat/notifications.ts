// The app moves a player's read marker while the chat is on screen, so a notification that waits
// for the marker reaches only those who are not looking.
import { and, count, eq, gt, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, equalsAny } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { type MessageRow, messages, readMarkers } from '../../db/schema/chat.ts';
import { leagues, memberships } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { formatUnreadMessages, type UnreadMessages } from '../../push/texts.ts';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../rules/time.ts';
import { defineBatchJob, enqueueBatches, type NotificationType } from '../notifications/delivery.ts';
import { isMarkerOfMember, isUnreadByMember, matchRecentMessages } from './unreadCounts.ts';

/** The messages of one window share one job. */
const GROUPING_WINDOW_MS = 10 * SECOND_MS;
const READ_MARKER_WAIT_MS = 5 * SECOND_MS;
/** How long a player who has not opened the chat since a notification gets no other. */
const REPEAT_INTERVAL_MS = 15 * MINUTE_MS;

const payloadSchema = z.object({ leagueId: z.string(), sequenceNumber: z.int() });
export const notifyMessagesJob = defineJob('notify_messages', payloadSchema, { priority: -3 });

interface UnreadSummary extends UnreadMessages {
  playerKey: number;
}

/** Lists the members who have unread messages from players, among the rows that match `condition`. */
function summarizeUnread(
  db: Database,
  leagueId: string,
  condition: SQL | undefined,
): Promise<UnreadSummary[]> {
  const newestFirst = sql`order by ${messages.sequenceNumber} desc`;
  return db
    .select({
      playerKey: memberships.playerKey,
      messageCount: count(),
      lastPseudo: sql<string>`(array_agg(${profiles.pseudo} ${newestFirst}))[1]`,
      lastText: sql<string>`(array_agg(${messages.text} ${newestFirst}))[1]`,
    })
    .from(memberships)
    .leftJoin(readMarkers, isMarkerOfMember)
    .innerJoin(messages, isUnreadByMember)
    .innerJoin(profiles, eq(profiles.playerKey, messages.authorKey))
    .where(and(eq(memberships.leagueId, leagueId), matchRecentMessages(leagueId), condition))
    .groupBy(memberships.playerKey);
}

/** Composed at delivery, so the queue holds no text and a retry cannot send a message deleted since. */
export const messageNotification: NotificationType<{ leagueId: string; raceId?: string }> = {
  job: defineBatchJob('send_message_pushes', z.object({ leagueId: z.string() }), 'urgent'),
  category: 'chat',
  async composePushes({ db }, { leagueId }, recipients) {
    const [league] = await db.select().from(leagues).where(eq(leagues.id, leagueId));
    const playerKeys = recipients.map(({ playerKey }) => playerKey);
    const summaries = await summarizeUnread(db, leagueId, equalsAny(memberships.playerKey, playerKeys));
    return recipients.flatMap((recipient) => {
      const summary = summaries.find(({ playerKey }) => playerKey === recipient.playerKey);
      if (!league || !summary) return [];
      const body = formatUnreadMessages(recipient.locale, summary);
      return { recipient, title: league.name, body, route: `/leagues/${leagueId}?tab=chat` };
    });
  },
};

export function requestNotification(
  tx: Database,
  { leagueId, sequenceNumber, createdAt }: MessageRow,
): Promise<void> {
  const windowIndex = Math.floor(createdAt.getTime() / GROUPING_WINDOW_MS);
  const options = { key: `${leagueId}:${windowIndex}`, delayMs: GROUPING_WINDOW_MS + READ_MARKER_WAIT_MS };
  return enqueueJob(tx, notifyMessagesJob, { leagueId, sequenceNumber }, options);
}

/** Notifies the members who have neither read nor been told of the messages up to `sequenceNumber`. */
export function notifyOfMessages(
  { db, now }: Context,
  { leagueId, sequenceNumber }: z.infer<typeof payloadSchema>,
): Promise<void> {
  const isDue = and(
    lte(messages.sequenceNumber, sequenceNumber),
    gt(messages.sequenceNumber, sql`coalesce(${readMarkers.notifiedNumber}, 0)`),
    or(
      isNull(readMarkers.notifiedAt),
      lte(readMarkers.notifiedAt, addMilliseconds(now, -REPEAT_INTERVAL_MS)),
    ),
  );
  return db.transaction(async (tx) => {
    await acquireTransactionLock(tx, `chat-notification:${leagueId}`);
    const playerKeys = (await summarizeUnread(tx, leagueId, isDue)).map(({ playerKey }) => playerKey);
    if (playerKeys.length === 0) return;

    const marker = { notifiedNumber: sequenceNumber, notifiedAt: now };
    await tx
      .insert(readMarkers)
      .values(playerKeys.map((playerKey) => ({ leagueId, playerKey, ...marker })))
      .onConflictDoUpdate({ target: [readMarkers.leagueId, readMarkers.playerKey], set: marker });
    await enqueueBatches(tx, messageNotification, { leagueId }, playerKeys);
  });
}
