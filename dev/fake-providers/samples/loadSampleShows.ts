import { clamp } from 'es-toolkit';
import { z } from 'zod';

import { MONTHS_PER_SEASON } from '@mitacho/core/catalogue/season';
import {
  getBroadcastTime,
  getStartMs,
  JAPAN_UTC_OFFSET_MS,
  WEEK_MS,
} from '@mitacho/core/schedule/broadcastTime';

import { NETWORKS, type NetworkName } from '../broadcast/channels';
import { readDataFile } from '../readDataFile';

const WEEKS_PER_SEASON = 13;

const showSchema = z.object({
  animeId: z.int().optional(),
  /** The name of a fictional show, which has no `animeId` and so matches no catalogue title. */
  title: z.string().optional(),
  weekday: z.int().min(0).max(6),
  /** For example "25:30". */
  startTime: z.string().regex(/^\d\d:\d\d$/),
  network: z.custom<NetworkName>((name) => String(name) in NETWORKS),
  /** The episode that first airs in the current broadcast week. */
  currentEpisode: z.int().positive(),
  isRerun: z.boolean().default(false),
  /** The calendar's `Cat`, for a show that is not anime. */
  category: z.int().optional(),
});

export interface SampleShow extends z.infer<typeof showSchema> {
  /** The first airing of episode 1, at one episode a week. */
  premiereMs: number;
}

function getSeasonStartMs(nowMs: number): number {
  const japanDate = new Date(nowMs + JAPAN_UTC_OFFSET_MS);
  const monthIndex = japanDate.getUTCMonth();
  return (
    Date.UTC(japanDate.getUTCFullYear(), monthIndex - (monthIndex % MONTHS_PER_SEASON)) - JAPAN_UTC_OFFSET_MS
  );
}

/**
 * Positions every show relative to the broadcast week of `nowMs`, so that this week is always full. A
 * `currentEpisode` of up to `WEEKS_PER_SEASON` is lowered until the premiere is in the current season.
 */
export function loadSampleShows(nowMs: number): SampleShow[] {
  const { weekStart } = getBroadcastTime(nowMs);
  return readDataFile('shows.jsonl', showSchema).map((show) => {
    const startMinutes = Number(show.startTime.slice(0, 2)) * 60 + Number(show.startTime.slice(3));
    const currentAiringMs = getStartMs({ weekStart, weekday: show.weekday, startMinutes });
    const weekOfSeason = Math.floor((currentAiringMs - getSeasonStartMs(nowMs)) / WEEK_MS) + 1;
    const isNewShow = !show.isRerun && show.currentEpisode <= WEEKS_PER_SEASON;
    const currentEpisode = isNewShow ? clamp(weekOfSeason, 1, show.currentEpisode) : show.currentEpisode;
    return { ...show, currentEpisode, premiereMs: currentAiringMs - (currentEpisode - 1) * WEEK_MS };
  });
}
