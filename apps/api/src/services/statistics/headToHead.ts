import { readSnapshot } from '../../db/client.ts';
import type { Context } from '../../dependencies.ts';
import { sumValues } from '../../rules/pickStatistics.ts';
import type { PublicPlayer } from '../../schemas/accounts.ts';
import type { ComparedScore, Comparison, HeadToHead } from '../../schemas/leagueStatistics.ts';
import type { StageReference } from '../../schemas/statistics.ts';
import { type PlayerIdentity, requireMembership } from '../leagues/access.ts';
import { getMember } from '../leagues/members.ts';
import { loadSharedOutcome } from '../leagues/periodOutcomes.ts';
import { type Breakdowns, loadBreakdowns } from '../leagues/stageBreakdowns.ts';
import { getRaceRow } from '../races.ts';
import { listScoredStages } from './stageReferences.ts';

type Side = 'own' | 'rival';

/** A null `stage` stands for the jerseys. */
function findScore(
  breakdowns: Breakdowns,
  playerKey: number,
  stage: StageReference | null,
): ComparedScore | null {
  const { score, selection, jokerUsed } = stage
    ? breakdowns.getStageBreakdown(playerKey, stage.id)
    : { score: breakdowns.getJerseyScore(playerKey), selection: null, jokerUsed: false };
  return score && { points: score.points, source: score.source, selection, jokerUsed };
}

function listComparisons(
  breakdowns: Breakdowns,
  stages: (StageReference | null)[],
  keys: Record<Side, number>,
): Comparison[] {
  const comparisons = [];
  let gap = 0;
  for (const stage of stages) {
    const own = findScore(breakdowns, keys.own, stage);
    const rival = findScore(breakdowns, keys.rival, stage);
    if (!own || !rival) continue;
    gap += own.points - rival.points;
    comparisons.push({ stage, own, rival, gap });
  }
  return comparisons;
}

function presentContestant(
  { userId, pseudo, avatarUrl }: PublicPlayer,
  comparisons: Comparison[],
  side: Side,
) {
  const otherSide = side === 'own' ? 'rival' : 'own';
  return {
    userId,
    pseudo,
    avatarUrl,
    totalPoints: sumValues(comparisons.map((row) => row[side].points)),
    stageWinCount: comparisons.filter((row) => row.stage && row[side].points < row[otherSide].points).length,
  };
}

/** Compares the caller with the member `userId` on the league's points, so the last gap is that of its ranking. */
export function getHeadToHead(
  { db }: Context,
  caller: PlayerIdentity,
  { leagueId, userId, raceId }: Record<'leagueId' | 'userId' | 'raceId', string>,
): Promise<HeadToHead> {
  return readSnapshot(db, async (tx) => {
    const { league } = await requireMembership(tx, leagueId, caller.playerKey);
    const own = await getMember(tx, leagueId, caller.id);
    const rival = await getMember(tx, leagueId, userId);
    const outcome = await loadSharedOutcome(tx, await getRaceRow(tx, raceId));
    const stages = await listScoredStages(tx, raceId);
    const breakdowns = await loadBreakdowns(tx, league, outcome, {
      playerKeys: [own.playerKey, rival.playerKey],
      stageIds: stages.map(({ id }) => id),
    });
    const comparedStages = outcome.jerseyWinners.length > 0 ? [...stages, null] : stages;
    const comparisons = listComparisons(breakdowns, comparedStages, {
      own: own.playerKey,
      rival: rival.playerKey,
    });
    return {
      leagueName: league.name,
      own: presentContestant(own.member, comparisons, 'own'),
      rival: presentContestant(rival.member, comparisons, 'rival'),
      comparisons,
    };
  });
}
