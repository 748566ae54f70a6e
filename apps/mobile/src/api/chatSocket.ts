import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { resolveApiUrl } from './address';
import { ApiError } from './errors';
import { invalidatePaths } from './queryClient';
import type {
  ChatAcknowledgement,
  ChatChangedEvent,
  ChatDeletedEvent,
  ChatDeletePayload,
  ChatEvictedEvent,
  ChatJoinPayload,
  ChatMessage,
  ChatMessagePayload,
  ChatReactionEvent,
  ChatReactPayload,
} from './schema.generated';

const TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

type ClientEvent =
  | [name: 'join', payload: ChatJoinPayload]
  | [name: 'message', payload: ChatMessagePayload]
  | [name: 'react', payload: ChatReactPayload]
  | [name: 'delete', payload: ChatDeletePayload];

interface ServerEvents {
  message: (message: ChatMessage) => void;
  reaction: (event: ChatReactionEvent) => void;
  deleted: (event: ChatDeletedEvent) => void;
  changed: (event: ChatChangedEvent) => void;
  evicted: (event: ChatEvictedEvent) => void;
}

type ClientEvents = Record<
  ClientEvent[0],
  (payload: ClientEvent[1], acknowledge: (acknowledgement: ChatAcknowledgement) => void) => void
> & { leave: (payload: ChatJoinPayload) => void };

export type ChatSocket = Socket<ServerEvents, ClientEvents>;

/** `connecting` lasts until the first attempt fails, so that opening the app shows no banner. */
type ConnectionStatus = 'connecting' | 'connected' | 'interrupted';

const useConnectionStore = create<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));

let activeSocket: ChatSocket | null = null;

function setStatus(status: ConnectionStatus): void {
  useConnectionStore.setState({ status });
}

export function useChatStatus(): ConnectionStatus {
  return useConnectionStore(({ status }) => status);
}

/** Opens a socket that is connected while the app is online and in the foreground, until `close` is called. */
export function openChatSocket(token: string): { socket: ChatSocket; close: () => void } {
  const socket: ChatSocket = io(resolveApiUrl(''), {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: TIMEOUT_MS,
    ackTimeout: TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  activeSocket = socket;

  function handleInterruption(): void {
    setStatus('interrupted');
    // The server refused or ended the session. The profile tells a sign-out from a suspension.
    if (!socket.active) void invalidatePaths('/me');
  }

  function disconnectSocket(): void {
    socket.disconnect();
    setStatus('connecting');
  }

  function updateConnection(): void {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) disconnectSocket();
    else if (!socket.active) socket.connect();
  }

  socket.on('connect', () => setStatus('connected'));
  socket.on('connect_error', handleInterruption);
  socket.on('disconnect', (reason) => reason !== 'io client disconnect' && handleInterruption());
  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return {
    socket,
    close() {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      disconnectSocket();
      activeSocket = null;
    },
  };
}

/** Resolves once the server has acknowledged the event, and rejects with an ApiError otherwise. */
export async function emitChatEvent(...[name, payload]: ClientEvent): Promise<ChatMessage | undefined> {
  // Offline, the socket would hold the event until its timeout.
  if (!onlineManager.isOnline())
    throw new ApiError('unreachable', `The chat event ${name} needs a connection`);
  const acknowledgement = await activeSocket?.emitWithAck(name, payload).catch(() => undefined);
  if (!acknowledgement) throw new ApiError('unreachable', `The chat event ${name} was not acknowledged`);
  if (acknowledgement.ok) return acknowledgement.message;
  const { code, message, details } = acknowledgement.error;
  throw new ApiError(code, message, details);
}

/** A disconnected socket has already left every league. */
export function leaveChat(leagueId: string): void {
  if (activeSocket?.connected) activeSocket.emit('leave', { leagueId });
}
