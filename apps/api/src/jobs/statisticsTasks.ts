import { storeDuePickCounts } from '../services/statistics/pickCounts.ts';
import { defineScheduledTask, EVERY_MINUTE } from './defineTask.ts';

export const statisticsTasks = [
  defineScheduledTask('store_due_pick_counts', EVERY_MINUTE, storeDuePickCounts),
];
