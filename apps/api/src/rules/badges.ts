import { MAX_STAGE_POINTS } from './constants.ts';
import type { StageType } from './enums.ts';
import { calculateTeamPoints, isExactWinner } from './points.ts';
import { LAST_PODIUM_POSITION, LAST_TOP_TEN_POSITION } from './riderResults.ts';

/** In display order. */
export const BADGE_CODES = [
  'first_winner',
  'top_ten_streak',
  'perfect_joker',
  'hat_trick',
  'three_leagues',
  'every_stage',
  'sprinter',
  'climber',
  'time_trialist',
  'team_winner',
  'comeback',
  'jersey_collector',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

/** Every other badge is earned within one race. */
export const LEAGUE_BADGE = { code: 'three_leagues', target: 3 } as const;

/** A shorter race cannot unlock `every_stage`. */
const MIN_FULL_RACE_STAGE_COUNT = 5;

export interface StageRecord {
  type: StageType;
  /** Null without a pick. */
  pickKind: 'rider' | 'team' | null;
  /** Before the joker. */
  basePoints: number;
  isProvisional: boolean;
}

/** What one player did in one race. */
export interface RaceRecord {
  /** The scored stages in racing order, so a cancelled stage breaks no streak. */
  stages: StageRecord[];
  jokerStage: StageRecord | undefined;
  correctJerseyCount: number;
}

interface RaceBadge {
  code: BadgeCode;
  target: number;
  measureProgress(record: RaceRecord): number;
}

export function isBadgeEarned(badge: RaceBadge, record: RaceRecord): boolean {
  return badge.measureProgress(record) >= badge.target;
}

function hasFinalPick({ pickKind, isProvisional }: StageRecord): boolean {
  return pickKind !== null && !isProvisional;
}

function hasWinner(stage: StageRecord): boolean {
  return hasFinalPick(stage) && isExactWinner(stage.basePoints);
}

function hasWinningTeam(stage: StageRecord): boolean {
  return hasFinalPick(stage) && stage.pickKind === 'team' && stage.basePoints === calculateTeamPoints(1);
}

function hasRiderWithin(stage: StageRecord, lastPosition: number): boolean {
  return hasFinalPick(stage) && stage.pickKind === 'rider' && stage.basePoints <= lastPosition;
}

function countWinners({ stages }: RaceRecord): number {
  return stages.filter(hasWinner).length;
}

function countTimeTrialWinners({ stages }: RaceRecord): number {
  return stages.filter((stage) => stage.type === 'time_trial' && hasWinner(stage)).length;
}

function countPodiums({ stages }: RaceRecord, type: StageType): number {
  return stages.filter((stage) => stage.type === type && hasRiderWithin(stage, LAST_PODIUM_POSITION)).length;
}

function measureTopTenStreak({ stages }: RaceRecord): number {
  let longestStreak = 0;
  let streak = 0;
  for (const stage of stages) {
    streak = hasRiderWithin(stage, LAST_TOP_TEN_POSITION) ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

function measureJokerSaving({ jokerStage }: RaceRecord): number {
  return jokerStage && hasFinalPick(jokerStage) ? jokerStage.basePoints : 0;
}

/** Counts the podiums that directly follow a pick worth MAX_STAGE_POINTS. */
function countComebacks({ stages }: RaceRecord): number {
  let comebackCount = 0;
  let followsMaximum = false;
  for (const stage of stages) {
    if (followsMaximum && hasRiderWithin(stage, LAST_PODIUM_POSITION)) comebackCount += 1;
    followsMaximum = hasFinalPick(stage) && stage.basePoints === MAX_STAGE_POINTS;
  }
  return comebackCount;
}

/** Returns the rules for a race of `stageCount` stages, scored or not, without the cancelled ones. */
export function listRaceBadges(stageCount: number): RaceBadge[] {
  return [
    { code: 'first_winner', target: 1, measureProgress: countWinners },
    { code: 'top_ten_streak', target: 5, measureProgress: measureTopTenStreak },
    { code: 'perfect_joker', target: 40, measureProgress: measureJokerSaving },
    { code: 'hat_trick', target: 3, measureProgress: countWinners },
    {
      code: 'every_stage',
      target: Math.max(stageCount, MIN_FULL_RACE_STAGE_COUNT),
      measureProgress: ({ stages }) => stages.filter(hasFinalPick).length,
    },
    { code: 'sprinter', target: 3, measureProgress: (record) => countPodiums(record, 'flat') },
    { code: 'climber', target: 3, measureProgress: (record) => countPodiums(record, 'mountain') },
    { code: 'time_trialist', target: 1, measureProgress: countTimeTrialWinners },
    { code: 'team_winner', target: 1, measureProgress: ({ stages }) => stages.filter(hasWinningTeam).length },
    { code: 'comeback', target: 1, measureProgress: countComebacks },
    { code: 'jersey_collector', target: 2, measureProgress: (record) => record.correctJerseyCount },
  ];
}
