import english from 'i18n-iso-countries/langs/en.json';
import french from 'i18n-iso-countries/langs/fr.json';
import type { Locale } from '@/api/schema.generated';

const NAMES: Record<Locale, Record<string, string | string[]>> = {
  en: english.countries,
  fr: french.countries,
};

/** Returns a country's everyday name. Where the data lists several, the first is the formal one. */
export function getCountryName(countryCode: string, locale: Locale): string {
  const [formalName, everydayName] = [NAMES[locale][countryCode] ?? []].flat();
  return everydayName ?? formalName ?? countryCode;
}
