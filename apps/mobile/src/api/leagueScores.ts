import { keepPreviousData } from '@tanstack/react-query';
import { api, CURSOR_PAGING } from './client';
import type { RankingPeriod } from './rankings';

/** The app can reach a deadline just before the server does. */
const REVEAL_POLL_INTERVAL_MS = 2000;

export function useLeagueRanking(leagueId: string, period: RankingPeriod) {
  return api.useInfiniteQuery(
    'get',
    '/leagues/{id}/ranking',
    { params: { path: { id: leagueId }, query: period } },
    { ...CURSOR_PAGING, staleTime: 0 },
  );
}

export function useMemberRace(leagueId: string, userId: string, raceId: string) {
  return api.useQuery(
    'get',
    '/leagues/{id}/members/{userId}/stages',
    { params: { path: { id: leagueId, userId }, query: { raceId } } },
    { placeholderData: keepPreviousData },
  );
}

export function useLeaguePicks(leagueId: string, stageId: string, search: string) {
  return api.useInfiniteQuery(
    'get',
    '/leagues/{id}/stages/{stageId}/picks',
    { params: { path: { id: leagueId, stageId }, query: { search } } },
    {
      ...CURSOR_PAGING,
      refetchInterval: ({ state }) => state.data?.pages[0]?.isRevealed === false && REVEAL_POLL_INTERVAL_MS,
    },
  );
}

export function useLeagueStageResult(leagueId: string, stageId: string) {
  return api.useQuery('get', '/leagues/{id}/stages/{stageId}/result', {
    params: { path: { id: leagueId, stageId } },
  });
}
