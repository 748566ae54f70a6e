import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { CHAT_CHANNEL, chatEventSchema } from '../db/chatEvents.ts';
import { REVOCATION_CHANNEL, revocationSchema } from '../db/revocations.ts';
import { createContext, type Dependencies } from '../dependencies.ts';
import { RequestError } from '../errors/requestError.ts';
import { createWriteLimit } from '../http/writeLimit.ts';
import { applyRevocation, broadcastEvent } from './broadcasts.ts';
import { authenticateSocket, handleClientEvents, presentError } from './clientEvents.ts';
import { startNotificationListener } from './notificationListener.ts';
import { type ChatServer, type ChatSocket, getAccountRoom, getSessionRoom } from './sockets.ts';

/** A client reconnects by itself after its transport closes, unlike after a refusal or a `disconnect`. */
function forceReconnection(socket: ChatSocket): void {
  socket.conn.close();
}

/** Serves the chat on `httpServer`, which the caller closes. */
export async function startChatServer(
  dependencies: Dependencies,
  httpServer: HttpServer,
): Promise<{ stop(): Promise<void> }> {
  // Long polling stays on for a client with default options. The app skips it, and so needs no sticky sessions.
  const io: ChatServer = new Server(httpServer, { serveClient: false });
  const countWrite = createWriteLimit();

  const listener = await startNotificationListener(dependencies, {
    handlers: {
      [CHAT_CHANNEL]: (payload) => broadcastEvent(io, chatEventSchema.parse(payload)),
      [REVOCATION_CHANNEL]: (payload) => applyRevocation(io, revocationSchema.parse(payload)),
    },
    // A socket that missed events or revocations must authenticate, join and catch up again.
    onInterruption: () => io.sockets.sockets.forEach(forceReconnection),
  });

  io.use((socket, next) => {
    authenticateSocket(createContext(dependencies), socket).then(
      (player) => {
        socket.data.player = player;
        next();
      },
      (cause: unknown) => {
        const error = presentError(dependencies, cause);
        if (cause instanceof RequestError) next(Object.assign(new Error(error.code), { data: error }));
        else forceReconnection(socket);
      },
    );
  });

  io.on('connection', (socket) => {
    if (!listener.isListening()) return forceReconnection(socket);
    const { player } = socket.data;
    void socket.join([getSessionRoom(player.sessionId), getAccountRoom(player.id)]);
    handleClientEvents(dependencies, socket, () => countWrite(player));
  });

  return {
    async stop() {
      // A phone out of coverage never answers a closing handshake, which would delay shutdown by 30 s.
      io.sockets.sockets.forEach(({ request }) => request.socket.destroy());
      io.engine.close();
      await listener.stop();
    },
  };
}
