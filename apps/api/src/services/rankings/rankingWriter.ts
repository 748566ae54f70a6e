import { and, eq } from 'drizzle-orm';
import { insertRows } from '../../db/bulkInsert.ts';
import type { Database } from '../../db/client.ts';
import { entryBlocks, rankBlocks, type RankingRow, rankings } from '../../db/schema/scores.ts';
import { requireRow } from '../../errors/requestError.ts';
import { calculateRanks, type Standings } from '../../rules/ranking.ts';
import { getLastPlayerKey } from '../players.ts';
import type { Roster } from './roster.ts';
import { BLOCK_SIZE, matchLeague, matchScope } from './scope.ts';

export type RankingHeader = Omit<RankingRow, 'id' | 'entryCount' | 'lastPlayerKey'>;

function buildRankBlocks(rankingId: number, playerKeys: Int32Array, ranks: Int32Array) {
  const keysByRank = new Int32Array(playerKeys.length);
  ranks.forEach((rank, index) => {
    keysByRank[rank - 1] = playerKeys[index] ?? 0;
  });
  return Array.from({ length: Math.ceil(playerKeys.length / BLOCK_SIZE) }, (_, blockIndex) => ({
    rankingId,
    blockIndex,
    playerKeys: keysByRank.subarray(blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE),
  }));
}

/** Splits ascending `playerKeys` into the index ranges whose keys share a block. */
function listBlockRanges(playerKeys: Int32Array) {
  const ranges: { blockIndex: number; start: number; end: number }[] = [];
  playerKeys.forEach((playerKey, index) => {
    const blockIndex = Math.floor(playerKey / BLOCK_SIZE);
    const lastRange = ranges.at(-1);
    if (lastRange?.blockIndex === blockIndex) lastRange.end = index + 1;
    else ranges.push({ blockIndex, start: index, end: index + 1 });
  });
  return ranges;
}

function buildEntryBlocks(
  rankingId: number,
  playerKeys: Int32Array,
  ranks: Int32Array,
  { current, previous }: Standings,
) {
  const previousRanks = previous && calculateRanks(previous);
  return listBlockRanges(playerKeys).map(({ blockIndex, start, end }) => ({
    rankingId,
    blockIndex,
    playerKeys: playerKeys.subarray(start, end),
    ranks: ranks.subarray(start, end),
    points: current.points.subarray(start, end),
    exactWinnerCounts: current.exactWinnerCounts.subarray(start, end),
    previousRanks: previousRanks?.subarray(start, end) ?? null,
    previousPoints: previous?.points.subarray(start, end) ?? null,
    previousExactWinnerCounts: previous?.exactWinnerCounts.subarray(start, end) ?? null,
  }));
}

/** Ranks `standings` and replaces the stored ranking of the same scope. */
export async function storeRanking(
  tx: Database,
  header: RankingHeader,
  { playerKeys }: Roster,
  standings: Standings,
): Promise<void> {
  // A race's ranking is matched without its season, because an operator can correct the race's year.
  await tx
    .delete(rankings)
    .where(
      header.raceId === null
        ? matchScope(header)
        : and(matchLeague(header.leagueId), eq(rankings.raceId, header.raceId)),
    );
  const rows = await tx
    .insert(rankings)
    .values({ ...header, entryCount: playerKeys.length, lastPlayerKey: await getLastPlayerKey(tx) })
    .returning({ id: rankings.id });
  const { id } = requireRow(rows, 'Ranking');
  const ranks = calculateRanks(standings.current);
  await insertRows(tx, rankBlocks, buildRankBlocks(id, playerKeys, ranks));
  await insertRows(tx, entryBlocks, buildEntryBlocks(id, playerKeys, ranks, standings));
}
