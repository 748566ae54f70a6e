import { and, eq, min, type SQL } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { stages, startEntries, type StartEntryRow } from '../../db/schema/races.ts';
import { stageResults } from '../../db/schema/results.ts';
import { RequestError } from '../../errors/requestError.ts';
import { deriveAbandonStages } from '../../rules/results.ts';
import { racePayloadSchema } from '../scoring/scoringRequests.ts';

/** Alerts the players whose open picks in the race have become ineligible. */
export const notifyWithdrawalsJob = defineJob('notify_withdrawals', racePayloadSchema);

type AbandonMarks = Partial<Pick<StartEntryRow, 'manualAbandonStage' | 'resultAbandonStage'>>;

async function updateMarks(tx: Database, raceId: string, condition: SQL, marks: AbandonMarks): Promise<void> {
  const entries = await tx
    .update(startEntries)
    .set(marks)
    .where(and(eq(startEntries.raceId, raceId), condition))
    .returning();
  if (entries.some(({ abandonedAtStage }) => abandonedAtStage !== null)) {
    await enqueueJob(tx, notifyWithdrawalsJob, { raceId }, { key: raceId });
  }
}

/** Returns the race's published result rows, or only those of `riderId`. */
export function loadRaceResults(tx: Database, raceId: string, riderId?: string) {
  return tx
    .select({ riderId: stageResults.riderId, position: stageResults.position, stageNumber: stages.number })
    .from(stageResults)
    .innerJoin(stages, eq(stages.id, stageResults.stageId))
    .where(and(eq(stages.raceId, raceId), riderId ? eq(stageResults.riderId, riderId) : undefined));
}

/** Sets or clears a rider's abandon, overriding the one derived from results. Needs the race's lock. */
export async function setAbandonStage(
  tx: Database,
  { raceId, riderId }: StartEntryRow,
  abandonedAtStage: number | null,
): Promise<void> {
  const results = await loadRaceResults(tx, raceId, riderId);
  const laterPlacing = results.find(
    ({ position, stageNumber }) => position !== null && stageNumber >= (abandonedAtStage ?? Infinity),
  );
  if (laterPlacing) {
    throw new RequestError(
      'abandon_contradicts_result',
      `abandonedAtStage is ${abandonedAtStage}, but the result of stage ${laterPlacing.stageNumber} places rider ${riderId}`,
    );
  }
  await updateMarks(tx, raceId, eq(startEntries.riderId, riderId), {
    manualAbandonStage: abandonedAtStage,
    resultAbandonStage: null,
  });
}

export async function clearManualMarks(tx: Database, raceId: string, riderIds: string[]): Promise<void> {
  await updateMarks(tx, raceId, equalsAny(startEntries.riderId, riderIds), { manualAbandonStage: null });
}

/** Makes the withdrawn riders ineligible from the first stage. Call it again when another stage becomes the first. */
export async function markWithdrawnRiders(tx: Database, raceId: string): Promise<void> {
  const [firstStage] = await tx
    .select({ number: min(stages.number) })
    .from(stages)
    .where(eq(stages.raceId, raceId));
  await updateMarks(tx, raceId, eq(startEntries.isWithdrawn, true), {
    manualAbandonStage: firstStage?.number ?? 0,
  });
}

/** Returns the abandon stage that the race's stored results imply, by rider id. */
export async function loadResultAbandons(tx: Database, raceId: string): Promise<Map<string, number>> {
  return deriveAbandonStages(await loadRaceResults(tx, raceId));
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
    await updateMarks(tx, raceId, eq(startEntries.riderId, riderId), {
      resultAbandonStage: abandons.get(riderId) ?? null,
    });
  }
}
