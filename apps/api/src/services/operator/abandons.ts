import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { stages, startEntries } from '../../db/schema/races.ts';
import { stageResults } from '../../db/schema/results.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import { deriveAbandonStages } from '../../rules/results.ts';
import { racePayloadSchema } from '../scoring/scoringRequests.ts';

/** Alerts the players whose open picks in the race have become ineligible. */
export const notifyWithdrawalsJob = defineJob('notify_withdrawals', racePayloadSchema);

type AbandonMarks = Pick<typeof startEntries.$inferInsert, 'manualAbandonStage' | 'resultAbandonStage'>;

async function updateMarks(
  tx: Database,
  raceId: string,
  riderId: string,
  marks: AbandonMarks,
): Promise<void> {
  const rows = await tx
    .update(startEntries)
    .set(marks)
    .where(and(eq(startEntries.raceId, raceId), eq(startEntries.riderId, riderId)))
    .returning();
  const { abandonedAtStage } = requireRow(rows, `Start entry of rider ${riderId} in race ${raceId}`);
  if (abandonedAtStage !== null) await enqueueJob(tx, notifyWithdrawalsJob, { raceId }, { key: raceId });
}

/** Sets or clears a rider's abandon, overriding the one derived from results. */
export async function setAbandonStage(
  { db }: Context,
  raceId: string,
  riderId: string,
  stageNumber: number | null,
): Promise<void> {
  await db.transaction((tx) =>
    updateMarks(tx, raceId, riderId, { manualAbandonStage: stageNumber, resultAbandonStage: null }),
  );
}

/** Returns the abandon stage that the race's stored results imply, by rider id. */
export async function loadResultAbandons(tx: Database, raceId: string): Promise<Map<string, number>> {
  const rows = await tx
    .select({ riderId: stageResults.riderId, position: stageResults.position, stageNumber: stages.number })
    .from(stageResults)
    .innerJoin(stages, eq(stages.id, stageResults.stageId))
    .where(eq(stages.raceId, raceId));
  return deriveAbandonStages(rows);
}

/** Stores only the differences from `previousAbandons`, so a mark that an operator removed stays removed. */
export async function updateResultAbandons(
  tx: Database,
  raceId: string,
  previousAbandons: Map<string, number>,
): Promise<void> {
  const abandons = await loadResultAbandons(tx, raceId);
  for (const riderId of new Set([...previousAbandons.keys(), ...abandons.keys()])) {
    if (abandons.get(riderId) === previousAbandons.get(riderId)) continue;
    await updateMarks(tx, raceId, riderId, { resultAbandonStage: abandons.get(riderId) ?? null });
  }
}
