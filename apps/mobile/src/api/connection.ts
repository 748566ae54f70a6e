import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { api } from './client';
import { queryClient } from './queryClient';

const PROBE_INTERVAL_MS = 3000;

/** False from a lost network or an unanswered request until the API answers again. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Any answer to the probe puts the app back online. */
function probeIfOffline(): void {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  void queryClient.prefetchQuery({ ...api.queryOptions('get', '/health'), staleTime: 0 });
}

/** Reports the network and foreground state to the query cache, until the returned function is called. */
export function monitorConnection(): () => void {
  // NetInfo's own reachability check would contact a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeIfOffline();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    probeIfOffline();
  });
  const probeTimer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
