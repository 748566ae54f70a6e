import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A change to a stored shape needs a higher version and zustand's `migrate` option. */
const FORMAT_VERSION = 1;

/** Creates a store whose state survives a restart. */
export function createPersistedStore<State>(name: string, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      name: `dossard.${name}`,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}
