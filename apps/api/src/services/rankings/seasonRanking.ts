import { and, asc, eq, gt, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { rankings } from '../../db/schema/scores.ts';
import { addTotals, createTotals } from '../../rules/ranking.ts';
import { storeRanking } from './rankingWriter.ts';
import type { Roster } from './roster.ts';
import { matchLeague } from './scope.ts';
import { loadCurrentTotals, loadPreviousTotals } from './storedTotals.ts';

/** Sums the stored race rankings of a season. Movement is measured across the season's latest scored stage. */
export async function storeSeasonRanking(
  tx: Database,
  season: number,
  leagueId: string | null,
  roster: Roster,
): Promise<void> {
  const raceRankings = await tx
    .select()
    .from(rankings)
    .where(
      and(
        matchLeague(leagueId),
        eq(rankings.season, season),
        isNotNull(rankings.raceId),
        gt(rankings.defaultPoints, 0),
      ),
    )
    .orderBy(asc(rankings.lastStageDeadline), asc(rankings.raceId));
  const latestRanking = raceRankings.findLast(({ lastStageDeadline }) => lastStageDeadline !== null);

  const current = createTotals(roster.playerKeys.length);
  const previous = createTotals(roster.playerKeys.length);
  let defaultPoints = 0;
  let scoredStageCount = 0;
  for (const ranking of raceRankings) {
    const totals = await loadCurrentTotals(tx, ranking, roster);
    const previousTotals = ranking === latestRanking ? await loadPreviousTotals(tx, ranking, roster) : totals;
    addTotals(current, totals);
    if (previousTotals) addTotals(previous, previousTotals);
    defaultPoints += ranking.defaultPoints;
    scoredStageCount += ranking.scoredStageCount;
  }

  const header = {
    season,
    leagueId,
    raceId: null,
    defaultPoints,
    scoredStageCount,
    lastStageNumber: null,
    lastStageDeadline: null,
  };
  await storeRanking(tx, header, roster, { current, previous: scoredStageCount > 1 ? previous : null });
}
