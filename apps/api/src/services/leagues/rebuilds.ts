import { and, eq, exists, max, min, ne, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, equalsAny } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { type LeagueRow, leagues, memberships, partnerRaceSummaries } from '../../db/schema/leagues.ts';
import { rankings } from '../../db/schema/scores.ts';
import type { Context } from '../../dependencies.ts';
import { calculateRebuildDelay, REBUILD_JOB_OPTIONS } from '../rankings/rebuilds.ts';
import type { Period } from '../rankings/scope.ts';
import { runSeasonTransaction } from '../scoring/seasonTransaction.ts';
import { rebuildLeagueRanking } from './partnerRankings.ts';
import { listScoredRaces } from './periodOutcomes.ts';

/** No race has this year. Its ranking lists every member on 0, and serves each period that is not scored yet. */
export const EMPTY_SEASON = 0;

const rebuildPayloadSchema = z.object({
  leagueId: z.string(),
  /** The periods that a rebuild in progress has left. */
  remainingPeriods: z.array(z.object({ season: z.int(), raceId: z.string().nullable() })).optional(),
});

export const rebuildLeagueJob = defineJob('rebuild_league', rebuildPayloadSchema, REBUILD_JOB_OPTIONS);

/** Ranks a partner league again after a change of members. A private league stores no ranking. */
export async function requestLeagueRebuild(
  tx: Database,
  { id, type, memberCount }: LeagueRow,
): Promise<void> {
  if (type !== 'partner') return;
  const delayMs = calculateRebuildDelay(memberCount);
  await enqueueJob(tx, rebuildLeagueJob, { leagueId: id }, { key: id, delayMs });
}

/** Lists the latest season first, and each season after the races that it sums. */
async function listRankedPeriods(db: Database): Promise<Period[]> {
  const scoredRaces = await listScoredRaces(db);
  const seasons = new Set(scoredRaces.map(({ year }) => year).sort((a, b) => b - a));
  return [EMPTY_SEASON, ...seasons].flatMap((season) => {
    const raceIds = scoredRaces.filter(({ year }) => year === season).map(({ id }) => id);
    return [...raceIds, null].map((raceId) => ({ season, raceId }));
  });
}

/** Rebuilds one period and enqueues the rest, so that a scoring run never waits for a whole league. */
export async function runRebuildStep(
  { db, pool }: Context,
  { leagueId, remainingPeriods }: z.infer<typeof rebuildPayloadSchema>,
): Promise<void> {
  const [period, ...nextPeriods] = remainingPeriods ?? (await listRankedPeriods(db));
  if (!period) return;
  await runSeasonTransaction(pool, period.season, (tx) => rebuildLeagueRanking(tx, leagueId, period));
  if (nextPeriods.length === 0) return;
  // The key merges a rebuild into an earlier one that it has caught up with.
  const key = `${leagueId}:${period.raceId ?? period.season}`;
  await enqueueJob(db, rebuildLeagueJob, { leagueId, remainingPeriods: nextPeriods }, { key });
}

/** Recovers the partner leagues whose rebuild died with its worker or ran out of attempts. */
export async function enqueueOutdatedLeagues(db: Database): Promise<void> {
  const seasons = (await listRankedPeriods(db)).map(({ season }) => season);
  const miscountedRankings = db
    .select({ id: rankings.id })
    .from(rankings)
    .where(
      and(
        eq(rankings.leagueId, leagues.id),
        equalsAny(rankings.season, seasons),
        ne(rankings.entryCount, leagues.memberCount),
      ),
    );
  const lastJoinNumber = db
    .select({ value: max(memberships.joinNumber) })
    .from(memberships)
    .where(eq(memberships.leagueId, leagues.id));
  const lastRankedJoinNumber = db
    .select({ value: min(partnerRaceSummaries.lastJoinNumber) })
    .from(partnerRaceSummaries)
    .where(eq(partnerRaceSummaries.leagueId, leagues.id));
  const isOutdated = or(exists(miscountedRankings), sql`${lastJoinNumber} > ${lastRankedJoinNumber}`);

  const outdatedLeagues = await db
    .select()
    .from(leagues)
    .where(and(eq(leagues.type, 'partner'), isOutdated));
  for (const league of outdatedLeagues) await requestLeagueRebuild(db, league);
}
