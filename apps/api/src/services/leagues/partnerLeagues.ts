import { and, desc, eq, type SQL } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { leagueBans, type LeagueRow, leagues, memberships } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import { foldText } from '../../rules/text.ts';
import type { LeagueChanges, LeagueInput, LeaguePreview, OperatorLeague } from '../../schemas/leagues.ts';
import type { Page, SearchQuery } from '../../schemas/paging.ts';
import { createPage } from '../paging.ts';
import { publicPlayerColumns } from '../players.ts';
import { lockLeague, lockPlayer, matchMember, selectLeagueAccess } from './access.ts';
import { applyLeagueChanges, createLeague, eraseLeague } from './leagues.ts';
import { presentLeaguePreview, presentLeagueProfile } from './leagueViews.ts';
import { addMembership, setMemberRole } from './memberships.ts';

const isPartnerLeague = eq(leagues.type, 'partner');

/** Lists the partner leagues, largest first. Only operators create them, so they are few enough to filter here. */
export async function browsePartnerLeagues(
  { db }: Context,
  playerKey: number,
  { search = '', cursor = 0, limit }: SearchQuery,
): Promise<Page<LeaguePreview>> {
  const rows = await selectLeagueAccess(db, playerKey)
    .where(isPartnerLeague)
    .orderBy(desc(leagues.memberCount), leagues.name, leagues.id);
  const matches = rows.filter(({ league }) => foldText(league.name).includes(foldText(search)));
  return createPage(matches.slice(cursor).map(presentLeaguePreview), limit, () => cursor + limit);
}

export async function listOperatorLeagues(db: Database, condition?: SQL): Promise<OperatorLeague[]> {
  const rows = await db
    .select()
    .from(leagues)
    .where(and(isPartnerLeague, condition))
    .orderBy(leagues.name, leagues.id);
  const leagueIds = rows.map(({ id }) => id);
  const managers = await db
    .select({ leagueId: memberships.leagueId, player: publicPlayerColumns })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.playerKey, memberships.playerKey))
    .where(and(equalsAny(memberships.leagueId, leagueIds), eq(memberships.role, 'manager')))
    .orderBy(memberships.joinNumber);
  return rows.map((league) => ({
    ...presentLeagueProfile(league),
    managers: managers.filter(({ leagueId }) => leagueId === league.id).map(({ player }) => player),
  }));
}

export async function getOperatorLeague(db: Database, leagueId: string): Promise<OperatorLeague> {
  return requireRow(await listOperatorLeagues(db, eq(leagues.id, leagueId)), `Partner league ${leagueId}`);
}

async function lockPartnerLeague(tx: Database, leagueId: string): Promise<LeagueRow> {
  const league = await lockLeague(tx, leagueId);
  if (league.type !== 'partner')
    throw new RequestError('not_found', `Partner league ${leagueId} does not exist`);
  return league;
}

export async function createPartnerLeague(
  context: Context,
  managerId: string,
  input: LeagueInput,
): Promise<OperatorLeague> {
  return getOperatorLeague(context.db, await createLeague(context, 'partner', managerId, input));
}

export function updatePartnerLeague(
  { db }: Context,
  leagueId: string,
  changes: LeagueChanges,
): Promise<OperatorLeague> {
  return db.transaction(async (tx) => {
    await lockPartnerLeague(tx, leagueId);
    await applyLeagueChanges(tx, leagueId, changes);
    return getOperatorLeague(tx, leagueId);
  });
}

export async function deletePartnerLeague({ db }: Context, leagueId: string): Promise<void> {
  await db.transaction(async (tx) => eraseLeague(tx, await lockPartnerLeague(tx, leagueId)));
}

/** Makes the player a manager. It lifts their ban and makes them a member where needed. */
export function appointManager(
  { db, now }: Context,
  leagueId: string,
  userId: string,
): Promise<OperatorLeague> {
  return db.transaction(async (tx) => {
    const { playerKey } = await lockPlayer(tx, userId);
    const league = await lockPartnerLeague(tx, leagueId);
    await tx.delete(leagueBans).where(matchMember(leagueBans, leagueId, playerKey));
    await addMembership(tx, now, league, playerKey);
    await setMemberRole(tx, leagueId, playerKey, 'manager');
    return getOperatorLeague(tx, leagueId);
  });
}

/** Makes a manager an ordinary member. */
export function removeManager({ db }: Context, leagueId: string, userId: string): Promise<OperatorLeague> {
  return db.transaction(async (tx) => {
    const { playerKey } = await lockPlayer(tx, userId);
    await lockPartnerLeague(tx, leagueId);
    await setMemberRole(tx, leagueId, playerKey, 'member');
    return getOperatorLeague(tx, leagueId);
  });
}
