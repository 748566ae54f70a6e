/* eslint-disable */
import type { Database } from '../../db/client.ts';
import type { Roster } from '../rankings/roster.ts';
import type { RaceOutcome } from '../scoring/raceOutcome.ts';
import type { RaceScores } from '../scoring/raceScores.ts';

// TODO: not implemented.
export async function storeRaceStatistics(
  tx: Database,
  outcome: RaceOutcome,
  roster: Roster,
  scores: RaceScores,
): Promise<void> {}
