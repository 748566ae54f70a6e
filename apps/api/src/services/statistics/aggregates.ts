import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { stageAggregates } from '../../db/schema/statistics.ts';
import { calculatePickTotals, createPickGroups } from '../../rules/pickStatistics.ts';
import type { RaceScores } from '../scoring/raceScores.ts';

/** Stores one row per scored stage. It reads the counts per selection, and makes no pass over the players. */
export async function storeRaceStatistics(tx: Database, { stages }: RaceScores): Promise<void> {
  if (stages.length === 0) return;
  const rows = stages.map(({ id, pickCounts, pointsBySelection }) => {
    const countBySelection = Object.fromEntries(pickCounts);
    const totals = calculatePickTotals(createPickGroups(countBySelection, pointsBySelection));
    return { stageId: id, countBySelection, ...totals };
  });
  await tx
    .insert(stageAggregates)
    .values(rows)
    .onConflictDoUpdate({
      target: stageAggregates.stageId,
      set: {
        countBySelection: sql`excluded.count_by_selection`,
        pickCount: sql`excluded.pick_count`,
        totalPoints: sql`excluded.total_points`,
        exactWinnerCount: sql`excluded.exact_winner_count`,
      },
    });
}
