import { useSaveQueueSender } from '@/api/saves';
import { BadgeCelebration } from '@/features/badges/BadgeCelebration';
import { useChatConnection } from '@/features/chat/useChatConnection';
import { PermissionPrompt } from '@/features/notifications/PermissionPrompt';
import { useNotifications } from '@/features/notifications/useNotifications';
import { StackNavigator } from './StackNavigator';
import { usePendingLink } from './usePendingLink';

/** The screens of a signed-in player, and the work that runs for as long as they are signed in. */
export function PlayerNavigator() {
  useSaveQueueSender();
  useChatConnection();
  usePendingLink();
  useNotifications();
  return (
    <>
      <StackNavigator />
      <PermissionPrompt />
      <BadgeCelebration />
    </>
  );
}
