import { api } from './client';
import { queryClient } from './queryClient';
import type { Home, RaceDetail } from './schema.generated';
import { prefetchFormGuide } from './statistics';

/** How often a screen that is left open looks for a new result. */
export const RACE_REFETCH_INTERVAL_MS = 60_000;
const START_LIST_PREFETCH_INTERVAL_MS = 3_600_000;

function getRaceOptions(raceId: string) {
  return api.queryOptions('get', '/races/{id}', { params: { path: { id: raceId } } });
}

export function useRaces() {
  return api.useQuery('get', '/races');
}

export function useRace(raceId: string) {
  return api.useQuery(
    'get',
    '/races/{id}',
    { params: { path: { id: raceId } } },
    { refetchInterval: RACE_REFETCH_INTERVAL_MS },
  );
}

export function useStartList(raceId: string) {
  return api.useQuery('get', '/races/{id}/start-list', { params: { path: { id: raceId } } });
}

export function useStageResult(stageId: string) {
  return api.useQuery('get', '/stages/{id}/result', { params: { path: { id: stageId } } });
}

/** Caches what picking in `race` needs, so that its screens open at once and without a network. */
export function cacheRace(race: RaceDetail): void {
  queryClient.setQueryData(getRaceOptions(race.id).queryKey, race);
  if (!race.hasStartList) return;
  void queryClient.prefetchQuery({
    ...api.queryOptions('get', '/races/{id}/start-list', { params: { path: { id: race.id } } }),
    staleTime: START_LIST_PREFETCH_INTERVAL_MS,
  });
  const openStage = race.stages.find(({ status }) => status === 'open');
  if (openStage) prefetchFormGuide(openStage.id);
}

/** Fetches a race after a write, and updates Home's copy of it. */
export async function refreshRace(raceId: string): Promise<RaceDetail> {
  const raceOptions = getRaceOptions(raceId);
  const homeKey = api.queryOptions('get', '/home').queryKey;
  // A refetch that started before the write would bring the old state back.
  for (const queryKey of [raceOptions.queryKey, homeKey]) {
    await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data !== undefined });
  }
  const race = await queryClient.fetchQuery({ ...raceOptions, staleTime: 0 });
  queryClient.setQueryData<Home>(
    homeKey,
    (home) => home && { ...home, races: home.races.map((cached) => (cached.id === raceId ? race : cached)) },
  );
  await queryClient.invalidateQueries({ queryKey: homeKey, refetchType: 'none' });
  return race;
}
