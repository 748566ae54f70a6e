import { and, eq, gt, notExists } from 'drizzle-orm';
import { type Database, readSnapshot } from '../../db/client.ts';
import { type RaceRow, races, riders, startEntries } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { createNameKey } from '../../import/nameWords.ts';
import { createKnownRider } from '../../import/riderIdentity.ts';
import { type PlannedEntry, planStartList, type StartListState } from '../../import/startListPlan.ts';
import { requireValidRows } from '../../import/validation.ts';
import type { StartListOptions, StartListPreview, StartListRow } from '../../schemas/imports.ts';
import { getRaceRow } from '../races.ts';
import { loadSelections } from '../startLists.ts';
import { loadRaceResults } from './abandons.ts';
import { requireUpcomingRace } from './guards.ts';
import { insertRider, presentRider, selectRiders } from './riders.ts';
import { editStartList, listStartEntries, removeEntries, storeEntries } from './startEntries.ts';
import { insertTeam, listTeams } from './teams.ts';

async function loadStartListState(tx: Database, { id, category, year }: RaceRow): Promise<StartListState> {
  const entries = await listStartEntries(tx, id);
  const bibByRider = new Map(entries.map(({ riderId, bib }) => [riderId, bib]));
  const resultRiderIds = new Set((await loadRaceResults(tx, id)).map(({ riderId }) => riderId));
  const riderRows = await selectRiders(tx, eq(riders.category, category));
  const teams = await listTeams(tx, category);
  return {
    year,
    entries: entries.map((entry) => ({ ...entry, hasResult: resultRiderIds.has(entry.riderId) })),
    knownRiders: riderRows.map((row) =>
      createKnownRider(presentRider(row), row.rider.aliases, bibByRider.get(row.rider.id) ?? null),
    ),
    knownTeams: teams.map((team) => ({
      ...team,
      isInRace: entries.some(({ teamId }) => teamId === team.id),
    })),
  };
}

function presentRow(entry: PlannedEntry): StartListRow {
  const { lineNumber, text, action, bib, riderId, candidates, displayName } = entry;
  const { name, surname, nationality } = entry.rider;
  const { id, name: teamName, code, color } = entry.team;
  const pastedName = createNameKey(displayName.name) === createNameKey(name) ? null : displayName.name;
  const team = { name: teamName, code, color, isNew: id === null };
  return { lineNumber, text, action, bib, riderId, name, surname, pastedName, nationality, team, candidates };
}

export function previewStartList(
  { db }: Context,
  raceId: string,
  csv: string,
  options: StartListOptions,
): Promise<StartListPreview> {
  return readSnapshot(db, async (tx) => {
    const state = await loadStartListState(tx, await getRaceRow(tx, raceId));
    const { rows, removedRiderIds, ...plan } = planStartList(csv, options, state);
    const selections = await loadSelections(tx, raceId);
    const removedRiders = removedRiderIds.flatMap((riderId) => selections.get(riderId) ?? []);
    return { ...plan, rows: rows.map(presentRow), removedRiders };
  });
}

/** The entry's team becomes the rider's current one, unless the rider has raced in a later season. */
async function updateCurrentTeam(tx: Database, year: number, riderId: string, teamId: string): Promise<void> {
  const laterEntries = tx
    .select({ raceId: races.id })
    .from(startEntries)
    .innerJoin(races, eq(races.id, startEntries.raceId))
    .where(and(eq(startEntries.riderId, riderId), gt(races.year, year)));
  await tx
    .update(riders)
    .set({ teamId })
    .where(and(eq(riders.id, riderId), notExists(laterEntries)));
}

async function storeRider(
  tx: Database,
  { category, year }: RaceRow,
  entry: PlannedEntry,
  teamId: string,
): Promise<string> {
  const { riderId, rider, action } = entry;
  if (riderId === null) return (await insertRider(tx, { ...rider, category, teamId })).id;
  await tx.update(riders).set(rider).where(eq(riders.id, riderId));
  if (action !== 'none') await updateCurrentTeam(tx, year, riderId, teamId);
  return riderId;
}

/** Makes the race's start list equal to `csv`. After the start, it can add riders but not remove any. */
export function importStartList(
  { db, now }: Context,
  raceId: string,
  csv: string,
  options: StartListOptions = {},
): Promise<void> {
  return editStartList(db, raceId, async (tx, race) => {
    const { rows, validationErrors, removedRiderIds } = planStartList(
      csv,
      options,
      await loadStartListState(tx, race),
    );
    requireValidRows(validationErrors);
    if (removedRiderIds.length > 0) {
      await requireUpcomingRace(
        tx,
        now,
        raceId,
        `remove the ${removedRiderIds.length} riders that csv omits`,
      );
      await removeEntries(tx, raceId, removedRiderIds);
    }

    const changedEntries = [];
    for (const entry of rows) {
      const { team, bib, action } = entry;
      team.id ??= (await insertTeam(tx, { ...team, category: race.category })).id;
      const riderId = await storeRider(tx, race, entry, team.id);
      if (action !== 'none') changedEntries.push({ riderId, teamId: team.id, bib });
    }
    await storeEntries(tx, raceId, changedEntries);
  });
}
