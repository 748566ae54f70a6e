import { and, eq, sql } from 'drizzle-orm';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { races, stages, startEntries, teams } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { STAGE_TYPES } from '../../rules/enums.ts';
import { sumValues } from '../../rules/pickStatistics.ts';
import { summarizeResults } from '../../rules/riderResults.ts';
import type { Page, SearchQuery } from '../../schemas/paging.ts';
import type { Rider, RiderStatistics } from '../../schemas/statistics.ts';
import { getRider, listRiders } from '../operator/riders.ts';
import { getRaceRow } from '../races.ts';
import { listRiderPickCounts, storeDuePickCounts } from './pickCounts.ts';
import { listRiderResults } from './riderResults.ts';

/** Enough for the whole of a Grand Tour. */
const LISTED_RESULT_COUNT = 25;

function presentPublicRider({ id, name, category, nationality, team }: Rider): Rider {
  return { id, name, category, nationality, team };
}

export async function searchRiders(context: Context, query: SearchQuery): Promise<Page<Rider>> {
  const { riders, nextCursor } = await listRiders(context, query);
  return { entries: riders.map(presentPublicRider), nextCursor };
}

function listEnteredRaces(db: Database, riderId: string): Promise<RiderStatistics['races']> {
  return db
    .select({
      id: races.id,
      name: races.name,
      year: races.year,
      bib: startEntries.bib,
      abandonedAtStage: startEntries.abandonedAtStage,
      team: { id: teams.id, name: teams.name, code: teams.code, color: teams.color },
    })
    .from(startEntries)
    .innerJoin(races, eq(races.id, startEntries.raceId))
    .innerJoin(teams, eq(teams.id, startEntries.teamId))
    .leftJoin(stages, eq(stages.raceId, races.id))
    .where(eq(startEntries.riderId, riderId))
    .groupBy(startEntries.raceId, startEntries.riderId, races.id, teams.id)
    .orderBy(sql`min(${stages.date}) desc`, races.id);
}

/** Covers one race or, without `raceId`, every race that the rider entered. */
export async function getRiderStatistics(
  context: Context,
  riderId: string,
  raceId?: string,
): Promise<RiderStatistics> {
  await storeDuePickCounts(context);
  return readSnapshot(context.db, async (tx) => {
    const rider = await getRider(tx, riderId);
    const enteredRaces = await listEnteredRaces(tx, riderId);
    const coveredRaces = raceId === undefined ? enteredRaces : [await getRaceRow(tx, raceId)];
    const isCovered = equalsAny(
      stages.raceId,
      coveredRaces.map(({ id }) => id),
    );
    const results = await listRiderResults(tx, and(eq(startEntries.riderId, riderId), isCovered));
    const stageTypes = STAGE_TYPES.map((type) => ({
      type,
      ...summarizeResults(results.filter(({ stage }) => stage.type === type)),
    }));
    return {
      ...summarizeResults(results),
      rider: presentPublicRider(rider),
      pickCount: sumValues(await listRiderPickCounts(tx, riderId, isCovered)),
      races: enteredRaces,
      stageTypes: stageTypes.filter(({ stageCount }) => stageCount > 0),
      results: results
        .slice(0, LISTED_RESULT_COUNT)
        .map(({ stage, position, status }) => ({ stage, position, status })),
    };
  });
}
