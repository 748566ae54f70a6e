import { and, count, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { publishBulkChange } from '../../db/chatEvents.ts';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { runWithSessionLock } from '../../db/locks.ts';
import { messages } from '../../db/schema/chat.ts';
import { type LeagueRow, leagues, tokens } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import type { LeagueRecap } from '../../rules/chat.ts';
import { MAX_NAMED_ITEMS, summarizeStage } from '../../rules/recaps.ts';
import { scoreLeagueBatch } from '../leagues/batchScores.ts';
import { findRaceRow } from '../races.ts';
import { loadRaceOutcome, type RaceOutcome } from '../scoring/raceOutcome.ts';
import { removeMessages } from './erasure.ts';
import { assignRevisions } from './revisions.ts';

const LEAGUES_PER_BATCH = 250;

const batchSchema = z.object({
  raceId: z.string(),
  stageIds: z.array(z.string()),
  afterLeagueId: z.string().nullable(),
});
type RecapBatch = z.infer<typeof batchSchema>;

export const postRecapBatchJob = defineJob('post_recap_batch', batchSchema, { maxAttempts: 10 });

interface RecapDraft {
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

/** A league gets no recap of a stage that was published before it existed. */
async function draftRecaps(
  tx: Database,
  batchLeagues: LeagueRow[],
  outcome: RaceOutcome,
  stageIds: string[],
): Promise<RecapDraft[]> {
  const creationTimes = new Map(batchLeagues.map(({ id, createdAt }) => [id, createdAt.getTime()]));
  const leagueIds = [...creationTimes.keys()];
  const malusGroups = await listMalusGroups(tx, outcome.raceId, leagueIds, stageIds);
  const drafts = [];
  for (const { roster, scores } of await scoreLeagueBatch(tx, leagueIds, outcome)) {
    const { leagueId, playerKeys } = roster;
    const creationTime = creationTimes.get(leagueId) ?? 0;
    for (const [stageIndex, { id: stageId, firstPublishedAt }] of outcome.stages.entries()) {
      if (!stageIds.includes(stageId) || firstPublishedAt.getTime() <= creationTime) continue;
      const { malusCount = 0, maluses = [] } =
        malusGroups.find((group) => group.leagueId === leagueId && group.stageId === stageId) ?? {};
      const recap = { ...summarizeStage(playerKeys, scores, stageIndex), malusCount, maluses };
      drafts.push({ leagueId, stageId, recap });
    }
  }
  return drafts;
}

/** A corrected recap keeps its position in the history, and its reactions. */
async function storeRecaps(tx: Database, now: Date, drafts: RecapDraft[]): Promise<void> {
  const rows = await assignRevisions(tx, drafts);
  await tx.execute(sql`
    insert into ${messages} (league_id, stage_id, recap, sequence_number, revision, created_at)
    select "leagueId", "stageId", recap, revision, revision, ${now}
    from json_to_recordset(${JSON.stringify(rows)})
      as drafts ("leagueId" uuid, "stageId" uuid, recap jsonb, revision int)
    on conflict (stage_id, league_id)
      do update set recap = excluded.recap, revision = excluded.revision, is_deleted = false`);
  await publishBulkChange(
    tx,
    rows.map(({ leagueId }) => leagueId),
  );
}

/** Posts, updates or removes the recaps of the next LEAGUES_PER_BATCH leagues, and enqueues the following batch. */
export function postRecapBatch({ pool, now }: Context, batch: RecapBatch): Promise<void> {
  const { raceId, stageIds, afterLeagueId } = batch;
  // Without the lock, a batch that read an older result could overwrite the recaps of its correction.
  return runWithSessionLock(pool, `recap-batch:${raceId}`, async (db) => {
    const race = await findRaceRow(db, raceId);
    if (!race) return;
    const batchLeagues = await db
      .select()
      .from(leagues)
      .where(afterLeagueId === null ? undefined : gt(leagues.id, afterLeagueId))
      .orderBy(leagues.id)
      .limit(LEAGUES_PER_BATCH);
    const leagueIds = batchLeagues.map(({ id }) => id);
    if (leagueIds.length === 0) return;

    const { drafts, cancelledIds } = await readSnapshot(db, async (tx) => {
      const outcome = await loadRaceOutcome(tx, race);
      return {
        drafts: await draftRecaps(tx, batchLeagues, outcome, stageIds),
        cancelledIds: stageIds.filter((stageId) => !outcome.stages.some(({ id }) => id === stageId)),
      };
    });
    await db.transaction((tx) =>
      removeMessages(
        tx,
        sql`${equalsAny(messages.stageId, cancelledIds)} and ${equalsAny(messages.leagueId, leagueIds)}`,
      ),
    );
    await db.transaction(async (tx) => {
      await storeRecaps(tx, now, drafts);
      const lastLeagueId = leagueIds[LEAGUES_PER_BATCH - 1];
      if (lastLeagueId) await enqueueJob(tx, postRecapBatchJob, { ...batch, afterLeagueId: lastLeagueId });
    });
  });
}
