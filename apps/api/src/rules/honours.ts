import { MAX_PRIVATE_LEAGUE_MEMBERS, MAX_STAGE_POINTS } from './constants.ts';
import { getScoreSource, type LeaguePoints, type MemberHistory } from './leagueScoring.ts';

/** Thousands of a partner league's members can share a stage. */
const MAX_NAMED_WINNERS = 3;

type StagePoints = Pick<LeaguePoints, 'basePoints' | 'cutoffTime'> & { id: string };

interface StageHonour {
  stageId: string;
  basePoints: number;
  winnerCount: number;
  /** The first MAX_NAMED_WINNERS, in sign-up order. */
  winnerKeys: number[];
}

export interface RaceHonours {
  stages: StageHonour[];
  /** The members with a stage win, most wins first. There is room for the whole of a private league. */
  leaders: { playerKey: number; winCount: number }[];
}

function getCompetingPoints(members: MemberHistory, stage: StagePoints, index: number): number {
  if (getScoreSource(members, index, stage.cutoffTime) !== 'own') return MAX_STAGE_POINTS;
  return stage.basePoints[index] ?? MAX_STAGE_POINTS;
}

export function isStageWinner(
  members: MemberHistory,
  stage: StagePoints,
  index: number,
  bestPoints: number,
): boolean {
  return bestPoints < MAX_STAGE_POINTS && getCompetingPoints(members, stage, index) === bestPoints;
}

function findStageWinners(members: MemberHistory, stage: StagePoints) {
  const memberCount = stage.basePoints.length;
  let bestPoints = MAX_STAGE_POINTS;
  for (let index = 0; index < memberCount; index += 1) {
    bestPoints = Math.min(bestPoints, getCompetingPoints(members, stage, index));
  }
  const winnerIndexes = [];
  for (let index = 0; index < memberCount; index += 1) {
    if (isStageWinner(members, stage, index, bestPoints)) winnerIndexes.push(index);
  }
  return { bestPoints, winnerIndexes };
}

/** Makes one pass per win count, which avoids sorting a large league. */
function listLeaders(playerKeys: Int32Array, winCounts: Uint8Array): RaceHonours['leaders'] {
  const leaders = [];
  for (let winCount = winCounts.reduce((a, b) => Math.max(a, b), 0); winCount > 0; winCount -= 1) {
    let index = winCounts.indexOf(winCount);
    while (index !== -1 && leaders.length < MAX_PRIVATE_LEAGUE_MEMBERS) {
      leaders.push({ playerKey: playerKeys[index] ?? 0, winCount });
      index = winCounts.indexOf(winCount, index + 1);
    }
  }
  return leaders;
}

/**
 * A stage goes to the best pick, before jokers and tokens, among the members for whom it counts as their own.
 * Equal picks share it, and nobody wins with MAX_STAGE_POINTS.
 */
export function calculateHonours(
  members: MemberHistory & { playerKeys: Int32Array },
  raceStages: StagePoints[],
): RaceHonours {
  const winCounts = new Uint8Array(members.playerKeys.length);
  const stages = [];
  for (const stage of raceStages) {
    const { bestPoints, winnerIndexes } = findStageWinners(members, stage);
    for (const index of winnerIndexes) winCounts[index] = (winCounts[index] ?? 0) + 1;
    stages.push({
      stageId: stage.id,
      basePoints: bestPoints,
      winnerCount: winnerIndexes.length,
      winnerKeys: winnerIndexes.slice(0, MAX_NAMED_WINNERS).map((index) => members.playerKeys[index] ?? 0),
    });
  }
  return { stages, leaders: listLeaders(members.playerKeys, winCounts) };
}
