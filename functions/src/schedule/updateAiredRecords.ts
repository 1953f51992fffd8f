import { addWeeks } from '@mitacho/core/schedule/broadcastTime';
import { getLastTitleEpisodeNumber, type ScheduleSlot } from '@mitacho/core/schedule/schedule';

import type { AiredRecord } from './scheduleSnapshot';

const RETENTION_WEEK_COUNT = 53;

/**
 * Returns `previousRecords` updated with the `slots` before `weekStart`, which must be in time order.
 * A title without such a slot keeps its record, so its count persists during a hiatus and after the finale.
 */
export function updateAiredRecords(
  previousRecords: AiredRecord[],
  slots: ScheduleSlot[],
  weekStart: string,
): AiredRecord[] {
  const records = new Map(previousRecords.map((record) => [record.animeId, record]));
  for (const slot of slots) {
    const { animeId } = slot;
    if (animeId === null || !slot.episodeNumber || slot.weekStart >= weekStart) continue;
    const episodeCount = getLastTitleEpisodeNumber(slot);
    // An episode that cannot be reconciled makes the earlier count unreliable too.
    if (episodeCount === null) records.delete(animeId);
    else if (episodeCount > (records.get(animeId)?.episodeCount ?? 0))
      records.set(animeId, { animeId, episodeCount, lastWeekStart: slot.weekStart });
  }
  const oldestWeekStart = addWeeks(weekStart, -RETENTION_WEEK_COUNT);
  return [...records.values()].filter(({ lastWeekStart }) => lastWeekStart >= oldestWeekStart);
}
