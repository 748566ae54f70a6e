import type { Task } from './defineTask.ts';

export const notificationTasks: Task[] = [];
