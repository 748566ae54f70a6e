import {
  DataSet,
  englishDataset,
  type EnglishProfaneWord,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { RequestError } from '../../errors/requestError.ts';
import { foldText } from '../../rules/text.ts';

/** The slurs of the library's English list. Its other entries match French words and names: retard, assez, Dick. */
const LIBRARY_SLURS = new Set<EnglishProfaneWord | undefined>([
  'abeed',
  'africoon',
  'arabush',
  'bitch',
  'boonga',
  'chingchong',
  'chink',
  'cunt',
  'dyke',
  'negro',
  'nigger',
  'spastic',
  'tranny',
  'whore',
]);

/**
 * `|` is a word boundary and `[s]` an optional letter. The matched text has no accents, and repeated letters
 * are collapsed except for double b, e, g, l, o and s.
 */
const ENGLISH_PATTERNS = [
  '|fag[s]|',
  'faggot',
  '|kike[s]|',
  '|paki[s]|',
  'raghead',
  '|retarded',
  '|slut',
  'wetback',
];
const FRENCH_PATTERNS = [
  'bamboula',
  '|bicot[s]|',
  'bougnoul',
  'chinetoq',
  '|encule',
  '|gouine[s]|',
  '|negre[s]|',
  '|negresse',
  'niakou',
  '|pd[s]|',
  '|pede[s]|',
  '|pute[s]|',
  '|sale[s][ ]arabe',
  '|sale[s][ ]juif',
  '|sale[s][ ]juive',
  '|sale[s][ ]negre',
  '|sale[s][ ]noir',
  '|sale[s][ ]pd',
  '|sale[s][ ]pede',
  '|sale[s][ ]pute',
  '|salope[s]|',
  'tafiol',
  'tantouz',
  '|tapete[s]|',
  'tarlouz',
  '|travelo[s]|',
  '|youpin',
  '|youtre[s]|',
];

function createMatcher(): RegExpMatcher {
  const dataset = new DataSet<{ originalWord: EnglishProfaneWord }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => !LIBRARY_SLURS.has(metadata?.originalWord));
  for (const pattern of [...ENGLISH_PATTERNS, ...FRENCH_PATTERNS]) {
    dataset.addPhrase((phrase) => phrase.addPattern(parseRawPattern(pattern)));
  }
  dataset.addPhrase((phrase) => phrase.addWhitelistedTerm('vandyke'));
  return new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });
}

const matcher = createMatcher();

export function containsSlur(text: string): boolean {
  const visibleText = text.replace(/\p{Format}/gu, '').replaceAll('_', ' ');
  // A digit, a symbol or a capital may stand for a letter or separate two words, so both variants are checked.
  const separatedText = visibleText.replace(
    /[^\p{Letter}\p{Mark}]+|(?<=\p{Lowercase})(?=\p{Uppercase})/gu,
    ' ',
  );
  return [visibleText, separatedText].some((variant) => matcher.hasMatch(foldText(variant)));
}

/** Refuses with `offensive_text` when `text` contains a French or English slur. An absent text passes. */
export function requireAcceptableText(fieldName: string, text: string | null | undefined): void {
  if (!text || !containsSlur(text)) return;
  throw new RequestError('offensive_text', `${fieldName} contains a term that the word filter refuses`, {
    fieldName,
  });
}
