export const DAY_MS = 24 * 3_600_000;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns YYYY-MM-DD in the phone's time zone. */
export function formatLocalDate(date: Date): string {
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns HH:MM in the phone's time zone. */
export function formatLocalTime(date: Date): string {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Reads YYYY-MM-DD and HH:MM in the phone's time zone. Noon exists on every day, unlike midnight. */
export function parseLocalDate(date: string, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns the IANA name of the phone's time zone. */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "UTC+2", "UTC−3:30" or "UTC". `offsetMinutes` is positive east of Greenwich. */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes === 0 ? '' : `:${padNumber(minutes)}`}`;
}

/** Returns "Europe/Paris (UTC+2)": the phone's time zone, with its offset on `date`. */
export function describeTimeZone(date: Date): string {
  return `${getDeviceTimeZone()} (${formatUtcOffset(-date.getTimezoneOffset())})`;
}
