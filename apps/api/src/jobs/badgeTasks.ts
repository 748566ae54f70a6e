import type { Task } from './defineTask.ts';

export const badgeTasks: Task[] = [];
