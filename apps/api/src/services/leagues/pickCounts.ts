import { and, eq } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { type LeagueRow, partnerPickCounts } from '../../db/schema/leagues.ts';
import type { Selection } from '../../schemas/startLists.ts';
import { countStagePicks, type PickCounts } from '../statistics/pickCounts.ts';

export async function storePickCounts(
  tx: Database,
  leagueId: string,
  stageId: string,
  pickCounts: PickCounts,
): Promise<void> {
  const countBySelection = Object.fromEntries(pickCounts);
  await tx
    .insert(partnerPickCounts)
    .values({ leagueId, stageId, countBySelection })
    .onConflictDoUpdate({
      target: [partnerPickCounts.leagueId, partnerPickCounts.stageId],
      set: { countBySelection },
    });
}

/** Counts the stages that have no stored counts. The others change only with the members, which a rebuild follows. */
export async function storeMissingPickCounts(
  tx: Database,
  leagueId: string,
  stageIds: string[],
): Promise<void> {
  const storedRows = await tx
    .select({ stageId: partnerPickCounts.stageId })
    .from(partnerPickCounts)
    .where(and(eq(partnerPickCounts.leagueId, leagueId), equalsAny(partnerPickCounts.stageId, stageIds)));
  for (const stageId of stageIds) {
    if (storedRows.some((row) => row.stageId === stageId)) continue;
    await storePickCounts(tx, leagueId, stageId, await countStagePicks(tx, stageId, leagueId));
  }
}

/** Returns the counts of a scored stage. */
export async function loadPickCounts(db: Database, league: LeagueRow, stageId: string): Promise<PickCounts> {
  if (league.type === 'private') return countStagePicks(db, stageId, league.id);
  const [row] = await db
    .select()
    .from(partnerPickCounts)
    .where(and(eq(partnerPickCounts.leagueId, league.id), eq(partnerPickCounts.stageId, stageId)));
  return new Map(Object.entries(row?.countBySelection ?? {}));
}

/** Lists the picked riders and teams, most picked first. */
export function presentDistribution(pickCounts: PickCounts, selections: Map<string, Selection>) {
  return [...pickCounts]
    .flatMap(([selectionId, pickCount]) => {
      const selection = selections.get(selectionId);
      return selection ? { selection, pickCount } : [];
    })
    .sort((a, b) => b.pickCount - a.pickCount || a.selection.name.localeCompare(b.selection.name));
}
