import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { leagueBans, leagues, memberships } from '../../db/schema/leagues.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';

export interface LeagueAccess {
  league: typeof leagues.$inferSelect;
  membership: typeof memberships.$inferSelect;
}

/** Returns the league and the player's membership, or refuses with `not_found`, `banned` or `not_member`. */
export async function requireMembership(
  db: Database,
  leagueId: string,
  playerKey: number,
): Promise<LeagueAccess> {
  const rows = await db
    .select({ league: leagues, membership: memberships, bannedAt: leagueBans.bannedAt })
    .from(leagues)
    .leftJoin(memberships, and(eq(memberships.leagueId, leagues.id), eq(memberships.playerKey, playerKey)))
    .leftJoin(leagueBans, and(eq(leagueBans.leagueId, leagues.id), eq(leagueBans.playerKey, playerKey)))
    .where(eq(leagues.id, leagueId));
  const { league, membership, bannedAt } = requireRow(rows, `League ${leagueId}`);
  if (bannedAt) throw new RequestError('banned', `The player is banned from league ${leagueId}`);
  if (!membership) throw new RequestError('not_member', `The player is not a member of league ${leagueId}`);
  return { league, membership };
}
