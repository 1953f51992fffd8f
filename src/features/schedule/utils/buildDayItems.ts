import { type AiringPhase, getAiringPhase } from '@mitacho/core/schedule/airings';
import { LATE_NIGHT_START_MINUTES } from '@mitacho/core/schedule/broadcastTime';
import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

export type DayItem = { type: 'row'; row: EpisodeRow; phase: AiringPhase } | { type: 'now' | 'lateNight' };

/** Inserts the late-night divider and, when `isToday`, the now marker before the first row that has not ended. */
export function buildDayItems(rows: EpisodeRow[], nowMs: number, isToday: boolean): DayItem[] {
  const firstCurrentRow = isToday ? rows.find(({ airing }) => airing.endMs > nowMs) : undefined;
  const firstLateNightRow = rows.find(({ airing }) => airing.startMinutes >= LATE_NIGHT_START_MINUTES);
  const items: DayItem[] = [];
  for (const row of rows) {
    if (row === firstCurrentRow) items.push({ type: 'now' });
    if (row === firstLateNightRow) items.push({ type: 'lateNight' });
    items.push({ type: 'row', row, phase: getAiringPhase(row.airing, nowMs) });
  }
  if (isToday && !firstCurrentRow && rows.length > 0) items.push({ type: 'now' });
  return items;
}
