import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { keepDeviceRegistered } from '@/api/notifications';
import { invalidateRaces } from '@/api/races';
import { useAdapters } from '@/device/adapters';
import { isAppPath, isRouteOnScreen } from '@/game/links';
import { NOTIFICATION_CATEGORIES } from '@/game/notifications';
import { useNotificationPermission } from './permission';

/** A race's notification reports a change that the cache may not hold yet. The chat has its socket for that. */
function invalidateSubject(route: string): void {
  if (route.startsWith('/races/')) void invalidateRaces();
}

/** Receives the signed-in player's notifications. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { permission } = useNotificationPermission();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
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

  useEffect(
    () =>
      notifications.subscribeToTaps((route) => {
        if (!isAppPath(route)) return;
        invalidateSubject(route);
        dismissSheets();
        router.navigate(route);
      }),
    [notifications, dismissSheets],
  );

  useEffect(
    () =>
      notifications.setForegroundFilter((route) => {
        if (!isAppPath(route)) return true;
        invalidateSubject(route);
        return !isRouteOnScreen(route, pathname, params);
      }),
    [notifications, pathname, params],
  );
}
