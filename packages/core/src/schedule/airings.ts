import { getStartMs } from './broadcastTime';
import { MINUTE_MS } from '../duration';
import type { ChannelGroup, ScheduleSlot } from './schedule';

const DEFAULT_DURATION_MINUTES = 30;
/** The Tokyo stations from which the other stations of a network take a simulcast. */
const KEY_STATIONS = ['日本テレビ', 'テレビ朝日', 'TBS', 'テレビ東京', 'フジテレビ', 'TOKYO MX'];
const OTHER_REGION_RANK = 5;
const RANK_BY_GROUP: Partial<Record<ChannelGroup, number>> = {
  national: 1,
  kanto: 2,
  kinki: 3,
  tokai: 4,
  bs: 6,
  cs: 7,
  streaming: 8,
  other: 9,
};

/** A slot with its instants. */
export interface Airing extends ScheduleSlot {
  startMs: number;
  endMs: number;
}

export type AiringPhase = 'upcoming' | 'on-air' | 'ended';

function getChannelRank({ channel, channelGroup = 'other' }: ScheduleSlot): number {
  return KEY_STATIONS.includes(channel) ? 0 : (RANK_BY_GROUP[channelGroup] ?? OTHER_REGION_RANK);
}

/** Equal for the airings of one episode. Unnumbered ones are known to be the same only when they start together. */
export function getEpisodeKey(slot: ScheduleSlot): string {
  return [slot.title, slot.animeId, slot.episodeNumber ?? getStartMs(slot), slot.episodeCount].join('\n');
}

/**
 * Returns the airings of `slots` in time order. Ties are ordered by title, so a refresh moves no row, and
 * a simulcast starts with its key station.
 */
export function createAirings(slots: readonly ScheduleSlot[]): Airing[] {
  const getSortKey = (airing: Airing) => `${airing.title}\n${getChannelRank(airing)}${airing.channel}`;
  return slots
    .map((slot) => {
      const startMs = getStartMs(slot);
      return {
        ...slot,
        startMs,
        endMs: startMs + (slot.durationMinutes ?? DEFAULT_DURATION_MINUTES) * MINUTE_MS,
      };
    })
    .sort((left, right) => left.startMs - right.startMs || (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

export function getAiringPhase({ startMs, endMs }: Airing, nowMs: number): AiringPhase {
  if (nowMs < startMs) return 'upcoming';
  return nowMs < endMs ? 'on-air' : 'ended';
}
