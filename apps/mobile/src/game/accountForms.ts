import { RULES } from './rules';

/** Catches a typing slip before the request. The server decides what an address is. */
export function isPlausibleEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim());
}

export function findPseudoFault(text: string): 'length' | 'characters' | undefined {
  const pseudo = text.trim().normalize('NFC');
  if (!new RegExp(RULES.PSEUDO_PATTERN).test(pseudo)) return 'characters';
  if (pseudo.length < RULES.MIN_PSEUDO_LENGTH || pseudo.length > RULES.MAX_PSEUDO_LENGTH) return 'length';
  return undefined;
}
