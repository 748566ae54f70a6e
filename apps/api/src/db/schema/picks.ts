// Picked riders and teams have no foreign key, whose check would scan every pick when one is deleted.
// Their start entry protects them instead: it is never removed from a race that has picks.
import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../columns.ts';
import { definePlayerKey } from './accounts.ts';
import { defineStageReference, jerseyEnum, races, stages } from './races.ts';

export const picks = pgTable(
  'picks',
  {
    playerKey: definePlayerKey(),
    stageId: uuid()
      .notNull()
      .references(() => stages.id),
    riderId: uuid(),
    teamId: uuid(),
    /** When the player chose; earlier than `updatedAt` for a save that was queued offline. */
    editedAt: defineTimestamp().notNull(),
    updatedAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.playerKey, table.stageId] }),
    index('picks_selection_index').on(table.stageId, table.riderId, table.teamId, table.playerKey),
    check('picks_one_selection', sql`num_nonnulls(rider_id, team_id) = 1`),
  ],
);

/** The primary key is what limits a player to one joker per race. */
export const jokers = pgTable(
  'jokers',
  {
    playerKey: definePlayerKey(),
    raceId: uuid().notNull(),
    stageId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.playerKey, table.raceId] }),
    index().on(table.stageId),
    defineStageReference('jokers_stage_fk', table),
  ],
);

export const jerseyPicks = pgTable(
  'jersey_picks',
  {
    playerKey: definePlayerKey(),
    raceId: uuid()
      .notNull()
      .references(() => races.id),
    jersey: jerseyEnum().notNull(),
    riderId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.playerKey, table.raceId, table.jersey] }),
    index('jersey_picks_selection_index').on(table.raceId, table.riderId, table.jersey, table.playerKey),
  ],
);
