import { eq } from 'drizzle-orm';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { stages } from '../../db/schema/races.ts';
import { selectionScores } from '../../db/schema/scores.ts';
import { stageAggregates } from '../../db/schema/statistics.ts';
import type { Context } from '../../dependencies.ts';
import { MAX_STAGE_POINTS } from '../../rules/constants.ts';
import {
  calculateAverage,
  calculatePercentile,
  calculatePickTotals,
  calculateRatio,
  createPickGroups,
  mergePickCounts,
  sumValues,
} from '../../rules/pickStatistics.ts';
import type { Selection } from '../../schemas/startLists.ts';
import type {
  PickAverages,
  RaceStatistics,
  SelectionCount,
  StageStatistics,
} from '../../schemas/statistics.ts';
import { getStageRow } from '../deadlines.ts';
import { presentDistribution } from '../leagues/pickCounts.ts';
import { getRaceRow } from '../races.ts';
import { getOverallStanding } from '../rankings/overallRanking.ts';
import { listPlayerStages } from '../stages.ts';
import { loadSelections } from '../startLists.ts';
import { listPickCounts, storeDuePickCounts } from './pickCounts.ts';

const MOST_PICKED_RIDER_COUNT = 10;

type ComparedStage = RaceStatistics['stages'][number];

function presentAverages(stageTotals: ReturnType<typeof calculatePickTotals>[]): PickAverages {
  const pickCount = sumValues(stageTotals.map((totals) => totals.pickCount));
  const totalPoints = sumValues(stageTotals.map((totals) => totals.totalPoints));
  const exactWinnerCount = sumValues(stageTotals.map((totals) => totals.exactWinnerCount));
  return {
    pickCount,
    averagePoints: calculateRatio(totalPoints, pickCount),
    exactWinnerShare: calculateRatio(exactWinnerCount, pickCount),
  };
}

async function loadPointsBySelection(db: Database, stageId: string): Promise<Record<string, number>> {
  const rows = await db.select().from(selectionScores).where(eq(selectionScores.stageId, stageId));
  return Object.fromEntries(rows.map(({ selectionId, points }) => [selectionId, points]));
}

export async function getStageStatistics(
  context: Context,
  playerKey: number,
  stageId: string,
): Promise<StageStatistics> {
  await storeDuePickCounts(context);
  return readSnapshot(context.db, async (tx) => {
    const { raceId, status } = await getStageRow(tx, stageId);
    const selections = await loadSelections(tx, raceId);
    const [counts = {}] = await listPickCounts(tx, eq(stages.id, stageId));
    const distribution = presentDistribution(new Map(Object.entries(counts)), selections);
    if (status !== 'scored') {
      const pickCount = sumValues(Object.values(counts));
      return { distribution, pickCount, averagePoints: null, exactWinnerShare: null, percentile: null };
    }

    const groups = createPickGroups(counts, await loadPointsBySelection(tx, stageId));
    const ownStages = await listPlayerStages(tx, context.now, playerKey, raceId, selections);
    const ownBasePoints = ownStages.find(({ id }) => id === stageId)?.pick?.basePoints ?? null;
    return {
      distribution,
      ...presentAverages([calculatePickTotals(groups)]),
      percentile: ownBasePoints === null ? null : calculatePercentile(groups, ownBasePoints),
    };
  });
}

function getBasePoints({ pick }: ComparedStage): number {
  return pick?.basePoints ?? MAX_STAGE_POINTS;
}

function comparePicks(a: ComparedStage, b: ComparedStage): number {
  return getBasePoints(a) - getBasePoints(b) || (b.averagePoints ?? 0) - (a.averagePoints ?? 0);
}

async function listMostPickedRiders(
  db: Database,
  raceId: string,
  selections: Map<string, Selection>,
): Promise<SelectionCount[]> {
  const counts = mergePickCounts(await listPickCounts(db, eq(stages.raceId, raceId)));
  return presentDistribution(new Map(Object.entries(counts)), selections)
    .filter(({ selection }) => selection.kind === 'rider')
    .slice(0, MOST_PICKED_RIDER_COUNT);
}

export async function getRaceStatistics(
  context: Context,
  playerKey: number,
  raceId: string,
): Promise<RaceStatistics> {
  await storeDuePickCounts(context);
  return readSnapshot(context.db, async (tx) => {
    const { year } = await getRaceRow(tx, raceId);
    const selections = await loadSelections(tx, raceId);
    const ownStages = await listPlayerStages(tx, context.now, playerKey, raceId, selections);
    const scoredStages = ownStages.filter(({ status }) => status === 'scored');
    const stageIds = scoredStages.map(({ id }) => id);
    const { stageId, pickCount, totalPoints, exactWinnerCount } = stageAggregates;
    const stageTotals = await tx
      .select({ stageId, pickCount, totalPoints, exactWinnerCount })
      .from(stageAggregates)
      .where(equalsAny(stageId, stageIds));
    const comparedStages = scoredStages.map((stage) => ({
      ...stage,
      ...presentAverages(stageTotals.filter((totals) => totals.stageId === stage.id)),
    }));
    const pickedStages = comparedStages.filter(({ pick }) => pick !== null);
    return {
      ...presentAverages(stageTotals),
      ...(await getOverallStanding(tx, playerKey, { season: year, raceId })),
      ownAveragePoints: calculateAverage(pickedStages.map(getBasePoints)),
      stages: comparedStages,
      bestStageId: pickedStages.toSorted(comparePicks)[0]?.id ?? null,
      mostPickedRiders: await listMostPickedRiders(tx, raceId, selections),
    };
  });
}
