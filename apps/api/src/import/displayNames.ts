import type { NameOrder } from '../schemas/imports.ts';
import { isCommonGivenName, isParticle, joinName, type RiderName, splitWords } from './nameWords.ts';

/** Countries that write "Van Gils" and "De Marchi", where others write "van der Poel" and "del Toro". */
const CAPITAL_PARTICLE_COUNTRIES = new Set(['AU', 'BE', 'CA', 'GB', 'IE', 'IT', 'NZ', 'US']);
const MAX_ACRONYM_LENGTH = 3;
const SHORT_TEAM_WORDS = new Set([
  'PRO',
  'RED',
  'UNO',
  'ONE',
  'SKY',
  'LA',
  'LE',
  'LES',
  'MA',
  'MY',
  'ST',
  'THE',
]);
const LOWER_CASE_TEAM_WORDS = new Set(['A', 'AND', 'DE', 'DU', 'ET', 'OF']);

type NameParts = [givenWords: string[], surnameWords: string[]];

/** ß has no everyday capital, so it appears in names that are otherwise in capitals. */
function isUpperCase(text: string): boolean {
  return /\p{Lu}.*\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text.replace(/ß|^Ma?c/g, ''));
}

function splitAtSpaces(pastedName: string): string[] {
  return pastedName.replace(/[()*]/g, ' ').replaceAll('’', "'").split(' ').filter(Boolean);
}

function convertToTitleCase(word: string): string {
  return word.toLowerCase().replace(/(?<=^|[-'.]|^mc)\p{Letter}/gu, (letter) => letter.toUpperCase());
}

function formatWord(word: string): string {
  return isUpperCase(word) || word === word.toLowerCase() ? convertToTitleCase(word) : word;
}

function formatSurname(words: string[], nationality: string | null): string {
  const hasCapitalParticles =
    CAPITAL_PARTICLE_COUNTRIES.has(nationality ?? '') || /^L[AE]$/.test(words[0] ?? '');
  return words
    .map((word, index) => {
      if (!isParticle(word) || index === words.length - 1) return formatWord(word);
      if (word !== word.toUpperCase()) return word;
      return hasCapitalParticles && index === 0 ? convertToTitleCase(word) : word.toLowerCase();
    })
    .join(' ');
}

/** The surname starts at the first word from `minIndex` that is not a given name, and has at least one word. */
function splitGivenNameFirst(words: string[], minIndex = 1): NameParts {
  const index = words.findIndex((word, wordIndex) => wordIndex >= minIndex && !isCommonGivenName(word));
  return [words.slice(0, index), words.slice(index)];
}

/** The given name starts at the first common one after the surname's first main word, or else at the last word. */
function splitSurnameFirst(words: string[]): NameParts {
  if (words.length === 1) return [[], words];
  const mainIndex = words.findIndex((word) => !isParticle(word));
  const index = words.findIndex((word, wordIndex) => wordIndex > mainIndex && isCommonGivenName(word));
  return [words.slice(index), words.slice(0, index)];
}

/** Splits a name that marks its surname: "Roux, Léa", "ROUX Léa" or "Léa ROUX". */
function splitMarkedName(pastedName: string): NameParts | null {
  const [surname = '', ...givenNames] = pastedName.split(',');
  if (surname && givenNames.length > 0) return [splitAtSpaces(givenNames.join(' ')), splitAtSpaces(surname)];

  const words = splitAtSpaces(pastedName);
  const firstIndex = words.findIndex(isUpperCase);
  const lastIndex = words.findLastIndex(isUpperCase);
  if (firstIndex === -1 || isUpperCase(pastedName)) return null;
  if (lastIndex < words.length - 1) return [words.slice(lastIndex + 1), words.slice(0, lastIndex + 1)];
  // Organisers also put middle names in capitals, as in "Anna MARIA ROUX".
  return splitGivenNameFirst(
    words,
    words.findIndex((word, index) => index > 0 && (isUpperCase(word) || isParticle(word))),
  );
}

export function hasMarkedSurname(pastedName: string): boolean {
  return splitMarkedName(pastedName) !== null;
}

/** Decides the order of the names that do not mark their surname. A list has one order, so each name votes. */
export function inferNameOrder(pastedNames: string[], knownNames: RiderName[]): NameOrder {
  const knownTexts = new Set(knownNames.map(({ name }) => splitWords(name).join(' ')));
  let givenNameFirstCount = 0;
  let surnameFirstCount = 0;
  for (const words of pastedNames.filter((name) => !hasMarkedSurname(name)).map(splitAtSpaces)) {
    const firstWord = words[0] ?? '';
    const lastWord = words.at(-1) ?? '';
    const isKnownAsPasted = knownTexts.has(words.flatMap(splitWords).join(' '));
    const isKnownReversed = knownTexts.has([lastWord, ...words.slice(0, -1)].flatMap(splitWords).join(' '));
    if (isKnownAsPasted || isCommonGivenName(firstWord)) givenNameFirstCount += 1;
    if (isKnownReversed || isCommonGivenName(lastWord) || isParticle(firstWord)) surnameFirstCount += 1;
  }
  return surnameFirstCount > givenNameFirstCount ? 'surname_first' : 'given_name_first';
}

/** Turns "VAN DER BERG Léa" into "Léa van der Berg". `order` applies when the name does not mark its surname. */
export function formatRiderName(pastedName: string, order: NameOrder, nationality: string | null): RiderName {
  const splitByOrder = order === 'surname_first' ? splitSurnameFirst : splitGivenNameFirst;
  const [givenWords, surnameWords] = splitMarkedName(pastedName) ?? splitByOrder(splitAtSpaces(pastedName));
  return joinName(givenWords.map(formatWord).join(' '), formatSurname(surnameWords, nationality));
}

/** Takes a team name out of capitals, and keeps its acronyms. */
export function formatTeamName(pastedName: string): string {
  if (!isUpperCase(pastedName)) return pastedName;
  return pastedName.replace(/[\p{Letter}\d]+/gu, (word, offset: number) => {
    const isInside = offset > 0 && offset + word.length < pastedName.length;
    if (isInside && LOWER_CASE_TEAM_WORDS.has(word)) return word.toLowerCase();
    const isAcronym = word.replace(/\d/g, '').length <= MAX_ACRONYM_LENGTH && !SHORT_TEAM_WORDS.has(word);
    return isAcronym ? word : convertToTitleCase(word);
  });
}
