import type { ResultStatus } from './enums.ts';
import { calculateAverage } from './pickStatistics.ts';

export const LAST_PODIUM_POSITION = 3;
export const LAST_TOP_TEN_POSITION = 10;

/** Both fields are null when the rider was racing and the result does not list them. */
export interface RiderPlacing {
  position: number | null;
  status: ResultStatus | null;
}

export interface ResultSummary {
  stageCount: number;
  /** The sample size of `averagePosition`. */
  placingCount: number;
  winCount: number;
  podiumCount: number;
  topTenCount: number;
  nonFinishCount: number;
  bestPosition: number | null;
  averagePosition: number | null;
}

export function summarizeResults(placings: RiderPlacing[]): ResultSummary {
  const positions = placings.flatMap(({ position }) => position ?? []);
  const countPlacings = (lastPosition: number) =>
    positions.filter((position) => position <= lastPosition).length;
  return {
    stageCount: placings.length,
    placingCount: positions.length,
    winCount: countPlacings(1),
    podiumCount: countPlacings(LAST_PODIUM_POSITION),
    topTenCount: countPlacings(LAST_TOP_TEN_POSITION),
    nonFinishCount: placings.filter(({ status }) => status !== null && status !== 'finished').length,
    bestPosition: positions.length === 0 ? null : Math.min(...positions),
    averagePosition: calculateAverage(positions),
  };
}

/** Orders the riders who have a top ten as a medal table does: wins, podiums, top tens, then best position. */
export function rankContenders<Rider extends ResultSummary>(riders: Rider[]): Rider[] {
  return riders
    .filter(({ topTenCount }) => topTenCount > 0)
    .sort(
      (a, b) =>
        b.winCount - a.winCount ||
        b.podiumCount - a.podiumCount ||
        b.topTenCount - a.topTenCount ||
        (a.bestPosition ?? 0) - (b.bestPosition ?? 0),
    );
}
