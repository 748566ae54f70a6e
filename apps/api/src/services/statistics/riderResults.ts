import { and, desc, eq, gte, isNotNull, isNull, not, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { stages, startEntries } from '../../db/schema/races.ts';
import { selectionScores } from '../../db/schema/scores.ts';
import { stageReferenceColumns } from './stageReferences.ts';

const isExpectedAtStart = and(
  not(startEntries.isWithdrawn),
  or(isNull(startEntries.abandonedAtStage), gte(startEntries.abandonedAtStage, stages.number)),
);

/**
 * Lists, latest first, the scored stages of the start entries that match `condition`. A stage whose
 * result omits a rider who was still racing is included, or a poor result would hide behind an older one.
 */
export async function listRiderResults(db: Database, condition: SQL | undefined) {
  const rows = await db
    .select({
      riderId: startEntries.riderId,
      abandonedAtStage: startEntries.abandonedAtStage,
      stage: stageReferenceColumns,
      position: selectionScores.position,
      status: selectionScores.status,
    })
    .from(startEntries)
    .innerJoin(stages, and(eq(stages.raceId, startEntries.raceId), eq(stages.status, 'scored')))
    .leftJoin(
      selectionScores,
      and(eq(selectionScores.stageId, stages.id), eq(selectionScores.selectionId, startEntries.riderId)),
    )
    .where(and(condition, or(isNotNull(selectionScores.status), isExpectedAtStart)))
    .orderBy(desc(stages.date), desc(stages.number), stages.id);
  return rows.map(({ abandonedAtStage, status, ...result }) => ({
    ...result,
    // An abandon that an operator marked can be missing from the result.
    status: status ?? (abandonedAtStage === result.stage.number ? ('dnf' as const) : null),
  }));
}
