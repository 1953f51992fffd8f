import { selectEntries } from '../library/librarySelectors';
import type { RootState } from '../storeTypes';

export const selectMetadataByAnimeId = (state: RootState) => state.metadata.byAnimeId;
export const selectMetadata = (state: RootState, animeId: number) => state.metadata.byAnimeId[animeId];

/** Returns whether a library title has never been looked up in the catalogue. */
export function selectHasMissingMetadata(state: RootState): boolean {
  const { byAnimeId, notFoundAtByAnimeId } = state.metadata;
  return selectEntries(state).some(
    ({ animeId }) => !(animeId in byAnimeId) && !(animeId in notFoundAtByAnimeId),
  );
}
