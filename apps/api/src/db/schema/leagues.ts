import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { LEAGUE_TYPES, MEMBER_ROLES, TOKEN_KINDS } from '../../rules/enums.ts';
import type { RaceMedians } from '../../rules/leagueScoring.ts';
import { defineTimestamp } from '../columns.ts';
import { definePlayerKey, profiles } from './accounts.ts';
import { images } from './images.ts';
import { defineStageReference, races, stages } from './races.ts';

export const leagueTypeEnum = pgEnum('league_type', LEAGUE_TYPES);
export const memberRoleEnum = pgEnum('member_role', MEMBER_ROLES);
export const tokenKindEnum = pgEnum('token_kind', TOKEN_KINDS);

export const leagues = pgTable(
  'leagues',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: leagueTypeEnum().notNull(),
    name: text().notNull(),
    code: text().notNull().unique(),
    description: text(),
    logoImageId: uuid().references(() => images.id, { onDelete: 'set null' }),
    memberCount: integer().notNull().default(0),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.type), index().on(table.logoImageId)],
);

/** A column that refers to a league, whose rows are deleted with the league. */
export function defineLeagueId() {
  return uuid()
    .notNull()
    .references(() => leagues.id, { onDelete: 'cascade' });
}

/** Current members only: leaving, removal and a ban delete the row. */
export const memberships = pgTable(
  'memberships',
  {
    leagueId: defineLeagueId(),
    playerKey: definePlayerKey(),
    role: memberRoleEnum().notNull().default('member'),
    joinedAt: defineTimestamp().notNull(),
    /** Allocated under the league's row lock, so the numbers of one league commit in order. */
    joinNumber: integer().notNull().generatedAlwaysAsIdentity(),
    hasRejoined: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.leagueId, table.playerKey] }),
    index().on(table.playerKey),
    index().on(table.leagueId, table.joinNumber),
    index('memberships_administrator_index')
      .on(table.leagueId)
      .where(sql`role <> 'member'`),
  ],
);

/** Players whose membership of a league has ended at least once. */
export const formerMembers = pgTable(
  'former_members',
  { leagueId: defineLeagueId(), playerKey: definePlayerKey() },
  (table) => [primaryKey({ columns: [table.leagueId, table.playerKey] }), index().on(table.playerKey)],
);

export const leagueBans = pgTable(
  'league_bans',
  {
    leagueId: defineLeagueId(),
    playerKey: definePlayerKey(),
    bannedAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.leagueId, table.playerKey] }), index().on(table.playerKey)],
);

/** Spent tokens only. A bonus targets its owner. */
export const tokens = pgTable(
  'tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    leagueId: defineLeagueId(),
    raceId: uuid().notNull(),
    stageId: uuid().notNull(),
    kind: tokenKindEnum().notNull(),
    /** Null once the owner's account is deleted. */
    ownerKey: integer().references(() => profiles.playerKey, { onDelete: 'set null' }),
    /** Null once the target's account is deleted. The row stays, because the malus stays spent. */
    targetKey: integer().references(() => profiles.playerKey, { onDelete: 'set null' }),
    usedAt: defineTimestamp().notNull(),
  },
  (table) => [
    index().on(table.leagueId, table.raceId),
    index().on(table.stageId),
    defineStageReference('tokens_stage_fk', table),
    index().on(table.ownerKey, table.raceId),
    index().on(table.targetKey, table.leagueId),
  ],
);

export const failedInviteAttempts = pgTable(
  'failed_invite_attempts',
  { playerKey: definePlayerKey(), attemptedAt: defineTimestamp().notNull() },
  (table) => [index().on(table.playerKey)],
);

/** Written with a partner league's race ranking, so that a read scores one member without loading the others. */
export const partnerRaceSummaries = pgTable(
  'partner_race_summaries',
  {
    leagueId: defineLeagueId(),
    raceId: uuid()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    medians: jsonb().$type<RaceMedians>().notNull(),
    /** A member with a higher `joinNumber` awaits ranking. */
    lastJoinNumber: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.leagueId, table.raceId] })],
);

export const partnerPickCounts = pgTable(
  'partner_pick_counts',
  {
    leagueId: defineLeagueId(),
    stageId: uuid()
      .notNull()
      .references(() => stages.id, { onDelete: 'cascade' }),
    countBySelection: jsonb().$type<Record<string, number>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.leagueId, table.stageId] })],
);

export type LeagueRow = typeof leagues.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
export type TokenRow = typeof tokens.$inferSelect;
