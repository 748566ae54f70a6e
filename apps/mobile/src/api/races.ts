import { queryOptions, useQuery } from '@tanstack/react-query';
import { haveResultsChanged } from '@/game/races';
import { groupByTeam } from '@/game/startList';
import { api } from './client';
import { invalidatePaths, queryClient } from './queryClient';
import type { Home, paths, RaceDetail } from './schema.generated';
import { prefetchFormGuide } from './statistics';

/** How often a screen that is left open looks for a new result. */
export const RACE_REFETCH_INTERVAL_MS = 60_000;
const START_LIST_PREFETCH_INTERVAL_MS = 3_600_000;

/** The reads, other than a race itself, that a published, corrected or cancelled stage changes. */
const RESULT_PATHS: (keyof paths)[] = [
  '/leagues',
  '/leagues/{id}/honours',
  '/leagues/{id}/members/{userId}/head-to-head',
  '/leagues/{id}/members/{userId}/stages',
  '/leagues/{id}/ranking',
  '/leagues/{id}/stages/{stageId}/picks',
  '/leagues/{id}/stages/{stageId}/result',
  '/me/badges',
  '/races',
  '/races/{id}/start-list',
  '/races/{id}/statistics',
  '/rankings',
  '/riders/{id}/statistics',
  '/stages/{id}/form-guide',
  '/stages/{id}/result',
  '/stages/{id}/statistics',
  '/stages/{id}/tokens',
];

function getRaceRequest(raceId: string) {
  return api.queryOptions('get', '/races/{id}', { params: { path: { id: raceId } } });
}

/** Only races are polled, so a new result in one is the signal for everything else. */
function invalidateOutdatedResults(race: RaceDetail): void {
  const cachedRace = getCachedRace(race.id);
  if (cachedRace && haveResultsChanged(cachedRace, race)) void invalidatePaths(...RESULT_PATHS);
}

function getRaceOptions(raceId: string) {
  const { queryKey, queryFn } = getRaceRequest(raceId);
  return queryOptions({
    queryKey,
    async queryFn(context) {
      const race = await queryFn(context);
      invalidateOutdatedResults(race);
      return race;
    },
  });
}

function getStartListOptions(raceId: string) {
  return api.queryOptions('get', '/races/{id}/start-list', { params: { path: { id: raceId } } });
}

export function getCachedRace(raceId: string): RaceDetail | undefined {
  return queryClient.getQueryData<RaceDetail>(getRaceRequest(raceId).queryKey);
}

export function invalidateRaces(): Promise<void> {
  return invalidatePaths('/home', '/races/{id}', ...RESULT_PATHS);
}

export function useRaces() {
  return api.useQuery('get', '/races');
}

export function useRace(raceId: string) {
  return useQuery({ ...getRaceOptions(raceId), refetchInterval: RACE_REFETCH_INTERVAL_MS });
}

export function useStartList(raceId: string) {
  return useQuery(getStartListOptions(raceId));
}

/** As useStartList, grouped by team once per response and not on each keystroke of a search. */
export function useTeamOptions(raceId: string) {
  return useQuery({ ...getStartListOptions(raceId), select: groupByTeam });
}

export function useStageResult(stageId: string) {
  return api.useQuery('get', '/stages/{id}/result', { params: { path: { id: stageId } } });
}

/** Caches what picking in `race` needs, so that its screens open at once and without a network. */
export function cacheRace(race: RaceDetail): void {
  invalidateOutdatedResults(race);
  queryClient.setQueryData(getRaceOptions(race.id).queryKey, race);
  if (!race.hasStartList) return;
  void queryClient.prefetchQuery({
    ...getStartListOptions(race.id),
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
