import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { entryBlocks, rankBlocks, type RankingRow, rankings } from '../../db/schema/scores.ts';
import { requireRow } from '../../errors/requestError.ts';
import { calculateRanks, type Standings } from '../../rules/ranking.ts';
import { getLastPlayerKey } from '../players.ts';
import type { Roster } from './roster.ts';
import { BLOCK_SIZE, matchLeague, matchScope } from './scope.ts';

export type RankingHeader = Omit<RankingRow, 'id' | 'entryCount' | 'lastPlayerKey'>;

/** Bounds memory: the driver copies a statement's parameters several times. */
const BLOCKS_PER_INSERT = 1000;

/** Splits the ascending `sortKeys` into the index ranges whose keys share a block. */
function listBlockRanges(sortKeys: Int32Array) {
  const ranges: { blockIndex: number; start: number; length: number }[] = [];
  sortKeys.forEach((sortKey, index) => {
    const blockIndex = Math.floor(sortKey / BLOCK_SIZE);
    const lastRange = ranges.at(-1);
    if (lastRange?.blockIndex === blockIndex) lastRange.length += 1;
    else ranges.push({ blockIndex, start: index, length: 1 });
  });
  return ranges;
}

/**
 * `columns` are the table's array columns, in its order, each parallel to `sortKeys`. PostgreSQL cuts them
 * into blocks, because the driver sends one array as binary but a list of arrays as text.
 */
async function insertBlocks(
  tx: Database,
  table: typeof rankBlocks | typeof entryBlocks,
  rankingId: number,
  sortKeys: Int32Array,
  columns: (Int32Array | null)[],
): Promise<void> {
  const ranges = listBlockRanges(sortKeys);
  const elementSize = Int32Array.BYTES_PER_ELEMENT;
  for (let rangeIndex = 0; rangeIndex < ranges.length; rangeIndex += BLOCKS_PER_INSERT) {
    const batch = ranges.slice(rangeIndex, rangeIndex + BLOCKS_PER_INSERT);
    const batchStart = ranges[rangeIndex]?.start;
    const batchEnd = ranges[rangeIndex + BLOCKS_PER_INSERT]?.start;
    const cells = columns.map((values) => {
      const bytes = sql.param(values && values.subarray(batchStart, batchEnd));
      return sql`substr(${bytes}::bytea, 1 + (start - ${batchStart}) * ${elementSize}, length * ${elementSize})`;
    });
    await tx.insert(table).select(sql`
      select ${rankingId}::integer, "blockIndex", ${sql.join(cells, sql`, `)}
      from json_to_recordset(${JSON.stringify(batch)}) as ranges ("blockIndex" int, start int, length int)`);
  }
}

function insertRankBlocks(
  tx: Database,
  rankingId: number,
  playerKeys: Int32Array,
  ranks: Int32Array,
): Promise<void> {
  const keysByRank = new Int32Array(playerKeys.length);
  ranks.forEach((rank, index) => {
    keysByRank[rank - 1] = playerKeys[index] ?? 0;
  });
  const rankIndexes = keysByRank.map((_, index) => index);
  return insertBlocks(tx, rankBlocks, rankingId, rankIndexes, [keysByRank]);
}

function insertEntryBlocks(
  tx: Database,
  rankingId: number,
  playerKeys: Int32Array,
  ranks: Int32Array,
  { current, previous }: Standings,
): Promise<void> {
  return insertBlocks(tx, entryBlocks, rankingId, playerKeys, [
    playerKeys,
    ranks,
    current.points,
    current.exactWinnerCounts,
    previous && calculateRanks(previous),
    previous && previous.points,
    previous && previous.exactWinnerCounts,
  ]);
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
  await insertRankBlocks(tx, id, playerKeys, ranks);
  await insertEntryBlocks(tx, id, playerKeys, ranks, standings);
}
