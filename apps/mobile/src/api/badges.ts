import { api } from './client';
import { invalidatePaths } from './queryClient';
import { RACE_REFETCH_INTERVAL_MS } from './races';

export function useBadges() {
  return api.useQuery('get', '/me/badges');
}

/** Never cached: a stored answer would celebrate the same badges again. */
export function useNewBadges() {
  return api.useQuery('get', '/me/badges/new', undefined, {
    gcTime: 0,
    refetchInterval: RACE_REFETCH_INTERVAL_MS,
  });
}

export function useReportCelebration() {
  return api.useMutation('post', '/me/badges/celebrations', {
    onSuccess: () => invalidatePaths('/me/badges'),
  });
}
