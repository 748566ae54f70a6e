import type { StageType } from '../rules/enums.ts';
import { foldText } from '../rules/text.ts';
import { dateInputSchema } from '../schemas/common.ts';
import { distanceSchema } from '../schemas/operator.ts';

const PROLOGUE_NUMBER = 0;

/** In order: "team time trial" contains "time trial", and "medium mountain" contains "mountain". */
const TYPE_PATTERNS: [StageType, RegExp][] = [
  ['team_time_trial', /team.time.trial|\bttt\b|par.equipe/],
  ['time_trial', /time.trial|\b(itt|tt|clm)\b|contre.la.montre|prologue/],
  ['hilly', /hill|medium.mountain|accidente|vallonne|moyenne.montagne/],
  ['mountain', /mountain|montagne/],
  ['flat', /\b(flat|plate?|plaine)\b/],
];

/** The start of each month's name in English and French. */
// prettier-ignore
const MONTH_PATTERNS = [
  /^jan/, /^fe[bv]/, /^mar(?!di)/, /^a[pv]r/, /^ma[iy]/, /^jui?n/, /^jui?l/, /^a(ug|out)/, /^sep/, /^oct/, /^nov/, /^dec/,
];

/** Reads "7", "Stage 7", "7e étape" or "Prologue". */
export function parseStageNumber(cell: string): number | null {
  const text = foldText(cell);
  if (/^(p|prologue)$/.test(text)) return PROLOGUE_NUMBER;
  const [, number] =
    /^(?:stage |etape )?(\d{1,2})(?:[.,]0*|st|nd|rd|th|re|ere|e|eme)?(?: stage| etape)?$/.exec(text) ?? [];
  return number === undefined ? null : Number(number);
}

export function parseStageType(cell: string): StageType | null {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(foldText(cell)))?.[0] ?? null;
}

/** Reads "182.5", "182,5" or "182,5 km". */
export function parseDistance(cell: string): number | null {
  const [, number] = /^(\d+(?:[.,]\d+)?) ?(?:kms?)?$/i.exec(cell) ?? [];
  return distanceSchema.safeParse(Number(number?.replace(',', '.'))).data ?? null;
}

function splitDate(text: string): { year?: string; month?: string; day?: string } {
  const numericDate =
    /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?:[t ]00:00.*)?$/.exec(text) ??
    /^(?:[a-z]+\.?,? )?(?<day>\d\d?)[-/.](?<month>\d\d?)(?:[-/.](?<year>\d{4}|\d\d))?$/.exec(text);
  if (numericDate?.groups) return numericDate.groups;

  // The last month name counts, because "mar." is also a French weekday.
  const months = (text.match(/[a-z]+/g) ?? []).map(
    (word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1,
  );
  const [day, year, ...otherNumbers] = text.match(/\d+/g) ?? [];
  return otherNumbers.length > 0 ? {} : { year, month: months.findLast(Boolean)?.toString(), day };
}

/** Reads an ISO date, a day-first date or "sam. 4 juillet" as YYYY-MM-DD. */
export function parseDate(cell: string, defaultYear: number): string | null {
  const { year = String(defaultYear), month = '', day = '' } = splitDate(foldText(cell));
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateInputSchema.safeParse(date).data ?? null;
}

/** Reads "13:05", "13h05", "13h" or "1:05 pm" as HH:MM. */
export function parseTime(cell: string): string | null {
  const [, hours, minutes = '00', period] =
    /^([01]?\d|2[0-3]) ?[:h] ?([0-5]\d)?(?::00)? ?([ap]m)?$/.exec(cell.toLowerCase()) ?? [];
  if (hours === undefined) return null;
  const periodStartHour = period === 'pm' ? 12 : 0;
  const hour = period ? periodStartHour + (Number(hours) % 12) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Splits "Brest > Quimper" or "Brest - Quimper". An arrow wins, since a town's name can contain a dash. */
export function splitRoute(cell: string): string[] {
  const towns = cell.split(/ ?(?:-?>|→|›) ?/);
  return towns.length > 1 ? towns : cell.split(/ (?:[-–—]|to) /);
}
