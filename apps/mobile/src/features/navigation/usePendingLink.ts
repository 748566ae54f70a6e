import { router } from 'expo-router';
import { useEffect } from 'react';
import { usePendingLinkStore } from '@/stores/pendingLink';

/** Opens the link that arrived before the player had signed in. */
export function usePendingLink(): void {
  useEffect(() => {
    const { path } = usePendingLinkStore.getState();
    if (!path) return;
    usePendingLinkStore.setState({ path: null });
    router.navigate(path, { withAnchor: true });
  }, []);
}
