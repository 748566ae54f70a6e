import { api, fetchClient } from '../client';
import type { paths } from '../schema.generated';
import { createIdParams, useOperatorMutation } from './requests';

type TeamInput = paths['/operator/teams']['post']['requestBody']['content']['application/json'];

export function useTeams() {
  return api.useQuery('get', '/operator/teams');
}

export function useTeam(teamId: string) {
  return api.useQuery('get', '/operator/teams/{id}', createIdParams(teamId));
}

/** Creates a team when `teamId` is undefined. An existing team's category cannot change. */
export function useSaveTeam(teamId: string | undefined) {
  return useOperatorMutation(async ({ category, ...body }: TeamInput) => {
    if (teamId === undefined) await fetchClient.POST('/operator/teams', { body: { ...body, category } });
    else await fetchClient.PATCH('/operator/teams/{id}', { ...createIdParams(teamId), body });
  });
}

export function useDeleteTeam(teamId: string) {
  return useOperatorMutation(() => fetchClient.DELETE('/operator/teams/{id}', createIdParams(teamId)));
}
