import { messageNotification, notifyMessagesJob, notifyOfMessages } from '../services/chat/notifications.ts';
import { postRecapBatch, postRecapBatchJob } from '../services/chat/recapBatches.ts';
import { planRecaps } from '../services/chat/recapPlans.ts';
import { deliverBatch } from '../services/notifications/delivery.ts';
import { postRecapsJob } from '../services/scoring/followUpJobs.ts';
import { defineTask, type Task } from './defineTask.ts';

export const recapTasks: Task[] = [
  defineTask(postRecapsJob, (context, { raceId }) => planRecaps(context, raceId)),
  defineTask(postRecapBatchJob, postRecapBatch),
];

export const chatNotificationTasks: Task[] = [
  defineTask(notifyMessagesJob, notifyOfMessages),
  defineTask(messageNotification.job, (context, batch) => deliverBatch(context, messageNotification, batch)),
];
