import { type Job, Logger as QueueLogger, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import { unwrapQueryError } from '../db/errors.ts';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat } from '../db/jobRecovery.ts';
import { createContext, type Dependencies } from '../dependencies.ts';
import { jobDuration } from '../metrics.ts';
import type { Task } from './defineTask.ts';

function createQueueLogger(logger: Logger): QueueLogger {
  // The queue's metadata is left out: it holds job payloads.
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new QueueLogger(() => (level, message) => logger[levels[level]](message));
}

function startHeartbeat({ db, logger }: Dependencies, workerId: string): NodeJS.Timeout {
  return setInterval(() => {
    recordHeartbeat(db, workerId).catch((error: unknown) => logger.warn({ err: error }, 'Heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
}

async function runTask(dependencies: Dependencies, task: Task, job: Job): Promise<void> {
  const heartbeatTimer = startHeartbeat(dependencies, String(job.locked_by));
  const stopTimer = jobDuration.startTimer({ task: task.name });
  try {
    await task.run(createContext(dependencies), job.payload);
    stopTimer({ outcome: 'success' });
  } catch (error) {
    stopTimer({ outcome: 'failure' });
    throw unwrapQueryError(error);
  } finally {
    clearInterval(heartbeatTimer);
  }
}

export function createRunnerOptions(dependencies: Dependencies, tasks: Task[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const task of tasks) taskList[task.name] = (_payload, { job }) => runTask(dependencies, task, job);
  return {
    pgPool: dependencies.pool,
    taskList,
    logger: createQueueLogger(dependencies.logger),
    noHandleSignals: true,
    // Without batching, a database error while a job's outcome is stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
