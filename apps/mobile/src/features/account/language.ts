import type { Locale } from '@/api/schema.generated';
import { i18n } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferences';

/** Each language is named in itself, so that its speakers find it whatever the current one is. */
export const LANGUAGES = [
  { locale: 'fr', name: 'Français' },
  { locale: 'en', name: 'English' },
] as const;

export function chooseLanguage(locale: Locale): void {
  usePreferencesStore.setState({ locale });
  void i18n.changeLanguage(locale);
}
