import { createAppStore } from '@/store/createAppStore';
import { entriesEdited } from '@/store/library/entriesSlice';
import type { ImportProblem } from '@mitacho/core/backup/ImportError';
import { type ImportFile, parseImportFile } from '@mitacho/core/backup/parseImportFile';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { createFakeServices } from '../../../fakes/createFakeServices';

export const NOW = '2026-11-15T09:00:00.000Z';
export const NOW_MS = Date.parse(NOW);

/** AniList id 1001 is `animeId` 1, and so on up to 1016. */
const ANIME_ID_BY_ANILIST_ID = new Map(Array.from({ length: 16 }, (_, index) => [1001 + index, 1 + index]));

export function parseContents(contents: string | Uint8Array) {
  return parseImportFile(
    typeof contents === 'string' ? Buffer.from(contents) : contents,
    NOW_MS,
    ANIME_ID_BY_ANILIST_ID,
  );
}

export function parseValidFile(contents: string | Uint8Array): ImportFile {
  const { file, problem } = parseContents(contents);
  if (!file) throw new Error(`Expected a valid file; received ${JSON.stringify(problem)}`);
  return file;
}

export function getProblem(contents: string | Uint8Array): ImportProblem | undefined {
  return parseContents(contents).problem;
}

export function createStoreWithEntries(entries: LibraryEntry[]) {
  const store = createAppStore(createFakeServices());
  store.dispatch(entriesEdited(entries));
  return store;
}

export function setClock(epochMs: number): void {
  jest.spyOn(Date, 'now').mockReturnValue(epochMs);
}
