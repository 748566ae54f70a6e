import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { type LeagueRow, memberships, partnerRaceSummaries, tokens } from '../../db/schema/leagues.ts';
import { type LeagueRaceScores, type RaceMedians, scoreLeagueRace } from '../../rules/leagueScoring.ts';
import type { MemberScores } from '../scoring/overallScores.ts';
import type { RaceOutcome } from '../scoring/raceOutcome.ts';
import { loadRaceScores } from '../scoring/raceScores.ts';
import { type LeagueRoster, loadLeagueRoster } from './leagueRoster.ts';

/** A league without a summary is newer than the race's last scoring run, so no member has own points in it. */
const EMPTY_MEDIANS: RaceMedians = { byStage: {}, jerseys: 0 };

interface TokenGroup {
  leagueId: string;
  stageId: string;
  kind: string;
  targetKeys: number[];
}

export function listTokenGroups(
  db: Database,
  raceId: string,
  condition: SQL | undefined,
): Promise<TokenGroup[]> {
  return db
    .select({
      leagueId: tokens.leagueId,
      stageId: tokens.stageId,
      kind: tokens.kind,
      targetKeys: sql<number[]>`to_json(array_agg(${tokens.targetKey}))`,
    })
    .from(tokens)
    .where(and(eq(tokens.raceId, raceId), isNotNull(tokens.targetKey), condition))
    .groupBy(tokens.leagueId, tokens.stageId, tokens.kind);
}

/** As `applyLeagueRules`, with the league's `tokenGroups` already loaded. */
export function scoreWithTokens(
  tokenGroups: TokenGroup[],
  roster: LeagueRoster,
  { finishedAt }: RaceOutcome,
  memberScores: MemberScores,
  storedMedians?: RaceMedians,
): LeagueRaceScores {
  function countTokens(stageId: string, kind: string): Uint8Array {
    const counts = new Uint8Array(roster.playerKeys.length);
    const group = tokenGroups.find((candidate) => candidate.stageId === stageId && candidate.kind === kind);
    for (const targetKey of group?.targetKeys ?? []) {
      const index = roster.findIndex(targetKey);
      counts[index] = (counts[index] ?? 0) + 1;
    }
    return counts;
  }

  const stages = memberScores.stages.map(({ id, firstPublishedAt, basePoints, hasJoker }) => ({
    id,
    firstPublishedAt,
    basePoints,
    hasJoker,
    bonusCounts: countTokens(id, 'bonus'),
    malusCounts: countTokens(id, 'malus'),
  }));
  return scoreLeagueRace(
    roster,
    { stages, finishedAt, jerseyPoints: memberScores.jerseyPoints },
    storedMedians,
  );
}

/** Applies a league's tokens and medians to `memberScores`. A partial `roster` needs `storedMedians`. */
export async function applyLeagueRules(
  db: Database,
  roster: LeagueRoster,
  outcome: RaceOutcome,
  memberScores: MemberScores,
  storedMedians?: RaceMedians,
): Promise<LeagueRaceScores> {
  const condition = and(
    eq(tokens.leagueId, roster.leagueId),
    roster.hasAllMembers ? undefined : equalsAny(tokens.targetKey, [...roster.playerKeys]),
  );
  const tokenGroups = await listTokenGroups(db, outcome.raceId, condition);
  return scoreWithTokens(tokenGroups, roster, outcome, memberScores, storedMedians);
}

async function loadStoredMedians(db: Database, leagueId: string, raceId: string): Promise<RaceMedians> {
  const [summary] = await db
    .select({ medians: partnerRaceSummaries.medians })
    .from(partnerRaceSummaries)
    .where(and(eq(partnerRaceSummaries.leagueId, leagueId), eq(partnerRaceSummaries.raceId, raceId)));
  return summary?.medians ?? EMPTY_MEDIANS;
}

/**
 * Returns the league points per stage of at least the members among `playerKeys`, for each of `outcomes`.
 * A private league is always loaded whole. `tx` must be a snapshot.
 */
export async function loadLeagueScores(
  tx: Database,
  league: Pick<LeagueRow, 'id' | 'type'>,
  playerKeys: number[],
  outcomes: RaceOutcome[],
): Promise<{ roster: LeagueRoster; races: LeagueRaceScores[] }> {
  const isPartner = league.type === 'partner';
  const roster = await loadLeagueRoster(
    tx,
    league.id,
    isPartner ? equalsAny(memberships.playerKey, playerKeys) : undefined,
  );
  return { roster, races: await loadRosterScores(tx, roster, outcomes) };
}

export async function loadRosterScores(
  tx: Database,
  roster: LeagueRoster,
  outcomes: RaceOutcome[],
): Promise<LeagueRaceScores[]> {
  const races = [];
  for (const outcome of outcomes) {
    const storedMedians = roster.hasAllMembers
      ? undefined
      : await loadStoredMedians(tx, roster.leagueId, outcome.raceId);
    races.push(
      await applyLeagueRules(tx, roster, outcome, await loadRaceScores(tx, roster, outcome), storedMedians),
    );
  }
  return races;
}
