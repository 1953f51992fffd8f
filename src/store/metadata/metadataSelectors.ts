import { createSelector } from '@reduxjs/toolkit';

import { selectEntries } from '../library/librarySelectors';
import type { RootState } from '../storeTypes';

export const selectMetadataByAnimeId = (state: RootState) => state.metadata.byAnimeId;
export const selectMetadata = (state: RootState, animeId: number) => state.metadata.byAnimeId[animeId];

/** Returns the library titles that have never been looked up in the title list. */
export const selectMissingMetadataIds = createSelector(
  [selectEntries, (state: RootState) => state.metadata],
  (entries, { byAnimeId, notFoundAtByAnimeId }) =>
    entries
      .filter(({ animeId }) => !(animeId in byAnimeId) && !(animeId in notFoundAtByAnimeId))
      .map(({ animeId }) => animeId),
);

export const selectHasMissingMetadata = (state: RootState) => selectMissingMetadataIds(state).length > 0;
