import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { rankings } from '../../db/schema/scores.ts';
import { RequestError } from '../../errors/requestError.ts';
import { getRaceRow } from '../races.ts';

/** Small enough for a row of `entry_blocks` to stay under PostgreSQL's 2 KB compression threshold. */
export const BLOCK_SIZE = 64;

/** One race or, when `raceId` is null, a whole season. */
export interface Period {
  season: number;
  raceId: string | null;
}

/** Identifies a stored ranking. `leagueId` is null for the overall ranking. */
export interface RankingScope extends Period {
  leagueId: string | null;
}

export async function resolvePeriod(
  db: Database,
  { raceId, season }: { raceId?: string; season?: number },
): Promise<Period> {
  if (raceId !== undefined && season === undefined)
    return { season: (await getRaceRow(db, raceId)).year, raceId };
  if (season !== undefined && raceId === undefined) return { season, raceId: null };
  throw new RequestError('invalid_request', 'query: Give exactly one of raceId and season');
}

export function matchLeague(leagueId: string | null): SQL {
  return leagueId === null ? isNull(rankings.leagueId) : eq(rankings.leagueId, leagueId);
}

export function matchScope({ season, raceId, leagueId }: RankingScope): SQL | undefined {
  return and(
    matchLeague(leagueId),
    eq(rankings.season, season),
    raceId === null ? isNull(rankings.raceId) : eq(rankings.raceId, raceId),
  );
}
