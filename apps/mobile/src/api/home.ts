import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { cacheRace, RACE_REFETCH_INTERVAL_MS } from './races';

export function useHome() {
  const options = api.queryOptions('get', '/home');
  return useQuery({
    ...options,
    refetchInterval: RACE_REFETCH_INTERVAL_MS,
    async queryFn(context) {
      const home = await options.queryFn(context);
      if (!context.signal.aborted) home.races.forEach(cacheRace);
      return home;
    },
  });
}
