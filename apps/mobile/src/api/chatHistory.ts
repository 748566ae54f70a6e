import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import {
  addChanges,
  addOlderPage,
  applyLiveEvent,
  type ChatHistory,
  createHistory,
  type LiveEvent,
} from '@/game/chatHistory';
import { fetchClient } from './client';
import { ApiError } from './errors';
import { queryClient } from './queryClient';
import type { MessagePage } from './schema.generated';

const HISTORY_KEY = 'chat';
const MAX_CHANGE_COUNT = 100;
/** Catching up does not refresh pseudos and avatars, so a closed chat is not kept for long. */
const CACHE_TIME_MS = 30 * 60_000;

/** One list per request in flight: the live events that its response may not reflect. */
const eventBuffers = new Set<LiveEvent[]>();

function getHistoryOptions(leagueId: string) {
  return queryOptions({
    queryKey: [HISTORY_KEY, leagueId],
    queryFn: () => loadWithLiveEvents(leagueId, () => loadCurrentHistory(leagueId)),
    staleTime: 0,
    gcTime: CACHE_TIME_MS,
  });
}

function getCachedHistory(leagueId: string): ChatHistory | undefined {
  return queryClient.getQueryData(getHistoryOptions(leagueId).queryKey);
}

async function fetchPage(
  path: '/leagues/{id}/messages' | '/leagues/{id}/message-changes',
  leagueId: string,
  query?: { cursor: string; limit?: number },
): Promise<MessagePage> {
  const { data } = await fetchClient.GET(path, { params: { path: { id: leagueId }, query } });
  if (!data) throw new ApiError('internal_error', `GET ${path} returned no body`);
  return data;
}

async function loadWithLiveEvents(leagueId: string, load: () => Promise<ChatHistory>): Promise<ChatHistory> {
  const events: LiveEvent[] = [];
  eventBuffers.add(events);
  try {
    const history = await load();
    return events.filter(({ payload }) => payload.leagueId === leagueId).reduce(applyLiveEvent, history);
  } finally {
    eventBuffers.delete(events);
  }
}

/** Catches the cached history up. Without one, or after too many changes, it starts from the newest page. */
async function loadCurrentHistory(leagueId: string): Promise<ChatHistory> {
  const history = getCachedHistory(leagueId);
  if (history) {
    const query = { cursor: String(history.revision), limit: MAX_CHANGE_COUNT };
    const changes = await fetchPage('/leagues/{id}/message-changes', leagueId, query);
    if (changes.nextCursor === null) return addChanges(getCachedHistory(leagueId) ?? history, changes);
  }
  return createHistory(await fetchPage('/leagues/{id}/messages', leagueId));
}

async function loadOlderHistory(leagueId: string, history: ChatHistory): Promise<ChatHistory> {
  if (history.olderCursor === null) return history;
  const page = await fetchPage('/leagues/{id}/messages', leagueId, { cursor: history.olderCursor });
  const currentHistory = getCachedHistory(leagueId) ?? history;
  // The history may have started again from the newest page during the request.
  return currentHistory.olderCursor === history.olderCursor
    ? addOlderPage(currentHistory, page)
    : currentHistory;
}

export function storeLiveEvent(event: LiveEvent): void {
  for (const events of eventBuffers) events.push(event);
  const { queryKey } = getHistoryOptions(event.payload.leagueId);
  queryClient.setQueryData(queryKey, (history) => history && applyLiveEvent(history, event));
}

/** Reads the changes up to now. A request already in flight may have been answered earlier, so it does not count. */
export async function catchUpHistory(leagueId: string): Promise<void> {
  const options = getHistoryOptions(leagueId);
  if (queryClient.isFetching({ queryKey: options.queryKey }) > 0) await queryClient.prefetchQuery(options);
  await queryClient.fetchQuery(options);
}

/** Catches up a chat that is on screen. Any other does so when it opens. */
export function invalidateHistory(leagueId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getHistoryOptions(leagueId).queryKey });
}

export function hideAuthorMessages(userId: string): void {
  queryClient.setQueriesData<ChatHistory>(
    { queryKey: [HISTORY_KEY] },
    (history) =>
      history && { ...history, messages: history.messages.filter(({ author }) => author?.userId !== userId) },
  );
}

export function resetHistories(): Promise<void> {
  return queryClient.resetQueries({ queryKey: [HISTORY_KEY] });
}

export function useChatHistory(leagueId: string) {
  return useQuery(getHistoryOptions(leagueId));
}

export function useLoadOlderMessages(leagueId: string) {
  return useMutation({
    async mutationFn(history: ChatHistory) {
      const longerHistory = await loadWithLiveEvents(leagueId, () => loadOlderHistory(leagueId, history));
      queryClient.setQueryData(getHistoryOptions(leagueId).queryKey, longerHistory);
    },
  });
}
