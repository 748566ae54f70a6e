import { useSaveQueueSender } from '@/api/saves';
import { StackNavigator } from './StackNavigator';

/** The screens of a signed-in player, and the work that runs for as long as they are signed in. */
export function PlayerNavigator() {
  useSaveQueueSender();
  return <StackNavigator />;
}
