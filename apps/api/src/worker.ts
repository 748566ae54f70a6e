import { startWorker } from './jobs/runner.ts';
import { runEntryPoint, stopOnSignal } from './lifecycle.ts';
import { startMetricsServer } from './metrics.ts';
import { createProductionDependencies } from './production.ts';

await runEntryPoint(async () => {
  const dependencies = await createProductionDependencies();
  await startMetricsServer(dependencies);
  const worker = startWorker(dependencies);
  stopOnSignal(dependencies.logger, async () => {
    await worker.stop();
    await dependencies.pool.end();
  });
  dependencies.logger.info('Worker started');
});
