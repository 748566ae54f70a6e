import { MAX_STAGE_POINTS } from './constants.ts';
import type { ResultStatus } from './enums.ts';
import { calculateRiderPoints, calculateTeamPoints } from './points.ts';

export interface ResultRow {
  riderId: string;
  position: number | null;
  status: ResultStatus;
}

/** What picking one rider or one team scores on a stage. */
interface SelectionScore {
  selectionId: string;
  position: number | null;
  status: ResultStatus;
  points: number;
}

/** Scores each rider of `rows` and each team with a placed rider. Any other selection costs MAX_STAGE_POINTS. */
export function scoreSelections(rows: (ResultRow & { teamId: string })[]): SelectionScore[] {
  const bestPositionByTeam = new Map<string, number>();
  const scores: SelectionScore[] = [];
  for (const { riderId, teamId, position, status } of rows) {
    scores.push({ selectionId: riderId, position, status, points: calculateRiderPoints(position) });
    if (position === null) continue;
    bestPositionByTeam.set(teamId, Math.min(position, bestPositionByTeam.get(teamId) ?? position));
  }
  for (const [teamId, position] of bestPositionByTeam) {
    scores.push({ selectionId: teamId, position, status: 'finished', points: calculateTeamPoints(position) });
  }
  return scores;
}

/** A result is complete when no rider that it omits could have scored under MAX_STAGE_POINTS. */
export function isResultComplete(rows: ResultRow[], racingRiderIds: string[]): boolean {
  const placedCount = rows.filter(({ position }) => position !== null).length;
  const listedRiderIds = new Set(rows.map(({ riderId }) => riderId));
  return placedCount >= MAX_STAGE_POINTS || racingRiderIds.every((riderId) => listedRiderIds.has(riderId));
}

/** Compares two results, ignoring row order. Each lists a rider at most once. */
export function areResultsEqual(left: ResultRow[], right: ResultRow[]): boolean {
  const leftByRider = new Map(left.map((row) => [row.riderId, row]));
  return (
    left.length === right.length &&
    right.every(({ riderId, position, status }) => {
      const leftRow = leftByRider.get(riderId);
      return leftRow?.position === position && leftRow.status === status;
    })
  );
}

/** Maps each rider to their first non-finish that no later placing follows. */
export function deriveAbandonStages(
  rows: { riderId: string; stageNumber: number; position: number | null }[],
): Map<string, number> {
  const stageByRider = new Map<string, number>();
  for (const { riderId, stageNumber, position } of rows.toSorted((a, b) => a.stageNumber - b.stageNumber)) {
    if (position !== null) stageByRider.delete(riderId);
    else if (!stageByRider.has(riderId)) stageByRider.set(riderId, stageNumber);
  }
  return stageByRider;
}
