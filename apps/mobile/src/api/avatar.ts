import { useMutation } from '@tanstack/react-query';
import { fetchClient } from './client';
import { refreshMemberLists } from './leagues';
import { storeProfile } from './profile';
import { invalidatePaths } from './queryClient';

/** Replaces the player's avatar with a base64 image, or removes it on null. */
export function useSetAvatar() {
  return useMutation({
    mutationFn: (base64: string | null) =>
      base64 === null
        ? fetchClient.DELETE('/me/avatar')
        : fetchClient.PUT('/me/avatar', { body: { base64 } }),
    onSuccess({ data }) {
      if (data) storeProfile(data);
      void invalidatePaths('/rankings');
      void refreshMemberLists();
    },
  });
}
