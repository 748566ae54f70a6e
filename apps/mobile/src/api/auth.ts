import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '@/device/adapters';
import type { AppleSignIn } from '@/device/appleSignIn';
import type { GoogleSignIn } from '@/device/googleSignIn';
import type { SecureStorage } from '@/device/secureStorage';
import { i18n } from '@/i18n';
import { dismissNotice, showNotice } from '@/stores/notices';
import { clearSaveQueue, useSaveQueueStore } from '@/stores/saveQueue';
import { getSession, setSession, useSessionStore } from '@/stores/session';
import { api, fetchClient } from './client';
import { useIsOnline } from './connection';
import { getErrorCode } from './errors';
import { storeProfile } from './profile';
import type { Locale, Session } from './schema.generated';

const UNREVOKED_TOKEN_KEY = 'dossard.unrevokedToken';

export function startSession({ token, profile }: Session): void {
  if (useSaveQueueStore.getState().userId !== profile.id) clearSaveQueue();
  dismissNotice();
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

export async function signInWithApple(appleSignIn: AppleSignIn, locale: Locale): Promise<void> {
  const credential = await appleSignIn.requestCredential();
  if (!credential) return;
  const { data: session } = await fetchClient.POST('/auth/apple', { body: { ...credential, locale } });
  if (session) startSession(session);
}

export async function signInWithGoogle(googleSignIn: GoogleSignIn, locale: Locale): Promise<void> {
  const credential = await googleSignIn.requestCredential();
  if (!credential) return;
  const { data: session } = await fetchClient.POST('/auth/google', { body: { ...credential, locale } });
  if (session) startSession(session);
}

/** Runs one provider's sign-in at a time. */
export function useProviderSignIn() {
  const { mutate, isPending, error } = useMutation({ mutationFn: (signIn: () => Promise<void>) => signIn() });
  function startSignIn(signIn: () => Promise<void>) {
    if (!isPending) mutate(signIn);
  }
  return { startSignIn, isPending, error };
}

/** Signs out on this device even when the server cannot be told; `useDeferredSignOut` then tells it later. */
export function useSignOut() {
  const { secureStorage } = useAdapters();
  return useMutation({
    mutationFn: () => fetchClient.POST('/auth/signout'),
    async onError() {
      const token = getSession()?.token;
      if (token) await secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
    },
    onSettled: endSession,
  });
}

async function revokeStoredToken(secureStorage: SecureStorage): Promise<void> {
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  // The client would send a new session's token in place of this one.
  if (token === null || getSession()) return;
  try {
    await fetchClient.POST('/auth/signout', { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') return;
  }
  await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
}

/** Completes a sign-out made offline. Until then, the server keeps sending the account's notifications here. */
export function useDeferredSignOut(): void {
  const { secureStorage } = useAdapters();
  const isSignedOut = useSessionStore(({ session }) => session === null);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isSignedOut && isOnline) void revokeStoredToken(secureStorage);
  }, [isSignedOut, isOnline, secureStorage]);
}

export function useDeleteAccount() {
  return api.useMutation('delete', '/account', {
    onSuccess() {
      endSession();
      showNotice('success', i18n.t('account.deletion.done'));
    },
  });
}
