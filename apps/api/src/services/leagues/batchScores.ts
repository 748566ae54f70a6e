import { and, lte } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { memberships, tokens } from '../../db/schema/leagues.ts';
import type { LeagueRaceScores } from '../../rules/leagueScoring.ts';
import { groupBy } from '../groupBy.ts';
import { extractMemberScores, type OverallScores } from '../scoring/overallScores.ts';
import { type LeagueRoster, loadLeagueRosters } from './leagueRoster.ts';
import { listTokenGroups, scoreWithTokens } from './leagueScores.ts';

/**
 * Scores one race in many leagues, with as many queries as for one. It omits the members who signed up
 * after `overallScores` was loaded. `tx` must be a snapshot.
 */
export async function* scoreLeagueBatch(
  tx: Database,
  leagueIds: string[],
  overallScores: OverallScores,
): AsyncGenerator<{ roster: LeagueRoster; scores: LeagueRaceScores }> {
  const { outcome } = overallScores;
  const lastPlayerKey = overallScores.roster.playerKeys.at(-1) ?? 0;
  const rosters = await loadLeagueRosters(
    tx,
    and(equalsAny(memberships.leagueId, leagueIds), lte(memberships.playerKey, lastPlayerKey)),
  );
  const tokenGroups = await listTokenGroups(tx, outcome.raceId, equalsAny(tokens.leagueId, leagueIds));
  const tokenGroupsByLeague = groupBy(tokenGroups, ({ leagueId }) => leagueId);
  for (const roster of rosters) {
    const leagueTokenGroups = tokenGroupsByLeague.get(roster.leagueId) ?? [];
    const memberScores = extractMemberScores(overallScores, roster);
    yield { roster, scores: scoreWithTokens(leagueTokenGroups, roster, outcome, memberScores) };
  }
}
