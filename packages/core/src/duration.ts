export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A `timestamp` more than `maxAgeMs` in the future, written under a wrong clock, is expired too. */
export function isExpired(timestamp: string, maxAgeMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(timestamp)) > maxAgeMs;
}
