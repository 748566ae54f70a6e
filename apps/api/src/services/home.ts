import { readSnapshot } from '../db/client.ts';
import type { Context } from '../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../rules/time.ts';
import type { Home } from '../schemas/home.ts';
import type { Race } from '../schemas/races.ts';
import { loadLeagueSummaries } from './leagues/leagueSummaries.ts';
import { loadRaceDetail } from './raceDetails.ts';
import { listRaces } from './races.ts';

const MAX_UPCOMING_RACE_COUNT = 3;
/** A race this close to its first deadline joins the live ones, or players would miss its first stage. */
const IMMINENT_RACE_WINDOW_MS = 2 * DAY_MS;
/** A finished race stays this long, or Home would never show its last result. */
const FINISHED_RACE_WINDOW_MS = 2 * DAY_MS;

function selectUnfinishedRaces(races: Race[], now: Date): Race[] {
  const liveRaces = races.filter(({ status }) => status === 'live');
  const upcomingRaces = races.filter(({ status }) => status === 'upcoming').slice(0, MAX_UPCOMING_RACE_COUNT);
  if (liveRaces.length === 0) return upcomingRaces;
  const windowEnd = addMilliseconds(now, IMMINENT_RACE_WINDOW_MS);
  return [
    ...liveRaces,
    ...upcomingRaces.filter(({ firstDeadline }) => firstDeadline !== null && firstDeadline <= windowEnd),
  ];
}

function selectHomeRaces(races: Race[], now: Date): Race[] {
  const windowStart = addMilliseconds(now, -FINISHED_RACE_WINDOW_MS);
  return [
    ...selectUnfinishedRaces(races, now),
    ...races.filter(({ finishedAt }) => finishedAt !== null && finishedAt > windowStart),
  ];
}

export function getHome({ db, config, now }: Context, playerKey: number): Promise<Home> {
  return readSnapshot(db, async (tx) => {
    const calendar = await listRaces(tx, now);
    const races = [];
    for (const race of selectHomeRaces(calendar, now)) {
      races.push(await loadRaceDetail(tx, now, playerKey, race));
    }
    return { races, leagues: await loadLeagueSummaries(tx, config, playerKey, calendar) };
  });
}
