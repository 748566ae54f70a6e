import type { StartListPreview } from '@/api/schema.generated';
import { getLine, splitLines } from './pastedText';

export interface RiderChoice {
  lineNumber: number;
  /** Null for a new rider. */
  riderId: string | null;
}

export interface StartListDraft {
  csv: string;
  /** Undefined leaves it to the server's detection. */
  nameOrder: StartListPreview['nameOrder'] | undefined;
  /** Oldest first. A choice refers to its line by text, so it survives edits to the other lines. */
  choices: { line: string; riderId: RiderChoice['riderId'] }[];
}

export const EMPTY_START_LIST_DRAFT: StartListDraft = { csv: '', nameOrder: undefined, choices: [] };

export function addRiderChoice(draft: StartListDraft, { lineNumber, riderId }: RiderChoice): StartListDraft {
  return { ...draft, choices: [...draft.choices, { line: getLine(draft.csv, lineNumber), riderId }] };
}

export function createStartListInput({ csv, nameOrder, choices }: StartListDraft) {
  const riderIdByLine = new Map(choices.map(({ line, riderId }) => [line, riderId]));
  const riderChoices = splitLines(csv).flatMap((line, index) => {
    const riderId = riderIdByLine.get(line);
    return riderId === undefined ? [] : { lineNumber: index + 1, riderId };
  });
  return { csv, nameOrder, riderChoices };
}
