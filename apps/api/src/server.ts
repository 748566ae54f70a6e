import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { startChatServer } from './chat/chatServer.ts';
import { StartupError } from './config.ts';
import { describeError } from './db/errors.ts';
import type { Dependencies } from './dependencies.ts';

export interface RunningServer {
  port: number;
  /** Stops accepting connections, closes the sockets and resolves once the requests in flight are answered. */
  stop(): Promise<void>;
}

export async function startServer(dependencies: Dependencies, app: RequestListener): Promise<RunningServer> {
  const { HOST, PORT } = dependencies.config;
  const httpServer = createServer(app);
  const chatServer = await startChatServer(dependencies, httpServer);
  try {
    await once(httpServer.listen(PORT, HOST), 'listening');
  } catch (error) {
    await chatServer.stop();
    throw new StartupError(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${describeError(error)}`);
  }
  const address = httpServer.address();
  return {
    port: typeof address === 'object' && address !== null ? address.port : PORT,
    async stop() {
      await Promise.all([once(httpServer.close(), 'close'), chatServer.stop()]);
    },
  };
}
