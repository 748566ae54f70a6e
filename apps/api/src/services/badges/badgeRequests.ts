import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';

export const checkLeagueBadgeJob = defineJob('check_league_badge', z.object({ playerKey: z.int() }), {
  maxAttempts: 10,
});

/** Call it in the transaction that adds a membership. The check runs after the commit, so it sees concurrent joins. */
export async function requestBadgeCheck(tx: Database, playerKey: number): Promise<void> {
  await enqueueJob(tx, checkLeagueBadgeJob, { playerKey }, { key: String(playerKey) });
}
