// The writes in this module need the league's lock: see `lockLeague`.
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { publishRevocation } from '../../db/revocations.ts';
import {
  formerMembers,
  leagueBans,
  type LeagueRow,
  leagues,
  type MembershipRow,
  memberships,
} from '../../db/schema/leagues.ts';
import { RequestError } from '../../errors/requestError.ts';
import { MAX_PRIVATE_LEAGUE_MEMBERS } from '../../rules/constants.ts';
import { requestBadgeCheck } from '../badges/badgeRequests.ts';
import { matchMember, type MemberRole, type PlayerIdentity } from './access.ts';
import { requestLeagueRebuild } from './rebuilds.ts';

/** Bounds the cost of Home, which ranks the player in each of their leagues. */
const MAX_LEAGUES_PER_PLAYER = 50;

export function isLeagueFull({ type, memberCount }: LeagueRow): boolean {
  return type === 'private' && memberCount >= MAX_PRIVATE_LEAGUE_MEMBERS;
}

export async function findMembership(
  db: Database,
  leagueId: string,
  playerKey: number,
): Promise<MembershipRow | undefined> {
  const [membership] = await db
    .select()
    .from(memberships)
    .where(matchMember(memberships, leagueId, playerKey));
  return membership;
}

export async function isFormerMember(db: Database, leagueId: string, playerKey: number): Promise<boolean> {
  return (await db.$count(formerMembers, matchMember(formerMembers, leagueId, playerKey))) > 0;
}

async function isPlayerBanned(db: Database, leagueId: string, playerKey: number): Promise<boolean> {
  return (await db.$count(leagueBans, matchMember(leagueBans, leagueId, playerKey))) > 0;
}

async function changeMemberCount(tx: Database, league: LeagueRow, difference: number): Promise<void> {
  await tx
    .update(leagues)
    .set({ memberCount: sql`${leagues.memberCount} + ${difference}` })
    .where(eq(leagues.id, league.id));
  await requestLeagueRebuild(tx, league);
}

async function requireAdmission(tx: Database, league: LeagueRow, playerKey: number): Promise<void> {
  if (await isPlayerBanned(tx, league.id, playerKey)) {
    throw new RequestError('banned', `The player is banned from league ${league.id}`);
  }
  if (isLeagueFull(league)) {
    throw new RequestError(
      'league_full',
      `League ${league.id} has ${league.memberCount} members; the limit is ${MAX_PRIVATE_LEAGUE_MEMBERS}`,
    );
  }
  const leagueCount = await tx.$count(memberships, eq(memberships.playerKey, playerKey));
  if (leagueCount >= MAX_LEAGUES_PER_PLAYER) {
    throw new RequestError(
      'league_limit_reached',
      `The player is in ${leagueCount} leagues; the limit is ${MAX_LEAGUES_PER_PLAYER}`,
    );
  }
}

/** Makes the player an ordinary member. A current member is left as they are. */
export async function addMembership(
  tx: Database,
  now: Date,
  league: LeagueRow,
  playerKey: number,
): Promise<void> {
  if (await findMembership(tx, league.id, playerKey)) return;
  await requireAdmission(tx, league, playerKey);
  const hasRejoined = await isFormerMember(tx, league.id, playerKey);
  await tx.insert(memberships).values({ leagueId: league.id, playerKey, joinedAt: now, hasRejoined });
  await changeMemberCount(tx, league, 1);
  await requestBadgeCheck(tx, playerKey);
}

/** Ends the membership of a current member, whose spent and received tokens stay. */
export async function endMembership(
  tx: Database,
  league: LeagueRow,
  { id: userId, playerKey }: PlayerIdentity,
): Promise<void> {
  const leagueId = league.id;
  await tx.delete(memberships).where(matchMember(memberships, leagueId, playerKey));
  await tx.insert(formerMembers).values({ leagueId, playerKey }).onConflictDoNothing();
  await changeMemberCount(tx, league, -1);
  const isBanned = await isPlayerBanned(tx, leagueId, playerKey);
  await publishRevocation(tx, { scope: 'membership', leagueId, userId, isBanned });
}

export async function setMemberRole(
  tx: Database,
  leagueId: string,
  playerKey: number,
  role: MemberRole,
): Promise<void> {
  await tx
    .update(memberships)
    .set({ role })
    .where(matchMember(memberships, leagueId, playerKey));
}

export function createTargetError(leagueId: string, userId: string): RequestError {
  return new RequestError('target_not_member', `Player ${userId} is not a member of league ${leagueId}`);
}
