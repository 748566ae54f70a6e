import { and, eq, lte, sql } from 'drizzle-orm';
import { type Database, readSnapshot } from '../db/client.ts';
import { jokers, picks } from '../db/schema/picks.ts';
import { stages } from '../db/schema/races.ts';
import { stagePublications } from '../db/schema/results.ts';
import { selectionScores } from '../db/schema/scores.ts';
import type { Context } from '../dependencies.ts';
import { requireRow } from '../errors/requestError.ts';
import { MAX_STAGE_POINTS } from '../rules/constants.ts';
import { calculateStagePoints } from '../rules/points.ts';
import { getStageStatus } from '../rules/schedule.ts';
import type { Stage, StageResult } from '../schemas/races.ts';
import type { Selection } from '../schemas/startLists.ts';
import { getStageRow } from './deadlines.ts';
import { loadSelections } from './startLists.ts';

const LAST_LISTED_POSITION = 20;

export const pickSelectionId = sql<string>`coalesce(${picks.riderId}, ${picks.teamId})`;

function selectPlayerStages(db: Database, playerKey: number, raceId: string) {
  const { id, number, date, type, distanceKm, startTown, finishTown, deadline, status } = stages;
  const { stageId, riderId, teamId, editedAt, updatedAt } = picks;
  return db
    .select({
      stage: {
        id,
        raceId: stages.raceId,
        number,
        date,
        type,
        distanceKm,
        startTown,
        finishTown,
        deadline,
        status,
      },
      pick: { stageId, riderId, teamId, editedAt, updatedAt },
      selectionId: pickSelectionId,
      publication: stagePublications,
      score: selectionScores,
      jokerStageId: jokers.stageId,
    })
    .from(stages)
    .leftJoin(stagePublications, eq(stagePublications.stageId, stages.id))
    .leftJoin(picks, and(eq(picks.stageId, stages.id), eq(picks.playerKey, playerKey)))
    .leftJoin(
      selectionScores,
      and(eq(selectionScores.stageId, stages.id), eq(selectionScores.selectionId, pickSelectionId)),
    )
    .leftJoin(jokers, and(eq(jokers.raceId, stages.raceId), eq(jokers.playerKey, playerKey)))
    .where(eq(stages.raceId, raceId))
    .orderBy(stages.number);
}

/** Lists a race's stages with one player's picks, open ones included: show a rival only the locked stages. */
export async function listPlayerStages(
  db: Database,
  now: Date,
  playerKey: number,
  raceId: string,
  selections: Map<string, Selection>,
): Promise<Stage[]> {
  const rows = await selectPlayerStages(db, playerKey, raceId);
  return rows.map(({ stage, pick, selectionId, publication, score, jokerStageId }) => {
    const jokerUsed = jokerStageId === stage.id;
    const basePoints = stage.status === 'scored' ? (score?.points ?? MAX_STAGE_POINTS) : null;
    const points = basePoints === null ? null : calculateStagePoints(basePoints, jokerUsed);
    const selection = selections.get(selectionId);
    const outcome = {
      jokerUsed,
      points,
      basePoints,
      position: score?.position ?? null,
      resultStatus: score?.status ?? null,
    };
    return {
      ...stage,
      status: getStageStatus(stage, now),
      isProvisional: publication?.isProvisional ?? false,
      correctedAt: publication?.correctedAt ?? null,
      pick: pick && selection ? { ...pick, selection, ...outcome } : null,
      jokerUsed,
      playerPoints: points,
    };
  });
}

export function getPlayerStage({ db, now }: Context, playerKey: number, stageId: string): Promise<Stage> {
  return readSnapshot(db, async (tx) => {
    const { raceId } = await getStageRow(tx, stageId);
    const raceStages = await listPlayerStages(tx, now, playerKey, raceId, await loadSelections(tx, raceId));
    return requireRow(
      raceStages.filter(({ id }) => id === stageId),
      `Stage ${stageId}`,
    );
  });
}

/** Returns the top of the result that the rankings count. It is empty unless the stage is scored. */
export async function getStageResult({ db }: Context, stageId: string): Promise<StageResult> {
  const stage = await getStageRow(db, stageId);
  if (stage.status !== 'scored') return { finishers: [] };
  const selections = await loadSelections(db, stage.raceId);
  const scores = await db
    .select()
    .from(selectionScores)
    .where(and(eq(selectionScores.stageId, stageId), lte(selectionScores.position, LAST_LISTED_POSITION)));
  const finishers = scores.flatMap(({ selectionId, position }) => {
    const rider = selections.get(selectionId);
    return rider?.kind === 'rider' && position !== null ? { position, rider } : [];
  });
  return {
    finishers: finishers.sort((a, b) => a.position - b.position || (a.rider.bib ?? 0) - (b.rider.bib ?? 0)),
  };
}
