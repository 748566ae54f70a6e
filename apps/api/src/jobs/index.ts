import { accountTasks } from './accountTasks.ts';
import { badgeTasks } from './badgeTasks.ts';
import { chatTasks } from './chatTasks.ts';
import type { Task } from './defineTask.ts';
import { leagueTasks } from './leagueTasks.ts';
import { notificationTasks } from './notificationTasks.ts';
import { scoringTasks } from './scoringTasks.ts';

export const tasks: Task[] = [
  ...scoringTasks,
  ...leagueTasks,
  ...chatTasks,
  ...notificationTasks,
  ...badgeTasks,
  ...accountTasks,
];
