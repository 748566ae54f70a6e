import { startWorker } from './jobs/runner.ts';
import { runEntryPoint, stopOnSignal } from './lifecycle.ts';
import { createProductionDependencies } from './production.ts';

await runEntryPoint(async () => {
  const dependencies = await createProductionDependencies();
  const worker = await startWorker(dependencies);
  stopOnSignal(dependencies.logger, async () => {
    await worker.stop();
    await dependencies.pool.end();
  });
  dependencies.logger.info('Worker started');
});
