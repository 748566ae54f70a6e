import type { OperatorRider } from '../schemas/operatorRiders.ts';
import {
  calculateSimilarity,
  isCommonGivenName,
  isSameGivenName,
  isSubset,
  type RiderName,
  splitWords,
} from './nameWords.ts';

const MAX_CANDIDATE_COUNT = 3;
const MIN_CANDIDATE_SIMILARITY = 0.7;

/** A stored rider of the race's category. */
export interface KnownRider {
  rider: OperatorRider;
  aliases: RiderName[];
  /** The words of the name and of each alias. */
  spellings: string[][];
  /** Null unless the rider is on the race's start list. */
  bib: number | null;
}

export interface PastedRider {
  /** The words of the display name. */
  words: string[];
  hasMarkedSurname: boolean;
  bib: number;
  nationality: string | null;
  teamCode: string;
}

type Criterion = (pasted: PastedRider, known: KnownRider) => boolean;

export function createKnownRider(rider: OperatorRider, aliases: RiderName[], bib: number | null): KnownRider {
  return { rider, aliases, bib, spellings: [rider, ...aliases].map(({ name }) => splitWords(name)) };
}

const isInRace: Criterion = (_pasted, known) => known.bib !== null;
const hasSameBib: Criterion = (pasted, known) => pasted.bib === known.bib;
const hasSameTeam: Criterion = (pasted, { rider }) => pasted.teamCode === rider.team.code;
const hasSameNationality: Criterion = ({ nationality }, { rider }) =>
  nationality !== null && nationality === rider.nationality;
const hasNoOtherNationality: Criterion = (pasted, known) =>
  pasted.nationality === null || known.rider.nationality === null || hasSameNationality(pasted, known);

const hasSameName: Criterion = ({ words }, { spellings }) =>
  spellings.some(
    (spelling) => spelling.length === words.length && spelling.every((word, index) => word === words[index]),
  );

const hasSameWords: Criterion = ({ words }, { spellings }) =>
  spellings.some((spelling) => isSubset(words, spelling) && isSubset(spelling, words));

const hasUncertainOrder: Criterion = (pasted) => !pasted.hasMarkedSurname;

/** The same given name, or a variant of it, and a word more or less than each known spelling. */
const hasSimilarName: Criterion = ({ words: [givenName = '', ...otherWords] }, { spellings }) =>
  spellings.every(
    ([knownGivenName = '', ...knownWords]) =>
      otherWords.some((word) => knownWords.includes(word)) &&
      (isSubset(otherWords, knownWords) || isSubset(knownWords, otherWords)) &&
      isSameGivenName(givenName, knownGivenName),
  );

function joinMiddleNames(words: string[]): string {
  return words.slice(1).filter(isCommonGivenName).join(' ');
}

/** A second given name often tells two people apart, as with Juan Soto and Juan Pedro Soto. */
const hasSameMiddleNames: Criterion = ({ words }, { spellings }) =>
  spellings.some((spelling) => joinMiddleNames(spelling) === joinMiddleNames(words));

/** What makes a pasted rider a known one, strongest evidence first. Every criterion of a rule must hold. */
const IDENTITY_RULES: Criterion[][] = [
  [hasSameBib, hasSameWords],
  [isInRace, hasSameName, hasNoOtherNationality],
  [hasSameTeam, hasSameName, hasNoOtherNationality],
  [hasSameName, hasSameNationality],
  [hasSameName, hasNoOtherNationality],
  [hasUncertainOrder, hasSameWords, hasNoOtherNationality],
  [hasSameTeam, hasSimilarName, hasNoOtherNationality],
  [hasSameNationality, hasSimilarName, hasSameMiddleNames],
];

function listMatches(rule: Criterion[], pasted: PastedRider, knownRiders: KnownRider[]): KnownRider[] {
  return knownRiders.filter((known) => rule.every((criterion) => criterion(pasted, known)));
}

/** Pairs pasted riders with known ones. A rule makes a pair only if neither side has another match under it. */
export function pairRiders(
  pastedRiders: PastedRider[],
  knownRiders: KnownRider[],
): Map<PastedRider, KnownRider> {
  const pairs = new Map<PastedRider, KnownRider>();
  for (const rule of IDENTITY_RULES) {
    const pairedRiders = new Set(pairs.values());
    const freeRiders = knownRiders.filter((known) => !pairedRiders.has(known));
    const matches = pastedRiders
      .filter((pasted) => !pairs.has(pasted))
      .flatMap((pasted) => listMatches(rule, pasted, freeRiders).map((known) => ({ pasted, known })));
    for (const { pasted, known } of matches) {
      const overlappingMatches = matches.filter((match) => match.pasted === pasted || match.known === known);
      if (overlappingMatches.length === 1) pairs.set(pasted, known);
    }
  }
  return pairs;
}

/** For a rider whom `pairRiders` left unpaired: the known riders between whom the operator must choose. */
export function listAmbiguousMatches(pasted: PastedRider, freeRiders: KnownRider[]): KnownRider[] {
  return [...new Set(IDENTITY_RULES.flatMap((rule) => listMatches(rule, pasted, freeRiders)))];
}

const hasSameGivenName: Criterion = ({ words }, { spellings }) =>
  spellings.some(([word]) => word === words[0]);
const hasCloseSpelling: Criterion = ({ words }, { spellings }) =>
  spellings
    .filter((spelling) => spelling.some((word) => words.includes(word)))
    .some((spelling) => calculateSimilarity(words, spelling) >= MIN_CANDIDATE_SIMILARITY);

/** Evidence that is too weak to decide: a changed nationality, a changed surname, a misspelling. */
const CANDIDATE_RULES: Criterion[][] = [
  [hasSameWords],
  [hasSimilarName],
  [hasSameTeam, hasSameNationality, hasSameGivenName],
  [hasNoOtherNationality, hasCloseSpelling],
];

/** Lists the known riders whom a new rider may be. */
export function listCandidates(pasted: PastedRider, freeRiders: KnownRider[]): KnownRider[] {
  const candidates = new Set(CANDIDATE_RULES.flatMap((rule) => listMatches(rule, pasted, freeRiders)));
  return [...candidates].slice(0, MAX_CANDIDATE_COUNT);
}
