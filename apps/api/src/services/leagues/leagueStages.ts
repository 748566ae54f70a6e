import { and, eq, lte, ne, type SQL } from 'drizzle-orm';
import { type Database, readSnapshot } from '../../db/client.ts';
import type { LeagueRow } from '../../db/schema/leagues.ts';
import { type StageRow, stages } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import type { LeaguePicksPage, LeagueStageResult, MemberRace } from '../../schemas/leagueStages.ts';
import type { SearchQuery } from '../../schemas/paging.ts';
import { lockStageIfDue } from '../deadlines.ts';
import { listJerseyPicks } from '../jerseyPicks.ts';
import { getRaceRow, hasBindingDeadline } from '../races.ts';
import { extractStageOutcome } from '../scoring/raceOutcome.ts';
import { requireMembership } from './access.ts';
import { getMemberEntry } from './leagueRankings.ts';
import { getMember, loadMemberPage } from './members.ts';
import { loadSharedOutcome } from './periodOutcomes.ts';
import { loadPickCounts, presentDistribution } from './pickCounts.ts';
import { openLeagueRanking } from './rankingSources.ts';
import { type Breakdowns, loadBreakdowns } from './stageBreakdowns.ts';

/** Trusts the stored status alone, which `lockStageIfDue` changes once no write is in flight. */
function listRevealedStages(db: Database, condition: SQL) {
  const { id, number, date, type, startTown, finishTown, status } = stages;
  return db
    .select({ id, number, date, type, startTown, finishTown, status })
    .from(stages)
    .where(and(condition, ne(status, 'open'), hasBindingDeadline))
    .orderBy(number);
}

async function loadStageBreakdowns(
  tx: Database,
  league: LeagueRow,
  stage: StageRow,
  playerKeys: number[],
): Promise<Breakdowns> {
  const outcome = await loadSharedOutcome(tx, await getRaceRow(tx, stage.raceId));
  return loadBreakdowns(tx, league, extractStageOutcome(outcome, stage.id), {
    playerKeys,
    stageIds: [stage.id],
  });
}

export async function getLeaguePicksPage(
  { db, now }: Context,
  playerKey: number,
  { leagueId, stageId }: { leagueId: string; stageId: string },
  query: SearchQuery,
): Promise<LeaguePicksPage> {
  const stage = await lockStageIfDue(db, now, stageId);
  return readSnapshot(db, async (tx) => {
    const { league } = await requireMembership(tx, leagueId, playerKey);
    const [revealedStage] = await listRevealedStages(tx, eq(stages.id, stageId));
    if (!revealedStage) return { isRevealed: false, entries: [], nextCursor: null };

    const { entries: rows, nextCursor } = await loadMemberPage(tx, league, query);
    const memberKeys = rows.map((row) => row.playerKey);
    const breakdowns = await loadStageBreakdowns(tx, league, stage, memberKeys);
    const entries = rows.map((row) => ({
      member: row.member,
      ...breakdowns.getStageBreakdown(row.playerKey, stageId),
    }));
    return { isRevealed: true, entries, nextCursor };
  });
}

export async function getLeagueStageResult(
  { db, now }: Context,
  playerKey: number,
  { leagueId, stageId }: { leagueId: string; stageId: string },
): Promise<LeagueStageResult> {
  const stage = await lockStageIfDue(db, now, stageId);
  return readSnapshot(db, async (tx) => {
    const { league } = await requireMembership(tx, leagueId, playerKey);
    const [revealedStage] = await listRevealedStages(tx, eq(stages.id, stageId));
    if (!revealedStage) return { ownBreakdown: null, pickDistribution: [] };

    const breakdowns = await loadStageBreakdowns(tx, league, stage, [playerKey]);
    const ownBreakdown = breakdowns.getStageBreakdown(playerKey, stageId);
    if (revealedStage.status !== 'scored') return { ownBreakdown, pickDistribution: [] };
    const pickCounts = await loadPickCounts(tx, league, stageId);
    return { ownBreakdown, pickDistribution: presentDistribution(pickCounts, breakdowns.selections) };
  });
}

async function lockDueStages(db: Database, now: Date, raceId: string): Promise<void> {
  const dueStages = await db
    .select({ id: stages.id })
    .from(stages)
    .where(and(eq(stages.raceId, raceId), eq(stages.status, 'open'), lte(stages.deadline, now)))
    .orderBy(stages.deadline);
  for (const { id } of dueStages) await lockStageIfDue(db, now, id);
}

/** Explains every point of one member in one race. */
export async function getMemberRace(
  { db, now }: Context,
  callerKey: number,
  { leagueId, userId, raceId }: { leagueId: string; userId: string; raceId: string },
): Promise<MemberRace> {
  await lockDueStages(db, now, raceId);
  return readSnapshot(db, async (tx) => {
    const { league } = await requireMembership(tx, leagueId, callerKey);
    const { playerKey, member } = await getMember(tx, leagueId, userId);
    const race = await getRaceRow(tx, raceId);
    const revealedStages = await listRevealedStages(tx, eq(stages.raceId, raceId));
    const scope = { playerKeys: [playerKey], stageIds: revealedStages.map(({ id }) => id) };
    const breakdowns = await loadBreakdowns(tx, league, await loadSharedOutcome(tx, race), scope);
    const ranking = await openLeagueRanking(tx, league, { season: race.year, raceId });
    const areJerseysRevealed = revealedStages.length > 0;
    return {
      member,
      entry: await getMemberEntry(ranking, playerKey),
      stages: revealedStages.map((stage) => ({
        stage,
        ...breakdowns.getStageBreakdown(playerKey, stage.id),
      })),
      jerseyPicks: areJerseysRevealed
        ? await listJerseyPicks(tx, playerKey, race, breakdowns.selections)
        : [],
      jerseyScore: breakdowns.getJerseyScore(playerKey),
    };
  });
}
