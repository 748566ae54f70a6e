import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { races } from '../../db/schema/races.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import { MINUTE_MS } from '../../rules/time.ts';
import { getLastPlayerKey } from '../players.ts';
import { isScoringPending } from '../races.ts';

/** Leaves time for the rebuild itself within the five minutes after which ranks must be current. */
const MAX_REBUILD_DELAY_MS = 2 * MINUTE_MS;
const REBUILD_DELAY_MS_PER_PLAYER = 1;

export const racePayloadSchema = z.object({ raceId: z.string() });

export const scoreRaceJob = defineJob('score_race', racePayloadSchema, { priority: -10 });
export const rebuildRaceJob = defineJob('rebuild_race', racePayloadSchema, { priority: 10, maxAttempts: 10 });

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

/** The more a rebuild costs, the longer it waits to absorb further changes. */
export function calculateRebuildDelay(playerCount: number): number {
  return Math.min(playerCount * REBUILD_DELAY_MS_PER_PLAYER, MAX_REBUILD_DELAY_MS);
}

/** Recomputes the rankings of `raceIds` after a change of players, with unchanged results. */
export async function requestRebuild(tx: Database, raceIds: string[]): Promise<void> {
  const delayMs = calculateRebuildDelay(await getLastPlayerKey(tx));
  for (const raceId of raceIds.toSorted())
    await enqueueJob(tx, rebuildRaceJob, { raceId }, { key: raceId, delayMs });
}
