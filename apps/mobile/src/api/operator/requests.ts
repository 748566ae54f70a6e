import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { queryClient } from '../queryClient';

/** A preview reads the current start list, so it is never reused. The last one shows while the next loads. */
export const PREVIEW_OPTIONS = { staleTime: 0, gcTime: 0, placeholderData: keepPreviousData };

export function createIdParams(id: string) {
  return { params: { path: { id } } };
}

/** An operator's write can change any screen, so it succeeds once every read on screen is refetched. */
export function useOperatorMutation<Output, Input = void>(sendRequest: (input: Input) => Promise<Output>) {
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['get'] }),
  });
}
