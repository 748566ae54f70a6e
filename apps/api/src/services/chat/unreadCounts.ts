import { and, type Column, count, eq, gt, gte, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { messages, readMarkers } from '../../db/schema/chat.ts';
import { memberships } from '../../db/schema/leagues.ts';
import { matchUnblockedMessages } from './visibility.ts';

/** Bounds the cost of a count in a busy league. The app shows "99+" well before this. */
const MAX_SCANNED_MESSAGES = 200;

/** Joins `read_markers` to `memberships`. */
export const isMarkerOfMember = and(
  eq(readMarkers.leagueId, memberships.leagueId),
  eq(readMarkers.playerKey, memberships.playerKey),
);

/** Matches the newest MAX_SCANNED_MESSAGES messages of a league. */
export function matchRecentMessages(leagueId: string | Column): SQL {
  return sql`${messages.sequenceNumber} > coalesce((
    select older.sequence_number from ${messages} as older
    where older.league_id = ${leagueId}
    order by older.sequence_number desc offset ${MAX_SCANNED_MESSAGES} limit 1), 0)`;
}

/** Joins a member's unread `messages` to `memberships` and `read_markers`. */
export const isUnreadByMember = and(
  eq(messages.leagueId, memberships.leagueId),
  gt(messages.sequenceNumber, sql`coalesce(${readMarkers.readNumber}, 0)`),
  gte(messages.createdAt, memberships.joinedAt),
  eq(messages.isDeleted, false),
  sql`${messages.authorKey} is distinct from ${memberships.playerKey}`,
  matchUnblockedMessages(memberships.playerKey),
);

/** Returns the player's number of unread messages and recaps, by league id. */
export async function loadUnreadCounts(db: Database, playerKey: number): Promise<Map<string, number>> {
  const unread = db
    .select({ messageCount: count().as('message_count') })
    .from(messages)
    .where(and(isUnreadByMember, matchRecentMessages(memberships.leagueId)))
    .as('unread');
  const rows = await db
    .select({ leagueId: memberships.leagueId, messageCount: unread.messageCount })
    .from(memberships)
    .leftJoin(readMarkers, isMarkerOfMember)
    .crossJoinLateral(unread)
    .where(eq(memberships.playerKey, playerKey));
  return new Map(rows.map(({ leagueId, messageCount }) => [leagueId, messageCount]));
}
