import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushDevice } from '@/api/schema.generated';
import type { NotificationCategory } from '@/game/notifications';

/** Once it is `denied`, only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Creates or renames the Android channel of `category`. */
  setChannel(category: NotificationCategory, name: string): Promise<void>;
  /** Rejects on an Android build without GOOGLE_SERVICES_FILE. */
  getDevice(): Promise<PushDevice>;
  /** Reports the `route` of each tapped notification once, starting with the one that launched the app. */
  subscribeToTaps(listener: (route: unknown) => void): () => void;
  /** Decides whether a notification that arrives in the foreground is shown. Without a filter, none is. */
  setForegroundFilter(shouldShow: (route: unknown) => boolean): () => void;
}

function getRoute({ request }: ExpoNotifications.Notification): unknown {
  return request.content.data?.route;
}

export const nativeNotifications: Notifications = {
  async getPermission() {
    // `status` is of no use: Android 13 reports "denied" before the first request.
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'denied';
  },

  async requestPermission() {
    await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSystemSettings: () => Linking.openSettings(),

  async setChannel(category, name) {
    if (Platform.OS !== 'android') return;
    const { HIGH, DEFAULT } = ExpoNotifications.AndroidImportance;
    await ExpoNotifications.setNotificationChannelAsync(category, {
      name,
      importance: category === 'results' ? DEFAULT : HIGH,
    });
  },

  async getDevice() {
    const { data: token } = await ExpoNotifications.getDevicePushTokenAsync();
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: ExpoNotifications.NotificationResponse) {
      // The library keeps the last response, and would replay it after the next sign-in.
      ExpoNotifications.clearLastNotificationResponse();
      listener(getRoute(notification));
    }
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  setForegroundFilter(shouldShow) {
    ExpoNotifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = shouldShow(getRoute(notification));
        // Android shows no banner for a silent notification.
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    return () => ExpoNotifications.setNotificationHandler(null);
  },
};
