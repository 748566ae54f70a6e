import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import { type Database, readSnapshot } from '../../db/client.ts';
import { type MessageRow, messages, readMarkers } from '../../db/schema/chat.ts';
import type { MessagePage } from '../../schemas/chat.ts';
import type { PageQuery } from '../../schemas/common.ts';
import { requireMembership } from '../leagues/access.ts';
import { createPage } from '../paging.ts';
import { presentMessages } from './messageViews.ts';
import { getRevision } from './revisions.ts';
import { matchUnblockedMessages } from './visibility.ts';

interface PagePlan {
  limit: number;
  condition: SQL | undefined;
  order: SQL;
  getCursor: (row: MessageRow) => number;
}

function readMessagePage(
  db: Database,
  playerKey: number,
  leagueId: string,
  { limit, condition, order, getCursor }: PagePlan,
): Promise<MessagePage> {
  return readSnapshot(db, async (tx) => {
    await requireMembership(tx, leagueId, playerKey);
    const rows = await tx
      .select()
      .from(messages)
      .where(and(eq(messages.leagueId, leagueId), condition, matchUnblockedMessages(playerKey)))
      .orderBy(order)
      .limit(limit + 1);
    const { entries, nextCursor } = createPage(rows, limit, getCursor);
    return {
      entries: await presentMessages(tx, entries, playerKey),
      nextCursor,
      revision: await getRevision(tx, leagueId),
    };
  });
}

/** Lists messages from the newest. The cursor is a sequence number. */
export function listMessages(
  db: Database,
  playerKey: number,
  leagueId: string,
  { limit, cursor }: PageQuery,
): Promise<MessagePage> {
  return readMessagePage(db, playerKey, leagueId, {
    limit,
    condition: cursor === undefined ? undefined : lt(messages.sequenceNumber, cursor),
    order: desc(messages.sequenceNumber),
    getCursor: (row) => row.sequenceNumber,
  });
}

/** Lists, in their current state, the messages that were posted or changed after the revision `cursor`. */
export function listChangedMessages(
  db: Database,
  playerKey: number,
  leagueId: string,
  { limit, cursor = 0 }: PageQuery,
): Promise<MessagePage> {
  return readMessagePage(db, playerKey, leagueId, {
    limit,
    condition: gt(messages.revision, cursor),
    order: asc(messages.revision),
    getCursor: (row) => row.revision,
  });
}

/** A marker never moves back, nor past the chat's newest message. */
export async function markMessagesRead(
  db: Database,
  playerKey: number,
  leagueId: string,
  sequenceNumber: number,
): Promise<void> {
  await requireMembership(db, leagueId, playerKey);
  const readNumber = Math.min(sequenceNumber, await getRevision(db, leagueId));
  await db
    .insert(readMarkers)
    .values({ leagueId, playerKey, readNumber })
    .onConflictDoUpdate({
      target: [readMarkers.leagueId, readMarkers.playerKey],
      set: { readNumber: sql`greatest(${readMarkers.readNumber}, excluded.read_number)`, notifiedAt: null },
    });
}
