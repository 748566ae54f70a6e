import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { races } from '../../db/schema/races.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import type { Period } from '../rankings/scope.ts';
import { loadRaceOutcome, type RaceOutcome } from '../scoring/raceOutcome.ts';

export function matchPeriod({ season, raceId }: Period): SQL {
  return raceId === null ? eq(races.year, season) : eq(races.id, raceId);
}

/** Lists the races that have had a scoring run. */
export function listScoredRaces(db: Database, condition?: SQL) {
  return db
    .select({ id: races.id, year: races.year })
    .from(races)
    .innerJoin(raceScorings, eq(raceScorings.raceId, races.id))
    .where(condition)
    .orderBy(races.id);
}

function getLastDeadlineTime({ stages }: RaceOutcome): number {
  return stages.at(-1)?.deadline.getTime() ?? 0;
}

/** Returns the outcomes of a period's scored races, ending with the race of the latest scored stage. */
export async function loadPeriodOutcomes(tx: Database, period: Period): Promise<RaceOutcome[]> {
  const outcomes = [];
  for (const race of await listScoredRaces(tx, matchPeriod(period)))
    outcomes.push(await loadRaceOutcome(tx, race));
  return outcomes.sort((a, b) => getLastDeadlineTime(a) - getLastDeadlineTime(b));
}
