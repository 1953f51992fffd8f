import { range } from 'es-toolkit';

import type { KeyValueStorage } from '@/storage/adapters/KeyValueStorage';
import { openAppStore } from '@/storage/persistence/openAppStore';
import type { AppStore } from '@/store/createAppStore';
import { entriesEdited } from '@/store/library/entriesSlice';
import { flushStorage } from '@/store/storage/storageThunks';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { buildEntry } from '../../fakes/builders';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';
import { createStoredItems, type LibrarySeed } from '../../fakes/createStoredItems';

export const LATER_TIMESTAMP = '2026-06-01T00:00:00.000Z';

export function buildEntries(entryCount: number): LibraryEntry[] {
  return range(1, entryCount + 1).map((animeId) => buildEntry(animeId));
}

export function openStore(storage: KeyValueStorage): Promise<AppStore> {
  return openAppStore(createFakeServices({ storage }));
}

export async function createSeededStorage(seed: LibrarySeed) {
  return createMemoryStorage(await createStoredItems(seed));
}

export async function openSeededStore(seed: LibrarySeed) {
  const storage = await createSeededStorage(seed);
  return { storage, store: await openStore(storage) };
}

export function saveEntries(store: AppStore, entries: LibraryEntry[]): Promise<void> {
  store.dispatch(entriesEdited(entries));
  return store.dispatch(flushStorage());
}

export function getEntries(store: AppStore): LibraryEntry[] {
  return Object.values(store.getState().library.entries);
}

/** Opens a copy of `values`, as the next launch would after the process ended at this moment. */
export function restartStore({ values }: { values: Map<string, string> }): Promise<AppStore> {
  return openStore(createMemoryStorage(new Map(values)));
}

export function findKeys({ values }: { values: Map<string, string> }, prefix: string): string[] {
  return [...values.keys()].filter((key) => key.startsWith(prefix));
}
