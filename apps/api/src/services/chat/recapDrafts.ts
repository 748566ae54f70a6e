import { and, count, eq, sql } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { type LeagueRow, tokens } from '../../db/schema/leagues.ts';
import type { LeagueRecap } from '../../rules/chat.ts';
import { MAX_NAMED_ITEMS, summarizeStage } from '../../rules/recaps.ts';
import { groupBy } from '../groupBy.ts';
import { scoreLeagueBatch } from '../leagues/batchScores.ts';
import type { OverallScores } from '../scoring/overallScores.ts';

export interface RecapDraft {
  leagueId: string;
  stageId: string;
  recap: LeagueRecap;
}

function listMalusGroups(tx: Database, raceId: string, leagueIds: string[], stageIds: string[]) {
  const malus = sql`json_build_object('senderKey', ${tokens.ownerKey}, 'targetKey', ${tokens.targetKey})`;
  const firstMaluses = sql`(array_agg(${malus} order by ${tokens.usedAt}, ${tokens.id}))[1:${MAX_NAMED_ITEMS}]`;
  return tx
    .select({
      leagueId: tokens.leagueId,
      stageId: tokens.stageId,
      malusCount: count(),
      maluses: sql<LeagueRecap['maluses']>`to_json(${firstMaluses})`,
    })
    .from(tokens)
    .where(
      and(
        equalsAny(tokens.leagueId, leagueIds),
        eq(tokens.raceId, raceId),
        equalsAny(tokens.stageId, stageIds),
        eq(tokens.kind, 'malus'),
      ),
    )
    .groupBy(tokens.leagueId, tokens.stageId);
}

/** A league gets no recap of a stage that was published before it existed. `tx` must be a snapshot. */
export async function draftRecaps(
  tx: Database,
  batchLeagues: Pick<LeagueRow, 'id' | 'createdAt'>[],
  overallScores: OverallScores,
  stageIds: string[],
): Promise<RecapDraft[]> {
  const { outcome } = overallScores;
  const creationTimes = new Map(batchLeagues.map(({ id, createdAt }) => [id, createdAt.getTime()]));
  const leagueIds = [...creationTimes.keys()];
  const malusGroups = await listMalusGroups(tx, outcome.raceId, leagueIds, stageIds);
  const malusGroupsByLeague = groupBy(malusGroups, ({ leagueId }) => leagueId);
  const drafts = [];
  for await (const { roster, scores } of scoreLeagueBatch(tx, leagueIds, overallScores)) {
    const { leagueId, playerKeys } = roster;
    const creationTime = creationTimes.get(leagueId) ?? 0;
    for (const [stageIndex, { id: stageId, firstPublishedAt }] of outcome.stages.entries()) {
      if (!stageIds.includes(stageId) || firstPublishedAt.getTime() <= creationTime) continue;
      const { malusCount = 0, maluses = [] } =
        malusGroupsByLeague.get(leagueId)?.find((group) => group.stageId === stageId) ?? {};
      const recap = { ...summarizeStage(playerKeys, scores, stageIndex), malusCount, maluses };
      drafts.push({ leagueId, stageId, recap });
    }
  }
  return drafts;
}
