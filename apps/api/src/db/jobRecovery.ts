// The queue keeps a dead worker's jobs locked for four hours, because it cannot tell that worker from a
// slow one. Heartbeats can. Like the queue, this module uses the database's clock.
import { lt, sql } from 'drizzle-orm';
import { SECOND_MS } from '../rules/time.ts';
import type { Database } from './client.ts';
import { workerHeartbeats } from './schema/workers.ts';

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const HEARTBEAT_TIMEOUT = sql`interval '45 seconds'`;
const FAILED_JOB_RETENTION = sql`interval '7 days'`;

export async function recordHeartbeat(db: Database, workerId: string): Promise<void> {
  const seenAt = sql`now()`;
  await db
    .insert(workerHeartbeats)
    .values({ workerId, seenAt })
    .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: { seenAt } });
}

/** Unlocks the jobs of each worker that has neither taken a job nor sent a heartbeat within the timeout. */
export async function unlockOrphanedJobs(db: Database): Promise<void> {
  const cutoffTime = sql`now() - ${HEARTBEAT_TIMEOUT}`;
  await db.delete(workerHeartbeats).where(lt(workerHeartbeats.seenAt, cutoffTime));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs group by locked_by having max(locked_at) < ${cutoffTime}
      except
      select ${workerHeartbeats.workerId} from ${workerHeartbeats}
    ))`);
}

/** Deletes the jobs that ran out of attempts, which the queue would keep forever. */
export async function deleteOldFailedJobs(db: Database): Promise<void> {
  await db.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and updated_at < now() - ${FAILED_JOB_RETENTION}
    ))`);
}
