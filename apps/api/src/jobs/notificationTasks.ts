import { chatNotification } from '../services/notifications/chatPushes.ts';
import { deliverBatch } from '../services/notifications/delivery.ts';
import { registerDevice, registerDeviceJob } from '../services/notifications/devices.ts';
import { defineTask } from './defineTask.ts';

export const notificationTasks = [
  defineTask(registerDeviceJob, (context, { playerKey }) => registerDevice(context, playerKey)),
  defineTask(chatNotification.job, (context, batch) => deliverBatch(context, chatNotification, batch)),
];
