import { keepPreviousData } from '@tanstack/react-query';
import { api, CURSOR_PAGING, fetchClient } from '../client';
import type { Category, paths } from '../schema.generated';
import { createIdParams, useOperatorMutation } from './requests';

type RiderInput = paths['/operator/riders']['post']['requestBody']['content']['application/json'];

export function useRiders(query: { category?: Category; teamId?: string; search: string }) {
  return api.useInfiniteQuery(
    'get',
    '/operator/riders',
    { params: { query } },
    { ...CURSOR_PAGING, placeholderData: keepPreviousData },
  );
}

export function useRider(riderId: string) {
  return api.useQuery('get', '/operator/riders/{id}', createIdParams(riderId));
}

/** Creates a rider when `riderId` is undefined. */
export function useSaveRider(riderId: string | undefined) {
  return useOperatorMutation(async (body: RiderInput) => {
    if (riderId === undefined) await fetchClient.POST('/operator/riders', { body });
    else await fetchClient.PATCH('/operator/riders/{id}', { ...createIdParams(riderId), body });
  });
}

export function useDeleteRider(riderId: string) {
  return useOperatorMutation(() => fetchClient.DELETE('/operator/riders/{id}', createIdParams(riderId)));
}
