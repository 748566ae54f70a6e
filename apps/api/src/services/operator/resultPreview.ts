import { eq } from 'drizzle-orm';
import { type Database, readSnapshot } from '../../db/client.ts';
import { riders, startEntries, type StartEntryRow } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { createEntrant } from '../../import/matching.ts';
import { resolveResult } from '../../import/resultResolution.ts';
import { isResultComplete, listPlacingChanges } from '../../rules/results.ts';
import type { OperatorStageDetail, ResultInput, ResultPreview } from '../../schemas/operatorResults.ts';
import { loadSelections } from '../startLists.ts';
import { addRiderNames } from './audit.ts';
import { loadStageDetail } from './details.ts';

/** Ignores the mark that comes from the stage's own result, since a correction replaces that result. */
function isRacing({ manualAbandonStage, resultAbandonStage }: StartEntryRow, stageNumber: number): boolean {
  return (manualAbandonStage ?? Infinity) > stageNumber && (resultAbandonStage ?? Infinity) >= stageNumber;
}

async function loadParticipants(tx: Database, raceId: string) {
  const selections = await loadSelections(tx, raceId);
  const rows = await tx
    .select({ entry: startEntries, aliases: riders.aliases })
    .from(startEntries)
    .innerJoin(riders, eq(riders.id, startEntries.riderId))
    .where(eq(startEntries.raceId, raceId))
    .orderBy(startEntries.bib);
  const enteredRiders = rows.flatMap((row) => {
    const rider = selections.get(row.entry.riderId);
    return rider ? { ...row, rider } : [];
  });
  return { enteredRiders, teams: [...selections.values()].filter(({ kind }) => kind === 'team') };
}

/** Works out what publishing `input` would store. Publishing calls it too, so the two cannot differ. */
export async function buildResultPreview(
  tx: Database,
  { race, stage, result }: OperatorStageDetail,
  input: ResultInput,
): Promise<ResultPreview> {
  const { enteredRiders, teams } = await loadParticipants(tx, race.id);
  const racingRiders = enteredRiders
    .filter(({ entry }) => isRacing(entry, stage.number))
    .map(({ rider }) => rider);
  const resolved = resolveResult(input, {
    entrants: enteredRiders.map(({ rider, aliases, entry }) =>
      createEntrant(rider, aliases, entry.isWithdrawn),
    ),
    teams,
    stageNumber: stage.number,
    racingRiders,
    publishedRows: result?.rows ?? [],
  });

  const placedRiderIds = new Set(
    resolved.rows.filter(({ position }) => position !== null).map(({ riderId }) => riderId),
  );
  const racingRiderIds = racingRiders.map(({ id }) => id);
  return {
    race,
    stage,
    ...resolved,
    isComplete: isResultComplete(resolved.rows, racingRiderIds),
    reinstatedRiders: enteredRiders
      .filter(({ entry }) => entry.manualAbandonStage === stage.number && placedRiderIds.has(entry.riderId))
      .map(({ rider }) => rider),
    changes: result && (await addRiderNames(tx, listPlacingChanges(result.rows, resolved.rows))),
  };
}

export function previewResult(
  { db, now }: Context,
  stageId: string,
  input: ResultInput,
): Promise<ResultPreview> {
  return readSnapshot(db, async (tx) =>
    buildResultPreview(tx, await loadStageDetail(tx, now, stageId), input),
  );
}
