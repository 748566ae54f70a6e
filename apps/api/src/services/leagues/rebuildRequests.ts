import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import type { LeagueRow } from '../../db/schema/leagues.ts';
import { calculateRebuildDelay } from '../scoring/scoringRequests.ts';

export const rebuildLeagueJob = defineJob('rebuild_league', z.object({ leagueId: z.string() }), {
  priority: 10,
  maxAttempts: 10,
});

/** Ranks a partner league again after a change of members. A private league stores no ranking. */
export async function requestLeagueRebuild(
  tx: Database,
  { id, type, memberCount }: LeagueRow,
): Promise<void> {
  if (type !== 'partner') return;
  await enqueueJob(
    tx,
    rebuildLeagueJob,
    { leagueId: id },
    { key: id, delayMs: calculateRebuildDelay(memberCount) },
  );
}
