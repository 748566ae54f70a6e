import { eq, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.ts';
import { entryBlocks, type RankingRow } from '../../db/schema/scores.ts';
import { calculateDefaultPoints } from '../../rules/points.ts';
import { createTotals, type Totals } from '../../rules/ranking.ts';
import type { Roster } from './roster.ts';

/** Few long rows are decoded several times faster than one row per block. */
const BLOCKS_PER_ROW = 250;

type ArrayColumn = AnyPgColumn<{ data: Int32Array }>;

function concatenateBlocks(column: ArrayColumn) {
  return sql`string_agg(${column}, '')`.mapWith(column);
}

/** Players who signed up after the ranking was stored have no pick in it, and get `defaultPoints`. */
async function loadTotals(
  tx: Database,
  rankingId: number,
  roster: Roster,
  columns: Record<keyof Totals, ArrayColumn>,
  defaultPoints: number,
): Promise<Totals> {
  const rows = await tx
    .select({
      playerKeys: concatenateBlocks(entryBlocks.playerKeys),
      points: concatenateBlocks(columns.points),
      exactWinnerCounts: concatenateBlocks(columns.exactWinnerCounts),
    })
    .from(entryBlocks)
    .where(eq(entryBlocks.rankingId, rankingId))
    .groupBy(sql`${entryBlocks.blockIndex} / ${BLOCKS_PER_ROW}`);
  const totals = createTotals(roster.playerKeys.length, defaultPoints);
  for (const { playerKeys, points, exactWinnerCounts } of rows) {
    playerKeys.forEach((playerKey, offset) => {
      const index = roster.findIndex(playerKey);
      totals.points[index] = points[offset] ?? 0;
      totals.exactWinnerCounts[index] = exactWinnerCounts[offset] ?? 0;
    });
  }
  return totals;
}

/** Reads a stored race ranking back for `roster`. */
export function loadCurrentTotals(tx: Database, ranking: RankingRow, roster: Roster): Promise<Totals> {
  return loadTotals(tx, ranking.id, roster, entryBlocks, ranking.defaultPoints);
}

/** As `loadCurrentTotals`, before the race's latest scored stage. Returns null when no stage precedes it. */
export async function loadPreviousTotals(
  tx: Database,
  { id, scoredStageCount }: RankingRow,
  roster: Roster,
): Promise<Totals | null> {
  if (scoredStageCount <= 1) return null;
  const columns = {
    points: entryBlocks.previousPoints,
    exactWinnerCounts: entryBlocks.previousExactWinnerCounts,
  };
  return loadTotals(tx, id, roster, columns, calculateDefaultPoints(scoredStageCount - 1, 0));
}
