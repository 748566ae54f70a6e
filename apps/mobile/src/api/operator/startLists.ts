import { api, fetchClient } from '../client';
import type { paths, StartEntry } from '../schema.generated';
import { createIdParams, PREVIEW_OPTIONS, useOperatorMutation } from './requests';

type StartListInput =
  paths['/operator/races/{id}/start-list']['put']['requestBody']['content']['application/json'];

export function useStartListPreview(raceId: string, body: StartListInput) {
  return api.useQuery(
    'post',
    '/operator/races/{id}/start-list/preview',
    { ...createIdParams(raceId), body },
    PREVIEW_OPTIONS,
  );
}

export function useImportStartList(raceId: string) {
  return useOperatorMutation((body: StartListInput) =>
    fetchClient.PUT('/operator/races/{id}/start-list', { ...createIdParams(raceId), body }),
  );
}

export function useAddStartEntry(raceId: string) {
  return useOperatorMutation((body: Pick<StartEntry, 'riderId' | 'teamId' | 'bib'>) =>
    fetchClient.POST('/operator/races/{id}/start-list', { ...createIdParams(raceId), body }),
  );
}

export function useUpdateStartEntry(raceId: string, riderId: string) {
  return useOperatorMutation((body: Partial<Pick<StartEntry, 'abandonedAtStage' | 'teamId' | 'bib'>>) =>
    fetchClient.PATCH('/operator/races/{id}/start-list/{riderId}', {
      params: { path: { id: raceId, riderId } },
      body,
    }),
  );
}

export function useRemoveStartEntry(raceId: string, riderId: string) {
  return useOperatorMutation(() =>
    fetchClient.DELETE('/operator/races/{id}/start-list/{riderId}', {
      params: { path: { id: raceId, riderId } },
    }),
  );
}

export function useReplaceRider(raceId: string, riderId: string) {
  return useOperatorMutation((substituteId: string) =>
    fetchClient.POST('/operator/races/{id}/start-list/{riderId}/replace', {
      params: { path: { id: raceId, riderId } },
      body: { riderId: substituteId },
    }),
  );
}
