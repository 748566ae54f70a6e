import { runOnce } from 'graphile-worker';
import type { Dependencies } from '../src/dependencies.ts';
import { tasks } from '../src/jobs/index.ts';
import { createRunnerOptions } from '../src/jobs/runnerOptions.ts';

/** Runs every queued job, delayed ones and retries included, and throws if one ran out of attempts. */
export async function runJobs(dependencies: Dependencies): Promise<void> {
  const taskNames = tasks.map(({ name }) => name);
  for (;;) {
    const { rowCount } = await dependencies.pool.query(
      `select graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs where attempts < max_attempts and task_identifier = any($1)),
         run_at => now())`,
      [taskNames],
    );
    if (rowCount === 0) break;
    await runOnce(createRunnerOptions(dependencies, tasks));
  }
  const { rows } = await dependencies.pool.query<{ task_identifier: string; last_error: string }>(
    'select task_identifier, last_error from graphile_worker.jobs where last_error is not null',
  );
  const [failedJob] = rows;
  if (failedJob) throw new Error(`Job ${failedJob.task_identifier} failed: ${failedJob.last_error}`);
}
