import { gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { publishBulkChange } from '../../db/chatEvents.ts';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { defineJob } from '../../db/jobQueue.ts';
import { runWithSessionLock } from '../../db/locks.ts';
import { messages } from '../../db/schema/chat.ts';
import { leagues } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { findRaceRow } from '../races.ts';
import { loadOverallScores } from '../scoring/overallScores.ts';
import { removeMessages } from './erasure.ts';
import { draftRecaps, type RecapDraft } from './recapDrafts.ts';
import { assignRevisions } from './revisions.ts';

/** A batch keeps its chats locked while it is stored. */
const LEAGUES_PER_BATCH = 250;

const payloadSchema = z.object({ raceId: z.string(), stageIds: z.array(z.string()) });

export const writeRecapsJob = defineJob('write_recaps', payloadSchema, { maxAttempts: 10 });

function listLeagueBatch(db: Database, afterLeagueId?: string) {
  return db
    .select({ id: leagues.id, createdAt: leagues.createdAt })
    .from(leagues)
    .where(afterLeagueId === undefined ? undefined : gt(leagues.id, afterLeagueId))
    .orderBy(leagues.id)
    .limit(LEAGUES_PER_BATCH);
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

async function removeRecaps(db: Database, leagueIds: string[], stageIds: string[]): Promise<void> {
  if (stageIds.length === 0) return;
  const condition = sql`${equalsAny(messages.stageId, stageIds)} and ${equalsAny(messages.leagueId, leagueIds)}`;
  await db.transaction((tx) => removeMessages(tx, condition));
}

/**
 * Posts or updates every league's recaps of `stageIds`, and removes those of the cancelled ones.
 * It loads all players' scores once, which is far faster than looking up each league's picks.
 */
export function writeRecaps(
  { pool, now }: Context,
  { raceId, stageIds }: z.infer<typeof payloadSchema>,
): Promise<void> {
  // Without the lock, a run that read an older result could overwrite the recaps of its correction.
  return runWithSessionLock(pool, `recaps:${raceId}`, async (db) => {
    const race = await findRaceRow(db, raceId);
    if (!race) return;
    const overallScores = await readSnapshot(db, (tx) => loadOverallScores(tx, race));
    const scoredIds = overallScores.outcome.stages.map(({ id }) => id);
    const cancelledIds = stageIds.filter((stageId) => !scoredIds.includes(stageId));

    let batch = await listLeagueBatch(db);
    while (batch.length > 0) {
      const leagueIds = batch.map(({ id }) => id);
      const drafts = await readSnapshot(db, (tx) => draftRecaps(tx, batch, overallScores, stageIds));
      await removeRecaps(db, leagueIds, cancelledIds);
      await db.transaction((tx) => storeRecaps(tx, now, drafts));
      batch = await listLeagueBatch(db, leagueIds.at(-1));
    }
  });
}
