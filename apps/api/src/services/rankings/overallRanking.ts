// A player who signed up after a ranking was stored has no pick on any of its stages, and so comes
// last. Reads append these players in key order, and sign-up writes no ranking.
import { type Database, readSnapshot } from '../../db/client.ts';
import type { RankingRow } from '../../db/schema/scores.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import type { RankingEntry, RankingPage, RankingQuery } from '../../schemas/rankings.ts';
import { getLastPlayerKey } from '../players.ts';
import { findRanking, listKeysByRank, listRankedPlayers, presentEntries } from './rankingReader.ts';
import { type Period, resolvePeriod } from './scope.ts';

type StoredRanking = Pick<
  RankingRow,
  'id' | 'entryCount' | 'lastPlayerKey' | 'defaultPoints' | 'scoredStageCount' | 'lastStageNumber'
>;
type OverallRanking = StoredRanking & { playerCount: number };

const EMPTY_RANKING: StoredRanking = {
  id: 0,
  entryCount: 0,
  lastPlayerKey: 0,
  defaultPoints: 0,
  scoredStageCount: 0,
  lastStageNumber: null,
};

async function loadOverallRanking(tx: Database, period: Period): Promise<OverallRanking> {
  const ranking = (await findRanking(tx, { ...period, leagueId: null })) ?? EMPTY_RANKING;
  const newPlayerCount = (await getLastPlayerKey(tx)) - ranking.lastPlayerKey;
  return { ...ranking, playerCount: ranking.entryCount + newPlayerCount };
}

async function listEntries(
  tx: Database,
  ranking: OverallRanking,
  playerKeys: number[],
): Promise<RankingEntry[]> {
  const storedPlayers = await listRankedPlayers(tx, ranking.id, playerKeys);
  const newPlayers = playerKeys
    .filter((playerKey) => playerKey > ranking.lastPlayerKey)
    .map((playerKey) => ({
      playerKey,
      rank: ranking.entryCount + playerKey - ranking.lastPlayerKey,
      totalPoints: ranking.defaultPoints,
      exactWinnerCount: 0,
      movement: 0,
    }));
  return presentEntries(tx, [...storedPlayers, ...newPlayers]);
}

async function listPageKeys(
  tx: Database,
  ranking: OverallRanking,
  afterRank: number,
  limit: number,
): Promise<number[]> {
  const playerKeys = await listKeysByRank(tx, ranking.id, afterRank, limit);
  const lastRank = Math.min(afterRank + limit, ranking.playerCount);
  for (let rank = afterRank + playerKeys.length + 1; rank <= lastRank; rank += 1) {
    playerKeys.push(ranking.lastPlayerKey + rank - ranking.entryCount);
  }
  return playerKeys;
}

async function getOwnStanding(tx: Database, ranking: OverallRanking, playerKey: number) {
  const ownEntry = requireRow(await listEntries(tx, ranking, [playerKey]), `Player ${playerKey}`);
  return { ownEntry, playerCount: ranking.playerCount };
}

/** Returns one player's overall entry. `tx` must be a snapshot. */
export async function getOverallStanding(
  tx: Database,
  playerKey: number,
  period: Period,
): Promise<Pick<RankingPage, 'ownEntry' | 'playerCount'>> {
  return getOwnStanding(tx, await loadOverallRanking(tx, period), playerKey);
}

export function getOverallRankingPage(
  { db }: Context,
  playerKey: number,
  query: RankingQuery,
): Promise<RankingPage> {
  const { cursor: afterRank = 0, limit } = query;
  return readSnapshot(db, async (tx) => {
    const ranking = await loadOverallRanking(tx, await resolvePeriod(tx, query));
    return {
      entries: await listEntries(tx, ranking, await listPageKeys(tx, ranking, afterRank, limit)),
      ...(await getOwnStanding(tx, ranking, playerKey)),
      nextCursor: afterRank + limit < ranking.playerCount ? String(afterRank + limit) : null,
      scoredStageCount: ranking.scoredStageCount,
      lastStageNumber: ranking.lastStageNumber,
    };
  });
}
