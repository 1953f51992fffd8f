import { entriesReconciled } from '@/store/library/entriesSlice';
import { metadataReceived } from '@/store/metadata/metadataSlice';
import { rootReducer } from '@/store/rootReducer';
import type { RootState } from '@/store/storeTypes';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

export interface Library {
  entries: LibraryEntry[];
  metadata: AnimeCache[];
}

export function createLibraryState({ entries, metadata }: Library): RootState {
  const state = rootReducer(undefined, entriesReconciled({ entries, purgedAnimeIds: [] }));
  return rootReducer(state, metadataReceived({ results: metadata, receivedAt: new Date().toISOString() }));
}
