import { useSessionStore } from '@/stores/session';
import { api } from './client';
import { getErrorCode } from './errors';
import { invalidatePaths, queryClient } from './queryClient';
import type { Profile } from './schema.generated';

export function storeProfile(profile: Profile): void {
  queryClient.setQueryData(api.queryOptions('get', '/me').queryKey, profile);
}

export function useProfile() {
  const userId = useSessionStore(({ session }) => session?.userId);
  return api.useQuery('get', '/me', undefined, { enabled: userId !== undefined });
}

/** Reads the profile again when a read is refused for a suspension, until the returned function is called. */
export function monitorSuspension(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    if (getErrorCode(event.action.error) === 'account_suspended') void invalidatePaths('/me');
  });
}

export function useUpdateProfile() {
  return api.useMutation('patch', '/me', {
    onSuccess(profile, { body }) {
      // Rankings, member lists and chats all show the pseudo.
      if (body?.pseudo !== undefined)
        void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] !== '/me' });
      storeProfile(profile);
    },
  });
}
