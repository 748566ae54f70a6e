import { useSessionStore } from '@/stores/session';

export function useOwnUserId(): string | undefined {
  return useSessionStore(({ session }) => session?.userId);
}
