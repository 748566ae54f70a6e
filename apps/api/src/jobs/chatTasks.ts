import { messageNotification, notifyMessagesJob, notifyOfMessages } from '../services/chat/notifications.ts';
import { planRecaps } from '../services/chat/recapPlans.ts';
import { writeRecaps, writeRecapsJob } from '../services/chat/recapWriter.ts';
import { deliverBatch } from '../services/notifications/delivery.ts';
import { planRecapsJob } from '../services/scoring/followUpJobs.ts';
import { defineTask, type Task } from './defineTask.ts';

export const recapTasks: Task[] = [
  defineTask(planRecapsJob, (context, { raceId }) => planRecaps(context, raceId)),
  defineTask(writeRecapsJob, writeRecaps),
];

export const chatNotificationTasks: Task[] = [
  defineTask(notifyMessagesJob, notifyOfMessages),
  defineTask(messageNotification.job, (context, batch) => deliverBatch(context, messageNotification, batch)),
];
