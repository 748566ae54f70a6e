import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { jerseyPicks, jokers, picks } from '../../db/schema/picks.ts';
import { MAX_STAGE_POINTS } from '../../rules/constants.ts';
import { calculateJerseyPoints } from '../../rules/points.ts';
import type { StageScores } from '../../rules/ranking.ts';
import type { Roster } from '../rankings/roster.ts';
import { pickSelectionId } from '../stages.ts';
import type { RaceOutcome, ScoredStage } from './raceOutcome.ts';

/** Bounds the memory of one query's result, while a small roster still loads a race in one query. */
const MAX_PICKS_PER_QUERY = 500_000;

export interface RosterStage extends ScoredStage, StageScores {
  /** How many of the roster picked each rider or team, by id. */
  pickCounts: Map<string, number>;
}

/** What each player of a roster scored in a race, before tokens. */
export interface RaceScores {
  stages: RosterStage[];
  /** Null until the race is finished. */
  jerseyPoints: Uint8Array | null;
}

/** Fetching one array per group is several times faster than fetching one row per player. */
function aggregateKeys(playerKey: Column): SQL<number[]> {
  return sql`to_json(array_agg(${playerKey}))`;
}

function matchRoster(playerKey: Column, roster: Roster): SQL | undefined {
  return roster.hasAllPlayers ? undefined : equalsAny(playerKey, [...roster.playerKeys]);
}

/** Lists the players of `roster` by stage and picked selection. */
export function listPickGroups(db: Database, roster: Roster, stageIds: string[]) {
  return db
    .select({
      stageId: picks.stageId,
      selectionId: pickSelectionId,
      playerKeys: aggregateKeys(picks.playerKey),
    })
    .from(picks)
    .where(and(equalsAny(picks.stageId, stageIds), matchRoster(picks.playerKey, roster)))
    .groupBy(picks.stageId, picks.riderId, picks.teamId);
}

/** Returns the index in `outcome.stages` of each player's joker stage, or -1. */
export async function loadJokerIndexes(
  db: Database,
  roster: Roster,
  outcome: RaceOutcome,
): Promise<Int16Array> {
  const stageIds = outcome.stages.map(({ id }) => id);
  // With a condition on the stage, PostgreSQL would scan every player's joker for a small roster too.
  const isInRace = roster.hasAllPlayers
    ? equalsAny(jokers.stageId, stageIds)
    : eq(jokers.raceId, outcome.raceId);
  const groups = await db
    .select({ stageId: jokers.stageId, playerKeys: aggregateKeys(jokers.playerKey) })
    .from(jokers)
    .where(and(isInRace, matchRoster(jokers.playerKey, roster)))
    .groupBy(jokers.stageId);
  const jokerIndexes = new Int16Array(roster.playerKeys.length).fill(-1);
  for (const { stageId, playerKeys } of groups) {
    const stageIndex = stageIds.indexOf(stageId);
    for (const playerKey of playerKeys) jokerIndexes[roster.findIndex(playerKey)] = stageIndex;
  }
  return jokerIndexes;
}

async function fillPicks(db: Database, roster: Roster, stages: RosterStage[]): Promise<void> {
  const stageIds = stages.map(({ id }) => id);
  const groups = await listPickGroups(db, roster, stageIds);
  for (const stage of stages) {
    for (const { selectionId, playerKeys } of groups.filter(({ stageId }) => stageId === stage.id)) {
      const points = stage.pointsBySelection[selectionId] ?? MAX_STAGE_POINTS;
      for (const playerKey of playerKeys) stage.basePoints[roster.findIndex(playerKey)] = points;
      stage.pickCounts.set(selectionId, playerKeys.length);
    }
  }
}

/** Lists the players of `roster` by jersey and picked rider. */
function listJerseyGroups(db: Database, roster: Roster, raceId: string) {
  const { jersey, riderId, playerKey } = jerseyPicks;
  return db
    .select({ jersey, riderId, playerKeys: aggregateKeys(playerKey) })
    .from(jerseyPicks)
    .where(and(eq(jerseyPicks.raceId, raceId), matchRoster(playerKey, roster)))
    .groupBy(riderId, jersey);
}

export async function loadJerseyPoints(
  db: Database,
  roster: Roster,
  { raceId, jerseyWinners }: RaceOutcome,
): Promise<Uint8Array> {
  const correctPickCounts = new Uint8Array(roster.playerKeys.length);
  const groups = jerseyWinners.length > 0 ? await listJerseyGroups(db, roster, raceId) : [];
  for (const winner of jerseyWinners) {
    const group = groups.find(
      ({ jersey, riderId }) => jersey === winner.jersey && riderId === winner.riderId,
    );
    for (const playerKey of group?.playerKeys ?? []) {
      const index = roster.findIndex(playerKey);
      correctPickCounts[index] = (correctPickCounts[index] ?? 0) + 1;
    }
  }
  return correctPickCounts.map((correctPickCount) =>
    calculateJerseyPoints(jerseyWinners.length, correctPickCount),
  );
}

export async function loadRaceScores(
  db: Database,
  roster: Roster,
  outcome: RaceOutcome,
): Promise<RaceScores> {
  const playerCount = roster.playerKeys.length;
  const jokerIndexes = await loadJokerIndexes(db, roster, outcome);
  const stages = outcome.stages.map((stage, stageIndex) => ({
    ...stage,
    basePoints: new Uint8Array(playerCount).fill(MAX_STAGE_POINTS),
    hasJoker: (playerIndex: number) => jokerIndexes[playerIndex] === stageIndex,
    pickCounts: new Map<string, number>(),
  }));
  const stagesPerQuery = Math.ceil(MAX_PICKS_PER_QUERY / Math.max(1, playerCount));
  for (let start = 0; start < stages.length; start += stagesPerQuery) {
    await fillPicks(db, roster, stages.slice(start, start + stagesPerQuery));
  }
  return { stages, jerseyPoints: outcome.finishedAt && (await loadJerseyPoints(db, roster, outcome)) };
}
