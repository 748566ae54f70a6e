import { and, eq, lte } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { type LeagueRow, memberships } from '../../db/schema/leagues.ts';
import type { RankingRow } from '../../db/schema/scores.ts';
import { MAX_PRIVATE_LEAGUE_MEMBERS } from '../../rules/constants.ts';
import type { RankingEntry } from '../../schemas/rankings.ts';
import {
  findRanking,
  listKeysByRank,
  listRankedPlayers,
  presentEntries,
  type RankedPlayer,
} from '../rankings/rankingReader.ts';
import type { Period } from '../rankings/scope.ts';
import { compareRanks, computeLeagueRanking, rankRoster } from './computedRankings.ts';
import { loadLeagueRoster } from './leagueRoster.ts';
import { findLastRankedJoinNumber } from './partnerRankings.ts';
import { loadPeriodOutcomes } from './periodOutcomes.ts';
import { EMPTY_SEASON } from './rebuilds.ts';

/** A league's ranking for one period, whether computed on read or stored. */
export interface RankingSource {
  entryCount: number;
  scoredStageCount: number;
  lastStageNumber: number | null;
  /** Lists the current members among the `limit` ranks that follow `afterRank`. */
  listByRank(afterRank: number, limit: number): Promise<RankingEntry[]>;
  /** Lists the current members among `playerKeys`: in rank order, then those who await ranking. */
  listByPlayer(playerKeys: number[]): Promise<RankingEntry[]>;
}

async function openComputedRanking(tx: Database, leagueId: string, period: Period): Promise<RankingSource> {
  const { players, stages } = await computeLeagueRanking(tx, leagueId, period);
  return {
    entryCount: players.length,
    scoredStageCount: stages.length,
    lastStageNumber: period.raceId === null ? null : (stages.at(-1)?.number ?? null),
    listByRank: (afterRank, limit) => presentEntries(tx, players.slice(afterRank, afterRank + limit)),
    listByPlayer(playerKeys) {
      const matches = players.filter(({ playerKey }) => playerKeys.includes(playerKey));
      return presentEntries(tx, matches);
    },
  };
}

/** Computes the totals of members who joined after the ranking was stored. */
async function listUnrankedEntries(
  tx: Database,
  leagueId: string,
  period: Period,
  playerKeys: number[],
): Promise<RankingEntry[]> {
  if (playerKeys.length === 0) return [];
  const roster = await loadLeagueRoster(tx, leagueId, equalsAny(memberships.playerKey, playerKeys));
  const entries = await presentEntries(
    tx,
    await rankRoster(tx, roster, await loadPeriodOutcomes(tx, period)),
  );
  return entries.map((entry) => ({ ...entry, rank: null, movement: 0 }));
}

async function openStoredRanking(
  tx: Database,
  leagueId: string,
  period: Period,
  ranking: RankingRow,
): Promise<RankingSource> {
  const lastJoinNumber = await findLastRankedJoinNumber(tx, leagueId, period);

  /** Omits the stored entry of a player who has left since, whether or not they rejoined. */
  async function listValidPlayers(playerKeys: number[]): Promise<RankedPlayer[]> {
    const rows = await tx
      .select({ playerKey: memberships.playerKey })
      .from(memberships)
      .where(
        and(
          eq(memberships.leagueId, leagueId),
          equalsAny(memberships.playerKey, playerKeys),
          lastJoinNumber === null ? undefined : lte(memberships.joinNumber, lastJoinNumber),
        ),
      );
    const memberKeys = rows.map(({ playerKey }) => playerKey);
    return (await listRankedPlayers(tx, ranking.id, memberKeys)).sort(compareRanks);
  }

  return {
    entryCount: ranking.entryCount,
    scoredStageCount: ranking.scoredStageCount,
    lastStageNumber: ranking.lastStageNumber,
    async listByRank(afterRank, limit) {
      const playerKeys = await listKeysByRank(tx, ranking.id, afterRank, limit);
      return presentEntries(tx, await listValidPlayers(playerKeys));
    },
    async listByPlayer(playerKeys) {
      const players = await listValidPlayers(playerKeys);
      const unrankedKeys = playerKeys.filter((key) => !players.some(({ playerKey }) => playerKey === key));
      return [
        ...(await presentEntries(tx, players)),
        ...(await listUnrankedEntries(tx, leagueId, period, unrankedKeys)),
      ];
    },
  };
}

async function findStoredRanking(
  tx: Database,
  league: LeagueRow,
  period: Period,
): Promise<RankingRow | undefined> {
  if (league.type === 'private') return undefined;
  const ranking = await findRanking(tx, { ...period, leagueId: league.id });
  // Before a period is scored, a league no larger than a private one is computed on read as well.
  if (ranking || league.memberCount <= MAX_PRIVATE_LEAGUE_MEMBERS) return ranking;
  return findRanking(tx, { season: EMPTY_SEASON, raceId: null, leagueId: league.id });
}

/** `tx` must be a snapshot, and stay open while the source is in use. */
export async function openLeagueRanking(
  tx: Database,
  league: LeagueRow,
  period: Period,
): Promise<RankingSource> {
  const ranking = await findStoredRanking(tx, league, period);
  return ranking
    ? openStoredRanking(tx, league.id, period, ranking)
    : openComputedRanking(tx, league.id, period);
}
