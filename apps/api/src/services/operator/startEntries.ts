import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { type RaceRow, startEntries, type StartEntryRow } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import type { StartEntryChanges, StartEntryInput } from '../../schemas/operatorRiders.ts';
import { loadRaceResults, markWithdrawnRiders, setAbandonStage } from './abandons.ts';
import { hasRacePicks, requireUpcomingRace } from './guards.ts';
import { listJerseyWinners } from './jerseyWinners.ts';
import { acquireRaceLock, acquireRiderLock } from './locks.ts';
import { getRider, requireCategory } from './riders.ts';
import { getTeam, requireDistinctTeam } from './teams.ts';

function matchEntries(raceId: string, riderIds: string[]): SQL | undefined {
  return and(eq(startEntries.raceId, raceId), equalsAny(startEntries.riderId, riderIds));
}

export function listStartEntries(db: Database, raceId: string): Promise<StartEntryRow[]> {
  return db.select().from(startEntries).where(eq(startEntries.raceId, raceId));
}

async function getStartEntry(tx: Database, raceId: string, riderId: string): Promise<StartEntryRow> {
  const rows = await tx
    .select()
    .from(startEntries)
    .where(matchEntries(raceId, [riderId]));
  return requireRow(rows, `Start entry of rider ${riderId} in race ${raceId}`);
}

/** Checks what must hold after any edit. A team cannot leave a race that has picks, since one may name it. */
async function checkStartList(tx: Database, race: RaceRow, previousEntries: StartEntryRow[]): Promise<void> {
  const entries = await listStartEntries(tx, race.id);
  const bibs = entries.filter(({ isWithdrawn }) => !isWithdrawn).map(({ bib }) => bib);
  const repeatedBib = bibs.find((bib, index) => bibs.indexOf(bib) !== index);
  if (repeatedBib) throw new RequestError('bib_taken', `Race ${race.id} already has a bib ${repeatedBib}`);

  const teamIds = new Set(entries.map(({ teamId }) => teamId));
  const previousTeamIds = new Set(previousEntries.map(({ teamId }) => teamId));
  for (const teamId of teamIds) {
    if (!previousTeamIds.has(teamId)) await requireDistinctTeam(tx, await getTeam(tx, teamId));
  }
  const removedTeamId = [...previousTeamIds].find((teamId) => !teamIds.has(teamId));
  if (removedTeamId && (await hasRacePicks(tx, race.id))) {
    throw new RequestError(
      'has_picks',
      `Team ${removedTeamId} cannot leave race ${race.id}, which has picks`,
    );
  }
}

/** Runs `applyEdit` in a transaction with the locks that a start list needs, then checks the list. */
export async function editStartList(
  db: Database,
  raceId: string,
  applyEdit: (tx: Database, race: RaceRow) => Promise<void>,
): Promise<void> {
  await db.transaction(async (tx) => {
    const race = await acquireRaceLock(tx, raceId);
    await acquireRiderLock(tx);
    const previousEntries = await listStartEntries(tx, raceId);
    await applyEdit(tx, race);
    await checkStartList(tx, race, previousEntries);
  });
}

/** Enters riders or updates their entries. A withdrawn rider starts again without an abandon mark. */
export async function storeEntries(tx: Database, raceId: string, entries: StartEntryInput[]): Promise<void> {
  if (entries.length === 0) return;
  const riderIds = entries.map(({ riderId }) => riderId);
  await tx
    .delete(startEntries)
    .where(and(matchEntries(raceId, riderIds), eq(startEntries.isWithdrawn, true)));
  await tx
    .insert(startEntries)
    .values(entries.map(({ riderId, teamId, bib }) => ({ raceId, riderId, teamId, bib })))
    .onConflictDoUpdate({
      target: [startEntries.raceId, startEntries.riderId],
      set: { teamId: sql`excluded.team_id`, bib: sql`excluded.bib` },
    });
}

async function requireNoRiderResults(tx: Database, raceId: string, riderIds: string[]): Promise<void> {
  const results = [...(await loadRaceResults(tx, raceId)), ...(await listJerseyWinners(tx, raceId))];
  const result = results.find(({ riderId }) => riderIds.includes(riderId));
  if (result) throw new RequestError('has_results', `Rider ${result.riderId} has a result in race ${raceId}`);
}

/** Once the race has picks, the riders stay as non-starters, so that a pick of one is flagged to its player. */
export async function removeEntries(tx: Database, raceId: string, riderIds: string[]): Promise<void> {
  await requireNoRiderResults(tx, raceId, riderIds);
  if (!(await hasRacePicks(tx, raceId))) {
    await tx.delete(startEntries).where(matchEntries(raceId, riderIds));
    return;
  }
  await tx.update(startEntries).set({ isWithdrawn: true }).where(matchEntries(raceId, riderIds));
  await markWithdrawnRiders(tx, raceId);
}

async function enterRider(tx: Database, race: RaceRow, input: StartEntryInput): Promise<void> {
  requireCategory(await getRider(tx, input.riderId), race.category);
  requireCategory(await getTeam(tx, input.teamId), race.category);
  const [entry] = await tx
    .select()
    .from(startEntries)
    .where(matchEntries(race.id, [input.riderId]));
  if (entry && !entry.isWithdrawn) {
    throw new RequestError(
      'rider_already_entered',
      `Rider ${input.riderId} has bib ${entry.bib} in race ${race.id}`,
    );
  }
  await storeEntries(tx, race.id, [input]);
}

export function addStartEntry({ db }: Context, raceId: string, input: StartEntryInput): Promise<void> {
  return editStartList(db, raceId, (tx, race) => enterRider(tx, race, input));
}

export function updateStartEntry(
  { db }: Context,
  raceId: string,
  riderId: string,
  changes: StartEntryChanges,
): Promise<void> {
  return editStartList(db, raceId, async (tx, race) => {
    const entry = await getStartEntry(tx, raceId, riderId);
    const { bib, teamId, abandonedAtStage } = { ...entry, ...changes };
    if (teamId !== entry.teamId) {
      requireCategory(await getTeam(tx, teamId), race.category);
      await requireNoRiderResults(tx, raceId, [riderId]);
    }
    if (changes.abandonedAtStage !== undefined) await setAbandonStage(tx, entry, abandonedAtStage);
    // Changing a withdrawn rider's mark puts the rider back in the race.
    const isWithdrawn = entry.isWithdrawn && abandonedAtStage === entry.abandonedAtStage;
    await tx
      .update(startEntries)
      .set({ bib, teamId, isWithdrawn })
      .where(matchEntries(raceId, [riderId]));
  });
}

export function removeStartEntry({ db }: Context, raceId: string, riderId: string): Promise<void> {
  return editStartList(db, raceId, async (tx) => {
    const entry = await getStartEntry(tx, raceId, riderId);
    await removeEntries(tx, raceId, [entry.riderId]);
  });
}

/** Gives a rider's bib and team to `substituteId`. Picks do not pass to the substitute. */
export function replaceRider(
  { db, now }: Context,
  raceId: string,
  riderId: string,
  substituteId: string,
): Promise<void> {
  return editStartList(db, raceId, async (tx, race) => {
    const { bib, teamId } = await getStartEntry(tx, raceId, riderId);
    await requireUpcomingRace(tx, now, raceId, `replace rider ${riderId}`);
    await enterRider(tx, race, { riderId: substituteId, teamId, bib });
    await removeEntries(tx, raceId, [riderId]);
  });
}
