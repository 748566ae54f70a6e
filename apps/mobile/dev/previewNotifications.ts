import type { NotificationPermission, Notifications } from '@/device/notifications';
import { getSession } from '@/stores/session';

const PERMISSION_KEY = 'dossard.previewNotificationPermission';
/** Set it to a route and reload, to start as a tapped notification would. */
const LAUNCH_ROUTE_KEY = 'dossard.previewLaunchRoute';
const PERMISSIONS: NotificationPermission[] = ['granted', 'requestable', 'denied'];

async function askForPermission(): Promise<void> {
  localStorage.setItem(
    PERMISSION_KEY,
    window.confirm('Allow Dossard to send notifications?') ? 'granted' : 'denied',
  );
}

/** A browser dialog plays the system's dialog and settings. The pushes themselves are listed on the API's /dev page. */
export const previewNotifications: Notifications = {
  getPermission: async () =>
    PERMISSIONS.find((permission) => permission === localStorage.getItem(PERMISSION_KEY)) ?? 'requestable',
  requestPermission: askForPermission,
  openSystemSettings: askForPermission,
  setChannel: async () => {},
  getDevice: async () => ({ token: `preview-${getSession()?.userId}`, platform: 'ios' }),
  subscribeToTaps(listener) {
    const launchRoute = localStorage.getItem(LAUNCH_ROUTE_KEY);
    localStorage.removeItem(LAUNCH_ROUTE_KEY);
    if (launchRoute) listener(launchRoute);
    return () => {};
  },
  setForegroundFilter: () => () => {},
};
