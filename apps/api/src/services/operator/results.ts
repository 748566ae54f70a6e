import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import type { StageRow } from '../../db/schema/races.ts';
import { auditRecords, stagePublications, stageResults } from '../../db/schema/results.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError } from '../../errors/requestError.ts';
import { MAX_STAGE_POINTS } from '../../rules/constants.ts';
import { isEligible } from '../../rules/eligibility.ts';
import { areResultsEqual, isResultComplete, type ResultRow } from '../../rules/results.ts';
import type { PublishedResult, ResultInput } from '../../schemas/operator.ts';
import { requestScoring } from '../scoring/scoringRequests.ts';
import { loadStartList } from '../startLists.ts';
import { loadResultAbandons, updateResultAbandons } from './abandons.ts';
import { resolveResultRows } from './resultRows.ts';
import { acquireStage } from './stages.ts';

async function findPublishedResult(db: Database, stageId: string): Promise<PublishedResult | null> {
  const [publication] = await db
    .select()
    .from(stagePublications)
    .where(eq(stagePublications.stageId, stageId));
  if (!publication) return null;
  const { riderId, position, status } = stageResults;
  const rows = await db
    .select({ riderId, position, status })
    .from(stageResults)
    .where(eq(stageResults.stageId, stageId))
    .orderBy(position);
  return { rows, isProvisional: publication.isProvisional };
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

async function requireCompleteResult(tx: Database, stage: StageRow, rows: ResultRow[]): Promise<void> {
  const { entries } = await loadStartList(tx, stage.raceId);
  const racingRiderIds = entries
    .filter((entry) => isEligible(entry, stage.number))
    .map(({ riderId }) => riderId);
  if (isResultComplete(rows, racingRiderIds)) return;
  throw new RequestError(
    'result_incomplete',
    `The result places fewer than ${MAX_STAGE_POINTS} riders and omits some of the ${racingRiderIds.length} still racing; set isProvisional to publish it`,
  );
}

export async function publishResult(
  { db, now }: Context,
  operatorId: string,
  stageId: string,
  input: ResultInput,
): Promise<void> {
  await db.transaction(async (tx) => {
    const stage = await acquireStage(tx, now, stageId);
    if (stage.status === 'cancelled')
      throw new RequestError('stage_cancelled', `Stage ${stageId} is cancelled`);
    if (stage.status === 'open') {
      throw new RequestError(
        'stage_not_locked',
        `Stage ${stageId} is open until ${stage.deadline.toISOString()}`,
      );
    }

    const before = await findPublishedResult(tx, stageId);
    const after = {
      rows: resolveResultRows(input, await loadStartList(tx, stage.raceId)),
      isProvisional: input.isProvisional ?? false,
    };
    if (before?.isProvisional === after.isProvisional && areResultsEqual(before.rows, after.rows)) return;

    await storeResult(tx, now, stage, after, before?.isProvisional === false);
    // Checked after storing, because the result being replaced may have marked an omitted rider as abandoned.
    if (!after.isProvisional) await requireCompleteResult(tx, stage, after.rows);
    await tx
      .insert(auditRecords)
      .values({
        raceId: stage.raceId,
        stageId,
        operatorId,
        createdAt: now,
        reason: input.reason,
        change: { action: 'publish_result', before, after },
      });
    await requestScoring(tx, now, stage.raceId);
  });
}
