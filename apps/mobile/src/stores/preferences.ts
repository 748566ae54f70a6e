import { getLocales } from 'expo-localization';
import type { Locale } from '@/api/schema.generated';
import { createPersistedStore } from './deviceStorage';

interface Preferences {
  /** Null until the player chooses a language. */
  locale: Locale | null;
  hasSeenPermissionPrompt: boolean;
  isPermissionBannerDismissed: boolean;
}

export const usePreferencesStore = createPersistedStore<Preferences>('preferences', {
  locale: null,
  hasSeenPermissionPrompt: false,
  isPermissionBannerDismissed: false,
});

/** Returns the chosen language, or else the first of the device's languages that the app speaks. */
export function getLocale(): Locale {
  const deviceLocale = getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'fr' || code === 'en');
  return usePreferencesStore.getState().locale ?? deviceLocale ?? 'en';
}
