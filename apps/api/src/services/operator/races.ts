import { eq, notInArray } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { type RaceRow, races, startEntries } from '../../db/schema/races.ts';
import { jerseyWinners } from '../../db/schema/results.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import { type Jersey, JERSEYS } from '../../rules/enums.ts';
import type { RaceInput } from '../../schemas/operator.ts';
import { requestRebuild } from '../rankings/rebuilds.ts';
import { requestScoring } from '../scoring/scoringRequests.ts';
import { hasRacePicks, hasRow, requireNoResults, requireUpcomingRace } from './guards.ts';
import { acquireRaceLock } from './locks.ts';

const DEFAULT_JERSEY_COLORS = { gc: 'yellow', points: 'green', kom: 'red_dots', youth: 'white' } as const;

function sortJerseys(jerseys: Jersey[]): Jersey[] {
  return JERSEYS.filter((jersey) => jerseys.includes(jersey));
}

/** Call it when the stages or the jerseys change: they decide whether the race is finished. */
export async function refreshRaceStatus(tx: Database, now: Date, race: RaceRow): Promise<void> {
  if (race.resultVersion > 0) await requestScoring(tx, now, race.id);
}

export function createRace({ db }: Context, input: RaceInput): Promise<{ id: string }> {
  const jerseys = sortJerseys(input.jerseys);
  const jerseyColors = { ...DEFAULT_JERSEY_COLORS, ...input.jerseyColors };
  return db.transaction(async (tx) => {
    const rows = await tx
      .insert(races)
      .values({ ...input, jerseys, jerseyColors })
      .returning({ id: races.id });
    const race = requireRow(rows, 'Race');
    await requestRebuild(tx, [{ id: race.id, year: input.year }]);
    return race;
  });
}

/** After the start, a jersey without a winner can still be removed, or the race could never finish. */
async function checkJerseyChange(tx: Database, now: Date, race: RaceRow, jerseys: Jersey[]): Promise<void> {
  const addedJersey = jerseys.find((jersey) => !race.jerseys.includes(jersey));
  if (addedJersey) await requireUpcomingRace(tx, now, race.id, `add the jersey ${addedJersey}`);
  if (
    await hasRow(
      tx,
      jerseyWinners,
      eq(jerseyWinners.raceId, race.id),
      notInArray(jerseyWinners.jersey, jerseys),
    )
  ) {
    throw new RequestError('has_results', `Race ${race.id} has a winner for a jersey that jerseys omits`);
  }
}

export async function updateRace(
  { db, now }: Context,
  raceId: string,
  changes: Partial<RaceInput>,
): Promise<void> {
  await db.transaction(async (tx) => {
    const race = await acquireRaceLock(tx, raceId);
    const { name, category, year } = { ...race, ...changes };
    const jerseys = sortJerseys(changes.jerseys ?? race.jerseys);
    const jerseyColors = { ...race.jerseyColors, ...changes.jerseyColors };

    if (category !== race.category && (await hasRow(tx, startEntries, eq(startEntries.raceId, raceId)))) {
      throw new RequestError(
        'has_start_entries',
        `Race ${raceId} has a start list of category ${race.category}`,
      );
    }
    if (year !== race.year) {
      await requireNoResults(tx, 'raceId', raceId);
      await requestRebuild(tx, [{ id: raceId, year }]);
    }
    if (jerseys.join() !== race.jerseys.join()) {
      await checkJerseyChange(tx, now, race, jerseys);
      await refreshRaceStatus(tx, now, race);
    }
    await tx.update(races).set({ name, category, year, jerseys, jerseyColors }).where(eq(races.id, raceId));
  });
}

/** Deletes a race with its stages and its start list. Its riders and teams stay. */
export async function deleteRace({ db }: Context, raceId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await acquireRaceLock(tx, raceId);
    await requireNoResults(tx, 'raceId', raceId);
    if (await hasRacePicks(tx, raceId))
      throw new RequestError('has_picks', `Players have picks in race ${raceId}`);
    await tx.delete(races).where(eq(races.id, raceId));
  });
}
