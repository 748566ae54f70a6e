import type { Database } from '../../db/client.ts';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { racePayloadSchema } from './scoringRequests.ts';

export const awardBadgesJob = defineJob('award_badges', racePayloadSchema);
export const planRecapsJob = defineJob('plan_recaps', racePayloadSchema);
export const notifyResultsJob = defineJob('notify_results', racePayloadSchema);

/** Enqueues what follows a change of a race's points. Each job works out what is new, and is safe to repeat. */
export async function enqueueFollowUpJobs(tx: Database, raceId: string): Promise<void> {
  for (const job of [awardBadgesJob, planRecapsJob, notifyResultsJob]) {
    // No key: replacing a job that a worker took after the snapshot began would be a serialization failure.
    await enqueueJob(tx, job, { raceId });
  }
}
