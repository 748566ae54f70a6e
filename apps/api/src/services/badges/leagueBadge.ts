import { eq } from 'drizzle-orm';
import { profiles } from '../../db/schema/accounts.ts';
import { playerBadges } from '../../db/schema/statistics.ts';
import type { Context } from '../../dependencies.ts';
import { LEAGUE_BADGE } from '../../rules/badges.ts';
import { listMemberships } from '../leagues/access.ts';

/** Unlocks the league badge, dated by the membership that reaches its target. Leaving never withdraws it. */
export function checkLeagueBadge({ db }: Context, playerKey: number): Promise<void> {
  return db.transaction(async (tx) => {
    // Delays a concurrent deletion of the account, which would fail the insert.
    await tx
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.playerKey, playerKey))
      .for('key share');
    const qualifyingLeague = (await listMemberships(tx, playerKey))[LEAGUE_BADGE.target - 1];
    if (!qualifyingLeague) return;
    await tx
      .insert(playerBadges)
      .values({ playerKey, code: LEAGUE_BADGE.code, unlockedAt: qualifyingLeague.membership.joinedAt })
      .onConflictDoNothing();
  });
}
