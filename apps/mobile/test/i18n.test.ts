import { expect, it } from '@jest/globals';
import { i18n } from '@/i18n';
import { getCountryName } from '@/i18n/countries';
import { en } from '@/i18n/en';
import { formatDate, formatNumber, formatOrdinal } from '@/i18n/format';
import { fr } from '@/i18n/fr';

/** Maps each key of `texts` to the sorted names of its placeholders. */
function listPlaceholders(texts) {
  if (typeof texts === 'string') return [...new Set(texts.match(/(?<={{)\w+/g))].sort();
  return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, listPlaceholders(value)]));
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

it('has a French plural for a million', () => {
  expect(i18n.t('ranking.playerCount', { lng: 'fr', count: 1_000_000 })).toBe('1\u00a0000\u00a0000 joueurs');
});

it('treats zero as singular in French', () => {
  expect(i18n.t('common.points', { lng: 'fr', count: 0 })).toBe('0 point');
});

it('keeps French punctuation on the line of its word', () => {
  expect(i18n.t('pick.title', { lng: 'fr' })).toBe('Qui va gagner\u00a0?');
});

it('writes a French decimal comma', () => {
  expect(formatNumber(17.44, 'fr')).toBe('17,4');
});

it.each([
  [2, 'en', false, '2nd'],
  [11, 'en', false, '11th'],
  [23, 'en', false, '23rd'],
  [1, 'fr', false, '1er'],
  [1, 'fr', true, '1re'],
  [21, 'fr', false, '21e'],
])('writes the ordinal of %i in %s (feminine: %s) as %s', (value, locale, isFeminine, expected) => {
  expect(formatOrdinal(value, locale, isFeminine)).toBe(expected);
});

it('formats a calendar date in French', () => {
  expect(formatDate('2030-07-13', 'weekdayDayMonth', 'fr')).toBe('sam. 13 juil.');
});

it.each([
  ['SI', 'fr', 'Slovénie'],
  ['US', 'en', 'United States'],
  ['GB', 'en', 'Great Britain'],
  ['ZZ', 'en', 'ZZ'],
])('names the country %s in %s as %s', (countryCode, locale, expected) => {
  expect(getCountryName(countryCode, locale)).toBe(expected);
});
