import { accountTasks } from './accountTasks.ts';
import { badgeTasks } from './badgeTasks.ts';
import { chatTasks } from './chatTasks.ts';
import type { Task } from './defineTask.ts';
import { leagueTasks } from './leagueTasks.ts';
import { maintenanceTasks } from './maintenanceTasks.ts';
import { notificationTasks } from './notificationTasks.ts';
import { scoringTasks } from './scoringTasks.ts';
import { statisticsTasks } from './statisticsTasks.ts';

/** Each group has its own worker slots, so a slow push adapter cannot delay scoring. */
export const taskGroups: Task[][] = [
  [
    ...scoringTasks,
    ...leagueTasks,
    ...chatTasks,
    ...statisticsTasks,
    ...badgeTasks,
    ...accountTasks,
    ...maintenanceTasks,
  ],
  notificationTasks,
];

export const tasks = taskGroups.flat();
