import type { StartListInput } from '@/api/operator/startLists';
import { getLine, splitLines } from './pastedText';

export type RiderChoice = NonNullable<StartListInput['riderChoices']>[number];

export interface StartListDraft extends Pick<StartListInput, 'csv' | 'nameOrder'> {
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
