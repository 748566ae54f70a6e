import type { Database } from '../../db/client.ts';
import { describeError } from '../../db/errors.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import type { Context } from '../../dependencies.ts';
import { calculateRaceStandings } from '../../rules/ranking.ts';
import { storePartnerRankings } from '../leagues/partnerRankings.ts';
import { findRaceRow, getRace, getRaceRow } from '../races.ts';
import { storeRanking } from '../rankings/rankingWriter.ts';
import { loadOverallRoster } from '../rankings/roster.ts';
import { storeSeasonRanking } from '../rankings/seasonRanking.ts';
import { storeRaceStatistics } from '../statistics/aggregates.ts';
import { enqueueFollowUpJobs } from './followUpJobs.ts';
import {
  createRaceRankingHeader,
  loadRaceOutcome,
  type RaceOutcome,
  storeRaceOutcome,
} from './raceOutcome.ts';
import { loadRaceScores } from './raceScores.ts';
import { runSeasonTransaction } from './seasonTransaction.ts';

async function storeRankings(tx: Database, outcome: RaceOutcome): Promise<void> {
  const roster = await loadOverallRoster(tx);
  const scores = await loadRaceScores(tx, roster, outcome);
  const standings = calculateRaceStandings(roster.playerKeys.length, scores.stages, scores.jerseyPoints);
  await storeRanking(tx, createRaceRankingHeader(outcome, null), roster, standings);
  await storeSeasonRanking(tx, outcome.season, null, roster);
  await storePartnerRankings(tx, outcome, roster, scores);
  await storeRaceStatistics(tx, scores);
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
      await storeRankings(tx, await loadRaceOutcome(tx, race));
      await enqueueFollowUpJobs(tx, raceId);
    });
  } catch (error) {
    await recordFailure(context, raceId, error);
    throw error;
  }
}

/** Ranks the current players again on the outcome of the latest scoring run. */
export async function rebuildRace({ db, pool }: Context, raceId: string): Promise<void> {
  const race = await findRaceRow(db, raceId);
  if (!race) return;
  await runSeasonTransaction(pool, race.year, async (tx) =>
    storeRankings(tx, await loadRaceOutcome(tx, race)),
  );
}
