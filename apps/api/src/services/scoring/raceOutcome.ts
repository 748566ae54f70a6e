import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { type RaceRow, stages, startEntries } from '../../db/schema/races.ts';
import { jerseyWinners, stagePublications, stageResults } from '../../db/schema/results.ts';
import { raceScorings, selectionScores } from '../../db/schema/scores.ts';
import type { Jersey } from '../../rules/enums.ts';
import { calculateDefaultPoints } from '../../rules/points.ts';
import { scoreSelections } from '../../rules/results.ts';
import { groupBy } from '../groupBy.ts';
import type { RankingHeader } from '../rankings/rankingWriter.ts';

export interface ScoredStage {
  id: string;
  number: number;
  deadline: Date;
  firstPublishedAt: Date;
  isProvisional: boolean;
  /** By rider id and team id. An absent selection costs MAX_STAGE_POINTS. */
  pointsBySelection: Record<string, number>;
}

/** What a race's results are worth, as of its latest scoring run. It involves no player. */
export interface RaceOutcome {
  raceId: string;
  season: number;
  /** In racing order. */
  stages: ScoredStage[];
  finishedAt: Date | null;
  /** Empty until the race is finished. */
  jerseyWinners: { jersey: Jersey; riderId: string }[];
}

async function replaceSelectionScores(tx: Database, raceId: string, stageIds: string[]): Promise<void> {
  const results = await tx
    .select({ ...getTableColumns(stageResults), teamId: startEntries.teamId })
    .from(stageResults)
    .innerJoin(
      startEntries,
      and(eq(startEntries.raceId, raceId), eq(startEntries.riderId, stageResults.riderId)),
    )
    .where(equalsAny(stageResults.stageId, stageIds));
  const scores = [...groupBy(results, ({ stageId }) => stageId)].flatMap(([stageId, rows]) =>
    scoreSelections(rows).map((score) => ({ stageId, ...score })),
  );
  await tx.delete(selectionScores).where(equalsAny(selectionScores.stageId, stageIds));
  // Drizzle's `values` is slow to build one parameter for each cell of thousands of rows.
  await tx.insert(selectionScores).select(sql`
    select * from json_to_recordset(${JSON.stringify(scores)})
      as scores ("stageId" uuid, "selectionId" uuid, position int, status result_status, points int)`);
}

/** Turns the published results into points per selection, and updates the stage and race statuses. */
export async function storeRaceOutcome(tx: Database, race: RaceRow): Promise<void> {
  const raceStages = await tx
    .select({ id: stages.id, status: stages.status, publishedAt: stagePublications.firstPublishedAt })
    .from(stages)
    .leftJoin(stagePublications, eq(stagePublications.stageId, stages.id))
    .where(eq(stages.raceId, race.id));
  await replaceSelectionScores(
    tx,
    race.id,
    raceStages.map(({ id }) => id),
  );
  for (const { id, status, publishedAt } of raceStages) {
    if (publishedAt !== null && status !== 'scored')
      await tx.update(stages).set({ status: 'scored' }).where(eq(stages.id, id));
  }

  const winners = await tx
    .select({ jersey: jerseyWinners.jersey, riderId: jerseyWinners.riderId })
    .from(jerseyWinners)
    .where(eq(jerseyWinners.raceId, race.id));
  const awardedWinners = winners.filter(({ jersey }) => race.jerseys.includes(jersey));
  const isFinished =
    raceStages.length > 0 &&
    raceStages.every(({ status, publishedAt }) => status === 'cancelled' || publishedAt !== null) &&
    awardedWinners.length === race.jerseys.length;
  const [previousScoring] = await tx.select().from(raceScorings).where(eq(raceScorings.raceId, race.id));
  const scoring = {
    scoredVersion: race.resultVersion,
    finishedAt: isFinished ? (previousScoring?.finishedAt ?? race.resultChangedAt) : null,
    jerseyWinners: isFinished ? awardedWinners : [],
    failedAt: null,
    failureMessage: null,
  };
  await tx
    .insert(raceScorings)
    .values({ raceId: race.id, ...scoring })
    .onConflictDoUpdate({ target: raceScorings.raceId, set: scoring });
}

export async function loadRaceOutcome(
  tx: Database,
  race: Pick<RaceRow, 'id' | 'year'>,
): Promise<RaceOutcome> {
  const scoredStages = await tx
    .select({
      id: stages.id,
      number: stages.number,
      deadline: stages.deadline,
      firstPublishedAt: stagePublications.firstPublishedAt,
      isProvisional: stagePublications.isProvisional,
      pointsBySelection: sql<
        Record<string, number>
      >`json_object_agg(${selectionScores.selectionId}, ${selectionScores.points})`,
    })
    .from(stages)
    .innerJoin(stagePublications, eq(stagePublications.stageId, stages.id))
    .innerJoin(selectionScores, eq(selectionScores.stageId, stages.id))
    .where(eq(stages.raceId, race.id))
    .groupBy(stages.id, stagePublications.stageId)
    .orderBy(stages.number);
  const [scoring] = await tx.select().from(raceScorings).where(eq(raceScorings.raceId, race.id));
  return {
    raceId: race.id,
    season: race.year,
    stages: scoredStages,
    finishedAt: scoring?.finishedAt ?? null,
    jerseyWinners: scoring?.jerseyWinners ?? [],
  };
}

/** Returns `outcome` without its other stages and its jerseys. */
export function extractStageOutcome(outcome: RaceOutcome, stageId: string): RaceOutcome {
  const matchingStages = outcome.stages.filter(({ id }) => id === stageId);
  return { ...outcome, stages: matchingStages, finishedAt: null, jerseyWinners: [] };
}

export function createRaceRankingHeader(outcome: RaceOutcome, leagueId: string | null): RankingHeader {
  const lastStage = outcome.stages.at(-1);
  return {
    season: outcome.season,
    raceId: outcome.raceId,
    leagueId,
    defaultPoints: calculateDefaultPoints(outcome.stages.length, outcome.jerseyWinners.length),
    scoredStageCount: outcome.stages.length,
    lastStageNumber: lastStage?.number ?? null,
    lastStageDeadline: lastStage?.deadline ?? null,
  };
}
