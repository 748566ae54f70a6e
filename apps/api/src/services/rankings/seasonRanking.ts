import { and, asc, eq, gt, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { entryBlocks, type RankingRow, rankings } from '../../db/schema/scores.ts';
import { calculateDefaultPoints } from '../../rules/points.ts';
import { addTotals, createTotals, type Totals } from '../../rules/ranking.ts';
import { storeRanking } from './rankingWriter.ts';
import type { Roster } from './roster.ts';
import { matchLeague } from './scope.ts';

const BLOCKS_PER_READ = 1000;

async function* readEntryBlocks(tx: Database, rankingId: number) {
  let lastBlockIndex: number | undefined = -1;
  while (lastBlockIndex !== undefined) {
    const blocks: (typeof entryBlocks.$inferSelect)[] = await tx
      .select()
      .from(entryBlocks)
      .where(and(eq(entryBlocks.rankingId, rankingId), gt(entryBlocks.blockIndex, lastBlockIndex)))
      .orderBy(entryBlocks.blockIndex)
      .limit(BLOCKS_PER_READ);
    yield* blocks;
    lastBlockIndex = blocks.at(-1)?.blockIndex;
  }
}

/** Reads a stored race ranking back for `roster`. Players who signed up since have no pick in it. */
async function loadRaceTotals(
  tx: Database,
  ranking: RankingRow,
  roster: Roster,
): Promise<{ current: Totals; previous: Totals }> {
  const playerCount = roster.playerKeys.length;
  const current = createTotals(playerCount, ranking.defaultPoints);
  const previous = createTotals(
    playerCount,
    calculateDefaultPoints(Math.max(0, ranking.scoredStageCount - 1), 0),
  );
  for await (const block of readEntryBlocks(tx, ranking.id)) {
    block.playerKeys.forEach((playerKey, offset) => {
      const index = roster.findIndex(playerKey);
      current.points[index] = block.points[offset] ?? 0;
      current.exactWinnerCounts[index] = block.exactWinnerCounts[offset] ?? 0;
      previous.points[index] = block.previousPoints?.[offset] ?? 0;
      previous.exactWinnerCounts[index] = block.previousExactWinnerCounts?.[offset] ?? 0;
    });
  }
  return { current, previous };
}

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
    const raceTotals = await loadRaceTotals(tx, ranking, roster);
    addTotals(current, raceTotals.current);
    addTotals(previous, ranking === latestRanking ? raceTotals.previous : raceTotals.current);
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
