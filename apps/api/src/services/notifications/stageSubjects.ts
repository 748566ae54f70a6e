import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { type RaceRow, races, type StageRow, stages } from '../../db/schema/races.ts';

/** Returns undefined for a stage that was deleted while its notification waited. */
export async function findStageWithRace(
  db: Database,
  stageId: string,
): Promise<{ stage: StageRow; race: RaceRow } | undefined> {
  const [match] = await db
    .select({ stage: stages, race: races })
    .from(stages)
    .innerJoin(races, eq(races.id, stages.raceId))
    .where(eq(stages.id, stageId));
  return match;
}

/** Returns the app's path of one of a stage's screens. */
export function getStageRoute({ raceId, id }: StageRow, screen: 'pick' | 'result'): string {
  return `/races/${raceId}/stages/${id}/${screen}`;
}
