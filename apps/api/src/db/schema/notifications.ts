import { boolean, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { DEVICE_PLATFORMS } from '../../schemas/notifications.ts';
import { definePlayerKey, sessions } from './accounts.ts';
import { races, stages } from './races.ts';

export const devicePlatformEnum = pgEnum('device_platform', DEVICE_PLATFORMS);

function defineRaceId() {
  return uuid()
    .notNull()
    .references(() => races.id, { onDelete: 'cascade' });
}

function defineStageKey() {
  return uuid()
    .primaryKey()
    .references(() => stages.id, { onDelete: 'cascade' });
}

/** The device that a player used last. The row is deleted with its session, so signing out detaches the token. */
export const pushDevices = pgTable(
  'push_devices',
  {
    playerKey: definePlayerKey().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    platform: devicePlatformEnum().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

/** A player without a row has every category on. */
export const notificationPreferences = pgTable('notification_preferences', {
  playerKey: definePlayerKey().primaryKey(),
  deadlineReminder: boolean().notNull().default(true),
  chat: boolean().notNull().default(true),
  results: boolean().notNull().default(true),
});

export const mutedRaces = pgTable(
  'muted_races',
  { playerKey: definePlayerKey(), raceId: defineRaceId() },
  (table) => [primaryKey({ columns: [table.playerKey, table.raceId] }), index().on(table.raceId)],
);

// The tables below record what was announced. Each row commits with the jobs that deliver it.

export const remindedStages = pgTable('reminded_stages', { stageId: defineStageKey() });

export const announcedResults = pgTable('announced_results', {
  stageId: defineStageKey(),
  pointsBySelection: jsonb().$type<Record<string, number>>().notNull(),
});

export const announcedWithdrawals = pgTable(
  'announced_withdrawals',
  {
    playerKey: definePlayerKey(),
    raceId: defineRaceId(),
    /** A rider id or a team id. */
    selectionId: uuid().notNull(),
    abandonedAtStage: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'announced_withdrawals_pk',
      columns: [table.playerKey, table.raceId, table.selectionId, table.abandonedAtStage],
    }),
    index().on(table.raceId, table.selectionId),
  ],
);
