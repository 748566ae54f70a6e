import type { Selection } from '../schemas/startLists.ts';
import {
  calculateSimilarity,
  isCommonGivenName,
  isParticle,
  isSameGivenName,
  isSubset,
  type NameWords,
  type RiderName,
  splitRiderName,
  splitTeamName,
  splitWords,
} from './nameWords.ts';

const MATCH_LEVELS = { none: 0, surnameOnly: 1, extraWord: 2, shortened: 3, exact: 4 };
const MAX_EXTRA_TEAM_WORD_COUNT = 2;
const MAX_SUGGESTION_COUNT = 5;
const MIN_SUGGESTION_SCORE = 0.4;
const SAME_TEAM_SCORE = 0.3;

/** A rider of the race, prepared for comparison with pasted text. */
export interface Entrant {
  rider: Selection;
  isWithdrawn: boolean;
  spellings: NameWords[];
  teamWords: string[];
}

/** Whom a pasted line can stand for. */
export interface Participants {
  entrants: Entrant[];
  teams: Selection[];
}

interface RiderMatch {
  riders: Selection[];
  level: number;
  isExact: boolean;
}

export function createEntrant(rider: Selection, aliases: RiderName[], isWithdrawn: boolean): Entrant {
  const spellings = [{ name: rider.name, surname: rider.shortName }, ...aliases].map(splitRiderName);
  return { rider, isWithdrawn, spellings, teamWords: splitTeamName(rider.team.name) };
}

/** Removes what articles append to a name: a country in brackets, a time or a gap, "s.t.". */
export function trimNameSuffix(pastedName: string): string {
  return pastedName.replace(/ (\(\p{Letter}{2,3}\)|[+\d]|(à|at|en|in) \d|[sm]\.t\b).*$/u, '');
}

/** Some sites repeat the team in the rider's cell. Two words must remain, since a surname can equal a team's name. */
export function removeTeamSuffix(words: string[], teamWords: string[]): string[] {
  const nameWordCount = words.length - teamWords.length;
  const hasSuffix = nameWordCount >= 2 && words.slice(nameWordCount).join(' ') === teamWords.join(' ');
  return hasSuffix ? words.slice(0, nameWordCount) : words;
}

function getMatchLevel(words: string[], { givenWords, surnameWords }: NameWords): number {
  const letters = words.join('');
  const [givenLetters, surnameLetters] = [givenWords.join(''), surnameWords.join('')];
  if (letters === givenLetters + surnameLetters || letters === surnameLetters + givenLetters)
    return MATCH_LEVELS.exact;
  if (!surnameWords.some((word) => words.includes(word) && !isParticle(word))) return MATCH_LEVELS.none;
  if (isSubset(words, surnameWords)) return MATCH_LEVELS.surnameOnly;

  const [givenName = ''] = givenWords;
  const hasGivenName = words.some((word) => isSameGivenName(word, givenName));
  const hasInitial = words.find((word) => word.length === 1) === givenName.charAt(0);
  if (!hasGivenName && !hasInitial) return MATCH_LEVELS.none;

  const extraWords = words.filter(
    (word) =>
      word.length > 1 &&
      ![...givenWords, ...surnameWords].includes(word) &&
      !isSameGivenName(word, givenName),
  );
  if (extraWords.length === 0) return MATCH_LEVELS.shortened;
  // A leading extra word makes another person: Juan Carlos Soto is not Carlos Soto.
  if (words[0] === extraWords[0] || extraWords.filter((word) => !isParticle(word)).length > 1)
    return MATCH_LEVELS.none;
  // An extra surname must follow the whole known one: Ana Soto Gil is not Ana Soto Ruiz.
  const isExtended = isSubset(surnameWords, words) || (hasGivenName && extraWords.every(isCommonGivenName));
  return isExtended ? MATCH_LEVELS.extraWord : MATCH_LEVELS.none;
}

/** Returns the riders who fit `pastedName` best, and how well. Several riders mean that the name is ambiguous. */
export function matchRiders(pastedName: string, entrants: Entrant[]): RiderMatch {
  const words = splitTeamName(trimNameSuffix(pastedName));
  const levels = entrants.map(({ spellings, teamWords }) =>
    Math.max(...spellings.map((spelling) => getMatchLevel(removeTeamSuffix(words, teamWords), spelling))),
  );
  const level = Math.max(MATCH_LEVELS.none, ...levels);
  const matches = level === MATCH_LEVELS.none ? [] : entrants.filter((_, index) => levels[index] === level);
  return { riders: matches.map(({ rider }) => rider), level, isExact: level === MATCH_LEVELS.exact };
}

/** Returns the teams with the name or code `pastedTeam`, or else those with a sponsor more or less. */
export function matchTeams(pastedTeam: string, teams: Selection[]): Selection[] {
  const words = splitTeamName(trimNameSuffix(pastedTeam));
  if (words.length === 0) return [];
  const keys = [splitTeamName(pastedTeam).join(''), words.join('')];
  const exactMatches = teams.filter(
    ({ team }) => team.code === pastedTeam.toUpperCase() || keys.includes(splitTeamName(team.name).join('')),
  );
  if (exactMatches.length > 0) return exactMatches;
  return teams.filter(({ name }) => {
    const teamWords = splitTeamName(name);
    const extraWordCount = words.length - teamWords.length;
    return (
      isSubset(words, teamWords) ||
      (isSubset(teamWords, words) && extraWordCount <= MAX_EXTRA_TEAM_WORD_COUNT)
    );
  });
}

/** Lists the riders or teams that an operator may have meant, most similar first. */
export function suggestSelections(pastedName: string, selections: Selection[], teamId?: string): Selection[] {
  const words = splitWords(trimNameSuffix(pastedName));
  return selections
    .map((selection) => {
      const teamScore = selection.team.id === teamId ? SAME_TEAM_SCORE : 0;
      return { selection, score: calculateSimilarity(words, splitWords(selection.name)) + teamScore };
    })
    .filter(({ score }) => score >= MIN_SUGGESTION_SCORE)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ selection }) => selection);
}
