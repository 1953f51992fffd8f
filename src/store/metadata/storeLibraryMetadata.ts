import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { formatTimestamp } from '@mitacho/core/primitives';

import { metadataReceived } from './metadataSlice';
import type { AppThunk } from '../storeTypes';

/** Ignores titles that are not in the library, which may have been erased during the request. */
export function storeLibraryMetadata(results: AnimeCache[], notFoundAnimeIds: number[] = []): AppThunk {
  return (dispatch, getState) => {
    const { entries } = getState().library;
    dispatch(
      metadataReceived({
        results: results.filter(({ animeId }) => animeId in entries),
        notFoundAnimeIds: notFoundAnimeIds.filter((animeId) => animeId in entries),
        receivedAt: formatTimestamp(Date.now()),
      }),
    );
  };
}
