/** Latin letters that Unicode normalization leaves whole. */
const ASCII_BY_LETTER: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l', đ: 'd' };

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[æœøßłđ]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .split(/[\s.,|/–-]+/)
    .filter(Boolean);
}
