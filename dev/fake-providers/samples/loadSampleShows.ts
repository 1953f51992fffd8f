import { z } from 'zod';

import { getBroadcastTime, getStartMs, WEEK_MS } from '@mitacho/core/schedule/broadcastTime';

import { NETWORKS, type NetworkName } from '../broadcast/channels';
import { readDataFile } from '../readDataFile';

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

/** Positions every show relative to the broadcast week of `nowMs`, so that this week is always full. */
export function loadSampleShows(nowMs: number): SampleShow[] {
  const { weekStart } = getBroadcastTime(nowMs);
  return readDataFile('shows.jsonl', showSchema).map((show) => {
    const startMinutes = Number(show.startTime.slice(0, 2)) * 60 + Number(show.startTime.slice(3));
    const currentAiringMs = getStartMs({ weekStart, weekday: show.weekday, startMinutes });
    return { ...show, premiereMs: currentAiringMs - (show.currentEpisode - 1) * WEEK_MS };
  });
}
