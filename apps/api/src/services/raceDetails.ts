import { type Database, readSnapshot } from '../db/client.ts';
import type { Context } from '../dependencies.ts';
import type { Race, RaceDetail } from '../schemas/races.ts';
import { listJerseyPicks } from './jerseyPicks.ts';
import { getRace } from './races.ts';
import { getOverallStanding } from './rankings/overallRanking.ts';
import { listPlayerStages } from './stages.ts';
import { loadSelections } from './startLists.ts';

export async function loadRaceDetail(
  tx: Database,
  now: Date,
  playerKey: number,
  race: Race,
): Promise<RaceDetail> {
  const selections = await loadSelections(tx, race.id);
  return {
    ...race,
    stages: await listPlayerStages(tx, now, playerKey, race.id, selections),
    jerseyPicks: await listJerseyPicks(tx, playerKey, race, selections),
    ...(await getOverallStanding(tx, playerKey, { season: race.year, raceId: race.id })),
  };
}

export function getRaceDetail({ db, now }: Context, playerKey: number, raceId: string): Promise<RaceDetail> {
  return readSnapshot(db, async (tx) => loadRaceDetail(tx, now, playerKey, await getRace(tx, now, raceId)));
}
