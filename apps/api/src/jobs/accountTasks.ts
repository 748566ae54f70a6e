import type { Task } from './defineTask.ts';

export const accountTasks: Task[] = [];
