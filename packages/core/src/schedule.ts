import { z } from 'zod/v3';

import { animeIdSchema, calendarDateSchema, timestampSchema } from './primitives';

export const scheduleSlotSchema = z.object({
  animeId: animeIdSchema.nullable(),
  title: z.string(),
  /** 0 is Monday. */
  weekday: z.number().int().min(0).max(6),
  /** Minutes after midnight in Japan. Values of 1440 and above are late night. */
  startMinutes: z.number().int().min(0).max(1799),
  channel: z.string(),
  weekStart: calendarDateSchema,
});

export const scheduleResponseSchema = z.object({
  slots: z.array(scheduleSlotSchema),
  fetchedAt: timestampSchema,
});

export type ScheduleSlot = z.infer<typeof scheduleSlotSchema>;
export type ScheduleResponse = z.infer<typeof scheduleResponseSchema>;
