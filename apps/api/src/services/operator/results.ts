import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import type { StageRow } from '../../db/schema/races.ts';
import { stagePublications, stageResults } from '../../db/schema/results.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError } from '../../errors/requestError.ts';
import { requireValidRows } from '../../import/validation.ts';
import { MAX_STAGE_POINTS } from '../../rules/constants.ts';
import type { PublishedResult, ResultInput } from '../../schemas/operatorResults.ts';
import { requestScoring } from '../scoring/scoringRequests.ts';
import { clearManualMarks, loadResultAbandons, updateResultAbandons } from './abandons.ts';
import { recordStageChange } from './audit.ts';
import { loadStageDetail } from './details.ts';
import { loadStageForWrite } from './locks.ts';
import { buildResultPreview } from './resultPreview.ts';

function requireLockedStage({ id, status, deadline }: StageRow): void {
  if (status === 'cancelled') throw new RequestError('stage_cancelled', `Stage ${id} is cancelled`);
  if (status === 'open') {
    throw new RequestError('stage_not_locked', `Stage ${id} is open until ${deadline.toISOString()}`);
  }
}

async function storeResult(
  tx: Database,
  now: Date,
  stage: StageRow,
  { rows, isProvisional }: PublishedResult,
  isCorrection: boolean,
): Promise<void> {
  const previousAbandons = await loadResultAbandons(tx, stage.raceId);
  await tx
    .insert(stagePublications)
    .values({ stageId: stage.id, isProvisional, firstPublishedAt: now })
    .onConflictDoUpdate({
      target: stagePublications.stageId,
      set: { isProvisional, ...(isCorrection && { correctedAt: now }) },
    });
  await tx.delete(stageResults).where(eq(stageResults.stageId, stage.id));
  await tx.insert(stageResults).values(rows.map((row) => ({ stageId: stage.id, ...row })));
  await updateResultAbandons(tx, stage.raceId, previousAbandons);
}

export async function publishResult(
  { db, now }: Context,
  operatorId: string,
  stageId: string,
  input: ResultInput,
): Promise<void> {
  await db.transaction(async (tx) => {
    const stage = await loadStageForWrite(tx, now, stageId);
    requireLockedStage(stage);
    const detail = await loadStageDetail(tx, now, stageId);
    const preview = await buildResultPreview(tx, detail, input);
    requireValidRows(preview.validationErrors);

    const before = detail.result;
    const after = {
      rows: preview.rows.map(({ riderId, position, status }) => ({ riderId, position, status })),
      isProvisional: input.isProvisional ?? false,
    };
    if (before?.isProvisional === after.isProvisional && preview.changes?.length === 0) return;
    if (!after.isProvisional && !preview.isComplete) {
      throw new RequestError(
        'result_incomplete',
        `The result of stage ${stageId} places fewer than ${MAX_STAGE_POINTS} riders and omits some still racing; set isProvisional to publish it`,
      );
    }

    const reinstatedRiderIds = preview.reinstatedRiders.map(({ id }) => id);
    await storeResult(tx, now, stage, after, before?.isProvisional === false);
    await clearManualMarks(tx, stage.raceId, reinstatedRiderIds);
    await recordStageChange(
      tx,
      now,
      operatorId,
      stage,
      { action: 'publish_result', before, after },
      input.reason,
    );
    await requestScoring(tx, now, stage.raceId);
  });
}
