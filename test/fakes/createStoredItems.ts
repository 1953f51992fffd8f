import { openAppStore } from '@/storage/persistence/openAppStore';
import { entriesReconciled } from '@/store/library/entriesSlice';
import { slicesReplaced } from '@/store/rootReducer';
import { flushStorage } from '@/store/storage/storageThunks';
import type { RootState } from '@/store/storeTypes';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { TITLE_PAGE_COUNT } from '@mitacho/core/catalogue/titlePage';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { createFakeServices } from './createFakeServices';
import { createMemoryStorage } from './createMemoryStorage';

type PreferenceKey =
  'settings' | 'libraryView' | 'recentSearches' | 'scheduleFilter' | 'backup' | 'scheduleCache';

export interface LibrarySeed {
  entries?: LibraryEntry[];
  /** Stored with the given `fetchedAt`, and without synopses, as the app stores it. */
  metadata?: AnimeCache[];
  /** Fields that replace those of each slice's initial state. */
  preferences?: { [Key in PreferenceKey]?: Partial<RootState[Key]> };
}

/** Returns the keys and values that the app's own persistence code writes for `seed`. */
export async function createStoredItems(seed: LibrarySeed): Promise<Map<string, string>> {
  const { entries = [], metadata = [], preferences = {} } = seed;
  const storage = createMemoryStorage();
  const store = await openAppStore(createFakeServices({ storage }));

  store.dispatch(entriesReconciled({ entries, purgedAnimeIds: [] }));
  const byAnimeId = Object.fromEntries(
    metadata.map(({ synopsisSource, ...anime }) => [
      anime.animeId,
      { ...anime, synopsisJa: null, synopsisEn: null },
    ]),
  );
  // A device that has just checked the title list does not replace the seeded metadata.
  const titleList = {
    date: '9999-12-31',
    pageCount: TITLE_PAGE_COUNT,
    checkedAt: new Date().toISOString(),
    needsFullRead: false,
  };
  for (const [key, fields] of Object.entries({ ...preferences, metadata: { byAnimeId, titleList } })) {
    store.dispatch(slicesReplaced({ [key]: { ...store.getState()[key as keyof RootState], ...fields } }));
  }
  await store.dispatch(flushStorage());
  // The app ignores a failed write of a cache.
  if (metadata.length > 0 && !storage.values.has('metadata')) {
    throw new Error('seed.metadata does not match animeCacheSchema');
  }
  return storage.values;
}
