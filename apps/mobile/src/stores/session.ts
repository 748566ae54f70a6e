import { create } from 'zustand';
import type { SecureStorage } from '@/device/secureStorage';

const STORAGE_KEY = 'dossard.session';

export interface DeviceSession {
  token: string;
  userId: string;
  /** Kept here so that a start without a network can choose the first screen. */
  hasPseudo: boolean;
}

export const useSessionStore = create<{ session: DeviceSession | null }>(() => ({ session: null }));

export function getSession(): DeviceSession | null {
  return useSessionStore.getState().session;
}

export function setSession(session: DeviceSession | null): void {
  useSessionStore.setState({ session });
}

async function readSession(secureStorage: SecureStorage): Promise<DeviceSession | null> {
  try {
    return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? 'null');
  } catch (error) {
    console.warn('The stored session is unreadable; starting signed out', error);
    return null;
  }
}

/** Loads the stored session, and stores every later change. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  setSession(await readSession(secureStorage));
  useSessionStore.subscribe(({ session }) => {
    void (session
      ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(session))
      : secureStorage.removeItem(STORAGE_KEY));
  });
}

/** Calls `listener` on sign-in and sign-out, so that nothing of one account reaches the next. */
export function subscribeToAccountChange(listener: () => void): () => void {
  return useSessionStore.subscribe(({ session }, previous) => {
    if (session?.userId !== previous.session?.userId) listener();
  });
}
