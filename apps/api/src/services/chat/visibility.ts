import { type Column, type SQL, sql } from 'drizzle-orm';
import { messages } from '../../db/schema/chat.ts';
import { blocks } from '../../db/schema/moderation.ts';

/** Matches the messages whose author the player `readerKey` has not blocked. */
export function matchUnblockedMessages(readerKey: number | Column): SQL {
  return sql`not exists (
    select from ${blocks}
    where ${blocks.blockerKey} = ${readerKey} and ${blocks.blockedKey} = ${messages.authorKey})`;
}
