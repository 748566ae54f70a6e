import { api, fetchClient } from '../client';
import type { paths, ResultInput } from '../schema.generated';
import { createIdParams, PREVIEW_OPTIONS, useOperatorMutation } from './requests';

type StagesPath = paths['/operator/races/{id}/stages'];
type StageInput = StagesPath['post']['requestBody']['content']['application/json'];
export type StageListInput = StagesPath['put']['requestBody']['content']['application/json'];

export function useOperatorStage(stageId: string) {
  return api.useQuery('get', '/operator/stages/{id}', createIdParams(stageId), { staleTime: 0 });
}

export function useCreateStage(raceId: string) {
  return useOperatorMutation((body: StageInput) =>
    fetchClient.POST('/operator/races/{id}/stages', { ...createIdParams(raceId), body }),
  );
}

export function useUpdateStage() {
  return useOperatorMutation(({ id, ...body }: Partial<StageInput> & { id: string }) =>
    fetchClient.PATCH('/operator/stages/{id}', { ...createIdParams(id), body }),
  );
}

export function useDeleteStage(stageId: string) {
  return useOperatorMutation(() => fetchClient.DELETE('/operator/stages/{id}', createIdParams(stageId)));
}

export function useClosePicks(stageId: string) {
  return useOperatorMutation(() => fetchClient.POST('/operator/stages/{id}/lock', createIdParams(stageId)));
}

export function useCancelStage(stageId: string) {
  return useOperatorMutation(() => fetchClient.POST('/operator/stages/{id}/cancel', createIdParams(stageId)));
}

export function useStageListPreview(raceId: string, body: StageListInput) {
  return api.useQuery(
    'post',
    '/operator/races/{id}/stages/preview',
    { ...createIdParams(raceId), body },
    PREVIEW_OPTIONS,
  );
}

export function useImportStages(raceId: string) {
  return useOperatorMutation((body: StageListInput) =>
    fetchClient.PUT('/operator/races/{id}/stages', { ...createIdParams(raceId), body }),
  );
}

export function useResultPreview(stageId: string, body: ResultInput) {
  return api.useQuery(
    'post',
    '/operator/stages/{id}/result/preview',
    { ...createIdParams(stageId), body },
    PREVIEW_OPTIONS,
  );
}

export function usePublishResult(stageId: string) {
  return useOperatorMutation((body: ResultInput) =>
    fetchClient.PUT('/operator/stages/{id}/result', { ...createIdParams(stageId), body }),
  );
}
