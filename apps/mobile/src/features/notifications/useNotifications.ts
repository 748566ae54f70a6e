import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { keepDeviceRegistered } from '@/api/notifications';
import { queryClient } from '@/api/queryClient';
import { useAdapters } from '@/device/adapters';
import { NOTIFICATION_CATEGORIES } from '@/game/notifications';
import { isAppPath, isRouteOnScreen } from '@/game/links';
import { useNotificationPermission } from './permission';

function openTappedRoute(route: unknown): void {
  if (!isAppPath(route)) return;
  // The notification reports a change that the cache may not hold yet.
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  router.navigate(route);
}

/** Receives the signed-in player's notifications. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { permission } = useNotificationPermission();
  const pathname = usePathname();
  const params = useGlobalSearchParams();

  useEffect(() => {
    for (const category of NOTIFICATION_CATEGORIES) {
      void notifications.setChannel(category, t(`account.notifications.categories.${category}.title`));
    }
  }, [notifications, t]);

  useEffect(() => {
    if (permission === 'granted') return keepDeviceRegistered(notifications);
  }, [notifications, permission]);

  useEffect(() => notifications.subscribeToTaps(openTappedRoute), [notifications]);

  useEffect(
    () =>
      notifications.setForegroundFilter(
        (route) => !isAppPath(route) || !isRouteOnScreen(route, pathname, params),
      ),
    [notifications, pathname, params],
  );
}
