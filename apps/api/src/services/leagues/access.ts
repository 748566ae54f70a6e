import { and, type Column, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import {
  leagueBans,
  type LeagueRow,
  leagues,
  type MembershipRow,
  memberships,
} from '../../db/schema/leagues.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import { playerKeyColumn } from '../players.ts';
import type { Player } from '../sessions.ts';

export type MemberRole = MembershipRow['role'];
export type PlayerIdentity = Pick<Player, 'id' | 'playerKey'>;

export const ADMINISTRATOR_ROLES: MemberRole[] = ['owner', 'manager'];

export interface LeagueAccess {
  league: LeagueRow;
  membership: MembershipRow;
}

/** Matches one player's row in a table that is keyed by league and player. */
export function matchMember(
  table: { leagueId: Column; playerKey: Column },
  leagueId: string | Column,
  playerKey: number,
): SQL | undefined {
  return and(eq(table.leagueId, leagueId), eq(table.playerKey, playerKey));
}

/** Selects leagues with the membership and the ban of `playerKey`, each null when absent. */
export function selectLeagueAccess(db: Database, playerKey: number) {
  return db
    .select({ league: leagues, membership: memberships, bannedAt: leagueBans.bannedAt })
    .from(leagues)
    .leftJoin(memberships, matchMember(memberships, leagues.id, playerKey))
    .leftJoin(leagueBans, matchMember(leagueBans, leagues.id, playerKey));
}

/** Returns the league and the player's membership, or refuses with `not_found`, `banned` or `not_member`. */
export async function requireMembership(
  db: Database,
  leagueId: string,
  playerKey: number,
): Promise<LeagueAccess> {
  const rows = await selectLeagueAccess(db, playerKey).where(eq(leagues.id, leagueId));
  const { league, membership, bannedAt } = requireRow(rows, `League ${leagueId}`);
  if (bannedAt) throw new RequestError('banned', `The player is banned from league ${leagueId}`);
  if (!membership) throw new RequestError('not_member', `The player is not a member of league ${leagueId}`);
  return { league, membership };
}

/**
 * Serializes changes to a league and its members until `tx` ends. FOR UPDATE would also conflict with
 * the foreign key checks of messages, tokens and scoring runs.
 */
export async function lockLeague(tx: Database, leagueId: string): Promise<LeagueRow> {
  const rows = await tx.select().from(leagues).where(eq(leagues.id, leagueId)).for('no key update');
  return requireRow(rows, `League ${leagueId}`);
}

export async function requireRole(
  db: Database,
  leagueId: string,
  playerKey: number,
  roles: MemberRole[],
): Promise<LeagueAccess> {
  const access = await requireMembership(db, leagueId, playerKey);
  const { role } = access.membership;
  if (roles.includes(role)) return access;
  throw new RequestError(
    'forbidden',
    `The player has the role ${role} in league ${leagueId}; the action needs ${roles.join(' or ')}`,
  );
}

/** Checks the role under the league's lock, so that it still holds when `tx` commits. */
export async function lockLeagueWithRole(
  tx: Database,
  leagueId: string,
  playerKey: number,
  roles: MemberRole[],
): Promise<LeagueRow> {
  const league = await lockLeague(tx, leagueId);
  await requireRole(tx, leagueId, playerKey, roles);
  return league;
}

/**
 * Resolves `userId` and delays the deletion of that account until `tx` ends. Account deletion locks the
 * profile and then its leagues, so call this before `lockLeague`.
 */
export async function lockPlayer(tx: Database, userId: string): Promise<PlayerIdentity> {
  const rows = await tx
    .select({ id: profiles.id, playerKey: playerKeyColumn })
    .from(profiles)
    .where(and(eq(profiles.id, userId), isNotNull(profiles.playerKey)))
    .for('key share');
  return requireRow(rows, `Player ${userId}`);
}

/** Lists a player's leagues in joining order. */
export function listMemberships(db: Database, playerKey: number): Promise<LeagueAccess[]> {
  return db
    .select({ league: leagues, membership: memberships })
    .from(memberships)
    .innerJoin(leagues, eq(leagues.id, memberships.leagueId))
    .where(eq(memberships.playerKey, playerKey))
    .orderBy(memberships.joinNumber);
}
