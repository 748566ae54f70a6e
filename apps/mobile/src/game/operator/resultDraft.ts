import type { LineFix, OperatorStageDetail, ResultInput, StartEntry } from '@/api/schema.generated';
import { RULES } from '../rules';
import { isBib, isFilled } from './fields';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const ENTRY_MODES = ['paste', 'list', 'tap'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export interface DraftSource {
  /** A pasted table, a typed list, or the tapped rider ids separated by spaces. */
  text: string;
  /** They refer to `text` by line number, so editing it clears them. */
  lineFixes: LineFix[];
}

/** Each mode has its own source, so that switching loses nothing. */
export interface ResultDraft extends Record<EntryMode, DraftSource> {
  mode: EntryMode;
  isProvisional: boolean;
  reason: string;
}

const EMPTY_SOURCE: DraftSource = { text: '', lineFixes: [] };

export const EMPTY_DRAFT: ResultDraft = {
  mode: 'paste',
  paste: EMPTY_SOURCE,
  list: EMPTY_SOURCE,
  tap: EMPTY_SOURCE,
  isProvisional: false,
  reason: '',
};

export function hasDraftContent(draft: ResultDraft): boolean {
  return ENTRY_MODES.some((mode) => isFilled(draft[mode].text));
}

export function splitList(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

/** Appends `item` to the list in `text`, or removes it if it is there. */
export function toggleListItem(text: string, item: string): string {
  const items = splitList(text);
  return (items.includes(item) ? items.filter((listed) => listed !== item) : [...items, item]).join(' ');
}

export type ParsedDraft =
  | { status: 'valid'; input: ResultInput }
  | { status: 'empty' | 'tooLong' }
  | { status: 'invalidItem'; item: string };

/** Converts the current mode's source to a request body. A list's first item decides between bibs and ids. */
export function parseDraft(draft: ResultDraft): ParsedDraft {
  const { text, lineFixes } = draft[draft.mode];
  if (draft.mode === 'paste' && isFilled(text)) return { status: 'valid', input: { csv: text, lineFixes } };
  const items = splitList(text);
  const [firstItem] = items;
  if (firstItem === undefined) return { status: 'empty' };
  if (draft.mode === 'tap') return { status: 'valid', input: { riderIds: items, lineFixes } };
  if (items.length > RULES.MAX_ROW_COUNT) return { status: 'tooLong' };

  const isIdList = UUID_PATTERN.test(firstItem);
  const invalidItem = items.find((item) => !(isIdList ? UUID_PATTERN.test(item) : isBib(item)));
  if (invalidItem !== undefined) return { status: 'invalidItem', item: invalidItem };
  return {
    status: 'valid',
    input: isIdList ? { riderIds: items, lineFixes } : { bibs: items.map(Number), lineFixes },
  };
}

/** Writes a published result as a table, from which a correction can start. */
export function formatResultTable(
  { rows }: NonNullable<OperatorStageDetail['result']>,
  entries: StartEntry[],
): string {
  const lines = rows.map(({ riderId, position, status }) => {
    const entry = entries.find((candidate) => candidate.riderId === riderId);
    return [position ?? status.toUpperCase(), entry?.bib, entry?.name].join(';');
  });
  return ['position;bib;rider', ...lines].join('\n');
}
