import {
  Logger as QueueLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Logger } from 'pino';
import { unwrapQueryError } from '../db/errors.ts';
import { createContext, type Dependencies } from '../dependencies.ts';
import { tasks } from './index.ts';

const JOB_CONCURRENCY = 4;

function createQueueLogger(logger: Logger): QueueLogger {
  // The queue's metadata is left out: it holds job payloads.
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new QueueLogger(() => (level, message) => logger[levels[level]](message));
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = async (payload) => {
      try {
        await task.run(createContext(dependencies), payload);
      } catch (error) {
        throw unwrapQueryError(error);
      }
    };
  }
  return {
    pgPool: dependencies.pool,
    taskList,
    logger: createQueueLogger(dependencies.logger),
    noHandleSignals: true,
  };
}

export async function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = tasks.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } } : [],
  );
  const runner = await run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { task, options } of cronItems) await runner.addJob(task, {}, options);
  return runner;
}
