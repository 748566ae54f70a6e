import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { RiderName } from '../../import/nameWords.ts';
import {
  CATEGORIES,
  type Jersey,
  type JerseyColor,
  JERSEYS,
  STAGE_STATUSES,
  STAGE_TYPES,
} from '../../rules/enums.ts';
import { defineTimestamp } from '../columns.ts';

export const categoryEnum = pgEnum('category', CATEGORIES);
export const jerseyEnum = pgEnum('jersey', JERSEYS);
export const stageTypeEnum = pgEnum('stage_type', STAGE_TYPES);
export const stageStatusEnum = pgEnum('stage_status', STAGE_STATUSES);

export const races = pgTable('races', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  category: categoryEnum().notNull(),
  year: integer().notNull(),
  jerseys: jerseyEnum().array().notNull(),
  jerseyColors: jsonb().$type<Record<Jersey, JerseyColor>>().notNull(),
  /** Incremented by every change that affects points. */
  resultVersion: integer().notNull().default(0),
  resultChangedAt: defineTimestamp(),
});

export const stages = pgTable(
  'stages',
  {
    id: uuid().primaryKey().defaultRandom(),
    raceId: uuid()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    date: date().notNull(),
    type: stageTypeEnum().notNull(),
    distanceKm: doublePrecision().notNull(),
    startTown: text(),
    finishTown: text(),
    deadline: defineTimestamp().notNull(),
    status: stageStatusEnum().notNull().default('open'),
    cancelledAt: defineTimestamp(),
  },
  (table) => [
    unique('stages_race_id_number_unique').on(table.raceId, table.number),
    unique('stages_id_race_id_unique').on(table.id, table.raceId),
  ],
);

/** One foreign key for a row that names both a stage and its race, so the two cannot disagree. */
export function defineStageReference(
  name: string,
  { stageId, raceId }: Record<'stageId' | 'raceId', AnyPgColumn>,
) {
  return foreignKey({ name, columns: [stageId, raceId], foreignColumns: [stages.id, stages.raceId] });
}

export const teams = pgTable('teams', {
  id: uuid().primaryKey().defaultRandom(),
  category: categoryEnum().notNull(),
  name: text().notNull(),
  code: text().notNull(),
  color: text().notNull(),
});

export const riders = pgTable(
  'riders',
  {
    id: uuid().primaryKey().defaultRandom(),
    category: categoryEnum().notNull(),
    name: text().notNull(),
    surname: text().notNull(),
    /** The words of the name, sorted and without case and accents. */
    nameKey: text().notNull(),
    /** Former names and other spellings, which pasted text still matches. */
    aliases: jsonb().$type<RiderName[]>().notNull().default([]),
    nationality: text(),
    /** The latest team. Scores use the start entry's team. */
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
  },
  (table) => [index().on(table.teamId)],
);

export const startEntries = pgTable(
  'start_entries',
  {
    raceId: uuid()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    riderId: uuid()
      .notNull()
      .references(() => riders.id),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    bib: integer().notNull(),
    /** A removed or replaced rider, kept as a non-starter because picks may exist. The bib is free. */
    isWithdrawn: boolean().notNull().default(false),
    /** The two sources are stored apart, so that a corrected result does not erase an operator's mark. */
    manualAbandonStage: integer(),
    resultAbandonStage: integer(),
    abandonedAtStage: integer().generatedAlwaysAs(sql`least(manual_abandon_stage, result_abandon_stage)`),
  },
  (table) => [primaryKey({ columns: [table.raceId, table.riderId] }), index().on(table.riderId)],
);

export type RaceRow = typeof races.$inferSelect;
export type StageRow = typeof stages.$inferSelect;
export type TeamRow = typeof teams.$inferSelect;
export type RiderRow = typeof riders.$inferSelect;
export type StartEntryRow = typeof startEntries.$inferSelect;
