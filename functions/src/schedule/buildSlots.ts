import { groupBy, keyBy } from 'es-toolkit';

import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import { getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';
import type { ScheduleSlot } from '@mitacho/core/schedule/schedule';

import { createEpisodeMatcher, type SeasonTitle } from './createEpisodeMatcher';
import type { BroadcastChannel, BroadcastProgram, BroadcastTitle } from '../providers/BroadcastProvider';

/** Counted from the first day of the finale's month. */
const ENDED_TITLE_RETENTION_MS = 62 * DAY_MS;

export interface CalendarData {
  /** In time order. */
  programs: BroadcastProgram[];
  titles: BroadcastTitle[];
  channels: BroadcastChannel[];
}

/** Returns the `programs` that are neither reruns nor on radio. */
export function filterFirstRunPrograms({
  programs,
  channels,
}: Omit<CalendarData, 'titles'>): BroadcastProgram[] {
  const radioChannelIds = new Set(
    channels.filter(({ group }) => group === 'radio').map(({ channelId }) => channelId),
  );
  return programs.filter(({ isRerun, channelId }) => !isRerun && !radioChannelIds.has(channelId));
}

/** The calendar marks a title as ended after its finale on the first channel, while others still air it. */
export function isAiringAnime({ category, lastMonth }: BroadcastTitle, weekStart: string): boolean {
  if (category !== 'ended-anime') return category === 'airing-anime';
  return lastMonth !== null && Date.parse(weekStart) - Date.parse(lastMonth) < ENDED_TITLE_RETENTION_MS;
}

/** Returns a slot for each of `programs` whose title and channel are given, in the same order. */
export function buildSlots(
  { programs, titles, channels }: CalendarData,
  getCandidates: (titleId: number) => SeasonTitle[],
): ScheduleSlot[] {
  const channelsById = keyBy(channels, ({ channelId }) => channelId);
  const programsByTitleId = groupBy(programs, ({ titleId }) => titleId);
  const matchersByTitleId = new Map(
    titles.map((title) => [
      title.titleId,
      {
        title: title.title,
        matchEpisode: createEpisodeMatcher(
          title,
          programsByTitleId[title.titleId] ?? [],
          getCandidates(title.titleId),
        ),
      },
    ]),
  );

  return programs.flatMap((program): ScheduleSlot[] => {
    const matcher = matchersByTitleId.get(program.titleId);
    const channel = channelsById[program.channelId];
    if (!matcher || !channel || channel.group === 'radio') return [];
    const durationMinutes = Math.ceil((program.endMs - program.startMs) / MINUTE_MS);
    return [
      {
        ...matcher.matchEpisode(program),
        title: matcher.title,
        ...getBroadcastTime(program.startMs),
        channel: channel.name,
        channelGroup: channel.group,
        ...(durationMinutes > 0 && { durationMinutes }),
        ...(program.episodeNumber !== null && { episodeNumber: program.episodeNumber }),
        ...(program.episodeCount > 1 && { episodeCount: program.episodeCount }),
        ...(program.isFirstEpisode && { isFirstEpisode: true }),
        ...(program.isFinalEpisode && { isFinalEpisode: true }),
      },
    ];
  });
}
