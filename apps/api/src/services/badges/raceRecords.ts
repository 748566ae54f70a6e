import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { stages, startEntries } from '../../db/schema/races.ts';
import type { RaceRecord, StageRecord } from '../../rules/badges.ts';
import { MAX_STAGE_POINTS, WRONG_JERSEY_POINTS } from '../../rules/constants.ts';
import type { StageType } from '../../rules/enums.ts';
import type { Roster } from '../rankings/roster.ts';
import type { RaceOutcome, ScoredStage } from '../scoring/raceOutcome.ts';
import { listPickGroups, loadJerseyPoints, loadJokerIndexes } from '../scoring/raceScores.ts';

/** A larger roster loads its picks one stage at a time, which bounds the memory of a query's result. */
const MAX_SINGLE_QUERY_PLAYERS = 10_000;

/** Players with the same pick share one record, so a stage takes two bytes per player. */
interface StageTable extends ScoredStage {
  type: StageType;
  /** The first is that of a player without a pick. */
  records: [StageRecord, ...StageRecord[]];
  /** Each player's index in `records`. */
  recordIndexes: Uint16Array;
}

export interface RaceRecords {
  /** Scored or not, without the cancelled stages. */
  stageCount: number;
  getRecord(playerKey: number): RaceRecord;
}

function createStageTable(stage: ScoredStage, type: StageType, playerCount: number): StageTable {
  const missedStage = {
    type,
    pickKind: null,
    basePoints: MAX_STAGE_POINTS,
    isProvisional: stage.isProvisional,
  };
  return { ...stage, type, records: [missedStage], recordIndexes: new Uint16Array(playerCount) };
}

async function loadRiderIds(db: Database, raceId: string): Promise<Set<string>> {
  const rows = await db
    .select({ id: startEntries.riderId })
    .from(startEntries)
    .where(eq(startEntries.raceId, raceId));
  return new Set(rows.map(({ id }) => id));
}

async function fillTables(
  db: Database,
  roster: Roster,
  tables: StageTable[],
  riderIds: Set<string>,
): Promise<void> {
  const stageIds = tables.map(({ id }) => id);
  const groups = await listPickGroups(db, roster, stageIds);
  for (const { id, type, isProvisional, pointsBySelection, records, recordIndexes } of tables) {
    for (const { selectionId, playerKeys } of groups.filter(({ stageId }) => stageId === id)) {
      for (const playerKey of playerKeys) recordIndexes[roster.findIndex(playerKey)] = records.length;
      records.push({
        type,
        pickKind: riderIds.has(selectionId) ? 'rider' : 'team',
        basePoints: pointsBySelection[selectionId] ?? MAX_STAGE_POINTS,
        isProvisional,
      });
    }
  }
}

/** Loads what the badge rules read, for every player of `roster`. `tx` must be the snapshot of `outcome`. */
export async function loadRaceRecords(
  tx: Database,
  roster: Roster,
  outcome: RaceOutcome,
): Promise<RaceRecords> {
  const playerCount = roster.playerKeys.length;
  const raceStages = await tx
    .select({ id: stages.id, type: stages.type })
    .from(stages)
    .where(and(eq(stages.raceId, outcome.raceId), ne(stages.status, 'cancelled')))
    .orderBy(stages.number);
  const tables = raceStages.flatMap(({ id, type }) => {
    const scoredStage = outcome.stages.find((stage) => stage.id === id);
    return scoredStage ? createStageTable(scoredStage, type, playerCount) : [];
  });

  const riderIds = await loadRiderIds(tx, outcome.raceId);
  const batches = playerCount > MAX_SINGLE_QUERY_PLAYERS ? tables.map((table) => [table]) : [tables];
  for (const batch of batches) await fillTables(tx, roster, batch, riderIds);
  const jokerIndexes = await loadJokerIndexes(tx, roster, { ...outcome, stages: tables });
  const jerseyPoints = await loadJerseyPoints(tx, roster, outcome);

  function getRecord(playerKey: number): RaceRecord {
    const index = roster.findIndex(playerKey);
    const stageRecords = tables.map(
      ({ records, recordIndexes }) => records[recordIndexes[index] ?? 0] ?? records[0],
    );
    const wrongJerseyCount = (jerseyPoints[index] ?? 0) / WRONG_JERSEY_POINTS;
    return {
      stages: stageRecords,
      jokerStage: stageRecords.find((_, stageIndex) => stageIndex === jokerIndexes[index]),
      correctJerseyCount: outcome.jerseyWinners.length - wrongJerseyCount,
    };
  }

  return { stageCount: raceStages.length, getRecord };
}
