import type { QueryKey } from '@tanstack/react-query';
import { subscribeToAccountChange } from '@/stores/session';
import { fetchClient } from './client';
import { queryClient } from './queryClient';
import type { League } from './schema.generated';

/** Bounds the rate of requests in a busy chat. The server holds a notification back for longer than this. */
const READ_MARKER_DELAY_MS = 500;

const LEAGUE_PATH = '/leagues/{id}';
const LEAGUE_LIST_PATHS = ['/home', '/leagues'];

/** The sequence number waiting to be sent, by league id. */
const pendingMarkers = new Map<string, number>();

subscribeToAccountChange(() => pendingMarkers.clear());

/** Changes cached responses without making them count as fresh. */
function patchQueries<Data>(queryKey: QueryKey, patch: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt: updatedAt, isInvalidated } = query.state;
    queryClient.setQueryData<Data>(query.queryKey, (data) => data && patch(data), { updatedAt });
    if (isInvalidated) query.invalidate();
  }
}

export function updateUnreadCount(leagueId: string, update: (unreadCount: number) => number): void {
  function patchLeague(league: League): League {
    return league.id === leagueId ? { ...league, unreadCount: update(league.unreadCount) } : league;
  }

  patchQueries(['get', LEAGUE_PATH, { params: { path: { id: leagueId } } }], patchLeague);
  for (const path of LEAGUE_LIST_PATHS) {
    patchQueries<{ leagues: League[] }>(['get', path], (data) => ({
      ...data,
      leagues: data.leagues.map(patchLeague),
    }));
  }
}

/** A response in flight may have been computed before the marker moved, so the count is cleared again after it. */
async function clearUnreadCount(leagueId: string): Promise<void> {
  updateUnreadCount(leagueId, () => 0);
  const queries = [LEAGUE_PATH, ...LEAGUE_LIST_PATHS].flatMap((path) =>
    queryClient.getQueryCache().findAll({ queryKey: ['get', path] }),
  );
  await Promise.allSettled(queries.flatMap(({ promise }) => promise ?? []));
  updateUnreadCount(leagueId, () => 0);
}

async function sendReadMarker(leagueId: string): Promise<void> {
  const sequenceNumber = pendingMarkers.get(leagueId);
  pendingMarkers.delete(leagueId);
  if (sequenceNumber === undefined) return;
  try {
    await fetchClient.PUT('/leagues/{id}/read-marker', {
      params: { path: { id: leagueId } },
      body: { sequenceNumber },
    });
    await clearUnreadCount(leagueId);
  } catch (error) {
    console.warn(`The read marker of league ${leagueId} was not stored; its messages stay unread`, error);
  }
}

export function markChatRead(leagueId: string, sequenceNumber: number): void {
  if (!pendingMarkers.has(leagueId)) setTimeout(() => void sendReadMarker(leagueId), READ_MARKER_DELAY_MS);
  pendingMarkers.set(leagueId, sequenceNumber);
}
