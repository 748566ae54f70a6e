import { getSaveKey, type Save } from '@/game/saves';
import { createPersistedStore } from './deviceStorage';

interface SaveQueue {
  /** The account that made the saves. They outlive an expired session, but never pass to another account. */
  userId: string | null;
  saves: Save[];
}

export const useSaveQueueStore = createPersistedStore<SaveQueue>('saveQueue', { userId: null, saves: [] });

export function useQueuedSaves(): Save[] {
  return useSaveQueueStore(({ saves }) => saves);
}

/** Adds `save` in place of any waiting save for the same stage or the same jerseys. */
export function enqueueSave(userId: string | null, save: Save): void {
  useSaveQueueStore.setState(({ saves }) => ({
    userId,
    saves: [...saves.filter((queued) => getSaveKey(queued) !== getSaveKey(save)), save],
  }));
}

export function dequeueSave(save: Save): void {
  useSaveQueueStore.setState(({ saves }) => ({ saves: saves.filter((queued) => queued !== save) }));
}

export function clearSaveQueue(): void {
  useSaveQueueStore.setState({ userId: null, saves: [] });
}
