import { z } from 'zod';

import { httpUrlSchema } from '@mitacho/core/primitives';

import type { ProviderConfig } from '../../config';
import { createProviderClient } from '../createProviderClient';
import type { MusicProvider, MusicTrack } from '../MusicProvider';

const SEARCH_QUERY = { country: 'JP', media: 'music', entity: 'song', lang: 'ja_jp', limit: 50 };

// The terms allow a preview only beside a link to the store, so a track needs both addresses.
const trackSchema = z
  .object({
    trackId: z.number(),
    trackName: z.string(),
    artistName: z.string(),
    previewUrl: httpUrlSchema,
    trackViewUrl: httpUrlSchema,
  })
  .transform(({ trackId, trackName, artistName, previewUrl, trackViewUrl }): MusicTrack => ({
    trackId,
    title: trackName,
    artist: artistName,
    previewUrl,
    storeUrl: trackViewUrl,
  }));

const responseSchema = z.object({ results: z.array(trackSchema.nullable().catch(null)) });

export function createItunesProvider(config: ProviderConfig): MusicProvider {
  const client = createProviderClient(config, { rateLimitStatuses: [403, 429] });

  return {
    async searchTracks(term, options) {
      const request = { ...options, path: '/search', query: { term, ...SEARCH_QUERY } };
      const { results } = await client.requestJson(request, responseSchema);
      return results.filter((track) => track !== null);
    },
  };
}
