import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { type LeagueRecap, REACTION_EMOJIS, type ReactionCounts } from '../../rules/chat.ts';
import { defineTimestamp } from '../columns.ts';
import { definePlayerKey, profiles } from './accounts.ts';
import { defineLeagueId } from './leagues.ts';
import { stages } from './races.ts';

/** Every change to a chat increments `revision` and keeps the row's lock, so revisions commit in order. */
export const chatRevisions = pgTable('chat_revisions', {
  leagueId: defineLeagueId().primaryKey(),
  revision: integer().notNull(),
});

/** What the recaps of one stage share across leagues. */
export const stageRecaps = pgTable('stage_recaps', {
  stageId: uuid()
    .primaryKey()
    .references(() => stages.id, { onDelete: 'cascade' }),
  /** Several after a tie; none when the result places nobody first. */
  winnerNames: text().array().notNull(),
  isProvisional: boolean().notNull(),
  /** A hash of the results on which the recaps depend. They are posted again when it changes. */
  resultsHash: text().notNull(),
});

/** A player's message has `text`; a recap has `stageId` and `recap`. Deletion clears `text` and `recap`. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    leagueId: defineLeagueId(),
    /** The chat's revision at creation, which orders the history. */
    sequenceNumber: integer().notNull(),
    /** The chat's revision at the latest change to this message. */
    revision: integer().notNull(),
    /** Null for a recap, and once the author's account is deleted. */
    authorKey: integer().references(() => profiles.playerKey, { onDelete: 'set null' }),
    text: text(),
    stageId: uuid().references(() => stages.id, { onDelete: 'cascade' }),
    recap: jsonb().$type<LeagueRecap>(),
    /** Stored, so that a read does not grow with the league. A deleted account's reactions stay counted. */
    reactionCounts: jsonb().$type<ReactionCounts>().notNull().default({}),
    createdAt: defineTimestamp().notNull(),
    isDeleted: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.leagueId, table.sequenceNumber),
    index().on(table.leagueId, table.revision),
    index('messages_author_index')
      .on(table.authorKey, table.createdAt)
      .where(sql`author_key is not null`),
    uniqueIndex('messages_recap_index').on(table.stageId, table.leagueId),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    playerKey: definePlayerKey(),
    emoji: text({ enum: REACTION_EMOJIS }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.playerKey, table.emoji] }),
    index().on(table.playerKey),
  ],
);

/** The sequence numbers up to which a player has read a chat, and has been notified of it. */
export const readMarkers = pgTable(
  'read_markers',
  {
    leagueId: defineLeagueId(),
    playerKey: definePlayerKey(),
    readNumber: integer().notNull().default(0),
    notifiedNumber: integer().notNull().default(0),
    /** Null unless a notification was sent after the latest read. */
    notifiedAt: defineTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.leagueId, table.playerKey] }), index().on(table.playerKey)],
);

export type MessageRow = typeof messages.$inferSelect;
