import { foldText } from '../rules/text.ts';
import { COMMON_GIVEN_NAMES, GIVEN_NAME_VARIANTS } from './givenNames.ts';

// prettier-ignore
const PARTICLES = new Set([
  'da', 'dal', 'das', 'de', 'del', 'della', 'den', 'der', 'des', 'di', 'do', 'dos', 'du', 'het', 'la', 'las',
  'le', 'los', 'te', 'ten', 'ter', 'van', 'vande', 'vanden', 'von',
]);
const GENERIC_TEAM_WORDS = new Set(splitWords('team equipe cycling cycliste pro'));
const GIVEN_NAME_WORDS = new Set(COMMON_GIVEN_NAMES.flatMap(splitWords));
const VARIANT_GROUPS = GIVEN_NAME_VARIANTS.map((group) => group.flatMap(splitWords));

/** `name` is the given name followed by `surname`. */
export interface RiderName {
  name: string;
  surname: string;
}

export interface NameWords {
  givenWords: string[];
  surnameWords: string[];
}

/** Returns the words of `text` in a form where Søren, SOREN and Soeren are equal, as are O’Brien and OBRIEN. */
export function splitWords(text: string): string[] {
  return foldText(text.replace(/\s['’]t\b|['’‘`´]/gi, ''))
    .replace(/([aou])e|(a)a/g, '$1$2')
    .split(/[^\p{Letter}\d]+/u)
    .filter(Boolean);
}

/** Returns a key that is the same for every order and spelling of a name. */
export function createNameKey(name: string): string {
  return splitWords(name).sort().join(' ');
}

export function getGivenName({ name, surname }: RiderName): string {
  return name.slice(0, -surname.length).trim();
}

export function joinName(givenName: string, surname: string): RiderName {
  return { name: `${givenName} ${surname}`.trim(), surname };
}

export function splitRiderName(riderName: RiderName): NameWords {
  return { givenWords: splitWords(getGivenName(riderName)), surnameWords: splitWords(riderName.surname) };
}

/** Returns the words that tell a team from others. */
export function splitTeamName(name: string): string[] {
  const words = splitWords(name);
  const specificWords = words.filter((word) => !GENERIC_TEAM_WORDS.has(word));
  return specificWords.length > 0 ? specificWords : words;
}

export function createTeamKey(name: string): string {
  return splitTeamName(name).join('');
}

export function isParticle(word: string): boolean {
  return PARTICLES.has(word.toLowerCase()) || /^['’]t$/i.test(word);
}

export function isCommonGivenName(word: string): boolean {
  return GIVEN_NAME_WORDS.has(splitWords(word)[0] ?? '');
}

/** Compares two results of `splitWords`. */
export function isSameGivenName(left: string, right: string): boolean {
  return left === right || VARIANT_GROUPS.some((group) => group.includes(left) && group.includes(right));
}

export function isSubset(words: string[], otherWords: string[]): boolean {
  return words.every((word) => otherWords.includes(word));
}

function listBigrams(words: string[]): Set<string> {
  return new Set(words.flatMap((word) => Array.from(word, (_, index) => ` ${word}`.slice(index, index + 2))));
}

/** Returns the Sørensen–Dice coefficient of two names, from 0 to 1. It orders suggestions and decides no match. */
export function calculateSimilarity(words: string[], otherWords: string[]): number {
  const bigrams = listBigrams(words);
  const otherBigrams = listBigrams(otherWords);
  const sharedCount = [...bigrams].filter((bigram) => otherBigrams.has(bigram)).length;
  return (2 * sharedCount) / Math.max(1, bigrams.size + otherBigrams.size);
}
