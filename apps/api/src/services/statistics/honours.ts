import { and, desc, eq, gt, isNotNull, max } from 'drizzle-orm';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { type LeagueRow, memberships } from '../../db/schema/leagues.ts';
import { races, stages } from '../../db/schema/races.ts';
import { stagePublications } from '../../db/schema/results.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import type { Context } from '../../dependencies.ts';
import { calculateHonours, isStageWinner, type RaceHonours } from '../../rules/honours.ts';
import type { Honours } from '../../schemas/leagueStatistics.ts';
import { requireMembership } from '../leagues/access.ts';
import { loadLeagueRoster } from '../leagues/leagueRoster.ts';
import { loadLeagueScores } from '../leagues/leagueScores.ts';
import { loadPeriodOutcomes } from '../leagues/periodOutcomes.ts';
import { openLeagueRanking } from '../leagues/rankingSources.ts';
import { loadPublicPlayers } from '../players.ts';
import { resolvePeriod } from '../rankings/scope.ts';
import { loadPartnerHonours } from './partnerHonours.ts';
import { listScoredStages } from './stageReferences.ts';

const PAST_RACE_COUNT = 20;

/** Lists the finished races that had a stage published after the league's creation. */
function listContestedRaces(db: Database, league: LeagueRow) {
  return db
    .select({ id: races.id, name: races.name, year: races.year, jerseyColors: races.jerseyColors })
    .from(races)
    .innerJoin(raceScorings, eq(raceScorings.raceId, races.id))
    .innerJoin(stages, eq(stages.raceId, races.id))
    .innerJoin(stagePublications, eq(stagePublications.stageId, stages.id))
    .where(and(isNotNull(raceScorings.finishedAt), gt(stagePublications.firstPublishedAt, league.createdAt)))
    .groupBy(races.id)
    .orderBy(desc(max(stages.date)), races.id)
    .limit(PAST_RACE_COUNT);
}

async function listPastRaces(tx: Database, league: LeagueRow): Promise<Honours['pastRaces']> {
  const pastRaces = [];
  for (const { jerseyColors, ...race } of await listContestedRaces(tx, league)) {
    const ranking = await openLeagueRanking(tx, league, { season: race.year, raceId: race.id });
    const [winner] = await ranking.listByRank(0, 1);
    if (winner) pastRaces.push({ race, jerseyColor: jerseyColors.gc, winner });
  }
  return pastRaces;
}

/** Returns the named players by key, without those who have left since a partner league's honours were stored. */
async function loadNamedMembers(db: Database, leagueId: string, honours: RaceHonours) {
  const playerKeys = [
    ...honours.leaders.map(({ playerKey }) => playerKey),
    ...honours.stages.flatMap(({ winnerKeys }) => winnerKeys),
  ];
  const roster = await loadLeagueRoster(db, leagueId, equalsAny(memberships.playerKey, playerKeys));
  return loadPublicPlayers(db, [...roster.playerKeys]);
}

async function loadStageHonours(
  tx: Database,
  league: LeagueRow,
  callerKey: number,
  raceId: string,
): Promise<Pick<Honours, 'stages' | 'leaders'>> {
  const outcomes = await loadPeriodOutcomes(tx, await resolvePeriod(tx, { raceId }));
  const { roster, races: raceScores } = await loadLeagueScores(tx, league, [callerKey], outcomes);
  const stageScores = raceScores.flatMap((race) => race.stages);
  const honours =
    league.type === 'partner'
      ? await loadPartnerHonours(tx, league.id, raceId)
      : calculateHonours(roster, stageScores);
  const members = await loadNamedMembers(tx, league.id, honours);
  const scoredStages = await listScoredStages(tx, raceId);
  return {
    stages: honours.stages.flatMap(({ stageId, basePoints, winnerCount, winnerKeys }) => {
      const stage = scoredStages.find(({ id }) => id === stageId);
      const scores = stageScores.find(({ id }) => id === stageId);
      if (!stage || !scores) return [];
      const winners = winnerKeys.flatMap((playerKey) => members.get(playerKey) ?? []);
      const isOwnWin = isStageWinner(roster, scores, roster.findIndex(callerKey), basePoints);
      return { stage, basePoints, winnerCount, winners, isOwnWin };
    }),
    leaders: honours.leaders.flatMap(({ playerKey, winCount }) => {
      const member = members.get(playerKey);
      return member ? { ...member, winCount } : [];
    }),
  };
}

export function getHonours(
  { db }: Context,
  callerKey: number,
  leagueId: string,
  raceId: string,
): Promise<Honours> {
  return readSnapshot(db, async (tx) => {
    const { league } = await requireMembership(tx, leagueId, callerKey);
    return {
      leagueName: league.name,
      ...(await loadStageHonours(tx, league, callerKey, raceId)),
      pastRaces: await listPastRaces(tx, league),
    };
  });
}
