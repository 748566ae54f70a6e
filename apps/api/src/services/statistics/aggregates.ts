import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { stageAggregates } from '../../db/schema/statistics.ts';
import { calculatePickTotals, createPickGroups } from '../../rules/pickStatistics.ts';
import type { RaceOutcome, ScoredStage } from '../scoring/raceOutcome.ts';
import { countStagePicks, type PickCounts } from './pickCounts.ts';

type CountedStage = ScoredStage & { pickCounts: PickCounts };

/** Stores one row per scored stage. It reads the counts per selection, and makes no pass over the players. */
export async function storeRaceStatistics(tx: Database, stages: CountedStage[]): Promise<void> {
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

/** Counts the picks again, because those of a deleted account are gone. */
export async function recountRaceStatistics(tx: Database, outcome: RaceOutcome): Promise<void> {
  const stages = [];
  for (const stage of outcome.stages) {
    stages.push({ ...stage, pickCounts: await countStagePicks(tx, stage.id) });
  }
  await storeRaceStatistics(tx, stages);
}
