import type { ChatMessage, ErrorCode, League, Recap } from '@/api/schema.generated';

/** Messages of one author this close together share a heading. */
const GROUP_INTERVAL_MS = 5 * 60_000;

/** A message of the player's that the server has not confirmed. */
export interface OutgoingMessage {
  id: string;
  leagueId: string;
  text: string;
  /** Why the latest attempt failed. */
  errorCode?: ErrorCode | 'unreachable';
}

export interface MessageRow {
  type: 'message';
  key: string;
  message: ChatMessage;
  isOwn: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

export type ChatRow =
  | MessageRow
  | { type: 'day'; key: string; createdAt: string }
  | { type: 'recap'; key: string; message: ChatMessage; recap: Recap }
  | { type: 'outgoing'; key: string; outgoingMessage: OutgoingMessage };

/** Identifies a calendar day in the phone's time zone. */
function getDayKey(time: string | number, dayOffset = 0): string {
  const date = new Date(time);
  date.setDate(date.getDate() + dayOffset);
  return date.toDateString();
}

export function getRelativeDay(time: string, now: number): 'today' | 'yesterday' | 'thisYear' | 'earlier' {
  if (getDayKey(time) === getDayKey(now)) return 'today';
  if (getDayKey(time) === getDayKey(now, -1)) return 'yesterday';
  return new Date(time).getFullYear() === new Date(now).getFullYear() ? 'thisYear' : 'earlier';
}

function areOnSameDay(earlier: ChatMessage, later: ChatMessage): boolean {
  return getDayKey(earlier.createdAt) === getDayKey(later.createdAt);
}

function areInSameGroup(earlier: ChatMessage | undefined, later: ChatMessage | undefined): boolean {
  if (!earlier?.author || earlier.author.userId !== later?.author?.userId) return false;
  return (
    areOnSameDay(earlier, later) &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < GROUP_INTERVAL_MS
  );
}

interface RowSources {
  messages: ChatMessage[];
  hasOlderMessages: boolean;
  outgoingMessages: OutgoingMessage[];
  ownUserId: string | undefined;
}

/** Lists the rows from the oldest message to the unconfirmed ones. */
export function listChatRows({
  messages,
  hasOlderMessages,
  outgoingMessages,
  ownUserId,
}: RowSources): ChatRow[] {
  // The recap of a cancelled stage has no content.
  const visibleMessages = messages.filter(({ kind, recap }) => kind === 'text' || recap !== null);
  const rows: ChatRow[] = [];
  for (const [index, message] of visibleMessages.entries()) {
    const { id: key, createdAt, recap } = message;
    const previous = visibleMessages[index - 1];
    // A separator above the first loaded message could move when an older page arrives, and the list with it.
    const isFirstOfDay = previous ? !areOnSameDay(previous, message) : !hasOlderMessages;
    if (isFirstOfDay) rows.push({ type: 'day', key: `day:${key}`, createdAt });
    if (recap) {
      rows.push({ type: 'recap', key, message, recap });
      continue;
    }
    rows.push({
      type: 'message',
      key,
      message,
      isOwn: message.author !== null && message.author.userId === ownUserId,
      isFirstOfGroup: !areInSameGroup(previous, message),
      isLastOfGroup: !areInSameGroup(message, visibleMessages[index + 1]),
    });
  }
  for (const outgoingMessage of outgoingMessages) {
    if (messages.some(({ id }) => id === outgoingMessage.id)) continue;
    rows.push({ type: 'outgoing', key: outgoingMessage.id, outgoingMessage });
  }
  return rows;
}

/** Counts as the server does, so an emoji is not two characters. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function getMessagePermissions(
  { role }: Pick<League, 'role'>,
  { kind, author }: ChatMessage,
  ownUserId: string | undefined,
) {
  const isOwn = author !== null && author.userId === ownUserId;
  const isAdministrator = role !== 'member';
  const hasOtherAuthor = author !== null && !isOwn;
  return {
    canReport: kind === 'text' && !isOwn,
    canBlock: hasOtherAuthor,
    canDelete: kind === 'text' && (isOwn || isAdministrator),
    canBan: hasOtherAuthor && isAdministrator,
  };
}
