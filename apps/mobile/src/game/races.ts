import type { Race, RaceDetail } from '@/api/schema.generated';

/** Reorders a calendar: live races, then upcoming ones, then finished ones from the latest. */
export function sortByRelevance<Item extends Pick<Race, 'status'>>(calendar: Item[]): Item[] {
  const filterByStatus = (status: Race['status']) => calendar.filter((race) => race.status === status);
  return [...filterByStatus('live'), ...filterByStatus('upcoming'), ...filterByStatus('finished').reverse()];
}

function serializeResults({ status, stages, ownEntry }: RaceDetail): string {
  const stageStates = stages.map((stage) => [stage.status, stage.isProvisional, stage.correctedAt]);
  return JSON.stringify([status, ownEntry.totalPoints, stageStates]);
}

/** True when a stage was locked, scored, corrected or cancelled between two reads of a race, or the race finished. */
export function haveResultsChanged(previous: RaceDetail, current: RaceDetail): boolean {
  return serializeResults(previous) !== serializeResults(current);
}
