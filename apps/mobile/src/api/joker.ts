import { useMutation } from '@tanstack/react-query';
import { fetchClient } from './client';
import { refreshRace } from './races';

/** Sets the race's joker on a stage id, or takes it back on null. */
export function useSetJoker(raceId: string) {
  const params = { path: { id: raceId } };
  return useMutation({
    async mutationFn(stageId: string | null) {
      if (stageId === null) await fetchClient.DELETE('/races/{id}/joker', { params });
      else await fetchClient.PUT('/races/{id}/joker', { params, body: { stageId } });
      await refreshRace(raceId);
    },
  });
}
