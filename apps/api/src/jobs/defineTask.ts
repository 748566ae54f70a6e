import type { Job } from '../db/jobQueue.ts';
import type { Context } from '../dependencies.ts';

export interface Task {
  name: string;
  /** A crontab expression in UTC, for a task that runs on a schedule. */
  schedule?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

export interface TaskGroup {
  /** How many of the group's jobs one worker runs at once. */
  slotCount: number;
  tasks: Task[];
}

/** Binds a job, which services enqueue, to the code that the worker runs for it. */
export function defineTask<Payload>(
  job: Job<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
): Task {
  return { name: job.name, run: (context, payload) => run(context, job.payloadSchema.parse(payload)) };
}

/** Declares a task that one worker runs on `schedule`, and each worker at start. */
export function defineScheduledTask(
  name: string,
  schedule: string,
  run: (context: Context) => Promise<void>,
): Task {
  return { name, schedule, run };
}

export const EVERY_MINUTE = '* * * * *';
