import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { leagueBans, type LeagueRow, type MembershipRow, tokens } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError } from '../../errors/requestError.ts';
import type { PageQuery } from '../../schemas/common.ts';
import type { BannedPlayer, League } from '../../schemas/leagues.ts';
import type { Page } from '../../schemas/paging.ts';
import { createPage } from '../paging.ts';
import { publicPlayerColumns } from '../players.ts';
import {
  ADMINISTRATOR_ROLES,
  lockLeagueWithRole,
  lockPlayer,
  matchMember,
  type MemberRole,
  type PlayerIdentity,
  requireRole,
} from './access.ts';
import { getLeague } from './leagueViews.ts';
import {
  createTargetError,
  endMembership,
  findMembership,
  isFormerMember,
  setMemberRole,
} from './memberships.ts';
import { refundOpenTokens } from './tokens.ts';

/** Runs `action` on the player `userId` in one transaction, provided that the caller has one of `roles`. */
function administerPlayer(
  db: Database,
  { playerKey, leagueId, userId }: { playerKey: number; leagueId: string; userId: string },
  roles: MemberRole[],
  action: (tx: Database, target: PlayerIdentity, league: LeagueRow) => Promise<void>,
): Promise<void> {
  return db.transaction(async (tx) => {
    const target = await lockPlayer(tx, userId);
    await action(tx, target, await lockLeagueWithRole(tx, leagueId, playerKey, roles));
  });
}

function requireOrdinaryMember({ role, leagueId }: MembershipRow): void {
  if (role === 'member') return;
  throw new RequestError('member_protected', `The ${role} of league ${leagueId} cannot be removed or banned`);
}

async function refundReceivedMaluses(
  tx: Database,
  now: Date,
  leagueId: string,
  targetKey: number,
): Promise<void> {
  await refundOpenTokens(
    tx,
    now,
    and(eq(tokens.leagueId, leagueId), eq(tokens.targetKey, targetKey), eq(tokens.kind, 'malus')),
  );
}

export async function removeMember(
  { db, now }: Context,
  playerKey: number,
  leagueId: string,
  userId: string,
): Promise<void> {
  await administerPlayer(db, { playerKey, leagueId, userId }, ['owner'], async (tx, target, league) => {
    const membership = await findMembership(tx, leagueId, target.playerKey);
    if (!membership) throw createTargetError(leagueId, userId);
    requireOrdinaryMember(membership);
    await endMembership(tx, league, target);
    await refundReceivedMaluses(tx, now, leagueId, target.playerKey);
  });
}

/** Bans a current or former member, so that leaving first does not avoid a ban. */
export async function banMember(
  { db, now }: Context,
  playerKey: number,
  leagueId: string,
  userId: string,
): Promise<void> {
  await administerPlayer(
    db,
    { playerKey, leagueId, userId },
    ADMINISTRATOR_ROLES,
    async (tx, target, league) => {
      const membership = await findMembership(tx, leagueId, target.playerKey);
      if (membership) requireOrdinaryMember(membership);
      else if (!(await isFormerMember(tx, leagueId, target.playerKey)))
        throw createTargetError(leagueId, userId);

      await tx
        .insert(leagueBans)
        .values({ leagueId, playerKey: target.playerKey, bannedAt: now })
        .onConflictDoNothing();
      if (membership) await endMembership(tx, league, target);
      await refundReceivedMaluses(tx, now, leagueId, target.playerKey);
    },
  );
}

export async function unbanPlayer(
  { db }: Context,
  playerKey: number,
  leagueId: string,
  userId: string,
): Promise<void> {
  await administerPlayer(db, { playerKey, leagueId, userId }, ADMINISTRATOR_ROLES, async (tx, target) => {
    await tx.delete(leagueBans).where(matchMember(leagueBans, leagueId, target.playerKey));
  });
}

export async function listBannedPlayers(
  { db }: Context,
  playerKey: number,
  leagueId: string,
  { cursor = 0, limit }: PageQuery,
): Promise<Page<BannedPlayer>> {
  await requireRole(db, leagueId, playerKey, ADMINISTRATOR_ROLES);
  const rows = await db
    .select({
      playerKey: leagueBans.playerKey,
      player: { ...publicPlayerColumns, bannedAt: leagueBans.bannedAt },
    })
    .from(leagueBans)
    .innerJoin(profiles, eq(profiles.playerKey, leagueBans.playerKey))
    .where(and(eq(leagueBans.leagueId, leagueId), gt(leagueBans.playerKey, cursor)))
    .orderBy(leagueBans.playerKey)
    .limit(limit + 1);
  const { entries, nextCursor } = createPage(rows, limit, (row) => row.playerKey);
  return { entries: entries.map(({ player }) => player), nextCursor };
}

export async function transferOwnership(
  context: Context,
  playerKey: number,
  leagueId: string,
  userId: string,
): Promise<League> {
  await administerPlayer(context.db, { playerKey, leagueId, userId }, ['owner'], async (tx, target) => {
    if (!(await findMembership(tx, leagueId, target.playerKey))) throw createTargetError(leagueId, userId);
    await setMemberRole(tx, leagueId, playerKey, 'member');
    await setMemberRole(tx, leagueId, target.playerKey, 'owner');
  });
  return getLeague(context, playerKey, leagueId);
}
