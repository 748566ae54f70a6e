/** Latin letters that Unicode normalization does not decompose into a base letter and a mark. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Returns `text` in lower case and without accents, for comparisons. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => ASCII_BY_LETTER[letter] ?? letter);
}
