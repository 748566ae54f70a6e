import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { enqueueJob } from '../../db/jobQueue.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { stageRecaps } from '../../db/schema/chat.ts';
import { stages } from '../../db/schema/races.ts';
import { selectionScores } from '../../db/schema/scores.ts';
import type { Context } from '../../dependencies.ts';
import type { Selection } from '../../schemas/startLists.ts';
import { findRaceRow } from '../races.ts';
import { loadRaceOutcome, type RaceOutcome } from '../scoring/raceOutcome.ts';
import { loadSelections } from '../startLists.ts';
import { writeRecapsJob } from './recapWriter.ts';

/** A recap names the leader, so it depends on the earlier stages too, and the last one on the jerseys. */
function hashResults(outcome: RaceOutcome, stageIndex: number, winnerNames: string[]): string {
  const inputs = [
    winnerNames,
    outcome.stages.slice(0, stageIndex + 1).map((stage) => Object.entries(stage.pointsBySelection).sort()),
    outcome.stages[stageIndex]?.isProvisional,
    stageIndex === outcome.stages.length - 1 ? outcome.jerseyWinners : [],
  ];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

async function listWinnerNames(
  tx: Database,
  stageId: string,
  selections: Map<string, Selection>,
): Promise<string[]> {
  const rows = await tx
    .select({ selectionId: selectionScores.selectionId, stageType: stages.type })
    .from(selectionScores)
    .innerJoin(stages, eq(stages.id, selectionScores.stageId))
    .where(and(eq(selectionScores.stageId, stageId), eq(selectionScores.position, 1)));
  const names = rows.flatMap(({ selectionId, stageType }) => {
    const selection = selections.get(selectionId);
    if (stageType === 'team_time_trial') return selection?.kind === 'team' ? selection.name : [];
    return selection?.kind === 'rider' ? selection.shortName : [];
  });
  return names.sort();
}

/** Brings `stage_recaps` in line with `outcome`. Returns the ids of the new, corrected and cancelled stages. */
async function updateStageRecaps(tx: Database, outcome: RaceOutcome): Promise<string[]> {
  const storedRecaps = await tx
    .select({ stageId: stageRecaps.stageId, resultsHash: stageRecaps.resultsHash })
    .from(stageRecaps)
    .innerJoin(stages, eq(stages.id, stageRecaps.stageId))
    .where(eq(stages.raceId, outcome.raceId));
  const cancelledIds = storedRecaps
    .map(({ stageId }) => stageId)
    .filter((stageId) => !outcome.stages.some(({ id }) => id === stageId));
  await tx.delete(stageRecaps).where(equalsAny(stageRecaps.stageId, cancelledIds));

  const selections = await loadSelections(tx, outcome.raceId);
  const changedIds = [];
  for (const [stageIndex, { id: stageId, isProvisional }] of outcome.stages.entries()) {
    const winnerNames = await listWinnerNames(tx, stageId, selections);
    const resultsHash = hashResults(outcome, stageIndex, winnerNames);
    if (storedRecaps.some((stored) => stored.stageId === stageId && stored.resultsHash === resultsHash))
      continue;
    const fields = { resultsHash, isProvisional, winnerNames };
    await tx
      .insert(stageRecaps)
      .values({ stageId, ...fields })
      .onConflictDoUpdate({ target: stageRecaps.stageId, set: fields });
    changedIds.push(stageId);
  }
  return [...cancelledIds, ...changedIds];
}

/** Starts one pass over all leagues for the stages of a race whose results changed since the previous pass. */
export function planRecaps({ db }: Context, raceId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await acquireTransactionLock(tx, `recap-plan:${raceId}`);
    const race = await findRaceRow(tx, raceId);
    if (!race) return;
    const stageIds = await updateStageRecaps(tx, await loadRaceOutcome(tx, race));
    if (stageIds.length > 0) await enqueueJob(tx, writeRecapsJob, { raceId, stageIds });
  });
}
