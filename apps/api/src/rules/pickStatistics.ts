// These statistics compare picks: they leave out players without a pick, jokers and tokens.
import { MAX_STAGE_POINTS } from './constants.ts';
import { isExactWinner } from './points.ts';

/** How many players picked each rider or team, by id. */
export type CountBySelection = Record<string, number>;

/** The picks of one selection, and what each of them scored. */
interface PickGroup {
  pickCount: number;
  basePoints: number;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null when `denominator` is 0. */
export function calculateRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

/** Returns null when `values` is empty. */
export function calculateAverage(values: number[]): number | null {
  return calculateRatio(sumValues(values), values.length);
}

export function createPickGroups(
  countBySelection: CountBySelection,
  pointsBySelection: Record<string, number>,
): PickGroup[] {
  return Object.entries(countBySelection).map(([selectionId, pickCount]) => ({
    pickCount,
    basePoints: pointsBySelection[selectionId] ?? MAX_STAGE_POINTS,
  }));
}

function countPicks(groups: PickGroup[]): number {
  return sumValues(groups.map(({ pickCount }) => pickCount));
}

export function calculatePickTotals(groups: PickGroup[]) {
  return {
    pickCount: countPicks(groups),
    totalPoints: sumValues(groups.map(({ pickCount, basePoints }) => pickCount * basePoints)),
    exactWinnerCount: countPicks(groups.filter(({ basePoints }) => isExactWinner(basePoints))),
  };
}

/**
 * Returns the percentage of the other picks that cost more than `ownBasePoints`, rounded down so that
 * 100 means all of them. `groups` includes the player's own pick; without any other the result is null.
 */
export function calculatePercentile(groups: PickGroup[], ownBasePoints: number): number | null {
  const rivalCount = countPicks(groups) - 1;
  if (rivalCount < 1) return null;
  const worsePickCount = countPicks(groups.filter(({ basePoints }) => basePoints > ownBasePoints));
  return Math.floor((100 * worsePickCount) / rivalCount);
}

export function mergePickCounts(stageCounts: CountBySelection[]): CountBySelection {
  const totals: CountBySelection = {};
  for (const [selectionId, pickCount] of stageCounts.flatMap((counts) => Object.entries(counts))) {
    totals[selectionId] = (totals[selectionId] ?? 0) + pickCount;
  }
  return totals;
}
