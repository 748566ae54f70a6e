import { accountTasks } from './accountTasks.ts';
import { leagueBadgeTasks, raceBadgeTasks } from './badgeTasks.ts';
import { chatNotificationTasks, recapTasks } from './chatTasks.ts';
import type { TaskGroup } from './defineTask.ts';
import { leagueTasks } from './leagueTasks.ts';
import { maintenanceTasks } from './maintenanceTasks.ts';
import { notificationTasks } from './notificationTasks.ts';
import { rebuildTasks, scoringTasks } from './scoringTasks.ts';
import { statisticsTasks } from './statisticsTasks.ts';

/**
 * Each group has its own worker slots, so neither a backlog of long jobs nor a slow push adapter keeps
 * scoring from starting. A group takes one database connection, plus one per slot.
 */
export const taskGroups: TaskGroup[] = [
  {
    slotCount: 2,
    tasks: [...scoringTasks, ...statisticsTasks, ...leagueBadgeTasks, ...accountTasks, ...maintenanceTasks],
  },
  // The jobs of these two groups hold every player's scores. One slot each bounds the worker's memory.
  { slotCount: 1, tasks: [...raceBadgeTasks, ...recapTasks] },
  { slotCount: 1, tasks: [...rebuildTasks, ...leagueTasks] },
  { slotCount: 3, tasks: [...notificationTasks, ...chatNotificationTasks] },
];

export const tasks = taskGroups.flatMap((group) => group.tasks);
