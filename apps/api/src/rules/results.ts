import { MAX_STAGE_POINTS } from './constants.ts';
import type { ResultStatus } from './enums.ts';
import { calculateRiderPoints, calculateTeamPoints } from './points.ts';

export interface Placing {
  position: number | null;
  status: ResultStatus;
}

export interface ResultRow extends Placing {
  riderId: string;
}

/** A null side means that the result does not list the rider. */
export interface PlacingChange {
  riderId: string;
  before: Placing | null;
  after: Placing | null;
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

function mapPlacings(rows: ResultRow[]): Map<string, Placing> {
  return new Map(rows.map(({ riderId, position, status }) => [riderId, { position, status }]));
}

function getSortPosition({ before, after }: PlacingChange): number {
  return after?.position ?? before?.position ?? Number.MAX_SAFE_INTEGER;
}

/** Lists the riders whose placing differs between two results, best position first. Row order plays no part. */
export function listPlacingChanges(beforeRows: ResultRow[], afterRows: ResultRow[]): PlacingChange[] {
  const beforeByRider = mapPlacings(beforeRows);
  const afterByRider = mapPlacings(afterRows);
  return [...new Set([...afterByRider.keys(), ...beforeByRider.keys()])]
    .map((riderId) => ({
      riderId,
      before: beforeByRider.get(riderId) ?? null,
      after: afterByRider.get(riderId) ?? null,
    }))
    .filter(({ before, after }) => before?.position !== after?.position || before?.status !== after?.status)
    .sort((a, b) => getSortPosition(a) - getSortPosition(b));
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
