import type {
  ChatDeletedEvent,
  ChatMessage,
  ChatReactionEvent,
  MessagePage,
  ReactionEmoji,
} from '@/api/schema.generated';

export const REACTION_EMOJIS: ReactionEmoji[] = ['👍', '😂', '😮', '😢', '🔥', '🚴'];

export type Reaction = ChatMessage['reactions'][number];

export interface ChatHistory {
  /** Oldest first. */
  messages: ChatMessage[];
  /** Null once the league's first message is loaded. */
  olderCursor: string | null;
  /** `messages` reflects every change up to this revision. Live events leave it as it is. */
  revision: number;
}

export type LiveEvent =
  | { name: 'message'; payload: ChatMessage }
  | { name: 'reaction'; payload: ChatReactionEvent; isOwn: boolean }
  | { name: 'deleted'; payload: ChatDeletedEvent };

function mergeMessages(messages: ChatMessage[], replacements: ChatMessage[]): ChatMessage[] {
  const messageById = new Map([...messages, ...replacements].map((message) => [message.id, message]));
  return [...messageById.values()].sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

export function createHistory({ entries, nextCursor, revision }: MessagePage): ChatHistory {
  return { messages: mergeMessages([], entries), olderCursor: nextCursor, revision };
}

export function addOlderPage(
  history: ChatHistory,
  { entries, nextCursor, revision }: MessagePage,
): ChatHistory {
  return {
    messages: mergeMessages(entries, history.messages),
    olderCursor: nextCursor,
    revision: Math.min(history.revision, revision),
  };
}

/** A message older than the loaded pages is left out, since it would show above a gap. */
export function addChanges(
  { messages, olderCursor }: ChatHistory,
  { entries, revision }: Pick<MessagePage, 'entries' | 'revision'>,
): ChatHistory {
  const loadedEntries = entries.filter(({ sequenceNumber }) => sequenceNumber >= Number(olderCursor ?? 0));
  return { messages: mergeMessages(messages, loadedEntries), olderCursor, revision };
}

export function getReaction({ reactions }: ChatMessage, emoji: ReactionEmoji): Reaction {
  return reactions.find((reaction) => reaction.emoji === emoji) ?? { emoji, count: 0, isOwn: false };
}

export function replaceReaction(message: ChatMessage, reaction: Reaction): ChatMessage {
  const reactions = REACTION_EMOJIS.map((emoji) =>
    emoji === reaction.emoji ? reaction : getReaction(message, emoji),
  );
  return { ...message, reactions: reactions.filter(({ count }) => count > 0) };
}

/** Returns the reaction as it will be once the player's tap on it is stored. */
export function toggleReaction({ emoji, count, isOwn }: Reaction): Reaction {
  return { emoji, count: isOwn ? count - 1 : count + 1, isOwn: !isOwn };
}

function applyToMessage(message: ChatMessage | undefined, event: LiveEvent): ChatMessage | undefined {
  if (event.name === 'message') return event.payload;
  if (!message) return undefined;
  const { revision } = event.payload;
  if (event.name === 'deleted')
    return { ...message, revision, isDeleted: true, text: null, recap: null, reactions: [] };
  const { emoji, count, isAdded } = event.payload;
  const isOwn = event.isOwn ? isAdded : getReaction(message, emoji).isOwn;
  return replaceReaction({ ...message, revision }, { emoji, count, isOwn });
}

/** An event that the history already reflects changes nothing, so it is safe to apply one twice. */
export function applyLiveEvent(history: ChatHistory, event: LiveEvent): ChatHistory {
  const messageId = event.name === 'message' ? event.payload.id : event.payload.messageId;
  const message = history.messages.find(({ id }) => id === messageId);
  if (message && message.revision >= event.payload.revision) return history;
  const changedMessage = applyToMessage(message, event);
  return changedMessage
    ? addChanges(history, { entries: [changedMessage], revision: history.revision })
    : history;
}
