import { and, between } from 'drizzle-orm';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { races, startEntries } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { isEligible } from '../../rules/eligibility.ts';
import type { StageType } from '../../rules/enums.ts';
import { rankContenders, summarizeResults } from '../../rules/riderResults.ts';
import type { FormGuide } from '../../schemas/statistics.ts';
import { getStageRow } from '../deadlines.ts';
import { groupBy } from '../groupBy.ts';
import { listScoredRaces } from '../leagues/periodOutcomes.ts';
import { createLruCache } from '../lruCache.ts';
import { getRaceRow } from '../races.ts';
import { loadStartList } from '../startLists.ts';
import { listRiderResults } from './riderResults.ts';

const RECENT_RESULT_COUNT = 3;
const SHORTLIST_LENGTH = 5;

/** Every player asks for the same few guides before a deadline. */
const MAX_CACHED_GUIDES = 30;
const guideCache = createLruCache<FormGuide>(MAX_CACHED_GUIDES);

/** Returns a guide whose shortlist has every contender, eligible or not. */
async function buildFullGuide(
  db: Database,
  stageType: StageType,
  riderIds: string[],
  raceIds: string[],
): Promise<FormGuide> {
  const results = await listRiderResults(
    db,
    and(equalsAny(startEntries.riderId, riderIds), equalsAny(startEntries.raceId, raceIds)),
  );
  const resultsByRider = groupBy(results, ({ riderId }) => riderId);
  const placingsByRider: FormGuide['placingsByRider'] = {};
  const contenders = [];
  for (const riderId of riderIds) {
    const riderResults = resultsByRider.get(riderId);
    if (!riderResults) continue;
    placingsByRider[riderId] = riderResults
      .slice(0, RECENT_RESULT_COUNT)
      .map(({ position, status }) => ({ position, status }))
      .reverse();
    const comparableResults = riderResults.filter(({ stage }) => stage.type === stageType);
    contenders.push({ riderId, ...summarizeResults(comparableResults) });
  }
  return { stageType, placingsByRider, shortlist: rankContenders(contenders) };
}

/** Reads the results of the stage's season and of the one before. No pick plays a part. */
export function getFormGuide({ db }: Context, stageId: string): Promise<FormGuide> {
  return readSnapshot(db, async (tx) => {
    const stage = await getStageRow(tx, stageId);
    const { year } = await getRaceRow(tx, stage.raceId);
    const { entries } = await loadStartList(tx, stage.raceId);
    const scoredRaces = await listScoredRaces(tx, between(races.year, year - 1, year));
    const riderIds = entries.map(({ riderId }) => riderId);
    const raceIds = scoredRaces.map(({ id }) => id);
    const guide = await guideCache.getOrLoad(JSON.stringify([stage.type, entries, scoredRaces]), () =>
      buildFullGuide(tx, stage.type, riderIds, raceIds),
    );
    const eligibleIds = new Set(
      entries.filter((entry) => isEligible(entry, stage.number)).map(({ riderId }) => riderId),
    );
    const shortlist = guide.shortlist.filter(({ riderId }) => eligibleIds.has(riderId));
    return { ...guide, shortlist: shortlist.slice(0, SHORTLIST_LENGTH) };
  });
}
