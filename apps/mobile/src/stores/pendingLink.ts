import { addEventListener, getLinkingURL } from 'expo-linking';
import { type AppPath, getLinkedPath } from '@/game/links';
import { createPersistedStore } from './deviceStorage';
import { getSession } from './session';

/** The screen to open after sign-in. It is stored because the system may end the app while the player reads the code. */
export const usePendingLinkStore = createPersistedStore<{ path: AppPath | null }>('pendingLink', {
  path: null,
});

function rememberLink(url: string | null): void {
  const path = url && getLinkedPath(url);
  if (path && !getSession()?.hasPseudo) usePendingLinkStore.setState({ path });
}

/** Remembers the links that arrive without a player, which the router replaces with Welcome. */
export function rememberSignedOutLinks(): void {
  rememberLink(getLinkingURL());
  addEventListener('url', ({ url }) => rememberLink(url));
}
