import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { api, CURSOR_PAGING, fetchClient } from './client';
import { refreshMemberships, storeLeague } from './leagues';
import { invalidatePaths } from './queryClient';

/** A friend can join at any moment after an invite is shared, so the list is never fresh. */
export function useMembers(leagueId: string, search: string) {
  return api.useInfiniteQuery(
    'get',
    '/leagues/{id}/members',
    { params: { path: { id: leagueId }, query: { search } } },
    { ...CURSOR_PAGING, placeholderData: keepPreviousData, staleTime: 0 },
  );
}

export function useBannedPlayers(leagueId: string) {
  return api.useInfiniteQuery(
    'get',
    '/leagues/{id}/bans',
    { params: { path: { id: leagueId } } },
    CURSOR_PAGING,
  );
}

export function useRemoveMember(leagueId: string, userId: string) {
  const params = { path: { id: leagueId, userId } };
  return useMutation({
    async mutationFn({ shouldBan }: { shouldBan: boolean }) {
      if (shouldBan) await fetchClient.PUT('/leagues/{id}/bans/{userId}', { params });
      else await fetchClient.DELETE('/leagues/{id}/members/{userId}', { params });
    },
    onSuccess: () => void refreshMemberships(),
  });
}

export function useUnbanPlayer(leagueId: string) {
  return useMutation({
    mutationFn: (userId: string) =>
      fetchClient.DELETE('/leagues/{id}/bans/{userId}', { params: { path: { id: leagueId, userId } } }),
    onSuccess: () => void invalidatePaths('/leagues/{id}/bans'),
  });
}

export function useTransferOwnership() {
  return api.useMutation('put', '/leagues/{id}/owner', { onSuccess: storeLeague });
}
