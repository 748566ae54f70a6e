import { keepPreviousData } from '@tanstack/react-query';
import { api, fetchClient } from '../client';
import type { OperatorLeague } from '../schema.generated';
import { createIdParams, useOperatorMutation } from './requests';

type LeagueInput = Pick<OperatorLeague, 'name' | 'description'>;

export function useOperatorLeagues() {
  return api.useQuery('get', '/operator/leagues');
}

export function useOperatorLeague(leagueId: string) {
  return api.useQuery('get', '/operator/leagues/{id}', createIdParams(leagueId));
}

export function usePlayerSearch(search: string) {
  return api.useQuery(
    'get',
    '/operator/players',
    { params: { query: { search } } },
    { placeholderData: keepPreviousData },
  );
}

export function useCreatePartnerLeague() {
  return useOperatorMutation((body: LeagueInput & { managerId: string }) =>
    fetchClient.POST('/operator/leagues', { body }),
  );
}

export function useUpdatePartnerLeague() {
  return useOperatorMutation(({ id, ...body }: LeagueInput & { id: string }) =>
    fetchClient.PATCH('/operator/leagues/{id}', { ...createIdParams(id), body }),
  );
}

export function useDeletePartnerLeague(leagueId: string) {
  return useOperatorMutation(() => fetchClient.DELETE('/operator/leagues/{id}', createIdParams(leagueId)));
}

export function useAppointManager(leagueId: string) {
  return useOperatorMutation((userId: string) =>
    fetchClient.PUT('/operator/leagues/{id}/managers/{userId}', {
      params: { path: { id: leagueId, userId } },
    }),
  );
}

export function useRemoveManager(leagueId: string, userId: string) {
  return useOperatorMutation(() =>
    fetchClient.DELETE('/operator/leagues/{id}/managers/{userId}', {
      params: { path: { id: leagueId, userId } },
    }),
  );
}
