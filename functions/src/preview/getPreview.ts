import { z } from 'zod';

import type { PreviewRequest, ThemeSong } from '@mitacho/core/catalogue/animeDetail';
import { DAY_MS } from '@mitacho/core/duration';
import { formatTimestamp, httpUrlSchema } from '@mitacho/core/primitives';

import { findTrack } from './findTrack';
import { HttpError } from '../api/HttpError';
import { createHashedKey } from '../cache/createHashedKey';
import { createSourceLoaders } from '../detail/createSourceLoaders';
import type { DetailContext } from '../detail/DetailContext';
import { convertToThemeSong, mergeSongs } from '../detail/mergeSongs';
import { settleSource } from '../detail/SourceResult';
import type { MusicProvider } from '../providers/MusicProvider';

export interface PreviewContext extends DetailContext {
  musicProvider: MusicProvider | undefined;
}

const MATCH_MAX_AGE_MS = 7 * DAY_MS;
/** The song of an airing title often reaches the store after its first episode. */
const MISS_MAX_AGE_MS = DAY_MS;

const matchSchema = z.object({ previewUrl: httpUrlSchema, musicStoreUrl: httpUrlSchema }).nullable();

/**
 * Finds the song among the title's own, so that no text of a request reaches the music catalogue or
 * the cache.
 */
async function findRequestedSong(context: DetailContext, request: PreviewRequest) {
  const loaders = createSourceLoaders(context, request.animeId);
  const [record, calendar] = await Promise.all([
    settleSource(loaders.loadCatalogueRecord()),
    settleSource(loaders.loadCalendarRecord()),
  ]);
  // A phone can hold a list that was merged while one of the two sources was failing.
  const song = [
    ...mergeSongs(record.value, calendar.value),
    ...mergeSongs(record.value, null),
    ...mergeSongs(null, calendar.value),
  ].find(
    ({ kind, order, titles }) =>
      kind === request.kind && order === request.order && titles.includes(request.song),
  );
  const failedSource = [record, calendar].find(({ isFailed }) => isFailed);
  if (song) return { song, failedSource };
  if (failedSource) throw failedSource.error;
  throw new HttpError('not-found', 'song: The title has no song with this kind, order and name');
}

/**
 * A null `previewUrl` means that no track matches. A failure of the music catalogue rejects and is not
 * cached.
 */
export async function getPreview(context: PreviewContext, request: PreviewRequest): Promise<ThemeSong> {
  const { cache, musicProvider } = context;
  if (!musicProvider) throw new HttpError('provider-not-configured', 'The music provider is not configured');

  const { song, failedSource } = await findRequestedSong(context, request);
  const { value: match, fetchedAtMs } = await cache.getOrLoad({
    key: createHashedKey('preview', [song.titles, song.artists]),
    schema: matchSchema,
    maxAgeMs: (value) => (value ? MATCH_MAX_AGE_MS : MISS_MAX_AGE_MS),
    loadValue: async () => {
      const track = await findTrack(musicProvider, song);
      return track && { previewUrl: track.previewUrl, musicStoreUrl: track.storeUrl };
    },
  });
  // The failed source may have the spelling that the store uses, so the miss is not cached.
  if (!match && failedSource) throw failedSource.error;
  return {
    ...convertToThemeSong(request.animeId, song),
    ...match,
    song: request.song,
    previewCheckedAt: formatTimestamp(fetchedAtMs),
  };
}
