import type { LeagueRecap } from './chat.ts';
import { calculateLeagueStandings, type LeagueRaceScores } from './leagueScoring.ts';
import { sortByRank } from './ranking.ts';

/** How many exact winners, and how many maluses, a recap names. */
export const MAX_NAMED_ITEMS = 3;

/** Summarizes a league's race up to the stage at `stageIndex`. `playerKeys` is parallel to the arrays of `scores`. */
export function summarizeStage(
  playerKeys: Int32Array,
  scores: LeagueRaceScores,
  stageIndex: number,
): Omit<LeagueRecap, 'malusCount' | 'maluses'> {
  const stages = scores.stages.slice(0, stageIndex + 1);
  const jerseys = stages.length === scores.stages.length ? scores.jerseys : null;
  const { current, previous } = calculateLeagueStandings(playerKeys.length, [{ stages, jerseys }]);
  const [leaderIndex = 0] = sortByRank(current);
  const exactWinnerKeys = playerKeys.filter((_, index) => stages[stageIndex]?.exactWinnerFlags[index] === 1);
  return {
    exactWinnerCount: exactWinnerKeys.length,
    exactWinnerKeys: [...exactWinnerKeys.slice(0, MAX_NAMED_ITEMS)],
    leaderKey: playerKeys[leaderIndex] ?? 0,
    isNewLeader: previous === null || sortByRank(previous)[0] !== leaderIndex,
  };
}
