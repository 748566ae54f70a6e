import { useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/device/adapters';

/** The permission is read again on each return to the foreground, since the system settings can change it. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });
  const { mutate: enableNotifications } = useMutation({
    mutationFn: () =>
      permission === 'denied' ? notifications.openSystemSettings() : notifications.requestPermission(),
    onSettled: () => refetch(),
  });
  return { permission, enableNotifications };
}
