import { and, count, eq, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { memberships } from '../../db/schema/leagues.ts';
import { picks } from '../../db/schema/picks.ts';
import { stages } from '../../db/schema/races.ts';
import { lockedPickCounts, stageAggregates } from '../../db/schema/statistics.ts';
import type { Context } from '../../dependencies.ts';
import type { CountBySelection } from '../../rules/pickStatistics.ts';
import { lockStageIfDue } from '../deadlines.ts';
import { pickSelectionId } from '../stages.ts';

/** How many players picked each rider or team, by id. */
export type PickCounts = Map<string, number>;

/** Counts the picks of the members of `leagueId`, or without it scans those of all players. */
export async function countStagePicks(db: Database, stageId: string, leagueId?: string): Promise<PickCounts> {
  let query = db.select({ selectionId: pickSelectionId, pickCount: count() }).from(picks).$dynamic();
  if (leagueId !== undefined) {
    const isMemberPick = and(eq(memberships.playerKey, picks.playerKey), eq(memberships.leagueId, leagueId));
    query = query.innerJoin(memberships, isMemberPick);
  }
  const rows = await query.where(eq(picks.stageId, stageId)).groupBy(picks.riderId, picks.teamId);
  return new Map(rows.map(({ selectionId, pickCount }) => [selectionId, pickCount]));
}

/** The lock makes concurrent callers wait for one scan. */
async function storeLockedPickCounts(tx: Database, stageId: string): Promise<void> {
  await acquireTransactionLock(tx, `pick_counts:${stageId}`);
  if ((await tx.$count(lockedPickCounts, eq(lockedPickCounts.stageId, stageId))) > 0) return;
  const countBySelection = Object.fromEntries(await countStagePicks(tx, stageId));
  await tx.insert(lockedPickCounts).values({ stageId, countBySelection });
}

/**
 * Counts, once, the picks of each unscored stage whose deadline has passed. The worker calls it every
 * minute and each read of pick counts calls it first, so the counts depend on no job.
 */
export async function storeDuePickCounts({ db, now }: Context): Promise<void> {
  const dueStages = await db
    .select({ id: stages.id })
    .from(stages)
    .leftJoin(lockedPickCounts, eq(lockedPickCounts.stageId, stages.id))
    .where(
      and(
        inArray(stages.status, ['open', 'locked']),
        lte(stages.deadline, now),
        isNull(lockedPickCounts.stageId),
      ),
    );
  for (const { id } of dueStages) {
    const { status } = await lockStageIfDue(db, now, id);
    if (status === 'locked') await db.transaction((tx) => storeLockedPickCounts(tx, id));
  }
}

const storedCounts = sql<CountBySelection>`coalesce(${stageAggregates.countBySelection}, ${lockedPickCounts.countBySelection}, '{}')`;

/** Evaluates `value` for each locked or scored stage that matches `stageCondition`. */
async function listRevealedValues<Value>(
  db: Database,
  value: SQL<Value>,
  stageCondition: SQL,
): Promise<Value[]> {
  const rows = await db
    .select({ value })
    .from(stages)
    .leftJoin(stageAggregates, eq(stageAggregates.stageId, stages.id))
    .leftJoin(lockedPickCounts, eq(lockedPickCounts.stageId, stages.id))
    .where(and(inArray(stages.status, ['locked', 'scored']), stageCondition));
  return rows.map((row) => row.value);
}

/** Returns the counts of each locked or scored stage that matches `stageCondition`. */
export function listPickCounts(db: Database, stageCondition: SQL): Promise<CountBySelection[]> {
  return listRevealedValues(db, storedCounts, stageCondition);
}

/** As `listPickCounts`, for one rider. */
export function listRiderPickCounts(db: Database, riderId: string, stageCondition: SQL): Promise<number[]> {
  return listRevealedValues(
    db,
    sql<number>`coalesce((${storedCounts} ->> ${riderId}::text)::int, 0)`,
    stageCondition,
  );
}
