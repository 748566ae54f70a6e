import type { Race, RaceDetail, Stage } from '@/api/schema.generated';
import { DAY_MS } from './localTime';

export function isStageOpen(stage: Pick<Stage, 'status' | 'deadline'>, time: number): boolean {
  return stage.status === 'open' && time < Date.parse(stage.deadline);
}

export function areJerseysOpen({ status, firstDeadline }: Race, time: number): boolean {
  return status === 'upcoming' && (firstDeadline === null || time < Date.parse(firstDeadline));
}

export function isEligible(
  { abandonedAtStage }: { abandonedAtStage: number | null },
  stageNumber: number,
): boolean {
  return abandonedAtStage === null || stageNumber < abandonedAtStage;
}

export function findNextOpenStage(stages: Stage[], time: number): Stage | undefined {
  return stages
    .filter((stage) => isStageOpen(stage, time))
    .sort((a, b) => Date.parse(a.deadline) - Date.parse(b.deadline))[0];
}

export function findLastScoredStage(stages: Stage[]): Stage | undefined {
  return stages.findLast(({ status }) => status === 'scored');
}

/** Returns the latest stage that is closed and has no result yet. */
export function findStageAwaitingResult(stages: Stage[], time: number): Stage | undefined {
  return stages.findLast(
    (stage) => stage.status === 'locked' || (stage.status === 'open' && !isStageOpen(stage, time)),
  );
}

/**
 * Puts the race with the earliest open deadline first, and races without an open stage last.
 * A finished race follows only the races that close within a day.
 */
export function sortByNextDeadline(races: RaceDetail[], time: number): RaceDetail[] {
  function getSortTime({ status, stages }: RaceDetail): number {
    if (status === 'finished') return time + DAY_MS;
    const stage = findNextOpenStage(stages, time);
    return stage ? Date.parse(stage.deadline) : Number.MAX_SAFE_INTEGER;
  }
  return [...races].sort((a, b) => getSortTime(a) - getSortTime(b));
}

/** Returns "Pau – Pla d’Adet", or undefined for a stage without towns. */
export function formatStageTowns({
  startTown,
  finishTown,
}: Pick<Stage, 'startTown' | 'finishTown'>): string | undefined {
  return [startTown, finishTown].filter(Boolean).join(' – ') || undefined;
}
