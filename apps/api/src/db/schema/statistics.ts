import { boolean, index, integer, jsonb, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { BADGE_CODES } from '../../rules/badges.ts';
import type { RaceHonours } from '../../rules/honours.ts';
import type { CountBySelection } from '../../rules/pickStatistics.ts';
import { defineTimestamp } from '../columns.ts';
import { definePlayerKey } from './accounts.ts';
import { defineLeagueId } from './leagues.ts';
import { races, stages } from './races.ts';

function definePickCounts() {
  return {
    stageId: uuid()
      .primaryKey()
      .references(() => stages.id, { onDelete: 'cascade' }),
    countBySelection: jsonb().$type<CountBySelection>().notNull(),
  };
}

/** Written by each scoring run. The row of a stage that was cancelled since is ignored. */
export const stageAggregates = pgTable('stage_aggregates', {
  ...definePickCounts(),
  pickCount: integer().notNull(),
  totalPoints: integer().notNull(),
  exactWinnerCount: integer().notNull(),
});

/** Serves a stage between its lock and its scoring. In `stageAggregates`, a new row would fail a scoring run in progress. */
export const lockedPickCounts = pgTable('locked_pick_counts', definePickCounts());

/** Written with a partner league's race ranking. A private league's honours are computed on read. */
export const partnerHonours = pgTable(
  'partner_honours',
  {
    leagueId: defineLeagueId(),
    raceId: uuid()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    honours: jsonb().$type<RaceHonours>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.leagueId, table.raceId] })],
);

export const badgeCodeEnum = pgEnum('badge_code', BADGE_CODES);

/** Unlocked badges only. */
export const playerBadges = pgTable(
  'player_badges',
  {
    playerKey: definePlayerKey(),
    code: badgeCodeEnum().notNull(),
    /** One race that earns the badge, and whose correction checks it again. Null for the league badge. */
    raceId: uuid().references(() => races.id, { onDelete: 'cascade' }),
    unlockedAt: defineTimestamp().notNull(),
    isCelebrated: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.playerKey, table.code] }),
    index().on(table.raceId, table.playerKey),
  ],
);
