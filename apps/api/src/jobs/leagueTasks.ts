import type { Task } from './defineTask.ts';

export const leagueTasks: Task[] = [];
