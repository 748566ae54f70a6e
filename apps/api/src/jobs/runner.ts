import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { addJobAdhoc, parseCronItems, run } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { SECOND_MS } from '../rules/time.ts';
import type { TaskGroup } from './defineTask.ts';
import { taskGroups } from './index.ts';
import { createRunnerOptions } from './runnerOptions.ts';

const RESTART_DELAY_MS = SECOND_MS;

export interface RunningWorker {
  /** Stops taking jobs and resolves once the running ones have ended. */
  stop(): Promise<void>;
}

/** Runs `tasks` until `stopRequest` resolves, or until the runner stops by itself. */
async function runTasks(
  dependencies: Dependencies,
  { tasks, slotCount }: TaskGroup,
  stopRequest: Promise<unknown>,
): Promise<void> {
  const options = createRunnerOptions(dependencies, tasks);
  const cronItems = tasks.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } } : [],
  );
  for (const item of cronItems) await addJobAdhoc(options, item.task, {}, item.options);
  const runner = await run({
    ...options,
    concurrency: slotCount,
    parsedCronItems: parseCronItems(cronItems),
  });
  const fatalError = new Promise<false>((resolve) =>
    runner.events.once('pool:fatalError', () => resolve(false)),
  );
  const isStopRequested = await Promise.race([stopRequest.then(() => true), fatalError, runner.promise]);
  const shutdown = runner
    .stop()
    .catch((error: unknown) => dependencies.logger.debug({ err: error }, 'Job runner had stopped'));
  // After a fatal error, the library's shutdown sometimes never settles.
  if (isStopRequested) await shutdown;
}

/** A runner stops by itself when it cannot store a job's outcome, as during a database outage. */
async function superviseTasks(
  dependencies: Dependencies,
  group: TaskGroup,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      await runTasks(dependencies, group, stopRequest);
    } catch (error) {
      dependencies.logger.error({ err: error }, 'Job runner failed');
    }
    if (!signal.aborted) await delay(RESTART_DELAY_MS);
  }
}

export function startWorker(dependencies: Dependencies): RunningWorker {
  const controller = new AbortController();
  const supervisors = taskGroups.map((group) => superviseTasks(dependencies, group, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(supervisors);
    },
  };
}
