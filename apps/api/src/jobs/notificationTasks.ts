import { deliverBatch } from '../services/notifications/delivery.ts';
import { registerDevice, registerDeviceJob } from '../services/notifications/devices.ts';
import { enqueueDueReminders, reminderNotification } from '../services/notifications/reminders.ts';
import { announceResults, resultNotification } from '../services/notifications/results.ts';
import { announceWithdrawals, withdrawalNotification } from '../services/notifications/withdrawals.ts';
import { notifyWithdrawalsJob } from '../services/operator/abandons.ts';
import { notifyResultsJob } from '../services/scoring/followUpJobs.ts';
import { defineScheduledTask, defineTask, EVERY_MINUTE } from './defineTask.ts';

export const notificationTasks = [
  defineTask(registerDeviceJob, (context, { playerKey }) => registerDevice(context, playerKey)),
  defineScheduledTask('enqueue_due_reminders', EVERY_MINUTE, enqueueDueReminders),
  defineTask(notifyResultsJob, (context, { raceId }) => announceResults(context, raceId)),
  defineTask(notifyWithdrawalsJob, (context, { raceId }) => announceWithdrawals(context, raceId)),
  defineTask(reminderNotification.job, (context, batch) =>
    deliverBatch(context, reminderNotification, batch),
  ),
  defineTask(resultNotification.job, (context, batch) => deliverBatch(context, resultNotification, batch)),
  defineTask(withdrawalNotification.job, (context, batch) =>
    deliverBatch(context, withdrawalNotification, batch),
  ),
];
