import { and, eq, or } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { type LeagueRow, leagues, memberships, tokens } from '../../db/schema/leagues.ts';
import type { PlayerIdentity } from './access.ts';
import { eraseLeague } from './leagues.ts';
import { endMembership, findMembership, setMemberRole } from './memberships.ts';
import { refundOpenTokens } from './tokens.ts';

async function transferOrEraseLeague(tx: Database, league: LeagueRow): Promise<void> {
  const [oldestMember] = await tx
    .select()
    .from(memberships)
    .where(eq(memberships.leagueId, league.id))
    .orderBy(memberships.joinedAt, memberships.joinNumber)
    .limit(1);
  if (oldestMember) await setMemberRole(tx, league.id, oldestMember.playerKey, 'owner');
  else await eraseLeague(tx, league);
}

/** Call it in the transaction that deletes the profile, before that deletion. */
export async function removePlayerFromLeagues(
  tx: Database,
  now: Date,
  player: PlayerIdentity,
): Promise<void> {
  const { playerKey } = player;
  // Waits for the holders of `lockPlayer`, so no membership, role or token is added from here on.
  await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, player.id)).for('update');
  const rows = await tx
    .select({ league: leagues })
    .from(leagues)
    .innerJoin(memberships, eq(memberships.leagueId, leagues.id))
    .where(eq(memberships.playerKey, playerKey))
    .orderBy(leagues.id)
    .for('no key update', { of: leagues });

  for (const { league } of rows) {
    // Read after the lock: the deletion of another account may have made this player the owner.
    const membership = await findMembership(tx, league.id, playerKey);
    await endMembership(tx, league, player);
    if (membership?.role === 'owner') await transferOrEraseLeague(tx, league);
  }
  await refundOpenTokens(tx, now, or(eq(tokens.ownerKey, playerKey), eq(tokens.targetKey, playerKey)));
  await tx.delete(tokens).where(and(eq(tokens.ownerKey, playerKey), eq(tokens.kind, 'bonus')));
}
