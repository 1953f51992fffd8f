import { z } from 'zod';

import { animeIdSchema, calendarDateSchema } from '@mitacho/core/primitives';
import {
  airedEpisodeCountSchema,
  scheduledAnimeSchema,
  scheduleSlotSchema,
} from '@mitacho/core/schedule/schedule';

import type { ProviderCache } from '../cache/ProviderCache';

const airedRecordSchema = airedEpisodeCountSchema.extend({ lastWeekStart: calendarDateSchema });

const scheduleSnapshotSchema = z.object({
  /** The first of the two weeks in `slots`. */
  weekStart: calendarDateSchema,
  slots: z.array(scheduleSlotSchema),
  anime: z.array(scheduledAnimeSchema),
  /** What had aired before `weekStart`. */
  airedRecords: z.array(airedRecordSchema),
  calendarTitles: z.array(
    z.object({ calendarId: z.number(), title: z.string(), animeIds: z.array(animeIdSchema) }),
  ),
});

export type AiredRecord = z.infer<typeof airedRecordSchema>;
export type ScheduleSnapshot = z.infer<typeof scheduleSnapshotSchema>;

export const SCHEDULE_CACHE_LOOKUP = { key: 'schedule', schema: scheduleSnapshotSchema };

/** Returns the calendar titles of the stored schedule, without a provider request. */
export async function listCalendarTitles(cache: ProviderCache): Promise<ScheduleSnapshot['calendarTitles']> {
  return (await cache.getStored(SCHEDULE_CACHE_LOOKUP))?.value.calendarTitles ?? [];
}
