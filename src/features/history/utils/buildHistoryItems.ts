import type { HistoryDay, HistoryRecord } from '@mitacho/core/library/watchHistory';

/** FlashList computes a layout for each item of its data, so the data grows as the viewer scrolls. */
export const PAGE_ITEM_COUNT = 500;

export type HistoryItem =
  { type: 'day'; key: string; day: HistoryDay } | { type: 'record'; key: string; record: HistoryRecord };

/** Returns the first `maxItemCount` list items of `days`. Within a day, a title's later episodes come first. */
export function buildHistoryItems(days: readonly HistoryDay[], maxItemCount: number): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const day of days) {
    if (items.length >= maxItemCount) break;
    items.push({ type: 'day', key: day.date, day });
    for (const record of [...day.records].reverse().slice(0, maxItemCount - items.length)) {
      const key = [day.date, record.animeId, record.rewatchIndex, record.firstEpisode].join(':');
      items.push({ type: 'record', key, record });
    }
  }
  return items;
}
