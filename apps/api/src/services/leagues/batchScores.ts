import { type Database, equalsAny } from '../../db/client.ts';
import { tokens } from '../../db/schema/leagues.ts';
import type { LeagueRaceScores } from '../../rules/leagueScoring.ts';
import { createRoster } from '../rankings/roster.ts';
import type { RaceOutcome } from '../scoring/raceOutcome.ts';
import { loadRaceScores } from '../scoring/raceScores.ts';
import { type LeagueRoster, loadLeagueRosters } from './leagueRoster.ts';
import { listTokenGroups, scoreWithTokens } from './leagueScores.ts';
import { extractMemberScores } from './partnerRankings.ts';

/** Scores one race in many leagues, with as many queries as for one. `tx` must be a snapshot. */
export async function scoreLeagueBatch(
  tx: Database,
  leagueIds: string[],
  outcome: RaceOutcome,
): Promise<{ roster: LeagueRoster; scores: LeagueRaceScores }[]> {
  const rosters = await loadLeagueRosters(tx, leagueIds);
  const batchRoster = createRoster([...new Set(rosters.flatMap(({ playerKeys }) => [...playerKeys]))]);
  const batchScores = await loadRaceScores(tx, batchRoster, outcome);
  const tokenGroups = await listTokenGroups(tx, outcome.raceId, equalsAny(tokens.leagueId, leagueIds));
  return rosters.map((roster) => {
    const leagueTokenGroups = tokenGroups.filter(({ leagueId }) => leagueId === roster.leagueId);
    const baseScores = extractMemberScores(batchScores, batchRoster, roster);
    return { roster, scores: scoreWithTokens(leagueTokenGroups, roster, outcome, baseScores) };
  });
}
