import { clamp, delay } from 'es-toolkit';

import type { PreviewRequest, ThemeSong } from '@mitacho/core/catalogue/animeDetail';
import { formatTimestamp } from '@mitacho/core/primitives';

import { loadPreviewMatch, type MatchSources } from './loadPreviewMatch';
import { HttpError } from '../api/HttpError';
import { createSourceLoaders } from '../detail/createSourceLoaders';
import type { DetailContext } from '../detail/DetailContext';
import { convertToThemeSong, mergeSongs } from '../detail/mergeSongs';
import { settleSource } from '../detail/SourceResult';
import type { SongNames } from '../providers/detailRecords';
import type { MusicProvider } from '../providers/MusicProvider';
import { ProviderError } from '../providers/ProviderError';
import { PREFETCH_OPTIONS } from '../providers/ProviderTransport';

export interface PreviewContext extends DetailContext {
  musicProvider: MusicProvider | undefined;
}

/** The app's four attempts then span more than the minute for which the quota is counted. */
const TAPPED_SONG_WAIT_MS = 14_000;
/** A longer pause would outlast the app's last attempt. */
const MAX_AWAITED_PAUSE_MS = 3 * TAPPED_SONG_WAIT_MS;

/** A paused provider refuses at once, so the refusal is delayed; the app would otherwise use up its attempts. */
async function loadTappedMatch(sources: MatchSources, song: SongNames) {
  const deadlineMs = Date.now() + TAPPED_SONG_WAIT_MS;
  try {
    return await loadPreviewMatch(sources, song, { maxQueueWaitMs: TAPPED_SONG_WAIT_MS });
  } catch (error) {
    if (error instanceof ProviderError && error.kind === 'rate-limited') {
      const pauseMs = (error.retryAfterSeconds ?? 0) * 1_000;
      if (pauseMs <= MAX_AWAITED_PAUSE_MS) await delay(clamp(deadlineMs - Date.now(), 0, pauseMs));
    }
    throw error;
  }
}

/**
 * Finds the song among the title's own, so that no text of a request reaches the music catalogue or
 * the cache.
 */
async function findRequestedSong(context: DetailContext, request: PreviewRequest) {
  const loaders = createSourceLoaders(context, request.animeId);
  await loaders.loadMetadata();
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
  const { value: match, fetchedAtMs } = request.isPrefetch
    ? await loadPreviewMatch({ cache, musicProvider }, song, PREFETCH_OPTIONS)
    : await loadTappedMatch({ cache, musicProvider }, song);
  // The failed source may have the spelling that the store uses, so the miss is not cached.
  if (!match && failedSource) throw failedSource.error;
  return {
    ...convertToThemeSong(request.animeId, song),
    ...match,
    song: request.song,
    previewCheckedAt: formatTimestamp(fetchedAtMs),
  };
}
