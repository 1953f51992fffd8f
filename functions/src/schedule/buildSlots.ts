import { groupBy, keyBy, uniqBy } from 'es-toolkit';

import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import { getEpisodeKey } from '@mitacho/core/schedule/airings';
import { getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';
import { getSlotChannel } from '@mitacho/core/schedule/channelVisibility';
import type { ScheduleSlot } from '@mitacho/core/schedule/schedule';

import { type CalendarTitle, createEpisodeMatcher, type SeasonTitle } from './createEpisodeMatcher';
import type { BroadcastChannel, BroadcastProgram } from '../providers/BroadcastProvider';

/** Counted from the first day of the finale's month. */
const ENDED_TITLE_RETENTION_MS = 62 * DAY_MS;

export interface CalendarData {
  /** In time order. */
  programs: BroadcastProgram[];
  titles: CalendarTitle[];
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
export function isAiringAnime({ category, lastMonth }: CalendarTitle, weekStart: string): boolean {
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
        episodesByNumber: keyBy(title.episodes, ({ number }) => number),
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
    const { episodeNumber, episodeCount, programId } = program;
    const episodeTitle = episodeNumber !== null && matcher.episodesByNumber[episodeNumber]?.title;
    return [
      {
        ...matcher.matchEpisode(program),
        title: matcher.title,
        ...getBroadcastTime(program.startMs),
        channel: channel.name,
        channelGroup: channel.group,
        ...(durationMinutes > 0 && { durationMinutes }),
        ...(episodeNumber === null ? { programId } : { episodeNumber }),
        ...(episodeCount > 1 ? { episodeCount } : episodeTitle && { episodeTitle }),
        ...(program.isFirstEpisode && { isFirstEpisode: true }),
        ...(program.isFinalEpisode && { isFinalEpisode: true }),
      },
    ];
  });
}

/** Whether a late airing is a new episode depends on the viewer's channels, which only the phone knows. */
export function addEarlierChannels(slots: ScheduleSlot[]): ScheduleSlot[] {
  const slotsByEpisode = groupBy(slots, getEpisodeKey);
  return slots.map((slot) => {
    const earlierSlots = (slotsByEpisode[getEpisodeKey(slot)] ?? []).filter(
      ({ weekStart }) => weekStart < slot.weekStart,
    );
    if (earlierSlots.length === 0) return slot;
    return { ...slot, earlierChannels: uniqBy(earlierSlots.map(getSlotChannel), ({ name }) => name) };
  });
}
