import { REMINDER_LEAD_HOURS } from '../rules/constants.ts';
import type { Locale } from '../rules/enums.ts';
import { HOUR_MS, MINUTE_MS } from '../rules/time.ts';

export const RESULT_EDITIONS = ['official', 'provisional', 'updated'] as const;

/** A reminder that is later than this gives the remaining minutes instead of REMINDER_LEAD_HOURS. */
const REMINDER_TOLERANCE_MS = 5 * MINUTE_MS;

const MAX_PREVIEW_LENGTH = 140;
/** `toLocaleString` builds a formatter whenever the language changes, which would cost more than the rest of a push. */
const NUMBER_FORMATS = { en: new Intl.NumberFormat('en'), fr: new Intl.NumberFormat('fr') };
const ENGLISH_ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ENGLISH_ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };

const en = {
  relativeTime: new Intl.RelativeTimeFormat('en'),
  formatStage: (number: number) => `Stage ${number}`,
  formatPoints: (points: number) => `${points} ${points === 1 ? 'point' : 'points'}`,
  formatRank: (rank: number) =>
    NUMBER_FORMATS.en.format(rank) + (ENGLISH_ORDINAL_SUFFIXES[ENGLISH_ORDINAL_RULES.select(rank)] ?? 'th'),
  colon: ': ',
  jerseys: 'Jerseys',
  newMessages: 'new messages',
  editions: { official: '', provisional: ' (provisional)', updated: ' (updated)' },
  movements: { up: 'you move up to', down: 'you drop to', none: 'you are' },
  noPick: 'you have no pick yet. Picks close',
  withdrawn: 'is out of the race. Change your pick before the deadline.',
};

const fr: typeof en = {
  relativeTime: new Intl.RelativeTimeFormat('fr'),
  formatStage: (number) => `Étape ${number}`,
  formatPoints: (points) => `${points} ${points <= 1 ? 'point' : 'points'}`,
  // The ordinal agrees with "place", which avoids the player's gender.
  formatRank: (rank) => `la ${NUMBER_FORMATS.fr.format(rank)}${rank === 1 ? 're' : 'e'} place`,
  colon: '\u00a0: ',
  jerseys: 'Maillots',
  newMessages: 'nouveaux messages',
  editions: { official: '', provisional: ' (provisoire)', updated: ' (mise à jour)' },
  movements: { up: 'tu montes à', down: 'tu recules à', none: 'tu es à' },
  noPick: 'tu n’as pas encore de prono. Clôture',
  withdrawn: 'n’est plus en course. Change ton prono avant la clôture.',
};

const TEXTS = { en, fr };

function formatStageName(locale: Locale, stageNumber: number): string {
  return stageNumber === 0 ? 'Prologue' : TEXTS[locale].formatStage(stageNumber);
}

export function formatReminder(locale: Locale, stageNumber: number, remainingMs: number): string {
  const { relativeTime, colon, noPick } = TEXTS[locale];
  const isOnTime = remainingMs >= REMINDER_LEAD_HOURS * HOUR_MS - REMINDER_TOLERANCE_MS;
  const closingTime = isOnTime
    ? relativeTime.format(Math.round(remainingMs / HOUR_MS), 'hour')
    : relativeTime.format(Math.ceil(remainingMs / MINUTE_MS), 'minute');
  return `${formatStageName(locale, stageNumber)}${colon}${noPick} ${closingTime}.`;
}

interface PlayerResult {
  stageNumber: number;
  edition: (typeof RESULT_EDITIONS)[number];
  points: number;
  /** In the race's overall ranking. A positive `movement` is a gain. */
  standing: { rank: number; movement: number } | undefined;
}

function getDirection(movement: number) {
  if (movement === 0) return 'none';
  return movement > 0 ? 'up' : 'down';
}

export function formatResult(
  locale: Locale,
  { stageNumber, edition, points, standing }: PlayerResult,
): string {
  const { editions, colon, formatPoints, movements, formatRank } = TEXTS[locale];
  const score = `${formatStageName(locale, stageNumber)}${editions[edition]}${colon}${formatPoints(points)}`;
  if (!standing) return score;
  return `${score}, ${movements[getDirection(standing.movement)]} ${formatRank(standing.rank)}`;
}

/** `stageNumber` is null for a jersey pick. */
export function formatWithdrawal(locale: Locale, selectionName: string, stageNumber: number | null): string {
  const { jerseys, colon, withdrawn } = TEXTS[locale];
  const topic = stageNumber === null ? jerseys : formatStageName(locale, stageNumber);
  return `${topic}${colon}${selectionName} ${withdrawn}`;
}

export interface UnreadMessages {
  messageCount: number;
  lastPseudo: string;
  lastText: string;
}

export function formatUnreadMessages(
  locale: Locale,
  { messageCount, lastPseudo, lastText }: UnreadMessages,
): string {
  const { colon, newMessages } = TEXTS[locale];
  const codePoints = Array.from(lastText);
  const preview =
    codePoints.length > MAX_PREVIEW_LENGTH
      ? `${codePoints.slice(0, MAX_PREVIEW_LENGTH).join('')}…`
      : lastText;
  const line = `${lastPseudo}${colon}${preview}`;
  return messageCount > 1 ? `${messageCount} ${newMessages}\n${line}` : line;
}
