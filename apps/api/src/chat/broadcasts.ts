// Each API process receives every notification, and delivers it to its own sockets without a query.
import type { ChatEvent } from '../db/chatEvents.ts';
import type { Revocation } from '../db/revocations.ts';
import type { EvictedEvent } from '../schemas/chat.ts';
import {
  type ChatServer,
  getAccountRoom,
  getBlockersRoom,
  getLeagueRoom,
  getMemberRoom,
  getSessionRoom,
} from './sockets.ts';

export function broadcastEvent(io: ChatServer, { name, payload }: ChatEvent): void {
  if (name === 'block') {
    const blockerSockets = io.in(getAccountRoom(payload.blockerId));
    if (payload.isBlocked) blockerSockets.socketsJoin(getBlockersRoom(payload.blockedId));
    else blockerSockets.socketsLeave(getBlockersRoom(payload.blockedId));
    return;
  }
  const excludedRooms = name === 'message' && payload.author ? [getBlockersRoom(payload.author.userId)] : [];
  io.to(getLeagueRoom(payload.leagueId)).except(excludedRooms).emit(name, payload);
}

function evictRoom(io: ChatServer, room: string, event: EvictedEvent): void {
  io.to(room).emit('evicted', event);
  io.in(room).socketsLeave([room, getLeagueRoom(event.leagueId)]);
}

export function applyRevocation(io: ChatServer, revocation: Revocation): void {
  switch (revocation.scope) {
    case 'session':
      return io.in(getSessionRoom(revocation.sessionId)).disconnectSockets(true);
    case 'account':
      return io.in(getAccountRoom(revocation.userId)).disconnectSockets(true);
    case 'membership': {
      const { leagueId, userId, isBanned } = revocation;
      return evictRoom(io, getMemberRoom(leagueId, userId), {
        leagueId,
        code: isBanned ? 'banned' : 'not_member',
      });
    }
    case 'league': {
      const { leagueId } = revocation;
      return evictRoom(io, getLeagueRoom(leagueId), { leagueId, code: 'not_found' });
    }
  }
}
