import { createApp } from './app.ts';
import { runEntryPoint, stopOnSignal } from './lifecycle.ts';
import { startMetricsServer } from './metrics.ts';
import { createProductionDependencies } from './production.ts';
import { startServer } from './server.ts';

await runEntryPoint(async () => {
  const dependencies = await createProductionDependencies();
  await startMetricsServer(dependencies);
  const server = await startServer(dependencies, createApp(dependencies));
  stopOnSignal(dependencies.logger, async () => {
    await server.stop();
    await dependencies.pool.end();
  });
  dependencies.logger.info({ port: server.port }, 'API listening');
});
