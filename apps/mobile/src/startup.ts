import { loadAsync } from 'expo-font';
import { setApiUrl } from './api/address';
import { persistQueryCache } from './api/cachePersistence';
import type { Adapters } from './device/adapters';
import { i18n } from './i18n';
import { rememberSignedOutLinks, usePendingLinkStore } from './stores/pendingLink';
import { getLocale, usePreferencesStore } from './stores/preferences';
import { useSaveQueueStore } from './stores/saveQueue';
import { useServerClockStore } from './stores/serverClock';
import { restoreSession } from './stores/session';
import { fontAssets } from './ui/fontAssets';

/** Loads what the first screen needs from the device. It makes no network request. */
export async function prepareApp({ secureStorage }: Adapters, apiUrl: string): Promise<void> {
  setApiUrl(apiUrl);
  await Promise.all([
    loadAsync(fontAssets).catch((error: unknown) => console.warn('Loading the fonts failed', error)),
    restoreSession(secureStorage),
    usePendingLinkStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
    useSaveQueueStore.persist.rehydrate(),
    useServerClockStore.persist.rehydrate(),
  ]);
  rememberSignedOutLinks();
  await Promise.all([i18n.changeLanguage(getLocale()), persistQueryCache()]);
}
