import { unlockOrphanedJobs } from '../db/jobRecovery.ts';
import { deleteExpiredRows } from '../services/cleanUp.ts';
import { defineScheduledTask, EVERY_MINUTE } from './defineTask.ts';

const EVERY_HOUR = '17 * * * *';

export const maintenanceTasks = [
  defineScheduledTask('unlock_orphaned_jobs', EVERY_MINUTE, ({ db }) => unlockOrphanedJobs(db)),
  defineScheduledTask('delete_expired_rows', EVERY_HOUR, deleteExpiredRows),
];
