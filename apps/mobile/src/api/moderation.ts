import { useMutation } from '@tanstack/react-query';
import { hideAuthorMessages, resetHistories } from './chatHistory';
import { api, CURSOR_PAGING, fetchClient } from './client';
import { invalidatePaths } from './queryClient';

function refreshBlocks(): void {
  void invalidatePaths('/me/blocks', '/home', '/leagues', '/leagues/{id}');
}

function refreshQueue(): void {
  void invalidatePaths('/operator/reports', '/operator/suspensions', '/operator/summary');
}

export function useCreateReport() {
  return api.useMutation('post', '/reports', { onSuccess: refreshQueue });
}

export function useBlockedPlayers() {
  return api.useInfiniteQuery('get', '/me/blocks', {}, CURSOR_PAGING);
}

export function useBlockPlayer() {
  return api.useMutation('put', '/me/blocks/{userId}', {
    onSuccess(_, { params }) {
      hideAuthorMessages(params.path.userId);
      refreshBlocks();
    },
  });
}

export function useUnblockPlayer() {
  return useMutation({
    mutationFn: (userId: string) =>
      fetchClient.DELETE('/me/blocks/{userId}', { params: { path: { userId } } }),
    onSuccess() {
      void resetHistories();
      refreshBlocks();
    },
  });
}

export function useOpenReports() {
  return api.useInfiniteQuery('get', '/operator/reports', {}, { ...CURSOR_PAGING, staleTime: 0 });
}

/** The queue reloads after a failure too, since another operator may have resolved the report. */
export function useResolveReport() {
  return api.useMutation('post', '/operator/reports/{targetId}/resolution', { onSettled: refreshQueue });
}

export function useSuspendedPlayers() {
  return api.useInfiniteQuery('get', '/operator/suspensions', {}, CURSOR_PAGING);
}

export function useLiftSuspension() {
  return useMutation({
    mutationFn: (userId: string) =>
      fetchClient.DELETE('/operator/suspensions/{userId}', { params: { path: { userId } } }),
    onSuccess: refreshQueue,
  });
}
