import { HOUR_MS, MINUTE_MS } from './time.ts';

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const text = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(timeMs);
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** Returns the instant at which clocks in `timeZone` show `date` (YYYY-MM-DD) and `time` (HH:MM). */
export function convertLocalTime(date: string, time: string, timeZone: string): Date {
  const localMs = Date.parse(`${date}T${time}Z`);
  // The second look-up corrects the first on a day when the offset changes.
  const estimateMs = localMs - getUtcOffsetMs(localMs, timeZone);
  return new Date(localMs - getUtcOffsetMs(estimateMs, timeZone));
}
