import type { Database } from '../../db/client.ts';
import type { RaceRow } from '../../db/schema/races.ts';
import type { StageScores } from '../../rules/ranking.ts';
import { loadOverallRoster, type Roster } from '../rankings/roster.ts';
import { loadRaceOutcome, type RaceOutcome, type ScoredStage } from './raceOutcome.ts';
import { loadRaceScores, type RaceScores } from './raceScores.ts';

/** What every player scored in a race, before tokens. It takes one byte per player and stage. */
export interface OverallScores extends RaceScores {
  outcome: RaceOutcome;
  roster: Roster;
}

/** What each member of a league scored in a race, before tokens. */
export interface MemberScores {
  stages: (Pick<ScoredStage, 'id' | 'firstPublishedAt'> & StageScores)[];
  jerseyPoints: Uint8Array | null;
}

/** `tx` must be a snapshot. */
export async function loadOverallScores(tx: Database, race: RaceRow): Promise<OverallScores> {
  const outcome = await loadRaceOutcome(tx, race);
  const roster = await loadOverallRoster(tx);
  return { outcome, roster, ...(await loadRaceScores(tx, roster, outcome)) };
}

export function extractMemberScores(
  { roster, stages, jerseyPoints }: OverallScores,
  { playerKeys }: Roster,
): MemberScores {
  const overallIndexes = playerKeys.map((playerKey) => roster.findIndex(playerKey));

  function extractValues(values: Uint8Array): Uint8Array {
    const memberValues = new Uint8Array(overallIndexes.length);
    for (let index = 0; index < memberValues.length; index += 1) {
      memberValues[index] = values[overallIndexes[index] ?? -1] ?? 0;
    }
    return memberValues;
  }

  return {
    stages: stages.map(({ id, firstPublishedAt, basePoints, hasJoker }) => ({
      id,
      firstPublishedAt,
      basePoints: extractValues(basePoints),
      hasJoker: (index) => hasJoker(overallIndexes[index] ?? -1),
    })),
    jerseyPoints: jerseyPoints && extractValues(jerseyPoints),
  };
}
