import { useEffect } from 'react';
import { api, fetchClient } from '../client';
import { queryClient } from '../queryClient';
import type { JerseyKey, paths } from '../schema.generated';
import { createIdParams, useOperatorMutation } from './requests';

const SCORING_POLL_INTERVAL_MS = 1000;

type RaceInput = paths['/operator/races']['post']['requestBody']['content']['application/json'];

/** Polls for as long as the race's rankings are being computed. */
export function useOperatorRace(raceId: string) {
  return api.useQuery('get', '/operator/races/{id}', createIdParams(raceId), {
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.isScoring ? SCORING_POLL_INTERVAL_MS : false),
  });
}

/** Follows a race's scoring, and refetches the other reads once the server says that none is under way. */
export function useScoringProgress(raceId: string) {
  const raceQuery = useOperatorRace(raceId);
  // A cached race may date from before the publication.
  const isLive = raceQuery.isFetchedAfterMount && raceQuery.isSuccess && !raceQuery.data.isScoring;
  useEffect(() => {
    if (!isLive) return;
    void queryClient.invalidateQueries({
      queryKey: ['get'],
      predicate: ({ queryKey }) => queryKey[1] !== '/operator/races/{id}',
    });
  }, [isLive]);
  return { raceQuery, isLive };
}

/** Creates a race when `raceId` is undefined, and then resolves to its id. */
export function useSaveRace(raceId: string | undefined) {
  return useOperatorMutation(async (body: RaceInput) => {
    if (raceId === undefined) return (await fetchClient.POST('/operator/races', { body })).data?.id;
    await fetchClient.PATCH('/operator/races/{id}', { ...createIdParams(raceId), body });
    return undefined;
  });
}

export function useDeleteRace(raceId: string) {
  return useOperatorMutation(() => fetchClient.DELETE('/operator/races/{id}', createIdParams(raceId)));
}

/** `onAccepted` runs before the refetch, which unmounts the failure's card and drops its `mutate` callbacks. */
export function useRetryScoring(raceId: string, onAccepted: () => void) {
  return useOperatorMutation(async () => {
    await fetchClient.POST('/operator/races/{id}/scoring/retry', createIdParams(raceId));
    onAccepted();
  });
}

export function useSaveJerseyWinners(raceId: string) {
  return useOperatorMutation((body: Partial<Record<JerseyKey, string>>) =>
    fetchClient.PUT('/operator/races/{id}/jersey-winners', { ...createIdParams(raceId), body }),
  );
}
