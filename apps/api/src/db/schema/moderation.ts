import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, primaryKey, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { REPORT_REASONS, REPORT_RESOLUTIONS } from '../../rules/chat.ts';
import { defineTimestamp } from '../columns.ts';
import { definePlayerKey, profiles } from './accounts.ts';
import { messages } from './chat.ts';
import { leagues } from './leagues.ts';

export const reportReasonEnum = pgEnum('report_reason', REPORT_REASONS);
export const reportResolutionEnum = pgEnum('report_resolution', REPORT_RESOLUTIONS);

export const blocks = pgTable(
  'blocks',
  { blockerKey: definePlayerKey(), blockedKey: definePlayerKey() },
  (table) => [primaryKey({ columns: [table.blockerKey, table.blockedKey] }), index().on(table.blockedKey)],
);

/** One row per reporter. An operator resolves all the open reports of a target together. */
export const reports = pgTable(
  'reports',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    reporterKey: integer().references(() => profiles.playerKey, { onDelete: 'set null' }),
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    leagueId: uuid().references(() => leagues.id, { onDelete: 'cascade' }),
    targetId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(message_id, user_id, league_id)`),
    reason: reportReasonEnum().notNull(),
    createdAt: defineTimestamp().notNull(),
    /** Null while the report is open. */
    resolution: reportResolutionEnum(),
    resolvedAt: defineTimestamp(),
    operatorId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
  },
  (table) => [
    uniqueIndex('reports_open_index')
      .on(table.targetId, table.reporterKey)
      .where(sql`resolution is null`),
    index().on(table.reporterKey, table.createdAt),
    index().on(table.messageId),
    index().on(table.userId),
    index().on(table.leagueId),
    index().on(table.operatorId),
    check('reports_one_target', sql`num_nonnulls(message_id, user_id, league_id) = 1`),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
