import type { Airing } from './airings';
import type { ChannelFilter } from './channelFilter';
import { getSlotChannel, isChannelVisible } from './channelVisibility';
import { type AiredEpisodeCount, getLastTitleEpisodeNumber } from './schedule';
import type { LibraryEntry } from '../library/libraryEntry';

/** The broadcasts of one title on the viewer's channels, or on every channel when those have none. */
export interface TitleTimeline {
  /** In time order. */
  airings: Airing[];
  /** The episodes that had aired before the first cached week. */
  earlierEpisodeCount: number;
}

export interface AiringProgress {
  /** The first airing of a new episode that has not ended. */
  nextAiring: Airing | undefined;
  /** Null when the calendar's numbering cannot be reconciled with the title's. */
  airedEpisodeCount: number | null;
}

/** Returns the episode with which the most advanced channel starts the cached weeks. */
function getLeadingEpisodeNumber(airings: Airing[]): number | undefined {
  const firstNumberByChannel = new Map<string, number>();
  for (const { channel, titleEpisodeNumber } of airings)
    if (titleEpisodeNumber && !firstNumberByChannel.has(channel))
      firstNumberByChannel.set(channel, titleEpisodeNumber);
  return firstNumberByChannel.size > 0 ? Math.max(...firstNumberByChannel.values()) : undefined;
}

function applyChannelFilter(timeline: TitleTimeline, filter: ChannelFilter): TitleTimeline {
  const airings = timeline.airings.filter((airing) => isChannelVisible(getSlotChannel(airing), filter));
  if (airings.length === 0) return timeline;
  // The earlier count covers every channel, and a hidden one, such as a paid stream, can be weeks ahead.
  const leadingNumber = getLeadingEpisodeNumber(timeline.airings) ?? 0;
  const delayEpisodeCount = leadingNumber - (getLeadingEpisodeNumber(airings) ?? leadingNumber);
  return { airings, earlierEpisodeCount: Math.max(0, timeline.earlierEpisodeCount - delayEpisodeCount) };
}

export function createTitleTimelines(
  airings: Airing[],
  airedEpisodeCounts: AiredEpisodeCount[],
  filter: ChannelFilter,
): Map<number, TitleTimeline> {
  const timelines = new Map<number, TitleTimeline>(
    airedEpisodeCounts.map(({ animeId, episodeCount }) => [
      animeId,
      { airings: [], earlierEpisodeCount: episodeCount },
    ]),
  );
  for (const airing of airings) {
    if (airing.animeId === null) continue;
    const timeline = timelines.get(airing.animeId) ?? { airings: [], earlierEpisodeCount: 0 };
    timeline.airings.push(airing);
    timelines.set(airing.animeId, timeline);
  }
  return new Map(
    [...timelines].map(([animeId, timeline]) => [animeId, applyChannelFilter(timeline, filter)]),
  );
}

export function getAiringProgress(
  { airings, earlierEpisodeCount }: TitleTimeline,
  nowMs: number,
): AiringProgress {
  const endedAirings = airings.filter(({ endMs, episodeNumber }) => endMs <= nowMs && episodeNumber);
  const endedNumbers = endedAirings.map(getLastTitleEpisodeNumber);
  const knownEpisodeCount = Math.max(earlierEpisodeCount, ...endedNumbers.map((number) => number ?? 0));

  const isNewEpisode = (airing: Airing) => {
    const lastNumber = getLastTitleEpisodeNumber(airing);
    if (lastNumber !== null) return lastNumber > knownEpisodeCount;
    return !endedAirings.some(({ episodeNumber }) => episodeNumber === airing.episodeNumber);
  };
  return {
    nextAiring: airings.find((airing) => airing.endMs > nowMs && isNewEpisode(airing)),
    airedEpisodeCount: endedNumbers.includes(null) ? null : knownEpisodeCount,
  };
}

/** Returns 0 unless the title is being watched and its aired episodes are known and within `episodesTotal`. */
export function getUnwatchedEpisodeCount(
  entry: LibraryEntry | undefined,
  airedEpisodeCount: number | null,
  episodesTotal: number | null,
): number {
  if (entry?.status !== 'watching' || entry.inactiveReason === 'dropped') return 0;
  if (airedEpisodeCount === null || airedEpisodeCount > (episodesTotal ?? Infinity)) return 0;
  return Math.max(0, airedEpisodeCount - entry.watchedEpisodes);
}
