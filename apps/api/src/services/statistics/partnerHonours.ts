import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { partnerHonours } from '../../db/schema/statistics.ts';
import { calculateHonours, type RaceHonours } from '../../rules/honours.ts';
import type { LeagueRaceScores } from '../../rules/leagueScoring.ts';
import type { LeagueRoster } from '../leagues/leagueRoster.ts';

/** `roster` must be the whole league. */
export async function storePartnerHonours(
  tx: Database,
  roster: LeagueRoster,
  raceId: string,
  scores: LeagueRaceScores,
): Promise<void> {
  const honours = calculateHonours(roster, scores.stages);
  await tx
    .insert(partnerHonours)
    .values({ leagueId: roster.leagueId, raceId, honours })
    .onConflictDoUpdate({ target: [partnerHonours.leagueId, partnerHonours.raceId], set: { honours } });
}

export async function loadPartnerHonours(
  db: Database,
  leagueId: string,
  raceId: string,
): Promise<RaceHonours> {
  const [row] = await db
    .select()
    .from(partnerHonours)
    .where(and(eq(partnerHonours.leagueId, leagueId), eq(partnerHonours.raceId, raceId)));
  return row?.honours ?? { stages: [], leaders: [] };
}
