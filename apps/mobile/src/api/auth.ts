import { useMutation } from '@tanstack/react-query';
import { clearSaveQueue, useSaveQueueStore } from '@/stores/saveQueue';
import { setSession } from '@/stores/session';
import { api, fetchClient } from './client';
import { storeProfile } from './profile';
import type { Session } from './schema.generated';

export function startSession({ token, profile }: Session): void {
  if (useSaveQueueStore.getState().userId !== profile.id) clearSaveQueue();
  setSession({ token, userId: profile.id, hasPseudo: profile.pseudo !== null });
  storeProfile(profile);
}

/** Forgets the account on this device. */
export function endSession(): void {
  clearSaveQueue();
  setSession(null);
}

export function useRequestCode() {
  return api.useMutation('post', '/auth/code/request');
}

export function useVerifyCode() {
  return api.useMutation('post', '/auth/code/verify', { onSuccess: startSession });
}

/** Signs out on this device even when the server cannot be told. */
export function useSignOut() {
  return useMutation({ mutationFn: () => fetchClient.POST('/auth/signout'), onSettled: endSession });
}
