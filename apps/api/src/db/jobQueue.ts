import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from './client.ts';

export interface Job<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts: number;
  /** Lower values run first. */
  priority: number;
}

export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  { maxAttempts = 3, priority = 0 } = {},
): Job<Payload> {
  return { name, payloadSchema, maxAttempts, priority };
}

interface EnqueueOptions {
  /** A waiting job with the same name and key takes the new payload and keeps its start time. */
  key?: string;
  delayMs?: number;
}

/** Adds a job. The queue is a table, so inside a transaction the job commits or rolls back with it. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { key, delayMs = 0 }: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${job.maxAttempts},
      priority => ${job.priority},
      job_key => ${key === undefined ? null : `${job.name}:${key}`},
      job_key_mode => 'preserve_run_at'
    )`);
}
