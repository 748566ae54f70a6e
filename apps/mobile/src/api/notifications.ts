import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Notifications } from '@/device/notifications';
import { isSaveStored, type Save } from '@/game/saves';
import { useSaveQueueStore } from '@/stores/saveQueue';
import { api, fetchClient } from './client';
import { queryClient } from './queryClient';
import { getCachedRace } from './races';
import type { NotificationPreferences } from './schema.generated';

/** Each response holds all the preferences, so the changes share a scope and are sent in order. */
const PREFERENCE_MUTATION_OPTIONS = {
  scope: { id: 'notificationPreferences' },
  async onSuccess(preferences: NotificationPreferences) {
    const { queryKey } = api.queryOptions('get', '/me/notification-preferences');
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, preferences);
  },
};

export function useNotificationPreferences() {
  return api.useQuery('get', '/me/notification-preferences');
}

export function useUpdateNotificationPreferences() {
  return api.useMutation('patch', '/me/notification-preferences', PREFERENCE_MUTATION_OPTIONS);
}

export function useMuteRace() {
  return api.useMutation('put', '/races/{id}/mute', PREFERENCE_MUTATION_OPTIONS);
}

/** Registers the device now, on reconnect and on foreground, which covers failures and changed tokens. */
export function keepDeviceRegistered(notifications: Notifications): () => void {
  async function registerDevice() {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    try {
      await fetchClient.PUT('/me/push-token', { body: await notifications.getDevice() });
    } catch (error) {
      console.warn('Registering the device for notifications failed', error);
    }
  }
  void registerDevice();
  const unsubscribeFromFocus = focusManager.subscribe(registerDevice);
  const unsubscribeFromOnline = onlineManager.subscribe(registerDevice);
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromOnline();
  };
}

function isConfirmed(save: Save): boolean {
  const race = getCachedRace(save.raceId);
  return race !== undefined && isSaveStored(save, race);
}

/** Calls `listener` when a stage pick leaves the save queue because the server stored it. */
export function subscribeToSavedPicks(listener: () => void): () => void {
  return useSaveQueueStore.subscribe(({ saves }, previous) => {
    const sentSaves = previous.saves.filter((save) => !saves.includes(save));
    if (sentSaves.some((save) => save.kind === 'pick' && isConfirmed(save))) listener();
  });
}
