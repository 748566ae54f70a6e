import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { catchUpHistory, useChatHistory } from '@/api/chatHistory';
import { emitChatEvent, leaveChat, useChatStatus } from '@/api/chatSocket';
import { invalidatePaths } from '@/api/queryClient';
import type { League } from '@/api/schema.generated';
import { markChatRead } from '@/api/unreadCounts';
import { removeOutgoingMessages } from '@/stores/chatOutbox';

const RETRY_DELAY_MS = 5000;

/** Joins first and catches up second, so that no event falls between the two. Returns a function that stops. */
function followLeague(leagueId: string, leagueType: League['type']): () => void {
  let isFollowing = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function joinAndCatchUp(): Promise<void> {
    try {
      await emitChatEvent('join', { leagueId });
      await catchUpHistory(leagueId);
    } catch {
      if (!isFollowing) return;
      // If the membership has ended, the league's screen replaces the chat with the reason.
      void invalidatePaths('/leagues/{id}');
      retryTimer = setTimeout(() => void joinAndCatchUp(), RETRY_DELAY_MS);
    }
  }

  void joinAndCatchUp();
  return () => {
    isFollowing = false;
    clearTimeout(retryTimer);
    if (leagueType === 'partner') leaveChat(leagueId);
  };
}

/** Returns a league's history query, keeps it live, and marks it read while it is on screen. */
export function useLiveHistory({ id: leagueId, type: leagueType }: League) {
  const isConnected = useChatStatus() === 'connected';
  // The socket is closed in the background, so a connected chat with the focus is visible.
  const isOnScreen = useIsFocused() && isConnected;
  const historyQuery = useChatHistory(leagueId);
  const messages = historyQuery.data?.messages;
  const newestNumber = messages?.at(-1)?.sequenceNumber;

  useEffect(() => {
    if (isConnected) return followLeague(leagueId, leagueType);
  }, [isConnected, leagueId, leagueType]);

  useEffect(() => {
    if (isOnScreen && newestNumber !== undefined) markChatRead(leagueId, newestNumber);
  }, [isOnScreen, leagueId, newestNumber]);

  // A message whose acknowledgement was lost is confirmed by the history.
  useEffect(() => removeOutgoingMessages(messages ?? []), [messages]);

  return historyQuery;
}
