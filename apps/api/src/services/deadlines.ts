import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { type StageRow, stages } from '../db/schema/races.ts';
import { RequestError, requireRow } from '../errors/requestError.ts';
import { getStageStatus } from '../rules/schedule.ts';

export async function getStageRow(db: Database, stageId: string): Promise<StageRow> {
  return requireRow(await db.select().from(stages).where(eq(stages.id, stageId)), `Stage ${stageId}`);
}

/**
 * Guards a pick, joker, token or jersey write. The share lock lasts until `tx` ends and makes
 * `lockStageIfDue` wait, so nothing that passed this guard can commit after picks are revealed.
 */
export async function requireOpenStage(tx: Database, now: Date, stageId: string): Promise<StageRow> {
  const [openStage] = await tx
    .select()
    .from(stages)
    .where(and(eq(stages.id, stageId), eq(stages.status, 'open')))
    .for('share');
  if (openStage && getStageStatus(openStage, now) === 'open') return openStage;
  const stage = openStage ?? (await getStageRow(tx, stageId));
  throw new RequestError(
    'deadline_passed',
    `Stage ${stageId} is ${getStageStatus(stage, now)}; its deadline is ${stage.deadline.toISOString()}`,
  );
}

/**
 * Stores the lock of a stage whose deadline has passed, and returns the stage. Call it before revealing
 * picks, publishing or moving a deadline, and trust only the status that it returns.
 */
export async function lockStageIfDue(db: Database, now: Date, stageId: string): Promise<StageRow> {
  const [lockedStage] = await db
    .update(stages)
    .set({ status: 'locked' })
    .where(and(eq(stages.id, stageId), eq(stages.status, 'open'), lte(stages.deadline, now)))
    .returning();
  return lockedStage ?? getStageRow(db, stageId);
}
