import { and, eq, inArray, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { type Database, equalsAny } from '../../db/client.ts';
import { tokens } from '../../db/schema/leagues.ts';
import { jerseyPicks, jokers, picks } from '../../db/schema/picks.ts';
import { stages } from '../../db/schema/races.ts';
import { auditRecords } from '../../db/schema/results.ts';
import { RequestError } from '../../errors/requestError.ts';
import { hasBindingDeadline } from '../races.ts';
import { blockPickWrites } from './locks.ts';

export async function hasRow(
  db: Database,
  table: PgTable,
  ...conditions: (SQL | undefined)[]
): Promise<boolean> {
  const rows = await db
    .select({ one: sql`1` })
    .from(table)
    .where(and(...conditions))
    .limit(1);
  return rows.length > 0;
}

/** True once jersey picks are closed. The stored status counts too: a later request may have locked a stage. */
export function hasRaceStarted(db: Database, now: Date, raceId: string): Promise<boolean> {
  const isClosed = or(lte(stages.deadline, now), ne(stages.status, 'open'));
  return hasRow(db, stages, eq(stages.raceId, raceId), hasBindingDeadline, isClosed);
}

export async function requireUpcomingRace(
  db: Database,
  now: Date,
  raceId: string,
  action: string,
): Promise<void> {
  if (await hasRaceStarted(db, now, raceId)) {
    throw new RequestError('race_started', `Cannot ${action}: race ${raceId} has started`);
  }
}

/** Counts jokers and tokens as picks. Call `blockPickWrites` first. */
export async function hasStagePicks(tx: Database, stageIds: string[]): Promise<boolean> {
  for (const table of [picks, jokers, tokens]) {
    if (await hasRow(tx, table, equalsAny(table.stageId, stageIds))) return true;
  }
  return false;
}

export function hasJerseyPicks(tx: Database, raceId: string): Promise<boolean> {
  return hasRow(tx, jerseyPicks, eq(jerseyPicks.raceId, raceId));
}

/**
 * True if anyone has picked anything in the race. Operators play too, so no refusal may depend on
 * who was picked: it would reveal an open pick.
 */
export async function hasRacePicks(tx: Database, raceId: string): Promise<boolean> {
  await blockPickWrites(tx, raceId);
  const raceStages = await tx.select({ id: stages.id }).from(stages).where(eq(stages.raceId, raceId));
  const stageIds = raceStages.map(({ id }) => id);
  return (await hasStagePicks(tx, stageIds)) || hasJerseyPicks(tx, raceId);
}

/** Refuses once a result was published, even if its stage was cancelled since: the audit history must stay. */
export async function requireNoResults(tx: Database, scope: 'raceId' | 'stageId', id: string): Promise<void> {
  const isResult = inArray(sql`${auditRecords.change}->>'action'`, [
    'publish_result',
    'enter_jersey_winners',
  ]);
  if (await hasRow(tx, auditRecords, eq(auditRecords[scope], id), isResult)) {
    throw new RequestError('has_results', `Results were published for ${scope} ${id}`);
  }
}
