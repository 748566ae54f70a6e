import { useTranslation } from 'react-i18next';
import type { Locale } from '@/api/schema.generated';
import { type DateStyle, formatDate, formatNumber, formatOrdinal, formatSignedNumber } from './format';

function bindFormats(locale: Locale) {
  return {
    locale,
    formatNumber: (value: number) => formatNumber(value, locale),
    formatSignedNumber: (value: number) => formatSignedNumber(value, locale),
    formatOrdinal: (value: number, isFeminine?: boolean) => formatOrdinal(value, locale, isFeminine),
    formatDate: (value: string | number | Date, style: DateStyle) => formatDate(value, style, locale),
  };
}

const FORMATS = { en: bindFormats('en'), fr: bindFormats('fr') };

/** Returns the current `locale` and its formatters. */
export function useFormat() {
  const { i18n } = useTranslation();
  return i18n.language === 'fr' ? FORMATS.fr : FORMATS.en;
}
