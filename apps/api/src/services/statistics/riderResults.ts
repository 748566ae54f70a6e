import { and, desc, eq, gt, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { stages, startEntries } from '../../db/schema/races.ts';
import { selectionScores } from '../../db/schema/scores.ts';
import { stageReferenceColumns } from './stageReferences.ts';

/**
 * Lists, latest first, the scored stages that the start entries matching `condition` raced. A stage whose
 * result omits a rider who was still racing is included, or a poor result would hide behind an older one.
 */
export function listRiderResults(db: Database, condition: SQL | undefined) {
  const { riderId, abandonedAtStage } = startEntries;
  const { position, status } = selectionScores;
  return db
    .select({ riderId, stage: stageReferenceColumns, position, status })
    .from(startEntries)
    .innerJoin(stages, and(eq(stages.raceId, startEntries.raceId), eq(stages.status, 'scored')))
    .leftJoin(
      selectionScores,
      and(eq(selectionScores.stageId, stages.id), eq(selectionScores.selectionId, riderId)),
    )
    .where(
      and(condition, or(isNotNull(status), isNull(abandonedAtStage), gt(abandonedAtStage, stages.number))),
    )
    .orderBy(desc(stages.date), desc(stages.number), stages.id);
}
