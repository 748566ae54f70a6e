import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { addEventListener } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useSaveQueueSender } from '@/api/saves';
import { BadgeCelebration } from '@/features/badges/BadgeCelebration';
import { useChatConnection } from '@/features/chat/useChatConnection';
import { PermissionPrompt } from '@/features/notifications/PermissionPrompt';
import { useNotifications } from '@/features/notifications/useNotifications';
import { useAnnouncement } from '@/ui/Messages';
import { StackNavigator } from './StackNavigator';
import { usePendingLink } from './usePendingLink';

/** A sheet is drawn above the navigator, so it would cover the screen that a link opens. */
function useSheetDismissalOnLink(): void {
  const { dismissAll } = useBottomSheetModal();
  useEffect(() => {
    const subscription = addEventListener('url', () => dismissAll());
    return () => subscription.remove();
  }, [dismissAll]);
}

/** The screens of a signed-in player, and the work that runs for as long as they are signed in. */
export function PlayerNavigator() {
  const { t } = useTranslation();
  useAnnouncement(useIsOnline() ? undefined : t('common.offline'));
  useSaveQueueSender();
  useChatConnection();
  usePendingLink();
  useSheetDismissalOnLink();
  useNotifications();
  return (
    <>
      <StackNavigator />
      <PermissionPrompt />
      <BadgeCelebration />
    </>
  );
}
