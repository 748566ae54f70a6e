import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { type RaceRow, races } from '../../db/schema/races.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import { createLruCache } from '../lruCache.ts';
import type { Period } from '../rankings/scope.ts';
import { loadRaceOutcome, type RaceOutcome } from '../scoring/raceOutcome.ts';

const MAX_CACHED_OUTCOMES = 50;
const outcomeCache = createLruCache<RaceOutcome>(MAX_CACHED_OUTCOMES);

/** Identifies one state of a race's results: whatever changes its outcome changes one of these fields. */
export interface RaceVersion {
  id: string;
  year: number;
  resultVersion: number;
  scoredVersion: number;
}

export function matchPeriod({ season, raceId }: Period): SQL {
  return raceId === null ? eq(races.year, season) : eq(races.id, raceId);
}

/** Lists the races that have had a scoring run. */
export function listScoredRaces(db: Database, condition?: SQL): Promise<RaceVersion[]> {
  const { id, year, resultVersion } = races;
  return db
    .select({ id, year, resultVersion, scoredVersion: raceScorings.scoredVersion })
    .from(races)
    .innerJoin(raceScorings, eq(raceScorings.raceId, id))
    .where(condition)
    .orderBy(id);
}

function getLastDeadlineTime({ stages }: RaceOutcome): number {
  return stages.at(-1)?.deadline.getTime() ?? 0;
}

/** Returns shared outcomes, which callers must not modify, ending with the race of the latest scored stage. */
export async function loadOutcomes(tx: Database, scoredRaces: RaceVersion[]): Promise<RaceOutcome[]> {
  const outcomes = [];
  for (const race of scoredRaces) {
    outcomes.push(await outcomeCache.getOrLoad(JSON.stringify(race), () => loadRaceOutcome(tx, race)));
  }
  return outcomes.sort((a, b) => getLastDeadlineTime(a) - getLastDeadlineTime(b));
}

/** As `loadOutcomes`, for the scored races of `period`. `tx` must be a snapshot. */
export async function loadPeriodOutcomes(tx: Database, period: Period): Promise<RaceOutcome[]> {
  return loadOutcomes(tx, await listScoredRaces(tx, matchPeriod(period)));
}

/** As `loadOutcomes`, for one race, scored or not. `tx` must be a snapshot. */
export async function loadSharedOutcome(tx: Database, race: RaceRow): Promise<RaceOutcome> {
  const [outcome] = await loadPeriodOutcomes(tx, { season: race.year, raceId: race.id });
  return outcome ?? loadRaceOutcome(tx, race);
}
