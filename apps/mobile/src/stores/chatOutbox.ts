import { create } from 'zustand';
import type { OutgoingMessage } from '@/game/chatRows';
import { createPersistedStore } from './deviceStorage';
import { useSessionStore } from './session';

interface ChatOutbox {
  /** The composer's text, by league id. */
  drafts: Record<string, string>;
  messages: OutgoingMessage[];
}

const EMPTY_OUTBOX: ChatOutbox = { drafts: {}, messages: [] };

export const useChatOutboxStore = createPersistedStore('chatOutbox', EMPTY_OUTBOX);

/** Not persisted, so a message that was in flight when the app stopped comes back as failed. */
const useSendingStore = create<{ messageIds: string[] }>(() => ({ messageIds: [] }));

// Restoring the session at start-up is an account change too, and must keep the outbox.
useSessionStore.subscribe(({ session }, previous) => {
  if (previous.session && session?.userId !== previous.session.userId)
    useChatOutboxStore.setState(EMPTY_OUTBOX);
});

export function setDraft(leagueId: string, text: string): void {
  useChatOutboxStore.setState(({ drafts }) => ({ drafts: { ...drafts, [leagueId]: text } }));
}

export function addOutgoingMessage(message: OutgoingMessage): void {
  useChatOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function setOutgoingError(messageId: string, errorCode: OutgoingMessage['errorCode']): void {
  useChatOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === messageId ? { ...message, errorCode } : message)),
  }));
}

export function removeOutgoingMessages(removedMessages: { id: string }[]): void {
  const { messages } = useChatOutboxStore.getState();
  const remainingMessages = messages.filter(
    (message) => !removedMessages.some(({ id }) => id === message.id),
  );
  if (remainingMessages.length < messages.length)
    useChatOutboxStore.setState({ messages: remainingMessages });
}

/** Moves a failed message back into the composer, ahead of what is typed there. */
export function restoreDraft(message: OutgoingMessage): void {
  const draft = useChatOutboxStore.getState().drafts[message.leagueId];
  setDraft(message.leagueId, draft ? `${message.text}\n${draft}` : message.text);
  removeOutgoingMessages([message]);
}

export function setIsSending(messageId: string, isSending: boolean): void {
  useSendingStore.setState(({ messageIds }) => ({
    messageIds: isSending ? [...messageIds, messageId] : messageIds.filter((id) => id !== messageId),
  }));
}

export function useIsSending(messageId: string): boolean {
  return useSendingStore(({ messageIds }) => messageIds.includes(messageId));
}
