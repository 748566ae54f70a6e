import { tokenize } from 'linkifyjs';

const WEB_SCHEME_PATTERN = /^https?:\/\//i;

export interface TextPart {
  text: string;
  /** Set only for an http or https link. */
  url?: string;
}

export function splitLinks(messageText: string): TextPart[] {
  return tokenize(messageText).map((token) => {
    const text = token.toString();
    if (!token.isLink || !WEB_SCHEME_PATTERN.test(text)) return { text };
    // A keyboard capitalises the first letter, and Android matches schemes case-sensitively.
    return { text, url: text.replace(WEB_SCHEME_PATTERN, (scheme) => scheme.toLowerCase()) };
  });
}
