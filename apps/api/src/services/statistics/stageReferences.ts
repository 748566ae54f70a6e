import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { stages } from '../../db/schema/races.ts';
import type { StageReference } from '../../schemas/statistics.ts';

const { id, number, date, type, startTown, finishTown, status } = stages;
export const stageReferenceColumns = {
  id,
  raceId: stages.raceId,
  number,
  date,
  type,
  startTown,
  finishTown,
  status,
};

/** Lists a race's scored stages in racing order. */
export function listScoredStages(db: Database, raceId: string): Promise<StageReference[]> {
  return db
    .select(stageReferenceColumns)
    .from(stages)
    .where(and(eq(stages.raceId, raceId), eq(stages.status, 'scored')))
    .orderBy(stages.number);
}
