import { useSessionStore } from '@/stores/session';
import { api } from './client';
import { invalidatePaths, queryClient } from './queryClient';
import type { Profile } from './schema.generated';

export function storeProfile(profile: Profile): void {
  queryClient.setQueryData(api.queryOptions('get', '/me').queryKey, profile);
}

export function useProfile() {
  const userId = useSessionStore(({ session }) => session?.userId);
  return api.useQuery('get', '/me', undefined, { enabled: userId !== undefined });
}

export function useUpdateProfile() {
  return api.useMutation('patch', '/me', {
    onSuccess(profile) {
      storeProfile(profile);
      void invalidatePaths('/rankings');
    },
  });
}
