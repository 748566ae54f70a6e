import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { LEAGUE_TYPES, MEMBER_ROLES, TOKEN_KINDS } from '../../rules/enums.ts';
import { defineTimestamp } from '../columns.ts';
import { definePlayerKey, profiles } from './accounts.ts';
import { images } from './images.ts';
import { races, stages } from './races.ts';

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
  },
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
    raceId: uuid()
      .notNull()
      .references(() => races.id),
    stageId: uuid()
      .notNull()
      .references(() => stages.id),
    kind: tokenKindEnum().notNull(),
    /** Null once the owner's account is deleted. */
    ownerKey: integer().references(() => profiles.playerKey, { onDelete: 'set null' }),
    targetKey: definePlayerKey(),
    usedAt: defineTimestamp().notNull(),
  },
  (table) => [
    index().on(table.leagueId, table.raceId),
    index().on(table.stageId),
    index().on(table.ownerKey),
    index().on(table.targetKey),
  ],
);
