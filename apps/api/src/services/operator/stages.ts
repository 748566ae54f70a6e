import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { tokens } from '../../db/schema/leagues.ts';
import { jokers } from '../../db/schema/picks.ts';
import { type StageRow, stages } from '../../db/schema/races.ts';
import { auditRecords, stagePublications } from '../../db/schema/results.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError } from '../../errors/requestError.ts';
import type { StageInput } from '../../schemas/operator.ts';
import { getStageRow, lockStageIfDue } from '../deadlines.ts';
import { requestScoring } from '../scoring/scoringRequests.ts';
import { acquireRaceLock } from './races.ts';

/** Starts an operator write to a stage: takes the race's lock and returns the stage with its true status. */
export async function acquireStage(tx: Database, now: Date, stageId: string): Promise<StageRow> {
  await acquireRaceLock(tx, (await getStageRow(tx, stageId)).raceId);
  return lockStageIfDue(tx, now, stageId);
}

export function createStage(
  { db, now }: Context,
  raceId: string,
  input: StageInput,
): Promise<{ id: string }> {
  return db.transaction(async (tx) => {
    const race = await acquireRaceLock(tx, raceId);
    const [stage] = await tx
      .insert(stages)
      .values({ raceId, ...input })
      .onConflictDoNothing()
      .returning({ id: stages.id });
    if (!stage)
      throw new RequestError('stage_number_taken', `Race ${raceId} already has a stage ${input.number}`);
    // A new stage makes a finished race live again.
    if (race.resultVersion > 0) await requestScoring(tx, now, raceId);
    return stage;
  });
}

/** Moves an open stage's deadline to now. Any other stage is left as it is. */
export async function closePicks({ db, now }: Context, operatorId: string, stageId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const { raceId, status, deadline } = await acquireStage(tx, now, stageId);
    if (status !== 'open') return;
    await tx.update(stages).set({ status: 'locked', deadline: now }).where(eq(stages.id, stageId));
    await tx.insert(auditRecords).values({
      raceId,
      stageId,
      operatorId,
      createdAt: now,
      change: { action: 'move_deadline', before: deadline.toISOString(), after: now.toISOString() },
    });
  });
}

/** Cancels a stage in any status: its result no longer counts, and its jokers and tokens are returned. */
export async function cancelStage({ db, now }: Context, operatorId: string, stageId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const { raceId, status } = await acquireStage(tx, now, stageId);
    if (status === 'cancelled') return;
    await tx.update(stages).set({ status: 'cancelled', cancelledAt: now }).where(eq(stages.id, stageId));
    await tx.delete(stagePublications).where(eq(stagePublications.stageId, stageId));
    await tx.delete(jokers).where(eq(jokers.stageId, stageId));
    await tx.delete(tokens).where(eq(tokens.stageId, stageId));
    await tx
      .insert(auditRecords)
      .values({
        raceId,
        stageId,
        operatorId,
        createdAt: now,
        change: { action: 'cancel_stage', before: status, after: 'cancelled' },
      });
    await requestScoring(tx, now, raceId);
  });
}
