import { and, eq, lte, min } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { leagues, memberships, partnerRaceSummaries } from '../../db/schema/leagues.ts';
import { races } from '../../db/schema/races.ts';
import { calculateLeagueStandings, getRaceMedians } from '../../rules/leagueScoring.ts';
import { findRaceRow } from '../races.ts';
import { storeRanking } from '../rankings/rankingWriter.ts';
import type { Period } from '../rankings/scope.ts';
import { storeSeasonRanking } from '../rankings/seasonRanking.ts';
import { extractMemberScores, type MemberScores, type OverallScores } from '../scoring/overallScores.ts';
import { createRaceRankingHeader, loadRaceOutcome, type RaceOutcome } from '../scoring/raceOutcome.ts';
import { loadRaceScores } from '../scoring/raceScores.ts';
import { storePartnerHonours } from '../statistics/partnerHonours.ts';
import { type LeagueRoster, loadLeagueRoster } from './leagueRoster.ts';
import { applyLeagueRules } from './leagueScores.ts';
import { listScoredRaces, matchPeriod } from './periodOutcomes.ts';
import { storeMissingPickCounts, storePickCounts } from './pickCounts.ts';

/** Returns the highest `joinNumber` that every stored race ranking of `period` includes, or null without any. */
export async function findLastRankedJoinNumber(
  db: Database,
  leagueId: string,
  period: Period,
): Promise<number | null> {
  const [row] = await db
    .select({ joinNumber: min(partnerRaceSummaries.lastJoinNumber) })
    .from(partnerRaceSummaries)
    .innerJoin(races, eq(races.id, partnerRaceSummaries.raceId))
    .where(and(eq(partnerRaceSummaries.leagueId, leagueId), matchPeriod(period)));
  return row?.joinNumber ?? null;
}

async function storeLeagueRace(
  tx: Database,
  roster: LeagueRoster,
  outcome: RaceOutcome,
  memberScores: MemberScores,
): Promise<void> {
  const { leagueId, lastJoinNumber } = roster;
  const scores = await applyLeagueRules(tx, roster, outcome, memberScores);
  const standings = calculateLeagueStandings(roster.playerKeys.length, [scores]);
  await storeRanking(tx, createRaceRankingHeader(outcome, leagueId), roster, standings);
  await storePartnerHonours(tx, roster, outcome.raceId, scores);
  const summary = { medians: getRaceMedians(scores), lastJoinNumber };
  await tx
    .insert(partnerRaceSummaries)
    .values({ leagueId, raceId: outcome.raceId, ...summary })
    .onConflictDoUpdate({
      target: [partnerRaceSummaries.leagueId, partnerRaceSummaries.raceId],
      set: summary,
    });
}

/** Sums the stored race rankings. A member whom one of them lacks awaits the rebuild that their joining requested. */
async function storeLeagueSeason(tx: Database, roster: LeagueRoster, season: number): Promise<void> {
  const { leagueId } = roster;
  const joinNumber = await findLastRankedJoinNumber(tx, leagueId, { season, raceId: null });
  const rankedRoster =
    joinNumber !== null && joinNumber < roster.lastJoinNumber
      ? await loadLeagueRoster(tx, leagueId, lte(memberships.joinNumber, joinNumber))
      : roster;
  await storeSeasonRanking(tx, season, leagueId, rankedRoster);
}

/** Stores every partner league's race and season rankings. */
export async function storePartnerRankings(tx: Database, overallScores: OverallScores): Promise<void> {
  const { outcome } = overallScores;
  // A change of members rebuilds only the scored races, so a ranking of any other race would go stale.
  const [scoredRace] = await listScoredRaces(tx, eq(races.id, outcome.raceId));
  if (!scoredRace) return;

  const stageIds = outcome.stages.map(({ id }) => id);
  const partnerLeagues = await tx.select({ id: leagues.id }).from(leagues).where(eq(leagues.type, 'partner'));
  for (const { id } of partnerLeagues) {
    const roster = await loadLeagueRoster(tx, id);
    await storeLeagueRace(tx, roster, outcome, extractMemberScores(overallScores, roster));
    await storeLeagueSeason(tx, roster, outcome.season);
    await storeMissingPickCounts(tx, id, stageIds);
  }
}

/** Ranks a partner league's current members again in one period. Call it in `runSeasonTransaction`. */
export async function rebuildLeagueRanking(
  tx: Database,
  leagueId: string,
  { season, raceId }: Period,
): Promise<void> {
  if ((await tx.$count(leagues, eq(leagues.id, leagueId))) === 0) return;
  const roster = await loadLeagueRoster(tx, leagueId);
  if (raceId === null) return storeLeagueSeason(tx, roster, season);

  const race = await findRaceRow(tx, raceId);
  if (!race) return;
  const outcome = await loadRaceOutcome(tx, race);
  const scores = await loadRaceScores(tx, roster, outcome);
  await storeLeagueRace(tx, roster, outcome, scores);
  for (const { id, pickCounts } of scores.stages) await storePickCounts(tx, leagueId, id, pickCounts);
}
