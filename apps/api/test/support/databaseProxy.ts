import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Starts a TCP proxy to the test's database, so that a test can cause an outage without touching PostgreSQL. */
export async function startDatabaseProxy(context) {
  const url = new URL(context.config.DATABASE_URL);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let isDown = false;

  const server = createServer((socket) => {
    if (isDown) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  url.host = `127.0.0.1:${server.address().port}`;
  return {
    databaseUrl: url.href,
    startOutage() {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isDown = false;
    },
  };
}
