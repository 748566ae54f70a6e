import { eq, type SQL } from 'drizzle-orm';
import { type Database, readSnapshot } from '../../db/client.ts';
import { stages } from '../../db/schema/races.ts';
import { stagePublications, stageResults } from '../../db/schema/results.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import { getStageStatus } from '../../rules/schedule.ts';
import type { OperatorRace, OperatorStage } from '../../schemas/operator.ts';
import type { OperatorStageDetail } from '../../schemas/operatorResults.ts';
import { getRace } from '../races.ts';
import { listJerseyWinners } from './jerseyWinners.ts';
import { listStartEntries } from './startEntries.ts';

export async function listOperatorStages(db: Database, now: Date, condition?: SQL): Promise<OperatorStage[]> {
  const { id, raceId, number, date, type, distanceKm, startTown, finishTown, deadline, status } = stages;
  const rows = await db
    .select({
      stage: { id, raceId, number, date, type, distanceKm, startTown, finishTown, deadline, status },
      publication: stagePublications,
    })
    .from(stages)
    .leftJoin(stagePublications, eq(stagePublications.stageId, id))
    .where(condition)
    .orderBy(number);
  return rows.map(({ stage, publication }) => ({
    ...stage,
    status: getStageStatus(stage, now),
    hasResult: publication !== null,
    isProvisional: publication?.isProvisional ?? false,
    correctedAt: publication?.correctedAt ?? null,
  }));
}

export function getOperatorRace({ db, now }: Context, raceId: string): Promise<OperatorRace> {
  return readSnapshot(db, async (tx) => {
    const [scoring] = await tx.select().from(raceScorings).where(eq(raceScorings.raceId, raceId));
    const entries = await listStartEntries(tx, raceId);
    return {
      ...(await getRace(tx, now, raceId)),
      stages: await listOperatorStages(tx, now, eq(stages.raceId, raceId)),
      jerseyWinners: await listJerseyWinners(tx, raceId),
      withdrawnRiderIds: entries.filter(({ isWithdrawn }) => isWithdrawn).map(({ riderId }) => riderId),
      scoringFailedAt: scoring?.failedAt ?? null,
    };
  });
}

export async function loadStageDetail(
  tx: Database,
  now: Date,
  stageId: string,
): Promise<OperatorStageDetail> {
  const stage = requireRow(await listOperatorStages(tx, now, eq(stages.id, stageId)), `Stage ${stageId}`);
  const { riderId, position, status } = stageResults;
  const rows = await tx
    .select({ riderId, position, status })
    .from(stageResults)
    .where(eq(stageResults.stageId, stageId))
    .orderBy(position, riderId);
  const result = stage.hasResult ? { rows, isProvisional: stage.isProvisional } : null;
  return { race: await getRace(tx, now, stage.raceId), stage, result };
}

export function getStageDetail({ db, now }: Context, stageId: string): Promise<OperatorStageDetail> {
  return readSnapshot(db, (tx) => loadStageDetail(tx, now, stageId));
}
