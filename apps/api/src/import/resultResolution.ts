import type { Placing, ResultRow } from '../rules/results.ts';
import type {
  LineFix,
  ResultInput,
  ResultPreview,
  ResultPreviewRow,
  ResultValidationError,
} from '../schemas/operatorResults.ts';
import type { Selection } from '../schemas/startLists.ts';
import { identifyLine, type Rejection } from './lineIdentity.ts';
import type { Participants } from './matching.ts';
import { type ParsedResult, parseResultText, type ResultLine } from './resultText.ts';
import { createTextError, getSourceLine } from './table.ts';

/** The state of the race against which a stage's result is checked. */
export interface StageState extends Participants {
  stageNumber: number;
  /** The riders who start the stage, whatever its published result says. */
  racingRiders: Selection[];
  publishedRows: ResultRow[];
}

export type ResolvedResult = Pick<
  ResultPreview,
  'rows' | 'validationErrors' | 'ignoredLines' | 'usesRowOrder' | 'isTeamRanking'
>;

interface AcceptedLine {
  line: ResultLine;
  selection: Selection;
  placing: Placing;
}

/** In a list, an item's line number is its index plus one. */
function parseList({ riderIds = [], bibs = [], rows = [] }: ResultInput): ParsedResult {
  const lines = [
    ...riderIds.map((selectionId) => ({ selectionId, text: '', placing: null })),
    ...bibs.map(String).map((bib) => ({ bib, text: bib, placing: null })),
    ...rows.map(({ riderId, ...placing }) => ({ selectionId: riderId, text: '', placing })),
  ];
  return {
    lines: lines.map((line, index) => ({ ...line, lineNumber: index + 1 })),
    usesRowOrder: rows.length === 0,
    isTeamRanking: false,
  };
}

function applyFix(line: ResultLine, fixes: LineFix[]): ResultLine {
  const fix = fixes.findLast(({ lineNumber }) => lineNumber === line.lineNumber);
  if (!fix) return line;
  return {
    ...line,
    isNote: fix.isDropped,
    selectionId: fix.selectionId ?? line.selectionId,
    placing: fix.placing ?? line.placing,
  };
}

/** An invalid line keeps its position, so fixing it moves no other rider. */
function assignRowPositions(lines: ResultLine[]): ResultLine[] {
  let position = 0;
  return lines.map((line) => {
    if (line.placing?.position === null) return line;
    position += 1;
    return { ...line, placing: line.placing ?? { position, status: 'finished' } };
  });
}

/** A row that is already published stays valid, so an earlier stage's correction cannot block this stage's. */
function hasLeftRace(
  rider: Selection,
  placing: Placing,
  { stageNumber, entrants, publishedRows }: StageState,
): boolean {
  if (publishedRows.some(({ riderId, status }) => riderId === rider.id && status === placing.status))
    return false;
  const isWithdrawn = entrants.some((entrant) => entrant.rider === rider && entrant.isWithdrawn);
  return isWithdrawn || (rider.abandonedAtStage ?? Infinity) < stageNumber;
}

function checkLine(
  line: ResultLine,
  selection: Selection,
  earlierLines: AcceptedLine[],
  state: StageState,
): AcceptedLine | Rejection {
  const candidates = [selection];
  if (earlierLines.some((earlier) => earlier.selection === selection))
    return { code: `duplicate_${selection.kind}`, candidates };
  if (!line.placing) return { code: 'invalid_position', candidates };
  if (selection.kind === 'rider' && hasLeftRace(selection, line.placing, state))
    return { code: 'rider_abandoned', candidates };
  return { line, selection, placing: line.placing };
}

/** Each rider still racing takes the team's placing, unless the rider has a line of their own. */
function expandTeams(lines: AcceptedLine[], racingRiders: Selection[]): ResultPreviewRow[] {
  const unlistedRiders = racingRiders.filter((rider) => !lines.some(({ selection }) => selection === rider));
  return lines.flatMap(({ line, selection, placing }) => {
    const riders =
      selection.kind === 'rider'
        ? [selection]
        : unlistedRiders.filter(({ team }) => team.id === selection.id);
    return riders.map((rider) => ({ ...getSourceLine(line), riderId: rider.id, rider, ...placing }));
  });
}

function rejectText(code: 'no_rows' | 'columns_not_found'): ResultValidationError[] {
  return [{ ...createTextError(code), placing: null, candidates: [] }];
}

/** Converts any form of result input to one row per rider, and one validation error per line that needs a fix. */
export function resolveResult(input: ResultInput, state: StageState): ResolvedResult {
  const parsed = input.csv === undefined ? parseList(input) : parseResultText(input.csv, state);
  if (!parsed) {
    const validationErrors = rejectText('columns_not_found');
    return { rows: [], validationErrors, ignoredLines: [], usesRowOrder: false, isTeamRanking: false };
  }

  const { usesRowOrder, isTeamRanking } = parsed;
  const lines = parsed.lines.map((line) => applyFix(line, input.lineFixes ?? []));
  const dataLines = lines.filter(({ isNote }) => !isNote);
  const acceptedLines: AcceptedLine[] = [];
  const lineErrors: ResultValidationError[] = [];
  for (const line of usesRowOrder ? assignRowPositions(dataLines) : dataLines) {
    const identity = identifyLine(line, isTeamRanking, state);
    const outcome = 'code' in identity ? identity : checkLine(line, identity, acceptedLines, state);
    if ('code' in outcome) lineErrors.push({ ...getSourceLine(line), placing: line.placing, ...outcome });
    else acceptedLines.push(outcome);
  }

  const rows = expandTeams(acceptedLines, state.racingRiders);
  return {
    rows,
    validationErrors: rows.length + lineErrors.length === 0 ? rejectText('no_rows') : lineErrors,
    ignoredLines: lines.filter(({ isNote }) => isNote).map(getSourceLine),
    usesRowOrder,
    isTeamRanking,
  };
}
