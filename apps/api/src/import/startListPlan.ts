import type { ImportAction, NameOrder, StartListOptions } from '../schemas/imports.ts';
import type { OperatorRider } from '../schemas/operatorRiders.ts';
import { formatRiderName, hasMarkedSurname, inferNameOrder } from './displayNames.ts';
import { createNameKey, type RiderName, splitWords } from './nameWords.ts';
import {
  type KnownRider,
  listAmbiguousMatches,
  listCandidates,
  pairRiders,
  type PastedRider,
} from './riderIdentity.ts';
import { parseStartListText } from './startListText.ts';
import { assignTeams, type KnownTeam, type TeamLine } from './teamIdentity.ts';
import { checkLines, mergeErrors, type ParsedRows } from './validation.ts';

interface StoredEntry {
  riderId: string;
  teamId: string;
  bib: number;
  isWithdrawn: boolean;
  hasResult: boolean;
}

/** What is stored about a race and its category before an import. */
export interface StartListState {
  year: number;
  entries: StoredEntry[];
  knownRiders: KnownRider[];
  knownTeams: KnownTeam[];
}

interface RiderFields extends RiderName {
  nationality: string | null;
  aliases: RiderName[];
}

type RiderLine = TeamLine & PastedRider & { displayName: RiderName; isOrderStated: boolean };

export interface PlannedEntry extends RiderLine {
  action: ImportAction;
  riderId: string | null;
  /** The rider after the import. */
  rider: RiderFields;
  candidates: OperatorRider[];
  isAmbiguous: boolean;
}

export interface StartListPlan extends ParsedRows<PlannedEntry> {
  nameOrder: NameOrder;
  removedRiderIds: string[];
}

function countAccents(name: string): number {
  return name.match(/\P{ASCII}/gu)?.length ?? 0;
}

/** A paste renames a rider only to add accents, or to correct the name order of the race's earlier import. */
function shouldRename(
  { displayName, words, isOrderStated }: RiderLine,
  { rider, aliases, bib }: KnownRider,
): boolean {
  const isFormerName = aliases.some(({ name }) => name === displayName.name);
  if (isFormerName || createNameKey(displayName.name) !== createNameKey(rider.name)) return false;
  if (words.join(' ') !== splitWords(rider.name).join(' ')) return isOrderStated && bib !== null;
  return countAccents(displayName.name) > countAccents(rider.name);
}

function mergeRider(line: RiderLine, known: KnownRider | undefined): RiderFields {
  const { displayName, nationality } = line;
  if (!known) return { ...displayName, nationality, aliases: [] };
  const { rider, aliases } = known;
  const { name, surname } = shouldRename(line, known) ? displayName : rider;
  const knownKeys = [rider, ...aliases].map((spelling) => createNameKey(spelling.name));
  return {
    name,
    surname,
    nationality: rider.nationality ?? nationality,
    aliases: knownKeys.includes(createNameKey(displayName.name)) ? aliases : [...aliases, displayName],
  };
}

function getAction({ bib, team }: RiderLine, entry: StoredEntry | undefined): ImportAction {
  if (!entry || entry.isWithdrawn) return 'create';
  return entry.bib === bib && entry.teamId === team.id ? 'none' : 'update';
}

function describeRider(line: TeamLine, nameOrder: NameOrder, isOrderStated: boolean): RiderLine {
  const displayName = formatRiderName(line.pastedName, nameOrder, line.nationality);
  return {
    ...line,
    displayName,
    isOrderStated,
    words: splitWords(displayName.name),
    hasMarkedSurname: hasMarkedSurname(line.pastedName),
    teamCode: line.team.code,
  };
}

/** `choices` maps a line number to the rider that the operator chose, or to null for a new rider. */
function planEntries(
  lines: RiderLine[],
  choices: Map<number, string | null>,
  { knownRiders, entries }: StartListState,
): PlannedEntry[] {
  const chosenIds = new Set(choices.values());
  const unchosenRiders = knownRiders.filter(({ rider }) => !chosenIds.has(rider.id));
  const pairs = pairRiders(
    lines.filter(({ lineNumber }) => !choices.has(lineNumber)),
    unchosenRiders,
  );
  const pairedRiders = new Set(pairs.values());
  const freeRiders = unchosenRiders.filter((known) => !pairedRiders.has(known));

  return lines.map((line) => {
    const known =
      pairs.get(line) ?? knownRiders.find(({ rider }) => rider.id === choices.get(line.lineNumber));
    const riderId = known?.rider.id ?? null;
    const ambiguousMatches = known ? [] : listAmbiguousMatches(line, freeRiders);
    const candidates =
      known || ambiguousMatches.length > 0 ? ambiguousMatches : listCandidates(line, freeRiders);
    return {
      ...line,
      action: getAction(
        line,
        entries.find((entry) => entry.riderId === riderId),
      ),
      riderId,
      rider: mergeRider(line, known),
      candidates: candidates.map(({ rider }) => rider),
      isAmbiguous: ambiguousMatches.length > 0 && !choices.has(line.lineNumber),
    };
  });
}

/** Works out what importing `text` would store. A line whose rider needs a fix is both a row and an error. */
export function planStartList(text: string, options: StartListOptions, state: StartListState): StartListPlan {
  const parsed = parseStartListText(text);
  const teamLines = assignTeams(parsed.rows, state.knownTeams, state.year);
  const pastedNames = parsed.rows.map(({ pastedName }) => pastedName);
  const nameOrder =
    options.nameOrder ??
    inferNameOrder(
      pastedNames,
      state.knownRiders.map(({ rider }) => rider),
    );
  const choices = new Map(options.riderChoices?.map(({ lineNumber, riderId }) => [lineNumber, riderId]));
  const rows = planEntries(
    teamLines.rows.map((line) => describeRider(line, nameOrder, options.nameOrder !== undefined)),
    choices,
    state,
  );

  const checkedRows = checkLines(rows, (row, earlierRows: PlannedEntry[]) => {
    if (row.isAmbiguous) return 'ambiguous_rider';
    if (row.riderId === null) return choices.get(row.lineNumber) ? 'unknown_rider' : row;
    if (earlierRows.some(({ riderId }) => riderId === row.riderId)) return 'duplicate_rider';
    const entry = state.entries.find(({ riderId }) => riderId === row.riderId);
    return entry?.hasResult && entry.teamId !== row.team.id ? 'team_change_after_result' : row;
  });
  const validationErrors = mergeErrors(
    parsed.validationErrors,
    teamLines.validationErrors,
    checkedRows.validationErrors,
  );

  const omittedRiderIds = state.entries
    .filter((entry) => !entry.isWithdrawn && !rows.some(({ riderId }) => riderId === entry.riderId))
    .map(({ riderId }) => riderId);
  // An invalid line may be any entered rider.
  const removedRiderIds = validationErrors.length === 0 ? omittedRiderIds : [];
  return { rows, validationErrors, ignoredLines: parsed.ignoredLines, nameOrder, removedRiderIds };
}
