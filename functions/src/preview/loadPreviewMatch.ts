import { z } from 'zod';

import { DAY_MS } from '@mitacho/core/duration';
import { httpUrlSchema } from '@mitacho/core/primitives';

import { findTrack } from './findTrack';
import { createHashedKey } from '../cache/createHashedKey';
import type { ProviderCache } from '../cache/ProviderCache';
import type { SongNames } from '../providers/detailRecords';
import type { MusicProvider } from '../providers/MusicProvider';
import type { ProviderRequestOptions } from '../providers/ProviderTransport';

const MATCH_MAX_AGE_MS = 7 * DAY_MS;
/** The song of an airing title often reaches the store after its first episode. */
const MISS_MAX_AGE_MS = DAY_MS;

const matchSchema = z.object({ previewUrl: httpUrlSchema, musicStoreUrl: httpUrlSchema }).nullable();

export interface MatchSources {
  cache: ProviderCache;
  musicProvider: MusicProvider;
}

interface MatchOptions extends ProviderRequestOptions {
  /** Replaces the maximum age of both a match and a miss. */
  maxAgeMs?: number;
}

/** Resolves with the cache entry of `song`, whose value is null when no track matches. */
export function loadPreviewMatch(
  { cache, musicProvider }: MatchSources,
  song: SongNames,
  { maxAgeMs, ...requestOptions }: MatchOptions,
) {
  return cache.getOrLoad({
    key: createHashedKey('preview', [song.titles, song.artists]),
    schema: matchSchema,
    maxAgeMs: maxAgeMs ?? ((value) => (value ? MATCH_MAX_AGE_MS : MISS_MAX_AGE_MS)),
    priority: requestOptions.priority,
    loadValue: async () => {
      const track = await findTrack(musicProvider, song, requestOptions);
      return track && { previewUrl: track.previewUrl, musicStoreUrl: track.storeUrl };
    },
  });
}
