// As in ranking.ts, every array has one element per member, in sign-up order.
import { calculateStagePoints, isExactWinner } from './points.ts';
import { addValues, createTotals, type StageScores, type Standings, type Totals } from './ranking.ts';

/** What a member scores: their own points, the league's median, or after rejoining the higher of the two. */
export const SCORE_SOURCES = ['own', 'median', 'rejoined'] as const;
export type ScoreSource = (typeof SCORE_SOURCES)[number];

export interface MemberHistory {
  /** `joinedAt`, in milliseconds since the epoch. */
  joinTimes: Float64Array;
  /** 1 where the player had an earlier membership of the league. */
  rejoinFlags: Uint8Array;
}

export interface LeagueStageInput extends StageScores {
  id: string;
  firstPublishedAt: Date;
  bonusCounts: Uint8Array;
  malusCounts: Uint8Array;
}

export interface LeagueRaceInput {
  /** In racing order. */
  stages: LeagueStageInput[];
  /** Both are null until the race is finished. */
  finishedAt: Date | null;
  jerseyPoints: Uint8Array | null;
}

/** The members' points for one stage, or for the jerseys of one race. */
export interface LeaguePoints {
  /** Only members who joined before this time score their own points. */
  cutoffTime: number;
  /** Before joker and tokens. */
  basePoints: Uint8Array;
  /** After joker and tokens. */
  ownPoints: Uint8Array;
  medianPoints: number;
  /** What the league's ranking counts. */
  points: Uint8Array;
  exactWinnerFlags: Uint8Array;
}

export interface LeagueRaceScores {
  stages: (LeaguePoints & { id: string })[];
  jerseys: LeaguePoints | null;
}

export interface RaceMedians {
  byStage: Record<string, number>;
  jerseys: number;
}

export function getScoreSource(members: MemberHistory, index: number, cutoffTime: number): ScoreSource {
  if ((members.joinTimes[index] ?? Infinity) < cutoffTime) return 'own';
  return members.rejoinFlags[index] === 1 ? 'rejoined' : 'median';
}

/** Returns the median rounded half up, or 0 when `values` is empty. */
export function calculateMedian(values: Uint8Array): number {
  const sortedValues = values.toSorted();
  const middleIndex = (values.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)] ?? 0;
  const upperValue = sortedValues[Math.ceil(middleIndex)] ?? 0;
  return Math.ceil((lowerValue + upperValue) / 2);
}

function applyMedian(
  members: MemberHistory,
  ownPoints: Uint8Array,
  cutoffTime: number,
  storedMedian?: number,
) {
  const medianPoints =
    storedMedian ??
    calculateMedian(ownPoints.filter((_, index) => getScoreSource(members, index, cutoffTime) === 'own'));
  const points = ownPoints.map((memberPoints, index) => {
    const source = getScoreSource(members, index, cutoffTime);
    if (source === 'own') return memberPoints;
    return source === 'rejoined' ? Math.max(medianPoints, memberPoints) : medianPoints;
  });
  return { cutoffTime, ownPoints, medianPoints, points };
}

function scoreStage(members: MemberHistory, stage: LeagueStageInput, storedMedian?: number): LeaguePoints {
  const { basePoints, hasJoker, bonusCounts, malusCounts } = stage;
  const cutoffTime = stage.firstPublishedAt.getTime();
  const ownPoints = basePoints.map((points, index) =>
    calculateStagePoints(points, hasJoker(index), bonusCounts[index], malusCounts[index]),
  );
  const exactWinnerFlags = basePoints.map((points, index) =>
    Number(isExactWinner(points) && getScoreSource(members, index, cutoffTime) === 'own'),
  );
  return { basePoints, exactWinnerFlags, ...applyMedian(members, ownPoints, cutoffTime, storedMedian) };
}

function scoreJerseys(
  members: MemberHistory,
  { finishedAt, jerseyPoints }: LeagueRaceInput,
  storedMedian?: number,
): LeaguePoints | null {
  if (!finishedAt || !jerseyPoints) return null;
  return {
    basePoints: jerseyPoints,
    exactWinnerFlags: new Uint8Array(jerseyPoints.length),
    ...applyMedian(members, jerseyPoints, finishedAt.getTime(), storedMedian),
  };
}

/** Scores one race in a league. `members` must be the whole league unless `storedMedians` is given. */
export function scoreLeagueRace(
  members: MemberHistory,
  race: LeagueRaceInput,
  storedMedians?: RaceMedians,
): LeagueRaceScores {
  return {
    stages: race.stages.map((stage) => ({
      id: stage.id,
      ...scoreStage(members, stage, storedMedians && (storedMedians.byStage[stage.id] ?? 0)),
    })),
    jerseys: scoreJerseys(members, race, storedMedians?.jerseys),
  };
}

export function getRaceMedians({ stages, jerseys }: LeagueRaceScores): RaceMedians {
  return {
    byStage: Object.fromEntries(stages.map(({ id, medianPoints }) => [id, medianPoints])),
    jerseys: jerseys?.medianPoints ?? 0,
  };
}

function sumPoints(memberCount: number, terms: LeaguePoints[]): Totals {
  const totals = createTotals(memberCount);
  for (const { points, exactWinnerFlags } of terms) {
    addValues(totals.points, points);
    addValues(totals.exactWinnerCounts, exactWinnerFlags);
  }
  return totals;
}

/** Sums one race or a season. `races` ends with the race of the latest scored stage. */
export function calculateLeagueStandings(memberCount: number, races: LeagueRaceScores[]): Standings {
  const stages = races.flatMap((race) => race.stages);
  const terms = [...stages, ...races.flatMap((race) => race.jerseys ?? [])];
  const previousTerms = terms.filter((term) => term !== stages.at(-1) && term !== races.at(-1)?.jerseys);
  return {
    current: sumPoints(memberCount, terms),
    previous: stages.length > 1 ? sumPoints(memberCount, previousTerms) : null,
  };
}
