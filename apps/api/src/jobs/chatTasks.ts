import type { Task } from './defineTask.ts';

export const chatTasks: Task[] = [];
