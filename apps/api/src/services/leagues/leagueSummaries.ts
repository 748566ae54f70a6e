import type { Config } from '../../config.ts';
import { type Database, readSnapshot } from '../../db/client.ts';
import type { LeagueRow } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { findCurrentRace } from '../../rules/schedule.ts';
import type { LeagueStanding, LeagueSummary } from '../../schemas/leagues.ts';
import type { Race } from '../../schemas/races.ts';
import { loadUnreadCounts } from '../chat/unreadCounts.ts';
import { listRaces } from '../races.ts';
import { listMemberships } from './access.ts';
import { getMemberEntry } from './leagueRankings.ts';
import { presentLeague } from './leagueViews.ts';
import { openLeagueRanking } from './rankingSources.ts';

/** More than the two that are needed, because a stored rank is vacant from a departure to the next rebuild. */
const LEADING_RANK_COUNT = 5;

async function loadStanding(
  tx: Database,
  league: LeagueRow,
  playerKey: number,
  race: Race | undefined,
): Promise<LeagueStanding | null> {
  if (!race || race.scoredStageCount === 0) return null;
  const ranking = await openLeagueRanking(tx, league, { season: race.year, raceId: race.id });
  const ownEntry = await getMemberEntry(ranking, playerKey);
  const [leader = ownEntry, second] = await ranking.listByRank(0, LEADING_RANK_COUNT);
  const isLeader = leader.userId === ownEntry.userId;
  return {
    raceId: race.id,
    scoredStageCount: ranking.scoredStageCount,
    ownEntry,
    leader,
    // A member who awaits ranking can have a lower total than the stored leader.
    pointsBehindLeader: Math.max(0, ownEntry.totalPoints - leader.totalPoints),
    pointsAheadOfSecond: isLeader && second ? second.totalPoints - ownEntry.totalPoints : null,
  };
}

/** Lists a player's leagues with their standing in the current one of `races`. `tx` must be a snapshot. */
export async function loadLeagueSummaries(
  tx: Database,
  config: Config,
  playerKey: number,
  races: Race[],
): Promise<LeagueSummary[]> {
  const ownLeagues = await listMemberships(tx, playerKey);
  if (ownLeagues.length === 0) return [];
  const unreadCounts = await loadUnreadCounts(tx, playerKey);
  const currentRace = findCurrentRace(races);
  const summaries = [];
  for (const access of ownLeagues) {
    const standing = await loadStanding(tx, access.league, playerKey, currentRace);
    summaries.push({ ...presentLeague(config, access, unreadCounts), standing });
  }
  return summaries;
}

export function listOwnLeagues({ db, config, now }: Context, playerKey: number): Promise<LeagueSummary[]> {
  return readSnapshot(db, async (tx) => loadLeagueSummaries(tx, config, playerKey, await listRaces(tx, now)));
}
