import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { api, CURSOR_PAGING, fetchClient } from './client';
import { invalidatePaths, queryClient } from './queryClient';
import type { League } from './schema.generated';

export function refreshLeagueLists(): Promise<void> {
  return invalidatePaths('/home', '/leagues', '/partner-leagues', '/stages/{id}/tokens');
}

/** Refetches every response that lists a league's members. */
export function refreshMemberLists(): Promise<void> {
  return invalidatePaths(
    '/leagues/{id}/honours',
    '/leagues/{id}/members',
    '/leagues/{id}/members/{userId}/stages',
    '/leagues/{id}/ranking',
    '/leagues/{id}/stages/{stageId}/picks',
    '/leagues/{id}/stages/{stageId}/result',
  );
}

/** Refetches everything that a player's removal or ban changes. */
export async function refreshMemberships(): Promise<void> {
  await Promise.all([
    refreshLeagueLists(),
    refreshMemberLists(),
    invalidatePaths('/leagues/{id}', '/leagues/{id}/bans'),
  ]);
}

/** Caches the league that a write returned, and refetches the lists that the write can change. */
export function storeLeague(league: League): void {
  const { queryKey } = api.queryOptions('get', '/leagues/{id}', { params: { path: { id: league.id } } });
  queryClient.setQueryData(queryKey, league);
  void refreshLeagueLists();
  void refreshMemberLists();
}

/** The league's screen is still mounted, and a refetch would show its refusal before it closes. */
async function handleMembershipEnd(): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: ['get', '/leagues/{id}'], refetchType: 'none' });
  await refreshLeagueLists();
}

export function useLeagues() {
  return api.useQuery('get', '/leagues');
}

export function useLeague(leagueId: string) {
  return api.useQuery('get', '/leagues/{id}', { params: { path: { id: leagueId } } });
}

export function usePartnerLeagues(search: string) {
  return api.useInfiniteQuery(
    'get',
    '/partner-leagues',
    { params: { query: { search } } },
    { ...CURSOR_PAGING, placeholderData: keepPreviousData },
  );
}

/** Each request with a wrong `code` counts towards an hourly limit, so a return to the app sends none. */
export function useInvite(code: string) {
  return api.useQuery(
    'get',
    '/invites/{code}',
    { params: { path: { code } } },
    { gcTime: 0, refetchOnWindowFocus: false },
  );
}

export function useCreateLeague() {
  return api.useMutation('post', '/leagues', { onSuccess: storeLeague });
}

export function useJoinByCode() {
  return api.useMutation('post', '/leagues/join', { onSuccess: storeLeague });
}

export function useJoinPartnerLeague() {
  return api.useMutation('post', '/leagues/{id}/join', { onSuccess: storeLeague });
}

export function useUpdateLeague() {
  return api.useMutation('patch', '/leagues/{id}', { onSuccess: storeLeague });
}

export function useReplaceInviteCode() {
  return api.useMutation('post', '/leagues/{id}/code', { onSuccess: storeLeague });
}

/** Replaces the logo with a base64 image, or removes it on null. */
export function useSetLogo(leagueId: string) {
  const params = { path: { id: leagueId } };
  return useMutation({
    mutationFn: (base64: string | null) =>
      base64 === null
        ? fetchClient.DELETE('/leagues/{id}/logo', { params })
        : fetchClient.PUT('/leagues/{id}/logo', { params, body: { base64 } }),
    onSuccess: ({ data }) => data && storeLeague(data),
  });
}

export function useLeaveLeague() {
  return api.useMutation('post', '/leagues/{id}/leave', { onSuccess: handleMembershipEnd });
}

export function useDeleteLeague() {
  return api.useMutation('delete', '/leagues/{id}', { onSuccess: handleMembershipEnd });
}
