import type { League, LeagueMember, LeaguePreview, LeagueStanding } from '@/api/schema.generated';
import { RULES } from './rules';

const MEMBER_TABS = ['ranking', 'chat', 'members'] as const;
export type LeagueTab = (typeof MEMBER_TABS)[number] | 'settings';

/** A longer list of members gets a search field. */
const MAX_MEMBER_COUNT_WITHOUT_SEARCH = 10;
const MAX_SHOWN_UNREAD_COUNT = 99;

export function listLeagueTabs({ role }: Pick<League, 'role'>): LeagueTab[] {
  return role === 'member' ? [...MEMBER_TABS] : [...MEMBER_TABS, 'settings'];
}

export function isLargeLeague({ memberCount }: Pick<League, 'memberCount'>): boolean {
  return memberCount > MAX_MEMBER_COUNT_WITHOUT_SEARCH;
}

export function formatUnreadCount(unreadCount: number): string {
  return unreadCount > MAX_SHOWN_UNREAD_COUNT ? `${MAX_SHOWN_UNREAD_COUNT}+` : String(unreadCount);
}

/** Returns what the player, through their role in `league`, can do to `member`. */
export function getMemberPermissions(league: Pick<League, 'role'>, member: Pick<LeagueMember, 'role'>) {
  const canBan = league.role !== 'member' && member.role === 'member';
  const isOwner = league.role === 'owner';
  return { canBan, canRemove: canBan && isOwner, canTransfer: canBan && isOwner };
}

/** Returns the key and the `count` of the text that gives the player's gap in a league. */
export function describeLeaderGap({ ownEntry, pointsBehindLeader, pointsAheadOfSecond }: LeagueStanding) {
  if (ownEntry.rank !== 1) {
    const key = pointsBehindLeader > 0 ? 'leagues.standing.behind' : 'leagues.standing.level';
    return { key, count: pointsBehindLeader } as const;
  }
  if (pointsAheadOfSecond === null) return { key: 'common.points', count: ownEntry.totalPoints } as const;
  const key = pointsAheadOfSecond > 0 ? 'leagues.standing.clear' : 'leagues.standing.tieBreak';
  return { key, count: pointsAheadOfSecond } as const;
}

/** Returns the error code with which the server would refuse to add the player to `league`. */
export function findJoinRefusal({ isMember, isBanned, isFull }: LeaguePreview) {
  if (isBanned) return 'banned';
  return isFull && !isMember ? 'league_full' : undefined;
}

export function isValidLeagueName(text: string): boolean {
  const { length } = text.trim().normalize('NFC');
  return length >= RULES.MIN_LEAGUE_NAME_LENGTH && length <= RULES.MAX_LEAGUE_NAME_LENGTH;
}

/** Returns the code in a typed code, a pasted link or a whole pasted invite. */
export function parseInviteCode(text: string): string {
  const code = /invite\/(\w+)/i.exec(text)?.[1] ?? text;
  return code.replace(/[^a-z\d]/gi, '').toUpperCase();
}
