import type { Context } from '../../dependencies.ts';
import { RequestError } from '../../errors/requestError.ts';
import type { League } from '../../schemas/leagues.ts';
import { lockLeague, lockPlayer, type PlayerIdentity, requireMembership } from './access.ts';
import { resolveInviteCode } from './invites.ts';
import { getLeague } from './leagueViews.ts';
import { addMembership, endMembership } from './memberships.ts';

/** Joins a league. A private league needs its current `code`. */
export async function joinLeague(
  context: Context,
  player: PlayerIdentity,
  leagueId: string,
  code?: string,
): Promise<League> {
  await context.db.transaction(async (tx) => {
    await lockPlayer(tx, player.id);
    const league = await lockLeague(tx, leagueId);
    if (league.type === 'private' && league.code !== code) {
      throw new RequestError('forbidden', `League ${leagueId} is private; joining needs its code`);
    }
    await addMembership(tx, context.now, league, player.playerKey);
  });
  return getLeague(context, player.playerKey, leagueId);
}

export async function joinLeagueByCode(
  context: Context,
  player: PlayerIdentity,
  code: string,
): Promise<League> {
  const league = await resolveInviteCode(context, player.playerKey, code);
  return joinLeague(context, player, league.id, code);
}

export async function leaveLeague({ db }: Context, player: PlayerIdentity, leagueId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await lockPlayer(tx, player.id);
    const league = await lockLeague(tx, leagueId);
    const { membership } = await requireMembership(tx, leagueId, player.playerKey);
    if (membership.role === 'owner') {
      throw new RequestError(
        'owner_cannot_leave',
        `The owner must transfer or delete league ${leagueId} first`,
      );
    }
    await endMembership(tx, league, player);
  });
}
