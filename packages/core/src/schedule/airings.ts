import { getStartMs } from './broadcastTime';
import { MINUTE_MS } from '../duration';
import type { ScheduleSlot } from './schedule';

const DEFAULT_DURATION_MINUTES = 30;

/** A slot with its instants. */
export interface Airing extends ScheduleSlot {
  startMs: number;
  endMs: number;
}

export type AiringPhase = 'upcoming' | 'on-air' | 'ended';

/** Returns the airings of `slots` in time order. Ties are ordered by title and channel, so a refresh moves no row. */
export function createAirings(slots: readonly ScheduleSlot[]): Airing[] {
  const getSortKey = ({ title, channel }: Airing) => `${title}\n${channel}`;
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
