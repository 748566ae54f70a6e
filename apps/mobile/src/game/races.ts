import type { Race } from '@/api/schema.generated';

/** Reorders a calendar: live races, then upcoming ones, then finished ones from the latest. */
export function sortByRelevance<Item extends Pick<Race, 'status'>>(calendar: Item[]): Item[] {
  const filterByStatus = (status: Race['status']) => calendar.filter((race) => race.status === status);
  return [...filterByStatus('live'), ...filterByStatus('upcoming'), ...filterByStatus('finished').reverse()];
}
