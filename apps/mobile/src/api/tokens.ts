import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api, fetchClient } from './client';
import { invalidatePaths } from './queryClient';

const RIVAL_PAGE_SIZE = 20;

/** Runs after a failure too, since a request whose response was lost may have spent the token. */
function refreshAllowances(): Promise<void> {
  return invalidatePaths('/stages/{id}/tokens');
}

export function useTokenAllowances(stageId: string) {
  return api.useQuery('get', '/stages/{id}/tokens', { params: { path: { id: stageId } } });
}

/** Loads the members who match `search`, or without one the ranking page that holds the player. */
export function useRivals(leagueId: string, raceId: string, search: string) {
  const path = { id: leagueId };
  const query = { raceId, search, limit: RIVAL_PAGE_SIZE };
  const options = api.queryOptions('get', '/leagues/{id}/ranking', { params: { path, query } });
  return useQuery({
    ...options,
    staleTime: 0,
    placeholderData: keepPreviousData,
    async queryFn(context) {
      const firstPage = await options.queryFn(context);
      const { rank } = firstPage.ownEntry;
      if (search !== '' || rank === null || rank < RIVAL_PAGE_SIZE) return firstPage;
      // A ranking's cursor is the rank after which the page starts.
      const cursor = String(rank - RIVAL_PAGE_SIZE / 2);
      const { data } = await fetchClient.GET('/leagues/{id}/ranking', {
        params: { path, query: { ...query, cursor } },
      });
      return data ?? firstPage;
    },
  });
}

export function useSpendToken() {
  return api.useMutation('post', '/leagues/{id}/tokens', { onSettled: refreshAllowances });
}

export function useWithdrawBonus() {
  return api.useMutation('delete', '/leagues/{id}/tokens/{tokenId}', { onSettled: refreshAllowances });
}
