// A deleted account changes nobody else's overall points, so a rebuild ranks the stored totals again.
import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import type { RaceRow } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { createTotals, type Standings } from '../../rules/ranking.ts';
import { MINUTE_MS } from '../../rules/time.ts';
import { getLastPlayerKey } from '../players.ts';
import { findRaceRow } from '../races.ts';
import { createRaceRankingHeader, loadRaceOutcome } from '../scoring/raceOutcome.ts';
import { racePayloadSchema } from '../scoring/scoringRequests.ts';
import { runSeasonTransaction } from '../scoring/seasonTransaction.ts';
import { recountRaceStatistics } from '../statistics/aggregates.ts';
import { findRanking } from './rankingReader.ts';
import { storeRanking } from './rankingWriter.ts';
import { loadOverallRoster, type Roster } from './roster.ts';
import type { RankingScope } from './scope.ts';
import { storeSeasonRanking } from './seasonRanking.ts';
import { loadCurrentTotals, loadPreviousTotals } from './storedTotals.ts';

/** Leaves time for the rebuild itself within the five minutes after which ranks must be current. */
const MAX_REBUILD_DELAY_MS = 2 * MINUTE_MS;
const REBUILD_DELAY_MS_PER_PLAYER = 1;

export const REBUILD_JOB_OPTIONS = { priority: 10, maxAttempts: 10 };
export const rebuildRaceJob = defineJob('rebuild_race', racePayloadSchema, REBUILD_JOB_OPTIONS);
export const rebuildSeasonJob = defineJob(
  'rebuild_season',
  z.object({ season: z.int() }),
  REBUILD_JOB_OPTIONS,
);

/** The more a rebuild costs, the longer it waits to absorb further changes. */
export function calculateRebuildDelay(playerCount: number): number {
  return Math.min(playerCount * REBUILD_DELAY_MS_PER_PLAYER, MAX_REBUILD_DELAY_MS);
}

/** Ranks the current players again in `races` and in their seasons, with unchanged results. */
export async function requestRebuild(tx: Database, races: Pick<RaceRow, 'id' | 'year'>[]): Promise<void> {
  const delayMs = calculateRebuildDelay(await getLastPlayerKey(tx));
  // Each key locks its job's row, so a fixed order keeps two requests from deadlocking.
  for (const raceId of races.map(({ id }) => id).sort()) {
    await enqueueJob(tx, rebuildRaceJob, { raceId }, { key: raceId, delayMs });
  }
  for (const season of new Set(races.map(({ year }) => year).sort())) {
    await enqueueJob(tx, rebuildSeasonJob, { season }, { key: String(season), delayMs });
  }
}

/** A race without a stored ranking has no result, so every player is on 0. */
async function loadStoredStandings(tx: Database, scope: RankingScope, roster: Roster): Promise<Standings> {
  const ranking = await findRanking(tx, scope);
  if (!ranking) return { current: createTotals(roster.playerKeys.length), previous: null };
  return {
    current: await loadCurrentTotals(tx, ranking, roster),
    previous: await loadPreviousTotals(tx, ranking, roster),
  };
}

export async function rebuildRace({ db, pool }: Context, raceId: string): Promise<void> {
  const race = await findRaceRow(db, raceId);
  if (!race) return;
  await runSeasonTransaction(pool, race.year, async (tx) => {
    const outcome = await loadRaceOutcome(tx, race);
    const header = createRaceRankingHeader(outcome, null);
    const roster = await loadOverallRoster(tx);
    await storeRanking(tx, header, roster, await loadStoredStandings(tx, header, roster));
    await recountRaceStatistics(tx, outcome);
  });
}

export function rebuildSeason({ pool }: Context, season: number): Promise<void> {
  return runSeasonTransaction(pool, season, async (tx) =>
    storeSeasonRanking(tx, season, null, await loadOverallRoster(tx)),
  );
}
