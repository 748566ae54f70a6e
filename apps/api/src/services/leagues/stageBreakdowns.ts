import { and, eq } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { type LeagueRow, tokens } from '../../db/schema/leagues.ts';
import { jokers, picks } from '../../db/schema/picks.ts';
import { selectionScores } from '../../db/schema/scores.ts';
import { getScoreSource, type LeaguePoints } from '../../rules/leagueScoring.ts';
import type { LeagueScore, StageBreakdown } from '../../schemas/leagueStages.ts';
import type { Selection } from '../../schemas/startLists.ts';
import { loadPublicPlayers } from '../players.ts';
import type { RaceOutcome } from '../scoring/raceOutcome.ts';
import { pickSelectionId } from '../stages.ts';
import { loadSelections } from '../startLists.ts';
import type { LeagueRoster } from './leagueRoster.ts';
import { loadLeagueScores } from './leagueScores.ts';

interface BreakdownScope {
  playerKeys: number[];
  /** Stages of one race, whose picks are revealed. */
  stageIds: string[];
}

export interface Breakdowns {
  selections: Map<string, Selection>;
  getStageBreakdown(playerKey: number, stageId: string): StageBreakdown;
  getJerseyScore(playerKey: number): LeagueScore | null;
}

function listPicks(db: Database, { playerKeys, stageIds }: BreakdownScope) {
  return db
    .select({
      playerKey: picks.playerKey,
      stageId: picks.stageId,
      selectionId: pickSelectionId,
      position: selectionScores.position,
      resultStatus: selectionScores.status,
    })
    .from(picks)
    .leftJoin(
      selectionScores,
      and(eq(selectionScores.stageId, picks.stageId), eq(selectionScores.selectionId, pickSelectionId)),
    )
    .where(and(equalsAny(picks.playerKey, playerKeys), equalsAny(picks.stageId, stageIds)));
}

function listJokers(db: Database, raceId: string, { playerKeys }: BreakdownScope) {
  return db
    .select()
    .from(jokers)
    .where(and(equalsAny(jokers.playerKey, playerKeys), eq(jokers.raceId, raceId)));
}

async function listReceivedTokens(db: Database, leagueId: string, { playerKeys, stageIds }: BreakdownScope) {
  const rows = await db
    .select()
    .from(tokens)
    .where(
      and(
        equalsAny(tokens.targetKey, playerKeys),
        eq(tokens.leagueId, leagueId),
        equalsAny(tokens.stageId, stageIds),
      ),
    )
    .orderBy(tokens.usedAt, tokens.id);
  const senderKeys = rows.flatMap(({ ownerKey }) => ownerKey ?? []);
  const senders = await loadPublicPlayers(db, senderKeys);
  return rows.map(({ id, kind, stageId, targetKey, ownerKey }) => ({
    id,
    kind,
    stageId,
    playerKey: targetKey,
    sender: ownerKey === null ? null : (senders.get(ownerKey) ?? null),
  }));
}

function presentScore(
  roster: LeagueRoster,
  playerKey: number,
  scores?: LeaguePoints | null,
): LeagueScore | null {
  if (!scores) return null;
  const index = roster.findIndex(playerKey);
  return {
    basePoints: scores.basePoints[index] ?? 0,
    ownPoints: scores.ownPoints[index] ?? 0,
    medianPoints: scores.medianPoints,
    points: scores.points[index] ?? 0,
    source: getScoreSource(roster, index, scores.cutoffTime),
  };
}

/** Loads what explains the points of some members on some stages. `tx` must be a snapshot. */
export async function loadBreakdowns(
  tx: Database,
  league: LeagueRow,
  outcome: RaceOutcome,
  scope: BreakdownScope,
): Promise<Breakdowns> {
  const selections = await loadSelections(tx, outcome.raceId);
  const pickRows = await listPicks(tx, scope);
  const jokerRows = await listJokers(tx, outcome.raceId, scope);
  const tokenRows = await listReceivedTokens(tx, league.id, scope);
  const { roster, races } = await loadLeagueScores(tx, league, scope.playerKeys, [outcome]);
  const [raceScores] = races;

  function getStageBreakdown(playerKey: number, stageId: string): StageBreakdown {
    const isMatch = (row: { playerKey: number | null; stageId: string }) =>
      row.playerKey === playerKey && row.stageId === stageId;
    const pick = pickRows.find(isMatch);
    const jokerUsed = jokerRows.some(isMatch);
    const receivedTokens = tokenRows.filter(isMatch);
    const stageScores = raceScores?.stages.find(({ id }) => id === stageId);
    return {
      selection: (pick && selections.get(pick.selectionId)) ?? null,
      position: pick?.position ?? null,
      resultStatus: pick?.resultStatus ?? null,
      jokerUsed,
      bonusUsed: receivedTokens.some(({ kind }) => kind === 'bonus'),
      maluses: receivedTokens
        .filter(({ kind }) => kind === 'malus')
        .map(({ id, sender }) => ({ id, sender, isBlocked: jokerUsed })),
      score: presentScore(roster, playerKey, stageScores),
    };
  }

  return {
    selections,
    getStageBreakdown,
    getJerseyScore: (playerKey) => presentScore(roster, playerKey, raceScores?.jerseys),
  };
}
