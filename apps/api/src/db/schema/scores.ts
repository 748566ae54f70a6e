// Only the scoring worker writes these tables, in one transaction per run.
import { index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Jersey } from '../../rules/enums.ts';
import { defineTimestamp, int32Array } from '../columns.ts';
import { leagues } from './leagues.ts';
import { races, stages } from './races.ts';
import { resultStatusEnum } from './results.ts';

/** Kept apart from `races`, so that a scoring run and a new publication never update the same row. */
export const raceScorings = pgTable('race_scorings', {
  raceId: uuid()
    .primaryKey()
    .references(() => races.id, { onDelete: 'cascade' }),
  scoredVersion: integer().notNull().default(0),
  finishedAt: defineTimestamp(),
  /** The winners that the rankings count: empty until the race is finished. */
  jerseyWinners: jsonb().$type<{ jersey: Jersey; riderId: string }[]>().notNull().default([]),
  /** Set when the latest run failed, and cleared by the next successful one. */
  failedAt: defineTimestamp(),
  failureMessage: text(),
});

export const selectionScores = pgTable(
  'selection_scores',
  {
    stageId: uuid()
      .notNull()
      .references(() => stages.id, { onDelete: 'cascade' }),
    /** A rider id or a team id. */
    selectionId: uuid().notNull(),
    position: integer(),
    status: resultStatusEnum().notNull(),
    points: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.stageId, table.selectionId] }),
    index().on(table.selectionId, table.stageId),
  ],
);

/** A stored ranking: of a race or, without `raceId`, a season; of a partner league or, without `leagueId`, everyone. */
export const rankings = pgTable(
  'rankings',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    season: integer().notNull(),
    raceId: uuid().references(() => races.id, { onDelete: 'cascade' }),
    leagueId: uuid().references(() => leagues.id, { onDelete: 'cascade' }),
    entryCount: integer().notNull(),
    /** In an overall ranking, players with a higher key follow the stored entries on `defaultPoints`. */
    lastPlayerKey: integer().notNull(),
    defaultPoints: integer().notNull(),
    scoredStageCount: integer().notNull(),
    lastStageNumber: integer(),
    lastStageDeadline: defineTimestamp(),
  },
  (table) => [
    unique('rankings_scope_unique').on(table.leagueId, table.season, table.raceId).nullsNotDistinct(),
  ],
);

function defineBlockKey() {
  return {
    rankingId: integer()
      .notNull()
      .references(() => rankings.id, { onDelete: 'cascade' }),
    blockIndex: integer().notNull(),
  };
}

/** Finds players by rank: block N holds the keys of ranks N × BLOCK_SIZE + 1 and up. */
export const rankBlocks = pgTable(
  'rank_blocks',
  { ...defineBlockKey(), playerKeys: int32Array().notNull() },
  (table) => [primaryKey({ columns: [table.rankingId, table.blockIndex] })],
);

/** Finds entries by player: block N holds the players whose keys start at N × BLOCK_SIZE, as parallel arrays. */
export const entryBlocks = pgTable(
  'entry_blocks',
  {
    ...defineBlockKey(),
    playerKeys: int32Array().notNull(),
    ranks: int32Array().notNull(),
    points: int32Array().notNull(),
    exactWinnerCounts: int32Array().notNull(),
    previousRanks: int32Array(),
    previousPoints: int32Array(),
    previousExactWinnerCounts: int32Array(),
  },
  (table) => [primaryKey({ columns: [table.rankingId, table.blockIndex] })],
);

export type RankingRow = typeof rankings.$inferSelect;
