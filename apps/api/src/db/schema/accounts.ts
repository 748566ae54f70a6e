import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { LOCALES, ROLES } from '../../rules/enums.ts';
import { defineTimestamp } from '../columns.ts';
import { images } from './images.ts';

export const localeEnum = pgEnum('locale', LOCALES);
export const roleEnum = pgEnum('role', ROLES);
export const identityProviderEnum = pgEnum('identity_provider', ['apple', 'google']);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Counts up from 1 in sign-up order. Sign-up ends with the first pseudo; the key is null until then. */
    playerKey: integer().unique('profiles_player_key_unique'),
    email: text().unique(),
    pseudo: text(),
    /** The pseudo without case and accents. */
    pseudoKey: text().unique('profiles_pseudo_key_unique'),
    avatarImageId: uuid().references(() => images.id, { onDelete: 'set null' }),
    locale: localeEnum().notNull(),
    role: roleEnum().notNull().default('player'),
    createdAt: defineTimestamp().notNull(),
    termsAcceptedAt: defineTimestamp(),
    suspendedAt: defineTimestamp(),
  },
  (table) => [
    index().on(table.avatarImageId),
    index('profiles_pseudo_prefix_index').on(sql`${table.pseudoKey} collate "C"`),
    index('profiles_suspended_index')
      .on(table.playerKey)
      .where(sql`suspended_at is not null`),
  ],
);

/** The Apple and Google accounts that sign in to a profile. */
export const identities = pgTable(
  'identities',
  {
    provider: identityProviderEnum().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** Kept only to be revoked with the account. Apple refuses it without a signature by APPLE_PRIVATE_KEY. */
    appleRefreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** Sequences without gaps, whose values commit in order. PostgreSQL's own sequences guarantee neither. */
export const counters = pgTable('counters', {
  name: text().primaryKey(),
  value: integer().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** A row outlives its code by a day, because the request and attempt limits count rows. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    ipAddress: text().notNull(),
    locale: localeEnum().notNull(),
    /** Null once the code is used. */
    codeHash: text(),
    failedAttemptCount: integer().notNull().default(0),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.email, table.createdAt), index().on(table.ipAddress, table.createdAt)],
);

/** A column that refers to a player, whose rows are deleted with the account. */
export function definePlayerKey() {
  return integer()
    .notNull()
    .references(() => profiles.playerKey, { onDelete: 'cascade' });
}
