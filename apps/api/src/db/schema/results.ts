import { boolean, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { RESULT_STATUSES } from '../../rules/enums.ts';
import type { StoredChange } from '../../schemas/audit.ts';
import { defineTimestamp } from '../columns.ts';
import { profiles } from './accounts.ts';
import { jerseyEnum, races, riders, stages } from './races.ts';

export const resultStatusEnum = pgEnum('result_status', RESULT_STATUSES);

/** One row for each stage that has a published result. */
export const stagePublications = pgTable('stage_publications', {
  stageId: uuid()
    .primaryKey()
    .references(() => stages.id),
  isProvisional: boolean().notNull(),
  firstPublishedAt: defineTimestamp().notNull(),
  correctedAt: defineTimestamp(),
});

export const stageResults = pgTable(
  'stage_results',
  {
    stageId: uuid()
      .notNull()
      .references(() => stagePublications.stageId, { onDelete: 'cascade' }),
    riderId: uuid()
      .notNull()
      .references(() => riders.id),
    position: integer(),
    status: resultStatusEnum().notNull(),
  },
  (table) => [primaryKey({ columns: [table.stageId, table.riderId] }), index().on(table.riderId)],
);

export const jerseyWinners = pgTable(
  'jersey_winners',
  {
    raceId: uuid()
      .notNull()
      .references(() => races.id),
    jersey: jerseyEnum().notNull(),
    riderId: uuid()
      .notNull()
      .references(() => riders.id),
  },
  (table) => [primaryKey({ columns: [table.raceId, table.jersey] })],
);

export const auditRecords = pgTable(
  'audit_records',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    raceId: uuid()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    stageId: uuid().references(() => stages.id, { onDelete: 'cascade' }),
    operatorId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    change: jsonb().$type<StoredChange>().notNull(),
    reason: text(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.raceId)],
);
