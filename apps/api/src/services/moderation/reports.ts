import { countDistinct, isNull } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { reports } from '../../db/schema/moderation.ts';

export const isReportOpen = isNull(reports.resolution);

/** Counts the entries of the operator's queue: the reports of one target count once. */
export async function countOpenReports(db: Database): Promise<number> {
  const [row] = await db
    .select({ targetCount: countDistinct(reports.targetId) })
    .from(reports)
    .where(isReportOpen);
  return row?.targetCount ?? 0;
}
