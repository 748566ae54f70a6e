import type { Database } from '../../db/client.ts';
import { describeError } from '../../db/errors.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import type { Context } from '../../dependencies.ts';
import { calculateRaceStandings } from '../../rules/ranking.ts';
import { storePartnerRankings } from '../leagues/partnerRankings.ts';
import { findRaceRow, getRace, getRaceRow } from '../races.ts';
import { storeRanking } from '../rankings/rankingWriter.ts';
import { storeSeasonRanking } from '../rankings/seasonRanking.ts';
import { storeRaceStatistics } from '../statistics/aggregates.ts';
import { enqueueFollowUpJobs } from './followUpJobs.ts';
import { loadOverallScores, type OverallScores } from './overallScores.ts';
import { createRaceRankingHeader, storeRaceOutcome } from './raceOutcome.ts';
import { runSeasonTransaction } from './seasonTransaction.ts';

function storeRaceRanking(
  tx: Database,
  { outcome, roster, stages, jerseyPoints }: OverallScores,
): Promise<void> {
  const standings = calculateRaceStandings(roster.playerKeys.length, stages, jerseyPoints);
  return storeRanking(tx, createRaceRankingHeader(outcome, null), roster, standings);
}

async function storeRankings(tx: Database, overallScores: OverallScores): Promise<void> {
  const { outcome, roster, stages } = overallScores;
  await storeRaceRanking(tx, overallScores);
  await storeSeasonRanking(tx, outcome.season, null, roster);
  await storePartnerRankings(tx, overallScores);
  await storeRaceStatistics(tx, stages);
}

async function recordFailure({ db, now }: Context, raceId: string, error: unknown): Promise<void> {
  const failure = { failedAt: now, failureMessage: describeError(error) };
  await db
    .insert(raceScorings)
    .values({ raceId, ...failure })
    .onConflictDoUpdate({ target: raceScorings.raceId, set: failure });
}

/** Recomputes a whole race from its stored results, so a first publication and a correction run the same code. */
export async function scoreRace(context: Context, raceId: string): Promise<void> {
  const season = (await findRaceRow(context.db, raceId))?.year;
  if (season === undefined) return;
  try {
    await runSeasonTransaction(context.pool, season, async (tx) => {
      if (!(await getRace(tx, context.now, raceId)).isScoring) return;
      const race = await getRaceRow(tx, raceId);
      await storeRaceOutcome(tx, race);
      await storeRankings(tx, await loadOverallScores(tx, race));
      await enqueueFollowUpJobs(tx, raceId);
    });
  } catch (error) {
    await recordFailure(context, raceId, error);
    throw error;
  }
}
