import './pluralRules';
import type { Locale } from '@/api/schema.generated';

export const LANGUAGE_TAGS = { en: 'en-GB', fr: 'fr-FR' };

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit' },
  weekday: { weekday: 'short' },
  weekdayDay: { weekday: 'short', day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: { weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const NUMBER_FORMATS = {
  en: new Intl.NumberFormat(LANGUAGE_TAGS.en, { maximumFractionDigits: 1 }),
  fr: new Intl.NumberFormat(LANGUAGE_TAGS.fr, { maximumFractionDigits: 1 }),
};

const ENGLISH_ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ENGLISH_ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };

/** French groups digits with U+202F, which only one of the app's fonts has. */
export function formatNumber(value: number, locale: Locale): string {
  return NUMBER_FORMATS[locale].format(value).replace(/\u202f/g, '\u00a0');
}

/** Returns "+5", "−5" or "0". */
export function formatSignedNumber(value: number, locale: Locale): string {
  const magnitude = formatNumber(Math.abs(value), locale);
  if (value === 0) return magnitude;
  return (value > 0 ? '+' : '−') + magnitude;
}

export function formatOrdinal(value: number, locale: Locale, isFeminine = false): string {
  const digits = formatNumber(value, locale);
  if (locale === 'en')
    return digits + (ENGLISH_ORDINAL_SUFFIXES[ENGLISH_ORDINAL_RULES.select(value)] ?? 'th');
  if (value !== 1) return `${digits}e`;
  return isFeminine ? '1re' : '1er';
}

/** Formats an instant in the phone's time zone. A calendar date (YYYY-MM-DD) is the same day everywhere. */
export function formatDate(value: string | number | Date, style: DateStyle, locale: Locale): string {
  const isCalendarDate = typeof value === 'string' && !value.includes('T');
  const options = isCalendarDate ? { ...DATE_STYLES[style], timeZone: 'UTC' } : DATE_STYLES[style];
  return new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], options).format(new Date(value));
}
