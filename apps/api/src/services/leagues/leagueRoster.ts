import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { memberships } from '../../db/schema/leagues.ts';
import type { MemberHistory } from '../../rules/leagueScoring.ts';
import { createRoster, type Roster } from '../rankings/roster.ts';

export interface LeagueRoster extends Roster, MemberHistory {
  leagueId: string;
  hasAllMembers: boolean;
  lastJoinNumber: number;
}

/** One array per column is several times faster than one row per member. */
function aggregateByPlayer(value: SQL): SQL<number[] | null> {
  return sql`to_json(array_agg(${value} order by ${memberships.playerKey}))`;
}

/** Returns a league's current members, or those of them that match `condition`. */
export async function loadLeagueRoster(
  db: Database,
  leagueId: string,
  condition?: SQL,
): Promise<LeagueRoster> {
  const [columns] = await db
    .select({
      playerKeys: aggregateByPlayer(sql`${memberships.playerKey}`),
      joinTimes: aggregateByPlayer(sql`(date_part('epoch', ${memberships.joinedAt}) * 1000)::bigint`),
      rejoinFlags: aggregateByPlayer(sql`${memberships.hasRejoined}::int`),
      lastJoinNumber: sql<number | null>`max(${memberships.joinNumber})`,
    })
    .from(memberships)
    .where(and(eq(memberships.leagueId, leagueId), condition));
  return {
    ...createRoster(columns?.playerKeys ?? []),
    joinTimes: Float64Array.from(columns?.joinTimes ?? []),
    rejoinFlags: Uint8Array.from(columns?.rejoinFlags ?? []),
    leagueId,
    hasAllMembers: condition === undefined,
    lastJoinNumber: columns?.lastJoinNumber ?? 0,
  };
}
