import { notifyManager, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { Reaction } from '@/game/chatHistory';
import type { OutgoingMessage } from '@/game/chatRows';
import {
  addOutgoingMessage,
  removeOutgoingMessages,
  setIsSending,
  setOutgoingError,
  useChatOutboxStore,
} from '@/stores/chatOutbox';
import { storeLiveEvent } from './chatHistory';
import { emitChatEvent } from './chatSocket';
import { getErrorCode } from './errors';

/** Sends a message of the outbox. The server recognises its id, so a retry cannot post it twice. */
export async function deliverMessage({ id, leagueId, text }: OutgoingMessage): Promise<void> {
  setIsSending(id, true);
  try {
    const message = await emitChatEvent('message', { id, leagueId, text });
    if (message) storeLiveEvent({ name: 'message', payload: message });
    // Queued behind the cache's own notification, so that the row never disappears for a frame.
    notifyManager.schedule(() => {
      removeOutgoingMessages([{ id }]);
      setIsSending(id, false);
    });
  } catch (error) {
    setOutgoingError(id, getErrorCode(error));
    setIsSending(id, false);
  }
}

export function sendMessage(leagueId: string, text: string): void {
  const message = { id: randomUUID(), leagueId, text };
  addOutgoingMessage(message);
  void deliverMessage(message);
}

/** A message that the server refused waits for the player's Retry instead. */
export function resendUnacknowledgedMessages(): void {
  for (const message of useChatOutboxStore.getState().messages) {
    if (message.errorCode === 'unreachable') void deliverMessage(message);
  }
}

/** `expectedReaction` is what to show while the request is in flight. */
export function useToggleReaction() {
  return useMutation({
    mutationFn: ({ messageId, expectedReaction }: { messageId: string; expectedReaction: Reaction }) =>
      emitChatEvent('react', { messageId, emoji: expectedReaction.emoji }),
  });
}

export function useDeleteMessage() {
  return useMutation({ mutationFn: (messageId: string) => emitChatEvent('delete', { messageId }) });
}
