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

const rosterColumns = {
  playerKeys: aggregateByPlayer(sql`${memberships.playerKey}`),
  joinTimes: aggregateByPlayer(sql`(date_part('epoch', ${memberships.joinedAt}) * 1000)::bigint`),
  rejoinFlags: aggregateByPlayer(sql`${memberships.hasRejoined}::int`),
  lastJoinNumber: sql<number | null>`max(${memberships.joinNumber})`,
};

interface RosterRow {
  playerKeys: number[] | null;
  joinTimes: number[] | null;
  rejoinFlags: number[] | null;
  lastJoinNumber: number | null;
}

function createLeagueRoster(leagueId: string, row: RosterRow | undefined): LeagueRoster {
  return {
    ...createRoster(row?.playerKeys ?? []),
    joinTimes: Float64Array.from(row?.joinTimes ?? []),
    rejoinFlags: Uint8Array.from(row?.rejoinFlags ?? []),
    leagueId,
    hasAllMembers: true,
    lastJoinNumber: row?.lastJoinNumber ?? 0,
  };
}

/** Returns a league's current members, or those of them that match `condition`. */
export async function loadLeagueRoster(
  db: Database,
  leagueId: string,
  condition?: SQL,
): Promise<LeagueRoster> {
  const [row] = await db
    .select(rosterColumns)
    .from(memberships)
    .where(and(eq(memberships.leagueId, leagueId), condition));
  return { ...createLeagueRoster(leagueId, row), hasAllMembers: condition === undefined };
}

/** Returns the members that match `condition`, as one roster for each league that has any. */
export async function loadLeagueRosters(db: Database, condition: SQL | undefined): Promise<LeagueRoster[]> {
  const rows = await db
    .select({ leagueId: memberships.leagueId, ...rosterColumns })
    .from(memberships)
    .where(condition)
    .groupBy(memberships.leagueId);
  return rows.map((row) => createLeagueRoster(row.leagueId, row));
}
