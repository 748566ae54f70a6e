import { splitSearchWords } from '../search';

/** Returns true if each word of `search` is part of `text`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const searchableText = splitSearchWords(text).join(' ');
  return splitSearchWords(search).every((word) => searchableText.includes(word));
}
