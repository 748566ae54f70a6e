import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { getSession } from '@/stores/session';
import { queryClient } from './queryClient';
import type { paths } from './schema.generated';

/** Increment it when a persisted response changes shape: the older cache is then discarded. */
const CACHE_FORMAT_VERSION = 1;

/** Each start renews a restored query's time in memory, so past races would otherwise pile up. */
const MAX_QUERY_AGE_MS = 30 * 24 * 3_600_000;

/** Long lists are left out: Android cannot read back an AsyncStorage value over 2 MB. */
const PERSISTED_PATHS: (keyof paths)[] = [
  '/me',
  '/home',
  '/races',
  '/races/{id}',
  '/races/{id}/start-list',
  '/leagues',
  '/leagues/{id}',
  '/stages/{id}/tokens',
  '/me/badges',
  '/races/{id}/statistics',
];

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'dossard.queryCache' });

/** Unlike the library's default, this keeps the data of a query whose latest refetch failed. */
function isPersisted({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>): boolean {
  return state.data !== undefined && PERSISTED_PATHS.some((path) => path === queryKey[1]);
}

function shouldDehydrateQuery(query: Pick<Query, 'queryKey' | 'state'>): boolean {
  return isPersisted(query) && Date.now() - query.state.dataUpdatedAt < MAX_QUERY_AGE_MS;
}

function getPersistOptions() {
  return { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}:${getSession()?.userId}` };
}

/** Restores the signed-in account's cache, and stores every later change. */
export async function persistQueryCache(): Promise<() => void> {
  await persistQueryClientRestore({ ...getPersistOptions(), maxAge: Infinity }).catch((error: unknown) => {
    console.warn('The stored query cache is unreadable and was discarded', error);
  });
  await queryClient.invalidateQueries();
  return queryClient.getQueryCache().subscribe((event) => {
    const hasDataChanged =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (!hasDataChanged || !isPersisted(event.query)) return;
    void persistQueryClientSave({
      ...getPersistOptions(),
      dehydrateOptions: { shouldDehydrateQuery },
    });
  });
}
