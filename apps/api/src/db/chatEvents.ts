import { sql } from 'drizzle-orm';
import { z } from 'zod';
import {
  changedEventSchema,
  chatMessageSchema,
  deletedEventSchema,
  reactionEventSchema,
} from '../schemas/chat.ts';
import type { Database } from './client.ts';

export const CHAT_CHANNEL = 'chat_event';

export const chatEventSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('message'), payload: chatMessageSchema }),
  z.object({ name: z.literal('reaction'), payload: reactionEventSchema }),
  z.object({ name: z.literal('deleted'), payload: deletedEventSchema }),
  z.object({ name: z.literal('changed'), payload: changedEventSchema }),
  z.object({
    name: z.literal('block'),
    payload: z.object({ blockerId: z.string(), blockedId: z.string(), isBlocked: z.boolean() }),
  }),
]);

export type ChatEvent = z.infer<typeof chatEventSchema>;

/**
 * Sends `events` to every API process. PostgreSQL delivers them when `tx` commits, in commit order.
 * It limits a payload to 8,000 bytes; the longest message takes under 3,000.
 */
export async function publishChatEvents(tx: Database, events: ChatEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await tx.execute(
    sql`select pg_notify(${CHAT_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) as payload`,
  );
}

/** Tells the readers of each league to catch up. */
export function publishBulkChange(tx: Database, leagueIds: string[]): Promise<void> {
  return publishChatEvents(
    tx,
    [...new Set(leagueIds)].map((leagueId) => ({ name: 'changed', payload: { leagueId } })),
  );
}
