import { runOnce } from 'graphile-worker';
import { createContext } from '../../src/dependencies.ts';
import { tasks } from '../../src/jobs/index.ts';
import { createRunnerOptions } from '../../src/jobs/runner.ts';

/** Runs every queued job, delayed ones and retries included, and throws if one ran out of attempts. */
export async function runJobs(context) {
  const taskNames = tasks.map(({ name }) => name);
  for (;;) {
    const { rowCount } = await context.pool.query(
      `select graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs where attempts < max_attempts and task_identifier = any($1)),
         run_at => now())`,
      [taskNames],
    );
    if (rowCount === 0) break;
    await runOnce(createRunnerOptions(context));
  }
  const { rows } = await context.pool.query(
    'select task_identifier, last_error from graphile_worker.jobs where last_error is not null',
  );
  if (rows.length > 0) throw new Error(`Job ${rows[0].task_identifier} failed: ${rows[0].last_error}`);
}

/** Runs each scheduled task once at the clock's time, then the jobs that they enqueue. */
export async function runScheduledTasks(context) {
  for (const task of tasks.filter(({ schedule }) => schedule)) await task.run(createContext(context));
  await runJobs(context);
}
