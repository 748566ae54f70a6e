const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export type CountdownDisplay =
  { kind: 'days'; days: number; hours: number } | { kind: 'clock'; text: string };

/** Rounds up, so that the countdown reaches zero at the deadline and not before. */
export function calculateRemainingSeconds(deadline: string, time: number): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - time) / 1000));
}

export function getCountdownDisplay(remainingSeconds: number): CountdownDisplay {
  const days = Math.floor(remainingSeconds / DAY_SECONDS);
  const hours = Math.floor((remainingSeconds % DAY_SECONDS) / HOUR_SECONDS);
  if (days > 0) return { kind: 'days', days, hours };
  const minutes = Math.floor((remainingSeconds % HOUR_SECONDS) / MINUTE_SECONDS);
  const parts = [hours, minutes, remainingSeconds % MINUTE_SECONDS];
  return { kind: 'clock', text: parts.map((part) => String(part).padStart(2, '0')).join(':') };
}

export function isDeadlineImminent(remainingSeconds: number): boolean {
  return remainingSeconds < 15 * MINUTE_SECONDS;
}
