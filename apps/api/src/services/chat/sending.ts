import { and, desc, eq, gt } from 'drizzle-orm';
import { publishChatEvents } from '../../db/chatEvents.ts';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { messages } from '../../db/schema/chat.ts';
import type { Context } from '../../dependencies.ts';
import { RateLimitError, RequestError, requireRow } from '../../errors/requestError.ts';
import { MAX_MESSAGE_LENGTH } from '../../rules/constants.ts';
import { addMilliseconds, SECOND_MS } from '../../rules/time.ts';
import type { PublicPlayer } from '../../schemas/accounts.ts';
import type { ChatMessage, MessagePayload } from '../../schemas/chat.ts';
import { requireMembership } from '../leagues/access.ts';
import { requireAcceptableText } from '../moderation/wordFilter.ts';
import { publicPlayerColumns } from '../players.ts';
import { presentMessage, presentMessages } from './messageViews.ts';
import { requestNotification } from './notifications.ts';
import { allocateRevision } from './revisions.ts';

const MAX_MESSAGES_PER_WINDOW = 5;
const RATE_WINDOW_MS = 10 * SECOND_MS;

function requireValidLength(text: string): void {
  const codePointCount = Array.from(text).length;
  if (codePointCount <= MAX_MESSAGE_LENGTH) return;
  throw new RequestError(
    'too_long',
    `text has ${codePointCount} code points; the limit is ${MAX_MESSAGE_LENGTH}`,
  );
}

/** Serializes one player's messages across sockets, leagues and processes until `tx` ends. */
async function lockAuthor(tx: Database, playerKey: number): Promise<PublicPlayer> {
  const rows = await tx
    .select(publicPlayerColumns)
    .from(profiles)
    .where(eq(profiles.playerKey, playerKey))
    .for('no key update');
  return requireRow(rows, 'The author');
}

async function requireWithinRateLimit(tx: Database, now: Date, authorKey: number): Promise<void> {
  const windowStart = addMilliseconds(now, -RATE_WINDOW_MS);
  const [oldestCounted] = await tx
    .select({ createdAt: messages.createdAt })
    .from(messages)
    .where(and(eq(messages.authorKey, authorKey), gt(messages.createdAt, windowStart)))
    .orderBy(desc(messages.createdAt))
    .offset(MAX_MESSAGES_PER_WINDOW - 1)
    .limit(1);
  if (!oldestCounted) return;
  throw new RateLimitError(
    `The player has sent ${MAX_MESSAGES_PER_WINDOW} messages in ${RATE_WINDOW_MS} ms`,
    oldestCounted.createdAt.getTime() - windowStart.getTime(),
  );
}

async function findResentMessage(
  tx: Database,
  authorKey: number,
  { id, leagueId }: MessagePayload,
): Promise<ChatMessage | undefined> {
  if (id === undefined) return undefined;
  const rows = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.id, id), eq(messages.leagueId, leagueId), eq(messages.authorKey, authorKey)));
  return (await presentMessages(tx, rows, authorKey))[0];
}

/** Stores and publishes a message. A repeated `id` returns the stored message and publishes nothing. */
export async function sendMessage(
  { db, now }: Context,
  authorKey: number,
  payload: MessagePayload,
): Promise<ChatMessage> {
  const { id, leagueId, text } = payload;
  requireValidLength(text);
  return db.transaction(async (tx) => {
    const author = await lockAuthor(tx, authorKey);
    const { league } = await requireMembership(tx, leagueId, authorKey);
    const resentMessage = await findResentMessage(tx, authorKey, payload);
    if (resentMessage) return resentMessage;
    if (league.type === 'partner') requireAcceptableText('text', text);
    await requireWithinRateLimit(tx, now, authorKey);

    const revision = await allocateRevision(tx, leagueId);
    const [row] = await tx
      .insert(messages)
      .values({ id, leagueId, authorKey, text, sequenceNumber: revision, revision, createdAt: now })
      .onConflictDoNothing({ target: messages.id })
      .returning();
    if (!row) throw new RequestError('invalid_request', `Another message has the id ${id}`);

    const message = presentMessage(row, author);
    await publishChatEvents(tx, [{ name: 'message', payload: message }]);
    if (league.type === 'private') await requestNotification(tx, row);
    return message;
  });
}
