import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../columns.ts';

export const workerHeartbeats = pgTable('worker_heartbeats', {
  /** The job queue's `locked_by`. */
  workerId: text().primaryKey(),
  seenAt: defineTimestamp().notNull(),
});
