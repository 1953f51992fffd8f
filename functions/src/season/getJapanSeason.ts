import { getSeasonOfMonth, type YearSeason } from '@mitacho/core/catalogue/season';
import { JAPAN_UTC_OFFSET_MS } from '@mitacho/core/schedule/broadcastTime';

export function getJapanSeason(epochMs: number): YearSeason {
  const japanDate = new Date(epochMs + JAPAN_UTC_OFFSET_MS);
  return { year: japanDate.getUTCFullYear(), season: getSeasonOfMonth(japanDate.getUTCMonth() + 1) };
}
