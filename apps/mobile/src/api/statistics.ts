import { keepPreviousData } from '@tanstack/react-query';
import { api, CURSOR_PAGING } from './client';
import { queryClient } from './queryClient';

const FORM_GUIDE_PREFETCH_INTERVAL_MS = 3_600_000;

export function useStageStatistics(stageId: string) {
  return api.useQuery('get', '/stages/{id}/statistics', { params: { path: { id: stageId } } });
}

export function useRaceStatistics(raceId: string) {
  return api.useQuery('get', '/races/{id}/statistics', { params: { path: { id: raceId } } });
}

export function useFormGuide(stageId: string) {
  return api.useQuery('get', '/stages/{id}/form-guide', { params: { path: { id: stageId } } });
}

/** Loaded ahead, the shortlist does not push the start list down under the player's thumb. */
export function prefetchFormGuide(stageId: string): void {
  void queryClient.prefetchQuery({
    ...api.queryOptions('get', '/stages/{id}/form-guide', { params: { path: { id: stageId } } }),
    staleTime: FORM_GUIDE_PREFETCH_INTERVAL_MS,
  });
}

/** Covers every race when `raceId` is undefined. */
export function useRiderStatistics(riderId: string, raceId: string | undefined) {
  return api.useQuery(
    'get',
    '/riders/{id}/statistics',
    { params: { path: { id: riderId }, query: { raceId } } },
    { placeholderData: keepPreviousData },
  );
}

export function useRiderSearch(search: string) {
  return api.useInfiniteQuery(
    'get',
    '/riders',
    { params: { query: { search } } },
    { ...CURSOR_PAGING, placeholderData: keepPreviousData },
  );
}

export function useHeadToHead(leagueId: string, userId: string, raceId: string) {
  return api.useQuery('get', '/leagues/{id}/members/{userId}/head-to-head', {
    params: { path: { id: leagueId, userId }, query: { raceId } },
  });
}

export function useHonours(leagueId: string, raceId: string) {
  return api.useQuery('get', '/leagues/{id}/honours', {
    params: { path: { id: leagueId }, query: { raceId } },
  });
}
