import type { RootState } from '../storeTypes';

export const selectMetadataByAnimeId = (state: RootState) => state.metadata.byAnimeId;
export const selectMetadata = (state: RootState, animeId: number) => state.metadata.byAnimeId[animeId];
export const selectMetadataRefresh = (state: RootState) => state.metadataRefresh;
