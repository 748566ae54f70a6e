import type { LineFix, ResultPreview, Selection, ValidationCode } from '@/api/schema.generated';

export type Placing = NonNullable<LineFix['placing']>;

/** A line of a previewed result, valid or not. */
export interface ResultLine {
  lineNumber: number;
  text: string;
  placing: Placing | null;
  /** Set on an invalid line. */
  code?: ValidationCode;
  /** The line's rider or team, when it is valid. */
  name?: string;
  candidates: Selection[];
}

/** Returns one item per line. In a team ranking, several of the preview's rows share a line. */
export function listResultLines({
  rows,
  validationErrors,
}: Pick<ResultPreview, 'rows' | 'validationErrors'>): ResultLine[] {
  const validLines = new Map<number, ResultLine>();
  for (const { lineNumber, text, position, status, rider } of rows) {
    const name = validLines.has(lineNumber) ? rider.team.name : rider.name;
    validLines.set(lineNumber, { lineNumber, text, name, placing: { position, status }, candidates: [] });
  }
  return [...validLines.values(), ...validationErrors];
}

/** The server reads one fix per line, so a later fix is merged into the line's earlier one. */
export function mergeLineFixes(fixes: LineFix[]): LineFix[] {
  const fixByLine = new Map<number, LineFix>();
  for (const fix of fixes) fixByLine.set(fix.lineNumber, { ...fixByLine.get(fix.lineNumber), ...fix });
  return [...fixByLine.values()];
}

/** Returns the fixes that move every line between `movedLine`'s position and `newPlacing` by one. */
export function createShiftFixes(lines: ResultLine[], movedLine: ResultLine, newPlacing: Placing): LineFix[] {
  const oldPosition = movedLine.placing?.position ?? Infinity;
  const newPosition = newPlacing.position ?? Infinity;
  return lines.flatMap(({ lineNumber, placing }) => {
    if (lineNumber === movedLine.lineNumber || !placing?.position) return [];
    const { position, status } = placing;
    if (oldPosition < position && position <= newPosition)
      return { lineNumber, placing: { position: position - 1, status } };
    if (newPosition <= position && position < oldPosition)
      return { lineNumber, placing: { position: position + 1, status } };
    return [];
  });
}

/** Puts non-finishers last. Ties keep their order. */
export function sortByPosition<Row extends Placing>(rows: Row[]): Row[] {
  const getRank = ({ position }: Row) => position ?? Number.MAX_SAFE_INTEGER;
  return [...rows].sort((a, b) => getRank(a) - getRank(b));
}
