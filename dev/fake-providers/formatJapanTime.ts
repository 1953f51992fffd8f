import { JAPAN_UTC_OFFSET_MS } from '@mitacho/core/schedule/broadcastTime';

/** Returns `YYYY-MM-DD hh:mm:ss` in Japan. */
export function formatJapanTime(epochMs: number): string {
  return new Date(epochMs + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 19).replace('T', ' ');
}

export function formatJapanDate(epochMs: number): string {
  return formatJapanTime(epochMs).slice(0, 10);
}
