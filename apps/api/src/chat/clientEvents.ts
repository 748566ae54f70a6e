import { type Context, createContext, type Dependencies } from '../dependencies.ts';
import { ERROR_STATUSES, RequestError } from '../errors/requestError.ts';
import { checkAccess } from '../http/access.ts';
import { parseInput } from '../http/defineRoute.ts';
import { convertToRequestError } from '../http/errorHandler.ts';
import {
  type Acknowledgement,
  type ChatError,
  type ChatMessage,
  deletePayloadSchema,
  joinPayloadSchema,
  messagePayloadSchema,
  reactPayloadSchema,
} from '../schemas/chat.ts';
import { deleteMessage, toggleReaction } from '../services/chat/messageActions.ts';
import { sendMessage } from '../services/chat/sending.ts';
import { requireMembership } from '../services/leagues/access.ts';
import { listBlockedIds } from '../services/moderation/blocks.ts';
import { findAccountByToken, type Player } from '../services/sessions.ts';
import {
  type ChatSocket,
  CLIENT_EVENT_NAMES,
  type ClientEventName,
  getBlockersRoom,
  getLeagueRoom,
  getMemberRoom,
} from './sockets.ts';

interface EventInput {
  context: Context;
  socket: ChatSocket;
  player: Player;
  payload: unknown;
}

export async function authenticateSocket(context: Context, socket: ChatSocket): Promise<Player> {
  const token: unknown = socket.handshake.auth.token;
  return checkAccess('player', typeof token === 'string' ? await findAccountByToken(context, token) : null);
}

export function presentError({ logger }: Dependencies, error: unknown): ChatError {
  const { code, message, details } = convertToRequestError(error);
  if (ERROR_STATUSES[code] >= 500) logger.error({ err: error }, 'Socket event failed');
  return { code, message, details };
}

async function joinLeague({ context, socket, player, payload }: EventInput): Promise<undefined> {
  const { leagueId } = parseInput('payload', joinPayloadSchema, payload);
  const memberRoom = getMemberRoom(leagueId, player.id);
  // A revocation that arrives during the membership check takes the socket out of this room.
  await socket.join(memberRoom);
  try {
    await requireMembership(context.db, leagueId, player.playerKey);
    await socket.join((await listBlockedIds(context.db, player.playerKey)).map(getBlockersRoom));
  } catch (error) {
    await leaveRooms(socket, leagueId, player);
    throw error;
  }
  if (!socket.rooms.has(memberRoom)) {
    throw new RequestError('not_member', `The membership of league ${leagueId} ended during the join`);
  }
  await socket.join(getLeagueRoom(leagueId));
}

async function leaveRooms(socket: ChatSocket, leagueId: string, player: Player): Promise<undefined> {
  await socket.leave(getLeagueRoom(leagueId));
  await socket.leave(getMemberRoom(leagueId, player.id));
}

const EVENT_HANDLERS: Record<ClientEventName, (input: EventInput) => Promise<ChatMessage | undefined>> = {
  join: joinLeague,
  leave: ({ socket, player, payload }) =>
    leaveRooms(socket, parseInput('payload', joinPayloadSchema, payload).leagueId, player),
  message: ({ context, player, payload }) =>
    sendMessage(context, player.playerKey, parseInput('payload', messagePayloadSchema, payload)),
  async react({ context, player, payload }) {
    await toggleReaction(context.db, player.id, parseInput('payload', reactPayloadSchema, payload));
    return undefined;
  },
  async delete({ context, player, payload }) {
    const { messageId } = parseInput('payload', deletePayloadSchema, payload);
    await deleteMessage(context.db, player.playerKey, messageId);
    return undefined;
  },
};

function isAcknowledgementCallback(value: unknown): value is (acknowledgement: Acknowledgement) => void {
  return typeof value === 'function';
}

/** Handles a socket's events one at a time, so that its messages are stored in the order sent. */
export function handleClientEvents(
  dependencies: Dependencies,
  socket: ChatSocket,
  countEvent: () => Promise<void>,
): void {
  let previousEvent: Promise<unknown> = Promise.resolve();

  async function runHandler(eventName: ClientEventName, payload: unknown) {
    const context = createContext(dependencies);
    // The session can end between the handshake's check and the socket's entry into its rooms.
    const player = await authenticateSocket(context, socket);
    return EVENT_HANDLERS[eventName]({ context, socket, player, payload });
  }

  async function processEvent(eventName: ClientEventName, payload: unknown): Promise<Acknowledgement> {
    try {
      await countEvent();
      const currentEvent = Promise.allSettled([previousEvent]).then(() => runHandler(eventName, payload));
      previousEvent = currentEvent;
      return { ok: true, message: await currentEvent };
    } catch (cause) {
      const error = presentError(dependencies, cause);
      socket.emit('error', error);
      return { ok: false, error };
    }
  }

  for (const eventName of CLIENT_EVENT_NAMES) {
    socket.on(eventName, (...eventArguments) => {
      const acknowledge = eventArguments.find(isAcknowledgementCallback);
      void processEvent(eventName, eventArguments[0]).then(acknowledge);
    });
  }
}
