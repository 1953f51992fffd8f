import { z } from 'zod';

import { animeCacheSchema } from '../catalogue/anime';
import { animeIdSchema, calendarDateSchema, timestampSchema } from '../primitives';

/** The areas of terrestrial television, from north to south. */
export const REGIONS = [
  'hokkaido',
  'tohoku',
  'kanto',
  'koshinetsu',
  'hokuriku',
  'tokai',
  'kinki',
  'chugoku',
  'shikoku',
  'kyushu',
  'okinawa',
] as const;

/** The groups whose channels can be received in every region. */
export const NATIONWIDE_CHANNEL_GROUPS = ['national', 'bs', 'cs', 'streaming', 'other'] as const;
export const CHANNEL_GROUPS = [...REGIONS, ...NATIONWIDE_CHANNEL_GROUPS] as const;

export const channelSchema = z.object({ name: z.string(), group: z.enum(CHANNEL_GROUPS) });

export const scheduleSlotSchema = z.object({
  animeId: animeIdSchema.nullable(),
  title: z.string(),
  /** 0 is Monday. */
  weekday: z.int().min(0).max(6),
  /** Minutes after midnight in Japan. Values of 1440 and above are late night. */
  startMinutes: z.int().min(0).max(1799),
  channel: z.string(),
  weekStart: calendarDateSchema,
  durationMinutes: z.int().positive().optional(),
  channelGroup: z.enum(CHANNEL_GROUPS).optional(),
  /** The broadcaster's number, which can continue from an earlier season. Absent for a special. */
  episodeNumber: z.int().min(0).optional(),
  /** The same episode counted from 1 within `animeId`. Absent when the two cannot be reconciled. */
  titleEpisodeNumber: z.int().positive().optional(),
  /** Present when the slot holds several consecutive episodes, of which `episodeNumber` is the first. */
  episodeCount: z.int().min(2).optional(),
  isFirstEpisode: z.boolean().optional(),
  isFinalEpisode: z.boolean().optional(),
  episodeTitle: z.string().optional(),
  /** The calendar's id of a slot without `episodeNumber`. It stays the same when the slot moves. */
  programId: z.int().optional(),
  /** The channels that aired this episode before `weekStart`. */
  earlierChannels: z.array(channelSchema).optional(),
});

/** The number of episodes of a title that had aired on any channel before the first week of a response. */
export const airedEpisodeCountSchema = z.object({
  animeId: animeIdSchema,
  episodeCount: z.int().positive(),
});

/** The catalogue's data for an `animeId` of the slots, sent once and not on each channel's slot. */
export const scheduledAnimeSchema = z.object({
  animeId: animeIdSchema,
  titleRomaji: z.string(),
  titleEn: z.string().nullable(),
  hasCover: z.boolean(),
  /** Lets a row add or open its title without a request. */
  metadata: animeCacheSchema.optional(),
});

export const scheduleResponseSchema = z.object({
  slots: z.array(scheduleSlotSchema),
  fetchedAt: timestampSchema,
  anime: z.array(scheduledAnimeSchema).optional(),
  airedEpisodeCounts: z.array(airedEpisodeCountSchema).optional(),
  /** Present while the calendar is failing: the server makes no new attempt before this time. */
  retryAt: timestampSchema.optional(),
});

export type Region = (typeof REGIONS)[number];
export type ChannelGroup = (typeof CHANNEL_GROUPS)[number];
export type ScheduleSlot = z.infer<typeof scheduleSlotSchema>;
export type AiredEpisodeCount = z.infer<typeof airedEpisodeCountSchema>;
export type ScheduleResponse = z.infer<typeof scheduleResponseSchema>;

/** Returns how many episodes of the title have aired once `slot` has, or null when that is unknown. */
export function getLastTitleEpisodeNumber({
  titleEpisodeNumber,
  episodeCount = 1,
}: ScheduleSlot): number | null {
  return titleEpisodeNumber === undefined ? null : titleEpisodeNumber + episodeCount - 1;
}
