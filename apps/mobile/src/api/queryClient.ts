import { QueryClient } from '@tanstack/react-query';
import { subscribeToAccountChange } from '@/stores/session';
import type { paths } from './schema.generated';

const STALE_TIME_MS = 15_000;
/** Unused data stays in memory this long; only what is in memory is persisted. */
const CACHE_TIME_MS = 7 * 24 * 3_600_000;

// With networkMode "always", a request made offline fails and says so, where the default would wait silently.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_TIME_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

subscribeToAccountChange(() => queryClient.clear());

/** Marks the queries of `routePaths` as outdated, whatever their parameters, and refetches those on screen. */
export async function invalidatePaths(...routePaths: (keyof paths)[]): Promise<void> {
  await Promise.all(routePaths.map((path) => queryClient.invalidateQueries({ queryKey: ['get', path] })));
}

/** The pull-to-refresh of a screen whose sections each load their own data. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

/** Tabs stay mounted, so opening one again does not refetch its queries by itself. */
export function refetchStaleQueries(): void {
  void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}
