import { RULES } from '../rules';

function isIntegerBetween(text: string, minimum: number, maximum: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= minimum && Number(text) <= maximum;
}

export function isFilled(text: string): boolean {
  return text.trim() !== '';
}

export function isYear(text: string): boolean {
  return isIntegerBetween(text, RULES.MIN_YEAR, RULES.MAX_YEAR);
}

export function isStageNumber(text: string): boolean {
  return isIntegerBetween(text, 0, RULES.MAX_STAGE_NUMBER);
}

export function isBib(text: string): boolean {
  return isIntegerBetween(text, 1, RULES.MAX_BIB);
}

export function isPosition(text: string): boolean {
  return isIntegerBetween(text, 1, RULES.MAX_ROW_COUNT);
}

/** A French keypad has a decimal comma. */
export function parseDistance(text: string): number {
  return Number(text.replace(',', '.'));
}

export function isDistance(text: string): boolean {
  const distanceKm = parseDistance(text);
  return distanceKm > 0 && distanceKm <= RULES.MAX_DISTANCE_KM;
}

export function isTeamCode(text: string): boolean {
  return new RegExp(RULES.TEAM_CODE_PATTERN, 'i').test(text);
}

export function isTeamColor(text: string): boolean {
  return new RegExp(RULES.TEAM_COLOR_PATTERN, 'i').test(text);
}
