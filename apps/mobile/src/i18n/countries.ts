import english from 'i18n-iso-countries/langs/en.json';
import french from 'i18n-iso-countries/langs/fr.json';
import type { Locale } from '@/api/schema.generated';

const NAMES: Record<Locale, Record<string, string | string[]>> = {
  en: english.countries,
  fr: french.countries,
};

/** Returns a country's everyday name: the shortest of its names that is not an abbreviation. */
export function getCountryName(countryCode: string, locale: Locale): string {
  const names = [NAMES[locale][countryCode] ?? []].flat().filter((name) => name !== name.toUpperCase());
  return names.sort((a, b) => a.length - b.length)[0] ?? countryCode;
}
