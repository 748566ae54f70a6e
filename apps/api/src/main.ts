import { createApp } from './app.ts';
import { runEntryPoint, stopOnSignal } from './lifecycle.ts';
import { createProductionDependencies } from './production.ts';
import { startServer } from './server.ts';

await runEntryPoint(async () => {
  const dependencies = await createProductionDependencies();
  const server = await startServer(dependencies, createApp(dependencies));
  stopOnSignal(dependencies.logger, async () => {
    await server.stop();
    await dependencies.pool.end();
  });
  dependencies.logger.info({ port: server.port }, 'API listening');
});
