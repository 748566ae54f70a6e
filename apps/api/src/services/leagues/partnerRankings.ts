import { and, eq, lte, min } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { leagues, memberships, partnerRaceSummaries } from '../../db/schema/leagues.ts';
import { races } from '../../db/schema/races.ts';
import { calculateLeagueStandings, getRaceMedians } from '../../rules/leagueScoring.ts';
import { findRaceRow } from '../races.ts';
import { storeRanking } from '../rankings/rankingWriter.ts';
import type { Roster } from '../rankings/roster.ts';
import type { Period } from '../rankings/scope.ts';
import { storeSeasonRanking } from '../rankings/seasonRanking.ts';
import { createRaceRankingHeader, loadRaceOutcome, type RaceOutcome } from '../scoring/raceOutcome.ts';
import { loadRaceScores, type RaceScores } from '../scoring/raceScores.ts';
import { storePartnerHonours } from '../statistics/partnerHonours.ts';
import { type LeagueRoster, loadLeagueRoster } from './leagueRoster.ts';
import { applyLeagueRules, type BaseScores } from './leagueScores.ts';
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
  baseScores: BaseScores,
): Promise<void> {
  const { leagueId, lastJoinNumber } = roster;
  const scores = await applyLeagueRules(tx, roster, outcome, baseScores);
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

export function extractMemberScores(
  scores: RaceScores,
  overallRoster: Roster,
  { playerKeys }: Roster,
): BaseScores {
  const overallIndexes = playerKeys.map((playerKey) => overallRoster.findIndex(playerKey));

  function extractValues(values: Uint8Array): Uint8Array {
    return new Uint8Array(overallIndexes.map((index) => values[index] ?? 0));
  }

  return {
    stages: scores.stages.map((stage) => ({
      ...stage,
      basePoints: extractValues(stage.basePoints),
      jokerFlags: extractValues(stage.jokerFlags),
    })),
    jerseyPoints: scores.jerseyPoints && extractValues(scores.jerseyPoints),
  };
}

/** Stores every partner league's race and season rankings from the `scores` of all players. */
export async function storePartnerRankings(
  tx: Database,
  outcome: RaceOutcome,
  overallRoster: Roster,
  scores: RaceScores,
): Promise<void> {
  // A change of members rebuilds only the scored races, so a ranking of any other race would go stale.
  const [scoredRace] = await listScoredRaces(tx, eq(races.id, outcome.raceId));
  if (!scoredRace) return;

  const stageIds = outcome.stages.map(({ id }) => id);
  const partnerLeagues = await tx.select({ id: leagues.id }).from(leagues).where(eq(leagues.type, 'partner'));
  for (const { id } of partnerLeagues) {
    const roster = await loadLeagueRoster(tx, id);
    await storeLeagueRace(tx, roster, outcome, extractMemberScores(scores, overallRoster, roster));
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
