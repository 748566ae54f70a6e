import { count, eq, exists, max, min, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { type RaceRow, races, stages, startEntries } from '../db/schema/races.ts';
import { raceScorings } from '../db/schema/scores.ts';
import { requireRow } from '../errors/requestError.ts';
import { getRaceStatus } from '../rules/schedule.ts';
import type { Race } from '../schemas/races.ts';

/** Excludes a stage cancelled before its deadline, which neither starts the race nor closes jersey picks. */
export const hasBindingDeadline = sql`(${stages.cancelledAt} is null or ${stages.cancelledAt} >= ${stages.deadline})`;

/** True while the stored rankings lag behind the results. Needs `races` left-joined to `raceScorings`. */
export const isScoringPending = sql<boolean>`${races.resultVersion} <> coalesce(${raceScorings.scoredVersion}, 0)`;

export async function findRaceRow(db: Database, raceId: string): Promise<RaceRow | undefined> {
  const [race] = await db.select().from(races).where(eq(races.id, raceId));
  return race;
}

export async function getRaceRow(db: Database, raceId: string): Promise<RaceRow> {
  return requireRow(await db.select().from(races).where(eq(races.id, raceId)), `Race ${raceId}`);
}

/** Lists the races that match `condition`, in calendar order. */
export async function listRaces(db: Database, now: Date, condition?: SQL): Promise<Race[]> {
  const firstDeadline: SQL<Date | null> =
    sql`min(${stages.deadline}) filter (where ${hasBindingDeadline})`.mapWith(stages.deadline);
  const rows = await db
    .select({
      id: races.id,
      name: races.name,
      category: races.category,
      year: races.year,
      jerseys: races.jerseys,
      jerseyColors: races.jerseyColors,
      isScoring: isScoringPending,
      finishedAt: raceScorings.finishedAt,
      firstDeadline,
      startDate: min(stages.date),
      endDate: max(stages.date),
      stageCount: count(stages.id),
      scoredStageCount: sql`count(*) filter (where ${stages.status} = 'scored')`.mapWith(Number),
      hasStartList: exists(db.select().from(startEntries).where(eq(startEntries.raceId, races.id))).mapWith(
        Boolean,
      ),
    })
    .from(races)
    .leftJoin(raceScorings, eq(raceScorings.raceId, races.id))
    .leftJoin(stages, eq(stages.raceId, races.id))
    .where(condition)
    .groupBy(races.id, raceScorings.raceId)
    .orderBy(min(stages.date), races.name, races.id);
  return rows.map((race) => ({ ...race, status: getRaceStatus(race, now) }));
}

export async function getRace(db: Database, now: Date, raceId: string): Promise<Race> {
  return requireRow(await listRaces(db, now, eq(races.id, raceId)), `Race ${raceId}`);
}
