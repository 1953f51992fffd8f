import { difference, sortBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import { addWeeks, getWeekStartMs } from '@mitacho/core/schedule/broadcastTime';
import { CHANNEL_GROUPS } from '@mitacho/core/schedule/schedule';

import { type CalendarData, filterFirstRunPrograms, isAiringAnime } from './buildSlots';
import type { ProviderCache } from '../cache/ProviderCache';
import type { BroadcastProgram, BroadcastProvider } from '../providers/BroadcastProvider';
import type { ProviderRequestOptions } from '../providers/createProviderClient';

/** The past weeks are kept, so a postponement that is recorded late corrects the counts. */
export const PAST_WEEK_COUNT = 4;
const SERVED_WEEK_COUNT = 2;
const WEEKS_PER_REQUEST = 2;
/** Covers a difference between the calendar's clock and ours. */
const CHANGE_OVERLAP_MS = 10 * MINUTE_MS;
// The negative priority queues these requests after interactive ones.
const REQUEST_OPTIONS = { priority: -1, timeoutMs: 30_000, maxQueueWaitMs: MINUTE_MS };

const channelsSchema = z.array(
  z.object({ channelId: z.number(), name: z.string(), group: z.enum([...CHANNEL_GROUPS, 'radio']) }),
);
const calendarCopySchema = z.object({
  weekStart: z.string(),
  checkedAtMs: z.number(),
  programs: z.array(
    z.object({
      programId: z.number(),
      titleId: z.number(),
      channelId: z.number(),
      startMs: z.number(),
      endMs: z.number(),
      episodeNumber: z.number().nullable(),
      episodeCount: z.number(),
      isFirstEpisode: z.boolean(),
      isFinalEpisode: z.boolean(),
      isRerun: z.boolean(),
    }),
  ),
  titles: z.array(
    z.object({
      titleId: z.number(),
      title: z.string(),
      category: z.enum(['airing-anime', 'ended-anime', 'other']),
      firstMonth: z.string().nullable(),
      lastMonth: z.string().nullable(),
      episodes: z.array(z.object({ number: z.number(), title: z.string() })),
    }),
  ),
});
const COPY_LOOKUP = { key: 'broadcast-calendar', schema: calendarCopySchema };

type CalendarCopy = z.infer<typeof calendarCopySchema>;
type CalendarRows = Pick<CalendarCopy, 'programs' | 'titles'>;

async function fetchAllPrograms(
  provider: BroadcastProvider,
  weekStart: string,
  options: ProviderRequestOptions,
) {
  const programs: BroadcastProgram[] = [];
  for (let weekOffset = -PAST_WEEK_COUNT; weekOffset < SERVED_WEEK_COUNT; weekOffset += WEEKS_PER_REQUEST) {
    const startMs = getWeekStartMs(addWeeks(weekStart, weekOffset));
    const endMs = getWeekStartMs(addWeeks(weekStart, weekOffset + WEEKS_PER_REQUEST));
    programs.push(...(await provider.getPrograms({ startMs, endMs }, options)));
  }
  return programs;
}

/** Returns the current programs and the unchanged titles of `copy`, or null when too many slots have changed. */
async function applyCalendarChanges(
  provider: BroadcastProvider,
  copy: CalendarCopy,
  options: ProviderRequestOptions,
): Promise<CalendarRows | null> {
  const sinceMs = copy.checkedAtMs - CHANGE_OVERLAP_MS;
  const changes = await provider.getProgramChanges(sinceMs, options);
  if (!changes) return null;
  const changedProgramIds = new Set(changes.programIds);
  const changedTitleIds = new Set(await provider.getChangedTitleIds(sinceMs, options));
  const rangeStartMs = getWeekStartMs(addWeeks(copy.weekStart, -PAST_WEEK_COUNT));
  const rangeEndMs = getWeekStartMs(addWeeks(copy.weekStart, SERVED_WEEK_COUNT));
  const programs = [
    ...copy.programs.filter(({ programId }) => !changedProgramIds.has(programId)),
    ...changes.programs.filter(({ startMs }) => startMs >= rangeStartMs && startMs < rangeEndMs),
  ];
  return {
    programs: sortBy(programs, ['startMs']),
    titles: copy.titles.filter(({ titleId }) => !changedTitleIds.has(titleId)),
  };
}

/** Reads the weeks around `weekStart` once a week, and afterwards only the edits, as the calendar's rules ask. */
export async function loadCalendarData(
  { broadcastProvider, cache }: { broadcastProvider: BroadcastProvider; cache: ProviderCache },
  weekStart: string,
  signal?: AbortSignal,
): Promise<CalendarData> {
  const options = { ...REQUEST_OPTIONS, signal };
  const checkedAtMs = Date.now();
  // Parsing removes the credits and songs of the titles.
  const storeCopy = (rows: CalendarRows) =>
    cache.setValue(COPY_LOOKUP.key, calendarCopySchema.parse({ weekStart, checkedAtMs, ...rows }));

  const { value: channels } = await cache.getOrLoad({
    key: 'broadcast-channels',
    schema: channelsSchema,
    maxAgeMs: (value) => (value.length > 0 ? DAY_MS : 0),
    loadValue: () => broadcastProvider.getChannels(options),
  });
  const copy = (await cache.getStored(COPY_LOOKUP))?.value;
  // A copy without a current program came from a faulty response, which later edits would not repair.
  const isCopyUsable =
    copy?.weekStart === weekStart &&
    copy.programs.some(({ startMs }) => startMs >= getWeekStartMs(weekStart));
  const updatedRows = isCopyUsable ? await applyCalendarChanges(broadcastProvider, copy, options) : null;
  const programs = filterFirstRunPrograms({
    programs: updatedRows?.programs ?? (await fetchAllPrograms(broadcastProvider, weekStart, options)),
    channels,
  });
  const titles = updatedRows?.titles ?? [];
  // If `signal` aborts the title requests, the next attempt continues from here.
  if (!updatedRows) await storeCopy({ programs, titles });

  const missingTitleIds = difference(
    uniq(programs.map(({ titleId }) => titleId)),
    titles.map(({ titleId }) => titleId),
  );
  titles.push(...(await broadcastProvider.getTitles(missingTitleIds, options)));
  await storeCopy({ programs, titles });
  return { programs, channels, titles: titles.filter((title) => isAiringAnime(title, weekStart)) };
}
