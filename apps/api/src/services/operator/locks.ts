import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { type RaceRow, races, type StageRow, stages } from '../../db/schema/races.ts';
import { requireRow } from '../../errors/requestError.ts';
import { getStageRow, lockStageIfDue } from '../deadlines.ts';

/** Makes other operator writes to the race wait until `tx` ends. Take it before any other lock of this module. */
export async function acquireRaceLock(tx: Database, raceId: string): Promise<RaceRow> {
  return requireRow(
    await tx.select().from(races).where(eq(races.id, raceId)).for('no key update'),
    `Race ${raceId}`,
  );
}

/** Takes the race's lock, and returns the stage with its status at `now`. */
export async function loadStageForWrite(tx: Database, now: Date, stageId: string): Promise<StageRow> {
  await acquireRaceLock(tx, (await getStageRow(tx, stageId)).raceId);
  return lockStageIfDue(tx, now, stageId);
}

/** Waits for the race's picks in flight and holds back new ones, so that a check for picks stays true until `tx` ends. */
export async function blockPickWrites(tx: Database, raceId: string): Promise<void> {
  await tx
    .select({ id: stages.id })
    .from(stages)
    .where(and(eq(stages.raceId, raceId), eq(stages.status, 'open')))
    .orderBy(stages.number)
    .for('no key update');
}

/** Serializes writes to riders, teams and start entries, which races share. */
export async function acquireRiderLock(tx: Database): Promise<void> {
  await acquireTransactionLock(tx, 'riders-and-teams');
}
