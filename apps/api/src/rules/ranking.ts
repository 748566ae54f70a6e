// Every array in this module has one element per player, in sign-up order: a "player index" is a
// position in that order. Typed arrays keep a million players within a few megabytes.
import { MAX_STAGE_POINTS } from './constants.ts';
import { calculateStagePoints, isExactWinner } from './points.ts';

export interface StageScores {
  /** The pick's points, before joker and tokens. */
  basePoints: Uint8Array;
  /** True when the player's joker is on this stage. */
  hasJoker: (playerIndex: number) => boolean;
}

export interface Totals {
  points: Int32Array;
  exactWinnerCounts: Int32Array;
}

/** The totals now, and before the latest scored stage. `previous` is null when no stage precedes it. */
export interface Standings {
  current: Totals;
  previous: Totals | null;
}

export function createTotals(playerCount: number, initialPoints = 0): Totals {
  return {
    points: new Int32Array(playerCount).fill(initialPoints),
    exactWinnerCounts: new Int32Array(playerCount),
  };
}

function copyTotals({ points, exactWinnerCounts }: Totals): Totals {
  return { points: points.slice(), exactWinnerCounts: exactWinnerCounts.slice() };
}

/** Adds `values` to `sums`, element by element. */
export function addValues(sums: Int32Array, values: ArrayLike<number>): void {
  for (let index = 0; index < sums.length; index += 1) {
    sums[index] = (sums[index] ?? 0) + (values[index] ?? 0);
  }
}

export function addTotals(sums: Totals, totals: Totals): void {
  addValues(sums.points, totals.points);
  addValues(sums.exactWinnerCounts, totals.exactWinnerCounts);
}

function addStage({ points, exactWinnerCounts }: Totals, stage: StageScores): void {
  for (let index = 0; index < points.length; index += 1) {
    const basePoints = stage.basePoints[index] ?? MAX_STAGE_POINTS;
    points[index] = (points[index] ?? 0) + calculateStagePoints(basePoints, stage.hasJoker(index));
    if (isExactWinner(basePoints)) exactWinnerCounts[index] = (exactWinnerCounts[index] ?? 0) + 1;
  }
}

/** Sums a race without tokens. `stages` is in racing order; `jerseyPoints` is null until the race is finished. */
export function calculateRaceStandings(
  playerCount: number,
  stages: StageScores[],
  jerseyPoints: Uint8Array | null,
): Standings {
  const current = createTotals(playerCount);
  for (const stage of stages.slice(0, -1)) addStage(current, stage);
  const previous = stages.length > 1 ? copyTotals(current) : null;
  for (const stage of stages.slice(-1)) addStage(current, stage);
  if (jerseyPoints) addValues(current.points, jerseyPoints);
  return { current, previous };
}

/** More than the number of stages in a season, so exact winners never outweigh one point. */
const POINT_WEIGHT = 2 ** 12;

/** Returns each player's unique rank, from 1: lowest total, most exact winners, earliest sign-up. */
export function calculateRanks({ points, exactWinnerCounts }: Totals): Int32Array {
  // A counting sort: a million players share a few thousand scores.
  const scores = points.map((total, index) => total * POINT_WEIGHT - (exactWinnerCounts[index] ?? 0));
  const countByScore = new Map<number, number>();
  for (const score of scores) countByScore.set(score, (countByScore.get(score) ?? 0) + 1);

  const nextRankByScore = new Map<number, number>();
  let firstRank = 1;
  for (const [score, playerCount] of [...countByScore].sort(([a], [b]) => a - b)) {
    nextRankByScore.set(score, firstRank);
    firstRank += playerCount;
  }

  return scores.map((score) => {
    const rank = nextRankByScore.get(score) ?? 0;
    nextRankByScore.set(score, rank + 1);
    return rank;
  });
}

/** Returns the player indexes from first to last. */
export function sortByRank(totals: Totals): Int32Array {
  const playerIndexes = new Int32Array(totals.points.length);
  calculateRanks(totals).forEach((rank, playerIndex) => {
    playerIndexes[rank - 1] = playerIndex;
  });
  return playerIndexes;
}
