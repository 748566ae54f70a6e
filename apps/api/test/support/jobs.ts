import { runJobs } from '../../dev/jobs.ts';
import { createContext } from '../../src/dependencies.ts';
import { tasks } from '../../src/jobs/index.ts';

export { runJobs };

/** Runs each scheduled task once at the clock's time, then the jobs that they enqueue. */
export async function runScheduledTasks(context) {
  for (const task of tasks.filter(({ schedule }) => schedule)) await task.run(createContext(context));
  await runJobs(context);
}
