import { tokenize } from 'linkifyjs';

export interface TextPart {
  text: string;
  /** Set only for an http or https link. */
  url?: string;
}

/** Splits `text` into plain parts and links. An address without a scheme opens with https. */
export function splitLinks(text: string): TextPart[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return token.isLink && /^https?:\/\//i.test(url)
      ? { text: token.toString(), url }
      : { text: token.toString() };
  });
}
