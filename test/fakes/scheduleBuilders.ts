import { MINUTE_MS } from '@mitacho/core/duration';
import { getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';
import type { ScheduleSlot } from '@mitacho/core/schedule/schedule';

import type { BroadcastProgram, BroadcastTitle } from '../../functions/src/providers/BroadcastProvider';

/** @param japanTime The wall clock in Japan, such as "2027-01-10 01:30". 2027-01-04 is a Monday. */
export function parseJapanTime(japanTime: string): number {
  return Date.parse(`${japanTime.replace(' ', 'T')}+09:00`);
}

export function buildSlot(japanTime: string, overrides: Partial<ScheduleSlot> = {}): ScheduleSlot {
  return {
    animeId: 1,
    title: `番組 ${overrides.animeId ?? 1}`,
    ...getBroadcastTime(parseJapanTime(japanTime)),
    channel: 'TOKYO MX',
    channelGroup: 'kanto',
    durationMinutes: 30,
    titleEpisodeNumber: overrides.episodeNumber,
    ...overrides,
  };
}

export function buildBroadcastProgram(
  japanTime: string,
  overrides: Partial<BroadcastProgram> = {},
): BroadcastProgram {
  const startMs = parseJapanTime(japanTime);
  return {
    programId: startMs / MINUTE_MS,
    titleId: 1,
    channelId: 19,
    startMs,
    endMs: startMs + 30 * MINUTE_MS,
    episodeNumber: 1,
    episodeCount: 1,
    isFirstEpisode: false,
    isFinalEpisode: false,
    isRerun: false,
    ...overrides,
  };
}

export function buildBroadcastTitle(
  titleId: number,
  overrides: Partial<BroadcastTitle> = {},
): BroadcastTitle {
  return {
    titleId,
    title: `番組 ${titleId}`,
    category: 'airing-anime',
    firstMonth: null,
    lastMonth: null,
    songs: [],
    cast: [],
    staff: [],
    links: [],
    episodes: [],
    wikipediaTitle: null,
    ...overrides,
  };
}
