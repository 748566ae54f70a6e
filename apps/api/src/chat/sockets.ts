import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type {
  ChangedEvent,
  ChatError,
  ChatMessage,
  DeletedEvent,
  EvictedEvent,
  ReactionEvent,
} from '../schemas/chat.ts';
import type { Player } from '../services/sessions.ts';

export const CLIENT_EVENT_NAMES = ['join', 'leave', 'message', 'react', 'delete'] as const;
export type ClientEventName = (typeof CLIENT_EVENT_NAMES)[number];

/** A client can send anything, so arguments stay unknown until they are validated. */
type ClientEvents = Record<ClientEventName, (...eventArguments: unknown[]) => void>;

interface ServerEvents {
  message: (message: ChatMessage) => void;
  reaction: (event: ReactionEvent) => void;
  deleted: (event: DeletedEvent) => void;
  changed: (event: ChangedEvent) => void;
  evicted: (event: EvictedEvent) => void;
  error: (error: ChatError) => void;
}

interface SocketData {
  player: Player;
}

export type ChatServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ChatSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;
export const getAccountRoom = (userId: string) => `account:${userId}`;
/** The sockets that receive a league's events. */
export const getLeagueRoom = (leagueId: string) => `league:${leagueId}`;
/** One player's sockets that have joined a league, or are joining it. */
export const getMemberRoom = (leagueId: string, userId: string) => `member:${leagueId}:${userId}`;
/** The sockets of the players who block `userId`. */
export const getBlockersRoom = (userId: string) => `blockers:${userId}`;
