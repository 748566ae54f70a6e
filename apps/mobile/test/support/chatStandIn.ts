import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { createMessage, OWN_AUTHOR } from './chatFactories';

const PAGE_SIZE = 5;

/** Starts a Socket.IO server on loopback, with the messages of league-1 in memory. */
export async function startChatStandIn() {
  const httpServer = createServer();
  const io = new Server(httpServer, { serveClient: false });
  const room = io.to('league-1');
  const messages = [];
  /** The names of the client's events, in order. */
  const receivedEvents = [];
  let revision = 0;
  let nextErrorCode;
  let ignoredEventIndex;

  function postMessage(fields) {
    const message = createMessage({ sequenceNumber: (revision += 1), ...fields });
    messages.push(message);
    room.emit('message', message);
    return message;
  }

  function changeMessage(messageId, changes) {
    Object.assign(
      messages.find(({ id }) => id === messageId),
      changes,
      { revision: (revision += 1) },
    );
    return { leagueId: 'league-1', messageId, revision };
  }

  function deleteMessage(messageId) {
    room.emit('deleted', changeMessage(messageId, { isDeleted: true, text: null }));
  }

  function addOwnReaction(messageId, emoji) {
    const change = changeMessage(messageId, { reactions: [{ emoji, count: 1, isOwn: true }] });
    room.emit('reaction', { ...change, emoji, count: 1, isAdded: true, userId: OWN_AUTHOR.userId });
  }

  io.on('connection', (socket) => {
    const handlers = {
      join: ({ leagueId }) => void socket.join(leagueId),
      leave: ({ leagueId }) => void socket.leave(leagueId),
      message: ({ id, text }) => postMessage({ id, text, author: OWN_AUTHOR }),
      react: ({ messageId, emoji }) => addOwnReaction(messageId, emoji),
      delete: ({ messageId }) => deleteMessage(messageId),
    };
    socket.onAny((name, payload, acknowledge) => {
      const code = nextErrorCode;
      nextErrorCode = undefined;
      const isIgnored = receivedEvents.length === ignoredEventIndex;
      receivedEvents.push(name);
      if (isIgnored) return;
      const result = code
        ? { ok: false, error: { code, message: code } }
        : { ok: true, message: handlers[name](payload) };
      acknowledge?.(result);
    });
  });

  function listMessages({ query: { cursor = Infinity } }) {
    const olderMessages = messages.filter(({ sequenceNumber }) => sequenceNumber < Number(cursor)).reverse();
    const entries = olderMessages.slice(0, PAGE_SIZE);
    const nextCursor = olderMessages.length > PAGE_SIZE ? String(entries.at(-1).sequenceNumber) : null;
    return { entries, nextCursor, revision };
  }

  function listChanges({ query: { cursor } }) {
    return {
      entries: messages.filter((message) => message.revision > Number(cursor)),
      nextCursor: null,
      revision,
    };
  }

  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    /** For the fake API. */
    responses: {
      'GET /leagues/league-1/messages': listMessages,
      'GET /leagues/league-1/message-changes': listChanges,
      'PUT /leagues/league-1/read-marker': undefined,
    },
    receivedEvents,
    postMessage,
    deleteMessage,
    broadcastEvent: (name, payload) => room.emit(name, payload),
    refuseNextEvent: (errorCode) => void (nextErrorCode = errorCode),
    ignoreNextEvent: () => void (ignoredEventIndex = receivedEvents.length),
    dropConnections: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
    stop: () => io.close(),
  };
}
