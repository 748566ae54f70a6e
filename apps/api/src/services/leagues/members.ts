import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { type LeagueRow, memberships } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import type { LeagueMember } from '../../schemas/leagues.ts';
import type { Page, SearchQuery } from '../../schemas/paging.ts';
import { createPage } from '../paging.ts';
import { publicPlayerColumns } from '../players.ts';
import { requireMembership } from './access.ts';
import { matchPseudoPrefix, matchPseudoSubstring, pseudoSortKey } from './playerSearch.ts';

/** A substring search reads every member, so a larger league is searched by prefix. */
const MAX_SUBSTRING_SEARCH_MEMBERS = 500;

interface MemberRow {
  playerKey: number;
  joinNumber: number;
  member: LeagueMember;
}

function selectMembers(db: Database, leagueId: string, condition: SQL) {
  return db
    .select({
      playerKey: memberships.playerKey,
      joinNumber: memberships.joinNumber,
      member: { ...publicPlayerColumns, role: memberships.role, joinedAt: memberships.joinedAt },
    })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.playerKey, memberships.playerKey))
    .where(and(eq(memberships.leagueId, leagueId), condition));
}

export async function getMember(db: Database, leagueId: string, userId: string): Promise<MemberRow> {
  const rows = await selectMembers(db, leagueId, eq(profiles.id, userId));
  return requireRow(rows, `Member ${userId} of league ${leagueId}`);
}

/** Pages through the members in joining order or, with `search`, through the matches in pseudo order. */
export async function loadMemberPage(
  db: Database,
  league: LeagueRow,
  { search, cursor = 0, limit }: SearchQuery,
): Promise<Page<MemberRow>> {
  if (!search) {
    const rows = await selectMembers(db, league.id, gt(memberships.joinNumber, cursor))
      .orderBy(memberships.joinNumber)
      .limit(limit + 1);
    return createPage(rows, limit, (row) => row.joinNumber);
  }
  const matchPseudo =
    league.memberCount > MAX_SUBSTRING_SEARCH_MEMBERS ? matchPseudoPrefix : matchPseudoSubstring;
  const rows = await selectMembers(db, league.id, matchPseudo(search))
    .orderBy(pseudoSortKey)
    .offset(cursor)
    .limit(limit + 1);
  return createPage(rows, limit, () => cursor + limit);
}

export async function listMembers(
  { db }: Context,
  playerKey: number,
  leagueId: string,
  query: SearchQuery,
): Promise<Page<LeagueMember>> {
  const { league } = await requireMembership(db, leagueId, playerKey);
  const { entries, nextCursor } = await loadMemberPage(db, league, query);
  return { entries: entries.map(({ member }) => member), nextCursor };
}
