import type { Config } from '../../config.ts';
import type { LeagueRow, MembershipRow } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import type { League, LeaguePreview, LeagueProfile } from '../../schemas/leagues.ts';
import { loadUnreadCounts } from '../chat/unreadCounts.ts';
import { getImageUrl } from '../players.ts';
import { type LeagueAccess, requireMembership } from './access.ts';
import { isLeagueFull } from './memberships.ts';

export function presentLeagueProfile(league: LeagueRow): LeagueProfile {
  const { id, type, name, description, memberCount } = league;
  return { id, type, name, description, memberCount, logoUrl: getImageUrl(league.logoImageId) };
}

export function presentLeaguePreview(row: {
  league: LeagueRow;
  membership: MembershipRow | null;
  bannedAt: Date | null;
}): LeaguePreview {
  return {
    ...presentLeagueProfile(row.league),
    isMember: row.membership !== null,
    isBanned: row.bannedAt !== null,
    isFull: isLeagueFull(row.league),
  };
}

export function presentLeague(
  config: Config,
  { league, membership }: LeagueAccess,
  unreadCounts: Map<string, number>,
): League {
  return {
    ...presentLeagueProfile(league),
    code: league.code,
    inviteUrl: `${config.PUBLIC_URL.replace(/\/$/, '')}/invite/${league.code}`,
    role: membership.role,
    joinedAt: membership.joinedAt,
    unreadCount: unreadCounts.get(league.id) ?? 0,
  };
}

export async function getLeague(
  { db, config }: Context,
  playerKey: number,
  leagueId: string,
): Promise<League> {
  const access = await requireMembership(db, leagueId, playerKey);
  return presentLeague(config, access, await loadUnreadCounts(db, playerKey));
}
