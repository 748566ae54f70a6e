import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { races } from '../../db/schema/races.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import { isScoringPending } from '../races.ts';

export const racePayloadSchema = z.object({ raceId: z.string() });

export const scoreRaceJob = defineJob('score_race', racePayloadSchema, { priority: -10 });

export async function enqueueScoring(db: Database, raceId: string): Promise<void> {
  await enqueueJob(db, scoreRaceJob, { raceId }, { key: raceId });
}

/** Marks a race's rankings as outdated. Call it in the transaction that changes what the race scores. */
export async function requestScoring(tx: Database, now: Date, raceId: string): Promise<void> {
  await tx
    .update(races)
    .set({ resultVersion: sql`${races.resultVersion} + 1`, resultChangedAt: now })
    .where(eq(races.id, raceId));
  await enqueueScoring(tx, raceId);
}

/** Recovers the races whose job died with its worker or ran out of attempts. */
export async function enqueueOutdatedRaces(db: Database): Promise<void> {
  const rows = await db
    .select({ id: races.id })
    .from(races)
    .leftJoin(raceScorings, eq(raceScorings.raceId, races.id))
    .where(isScoringPending);
  for (const { id } of rows) await enqueueScoring(db, id);
}
