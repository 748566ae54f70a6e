import { foldText } from '../rules/text.ts';
import { DAY_MS } from '../rules/time.ts';
import type { SourceLine, StageListRow, ValidationCode } from '../schemas/imports.ts';
import { nameSchema } from '../schemas/operator.ts';
import { type Columns, createColumnFinder, hasExtraCells, splitAtHeader } from './headers.ts';
import {
  parseDate,
  parseDistance,
  parseStageNumber,
  parseStageType,
  parseTime,
  splitRoute,
} from './stageCells.ts';
import { getCell, getSourceLine, isHeading, readTable, type TableLine } from './table.ts';
import { checkLines, type ParsedRows, rejectTable } from './validation.ts';

/** Month-first dates, read day first, put consecutive stages about a month apart. */
const MAX_DAYS_PER_STAGE = 14;

// prettier-ignore
const STAGE_LABELS = {
  number: ['number', 'stage number', 'numero', 'no', 'n', 'num', 'stage', 'etape'],
  date: ['date', 'day', 'jour'],
  type: ['type', 'stage type', 'type d etape', 'profile', 'profil', 'terrain'],
  distance: ['distance', 'distance km', 'distancekm', 'km', 'kms', 'length', 'longueur'],
  startTown: ['start town', 'starttown', 'ville de depart', 'ville depart', 'start', 'from', 'depart'],
  finishTown: ['finish town', 'finishtown', 'ville d arrivee', 'ville arrivee', 'finish', 'to', 'arrivee'],
  route: ['route', 'course', 'parcours', 'start and finish', 'start finish', 'depart et arrivee', 'depart arrivee'],
  time: ['deadline', 'cloture', 'time', 'start time', 'heure', 'heure de depart'],
};

type StageColumns = Columns<keyof typeof STAGE_LABELS>;

export type StageDetails = Omit<StageListRow, 'lineNumber' | 'action' | 'deadline'>;

export interface StageLine extends SourceLine {
  details: StageDetails;
  /** The deadline as HH:MM, if the line states one. */
  time: string | null;
}

function hasLetter(cell: string): boolean {
  return /\p{Letter}/u.test(cell);
}

function inferColumns(lines: TableLine[], year: number): StageColumns {
  const takeColumn = createColumnFinder(lines);
  return {
    number: takeColumn((cell) => parseStageNumber(cell) !== null),
    // "19.6" is a distance, although it is also a day and a month.
    date: takeColumn((cell) => parseDistance(cell) === null && parseDate(cell, year)),
    type: takeColumn(parseStageType),
    time: takeColumn(parseTime),
    distance: takeColumn(parseDistance),
    route: takeColumn((cell) => splitRoute(cell).length > 1),
    startTown: takeColumn(hasLetter),
    finishTown: takeColumn(hasLetter),
  };
}

function readTowns(line: TableLine, columns: StageColumns): Pick<StageDetails, 'startTown' | 'finishTown'> {
  const [routeStart, ...routeRest] = splitRoute(getCell(line, columns.route));
  return {
    startTown: getCell(line, columns.startTown) || routeStart || null,
    finishTown: getCell(line, columns.finishTown) || routeRest.join(' - ') || null,
  };
}

function readLine(line: TableLine, columns: StageColumns, year: number): StageLine | ValidationCode {
  const number = parseStageNumber(getCell(line, columns.number));
  if (number === null) return 'invalid_stage_number';
  const date = parseDate(getCell(line, columns.date), year);
  if (date === null) return 'invalid_date';
  const type = parseStageType(getCell(line, columns.type, columns.number));
  if (type === null) return 'invalid_stage_type';
  const distanceKm = parseDistance(getCell(line, columns.distance));
  if (distanceKm === null) return 'invalid_distance';
  const time = parseTime(getCell(line, columns.time));
  if (time === null && getCell(line, columns.time)) return 'invalid_time';
  const towns = readTowns(line, columns);
  if (!Object.values(towns).every((town) => nameSchema.nullable().safeParse(town).success))
    return 'invalid_town';
  return { ...getSourceLine(line), details: { number, date, type, distanceKm, ...towns }, time };
}

function isInSequence(stage: StageDetails, otherStage: StageDetails): boolean {
  const dayCount = (Date.parse(stage.date) - Date.parse(otherStage.date)) / DAY_MS;
  const daysPerStage = dayCount / (stage.number - otherStage.number);
  return daysPerStage >= 0 && daysPerStage <= MAX_DAYS_PER_STAGE;
}

function isNote(line: TableLine): boolean {
  return (
    isHeading(line) ||
    line.cells.some((cell) => /^(rest|rest ?day|(jour(nee)? de )?repos)( \d)?$/.test(foldText(cell)))
  );
}

/** Reads a pasted list of stages. `year` completes a date that has none. */
export function parseStageListText(text: string, year: number): ParsedRows<StageLine> {
  const { header, titleLines, bodyLines, ...table } = splitAtHeader(readTable(text), STAGE_LABELS);
  const dataLines = bodyLines.filter((line) => !isNote(line));
  if (dataLines.length === 0) return rejectTable('no_rows');
  const inferredColumns = inferColumns(dataLines, year);
  // A number column headed "#" has no label.
  const columns = header ? { number: inferredColumns.number, ...table.columns } : inferredColumns;
  if ([columns.number, columns.date, columns.type, columns.distance].includes(undefined))
    return rejectTable('columns_not_found');

  const checkedRows = checkLines(dataLines, (line, earlierRows: StageLine[]) => {
    const row = hasExtraCells(line, header) ? 'extra_cells' : readLine(line, columns, year);
    if (typeof row === 'string') return row;
    if (earlierRows.some(({ details }) => details.number === row.details.number))
      return 'duplicate_stage_number';
    const previousRow = earlierRows.at(-1);
    return !previousRow || isInSequence(row.details, previousRow.details) ? row : 'date_out_of_sequence';
  });
  return { ...checkedRows, ignoredLines: [...titleLines, ...bodyLines.filter(isNote)].map(getSourceLine) };
}
