import { api, CURSOR_PAGING } from './client';

export type RankingPeriod = { raceId: string; season?: undefined } | { season: number; raceId?: undefined };

export function useOverallRanking(period: RankingPeriod) {
  return api.useInfiniteQuery('get', '/rankings', { params: { query: period } }, CURSOR_PAGING);
}
