import { type Context, createContext, type Dependencies } from '../../src/dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../src/rules/time.ts';
import { getLastPlayerKey } from '../../src/services/players.ts';
import { deleteAllRows } from '../databaseAdmin.ts';
import { runJobs } from '../jobs.ts';
import { createRandom } from '../random.ts';
import { listBadgeEvents } from './badges.ts';
import { createCalendar } from './calendar.ts';
import { listChatEvents } from './chat.ts';
import { listLeagueEvents } from './leagues.ts';
import { listPickEvents } from './picks.ts';
import { createOperator, createPlayers } from './players.ts';
import { listResultEvents } from './results.ts';
import type { DemoEvent, DemoSeason } from './season.ts';

const RANDOM_SEED = 1903;
const SEASON_AGE_MS = 40 * DAY_MS;
/** This empty schema exists only while a seed runs, so finding it at start means that one was interrupted. */
const MARKER_SCHEMA = 'seed_in_progress';

/** Each feature adds its demo data here. Events with the same time run in this order. */
const EVENT_SOURCES: ((season: DemoSeason) => DemoEvent[])[] = [
  listPickEvents,
  listLeagueEvents,
  listResultEvents,
  listChatEvents,
  listBadgeEvents,
];

function createContextAt(dependencies: Dependencies, time: Date): Context {
  return createContext({ ...dependencies, clock: { getTime: () => time } });
}

async function playSeason(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getTime();
  const startTime = addMilliseconds(now, -SEASON_AGE_MS);
  const startContext = createContextAt(dependencies, startTime);
  const random = createRandom(RANDOM_SEED);
  const accounts = await createPlayers(startContext);
  const races = await createCalendar(startContext, now, random);

  const events = EVENT_SOURCES.flatMap((listEvents) =>
    listEvents({ now, startTime, random, races, ...accounts }),
  )
    .filter(({ time }) => time <= now)
    .sort((a, b) => a.time.getTime() - b.time.getTime());
  for (const event of events) await event.run(createContextAt(dependencies, event.time));
  await runJobs(dependencies);
}

/** Replaces all data with the demo season, or with the operator's account alone. No worker may be running. */
export async function resetData(dependencies: Dependencies, hasDemo: boolean): Promise<void> {
  const { pool } = dependencies;
  await pool.query(`create schema if not exists ${MARKER_SCHEMA}`);
  await deleteAllRows(pool);
  if (hasDemo) await playSeason(dependencies);
  else await createOperator(createContext(dependencies));
  await pool.query(`drop schema ${MARKER_SCHEMA}`);
}

export async function isSeedNeeded({ pool, db }: Dependencies): Promise<boolean> {
  const { rowCount } = await pool.query('select from pg_namespace where nspname = $1', [MARKER_SCHEMA]);
  return rowCount !== 0 || (await getLastPlayerKey(db)) === 0;
}
