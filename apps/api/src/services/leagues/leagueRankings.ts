import { type Database, readSnapshot } from '../../db/client.ts';
import type { LeagueRow } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import type { LeagueRankingQuery } from '../../schemas/leagues.ts';
import type { Page, SearchQuery } from '../../schemas/paging.ts';
import type { RankingEntry, RankingPage } from '../../schemas/rankings.ts';
import { resolvePeriod } from '../rankings/scope.ts';
import { requireMembership } from './access.ts';
import { loadMemberPage } from './members.ts';
import { openLeagueRanking, type RankingSource } from './rankingSources.ts';

export async function getMemberEntry(ranking: RankingSource, playerKey: number): Promise<RankingEntry> {
  return requireRow(await ranking.listByPlayer([playerKey]), `Ranking entry of player ${playerKey}`);
}

async function loadEntryPage(
  tx: Database,
  league: LeagueRow,
  ranking: RankingSource,
  query: SearchQuery,
): Promise<Page<RankingEntry>> {
  if (query.search) {
    const { entries, nextCursor } = await loadMemberPage(tx, league, query);
    return { entries: await ranking.listByPlayer(entries.map(({ playerKey }) => playerKey)), nextCursor };
  }
  const { cursor: afterRank = 0, limit } = query;
  return {
    entries: await ranking.listByRank(afterRank, limit),
    nextCursor: afterRank + limit < ranking.entryCount ? String(afterRank + limit) : null,
  };
}

export function getLeagueRankingPage(
  { db }: Context,
  playerKey: number,
  leagueId: string,
  query: LeagueRankingQuery,
): Promise<RankingPage> {
  return readSnapshot(db, async (tx) => {
    const { league } = await requireMembership(tx, leagueId, playerKey);
    const ranking = await openLeagueRanking(tx, league, await resolvePeriod(tx, query));
    return {
      ...(await loadEntryPage(tx, league, ranking, query)),
      ownEntry: await getMemberEntry(ranking, playerKey),
      playerCount: league.memberCount,
      scoredStageCount: ranking.scoredStageCount,
      lastStageNumber: ranking.lastStageNumber,
    };
  });
}
