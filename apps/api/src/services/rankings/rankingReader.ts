import { and, eq, gte, sql } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { entryBlocks, rankBlocks, type RankingRow, rankings } from '../../db/schema/scores.ts';
import type { RankingEntry } from '../../schemas/rankings.ts';
import { loadPublicPlayers } from '../players.ts';
import { BLOCK_SIZE, matchScope, type RankingScope } from './scope.ts';

/** A ranking entry without the player's name. */
export interface RankedPlayer {
  playerKey: number;
  rank: number;
  totalPoints: number;
  exactWinnerCount: number;
  movement: number;
}

export async function findRanking(db: Database, scope: RankingScope): Promise<RankingRow | undefined> {
  const [ranking] = await db.select().from(rankings).where(matchScope(scope));
  return ranking;
}

/** Returns the keys of up to `limit` stored players that follow rank `afterRank`, in rank order. */
export async function listKeysByRank(
  db: Database,
  rankingId: number,
  afterRank: number,
  limit: number,
): Promise<number[]> {
  const offset = afterRank % BLOCK_SIZE;
  const blocks = await db
    .select({ playerKeys: rankBlocks.playerKeys })
    .from(rankBlocks)
    .where(
      and(
        eq(rankBlocks.rankingId, rankingId),
        gte(rankBlocks.blockIndex, Math.floor(afterRank / BLOCK_SIZE)),
      ),
    )
    .orderBy(rankBlocks.blockIndex)
    .limit(Math.ceil((offset + limit) / BLOCK_SIZE));
  return blocks.flatMap(({ playerKeys }) => [...playerKeys]).slice(offset, offset + limit);
}

/** Returns the stored entries of `playerKeys`, in the same order. A player whom the ranking lacks is omitted. */
export async function listRankedPlayers(
  db: Database,
  rankingId: number,
  playerKeys: number[],
): Promise<RankedPlayer[]> {
  const { blockIndex, ranks, points, exactWinnerCounts, previousRanks } = entryBlocks;
  const blocks = await db
    .select({
      blockIndex,
      playerKeys: entryBlocks.playerKeys,
      ranks,
      points,
      exactWinnerCounts,
      previousRanks,
    })
    .from(entryBlocks)
    .where(
      and(
        // The subquery hides the id from the planner. A new id is absent from its statistics, so it would
        // expect one row, and read all of the ranking's blocks instead of looking up the requested ones.
        eq(entryBlocks.rankingId, sql`(select ${rankingId}::integer)`),
        equalsAny(
          blockIndex,
          playerKeys.map((playerKey) => Math.floor(playerKey / BLOCK_SIZE)),
        ),
      ),
    );
  const blockByIndex = new Map(blocks.map((block) => [block.blockIndex, block]));

  return playerKeys.flatMap((playerKey) => {
    const block = blockByIndex.get(Math.floor(playerKey / BLOCK_SIZE));
    const index = block?.playerKeys.indexOf(playerKey) ?? -1;
    const rank = block?.ranks[index];
    if (!block || rank === undefined) return [];
    return {
      playerKey,
      rank,
      totalPoints: block.points[index] ?? 0,
      exactWinnerCount: block.exactWinnerCounts[index] ?? 0,
      movement: (block.previousRanks?.[index] ?? rank) - rank,
    };
  });
}

/** Adds each player's name and avatar. A deleted account drops out here, before the ranking is rebuilt. */
export async function presentEntries(db: Database, rankedPlayers: RankedPlayer[]): Promise<RankingEntry[]> {
  const players = await loadPublicPlayers(
    db,
    rankedPlayers.map(({ playerKey }) => playerKey),
  );
  return rankedPlayers.flatMap(({ playerKey, ...entry }) => {
    const player = players.get(playerKey);
    return player ? { ...entry, ...player } : [];
  });
}
