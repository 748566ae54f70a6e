import { useEffect } from 'react';
import { invalidateHistory, storeLiveEvent } from '@/api/chatHistory';
import { resendUnacknowledgedMessages } from '@/api/chatMessages';
import { type ChatSocket, emitChatEvent, openChatSocket, useChatStatus } from '@/api/chatSocket';
import { useHome } from '@/api/home';
import { refreshLeagueLists } from '@/api/leagues';
import { invalidatePaths, queryClient } from '@/api/queryClient';
import { updateUnreadCount } from '@/api/unreadCounts';
import { getSession, useSessionStore } from '@/stores/session';

function refreshLeagues(): void {
  void refreshLeagueLists();
  void invalidatePaths('/leagues/{id}');
}

function handleServerEvents(socket: ChatSocket): void {
  socket.on('connect', resendUnacknowledgedMessages);
  socket.on('message', (payload) => {
    storeLiveEvent({ name: 'message', payload });
    if (payload.author?.userId !== getSession()?.userId)
      updateUnreadCount(payload.leagueId, (count) => count + 1);
  });
  socket.on('reaction', (payload) =>
    storeLiveEvent({ name: 'reaction', payload, isOwn: payload.userId === getSession()?.userId }),
  );
  socket.on('deleted', (payload) => storeLiveEvent({ name: 'deleted', payload }));
  socket.on('changed', ({ leagueId }) => {
    void invalidateHistory(leagueId);
    refreshLeagues();
  });
  // A player who is leaving or deleting the league must not see its refusal before the screen closes.
  socket.on(
    'evicted',
    ({ code }) => (code === 'banned' || queryClient.isMutating() === 0) && refreshLeagues(),
  );
}

/**
 * Keeps the signed-in player's socket open, and follows their private leagues for the unread counts.
 * A partner league can be huge, so it is followed only while its chat is open.
 */
export function useChatConnection(): void {
  const token = useSessionStore(({ session }) => session?.token);
  const isConnected = useChatStatus() === 'connected';
  const privateLeagues = useHome().data?.leagues.filter(({ type }) => type === 'private');
  // A string, so that the effect runs again only when the ids change.
  const leagueIdList = privateLeagues?.map(({ id }) => id).join(' ');

  useEffect(() => {
    if (token === undefined) return;
    const { socket, close } = openChatSocket(token);
    handleServerEvents(socket);
    return close;
  }, [token]);

  useEffect(() => {
    if (!isConnected || !leagueIdList) return;
    // After a failed join, the league's count still follows Home's periodic refetch.
    void Promise.allSettled(leagueIdList.split(' ').map((leagueId) => emitChatEvent('join', { leagueId })));
  }, [isConnected, leagueIdList]);
}
