import type { Database } from '../../db/client.ts';
import { calculateLeagueStandings } from '../../rules/leagueScoring.ts';
import { calculateRanks } from '../../rules/ranking.ts';
import { createLruCache } from '../lruCache.ts';
import type { RankedPlayer } from '../rankings/rankingReader.ts';
import type { Period } from '../rankings/scope.ts';
import type { RaceOutcome, ScoredStage } from '../scoring/raceOutcome.ts';
import { type LeagueRoster, loadLeagueRoster } from './leagueRoster.ts';
import { loadRosterScores } from './leagueScores.ts';
import { listScoredRaces, loadOutcomes, matchPeriod } from './periodOutcomes.ts';

/** A ranking of 100 members takes about 10 KB. */
const MAX_CACHED_RANKINGS = 2000;
const rankingCache = createLruCache<RankedPlayer[]>(MAX_CACHED_RANKINGS);

export function compareRanks(left: RankedPlayer, right: RankedPlayer): number {
  return left.rank - right.rank;
}

/** Returns the members of `roster` in rank order. */
export async function rankRoster(
  tx: Database,
  roster: LeagueRoster,
  outcomes: RaceOutcome[],
): Promise<RankedPlayer[]> {
  const races = await loadRosterScores(tx, roster, outcomes);
  const { current, previous } = calculateLeagueStandings(roster.playerKeys.length, races);
  const previousRanks = previous && calculateRanks(previous);
  const players = Array.from(calculateRanks(current), (rank, index) => ({
    playerKey: roster.playerKeys[index] ?? 0,
    rank,
    totalPoints: current.points[index] ?? 0,
    exactWinnerCount: current.exactWinnerCounts[index] ?? 0,
    movement: (previousRanks?.[index] ?? rank) - rank,
  }));
  return players.sort(compareRanks);
}

/** Ranks a whole league from its members' picks. `tx` must be a snapshot. */
export async function computeLeagueRanking(
  tx: Database,
  leagueId: string,
  period: Period,
): Promise<{ players: readonly RankedPlayer[]; stages: ScoredStage[] }> {
  const scoredRaces = await listScoredRaces(tx, matchPeriod(period));
  const outcomes = await loadOutcomes(tx, scoredRaces);
  const roster = await loadLeagueRoster(tx, leagueId);
  // Picks, jokers and tokens are final on a scored stage, so only results and members can change the ranking.
  // Joining raises lastJoinNumber, and leaving lowers the member count.
  const key = JSON.stringify([leagueId, roster.lastJoinNumber, roster.playerKeys.length, scoredRaces]);
  const players = await rankingCache.getOrLoad(key, () => rankRoster(tx, roster, outcomes));
  return { players, stages: outcomes.flatMap((outcome) => outcome.stages) };
}
