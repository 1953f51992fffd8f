import { range } from 'es-toolkit';

import { encryptEntry } from '@/sync/encryption/entryEncryption';
import { createTombstone } from '@mitacho/core/library/fieldGroups';
import {
  type LibraryEntry,
  libraryEntrySchema,
  MAX_FALLBACK_TITLE_LENGTH,
  MAX_MERGED_NOTE_LENGTH,
  MAX_REWATCH_COUNT,
  MAX_SYNCED_ENTRY_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from '@mitacho/core/library/libraryEntry';

import { LIBRARY_LIMITS } from '../../../../functions/src/sync/updateSuspensions';
import { buildEntry } from '../../../fakes/builders';

function countEncryptedBytes(entry: LibraryEntry): number {
  const key = { uid: 'uid', bytes: new Uint8Array(32) };
  return encryptEntry(key, libraryEntrySchema.parse(entry)).encryptedFields.length;
}

test('the byte limit holds the most titles, each with the longest note and the most tags and rewatches', () => {
  const watchedEpisodes = 1_000;
  const entry = buildEntry(1, {
    status: 'completed',
    watchedEpisodes,
    watchLog: range(1, watchedEpisodes + 1).map((episode) => ['2024-01-01', episode, episode]),
    rewatches: range(MAX_REWATCH_COUNT).map(() => ({
      state: 'finished',
      watchedEpisodes,
      finishedOn: '2024-01-01',
    })),
    note: '観'.repeat(MAX_MERGED_NOTE_LENGTH),
    tags: range(MAX_TAG_COUNT).map(() => '観'.repeat(MAX_TAG_LENGTH)),
    fallbackTitle: '観'.repeat(MAX_FALLBACK_TITLE_LENGTH),
  });
  const tombstoneCount = LIBRARY_LIMITS.maxDocumentCount - MAX_SYNCED_ENTRY_COUNT;
  expect(
    MAX_SYNCED_ENTRY_COUNT * countEncryptedBytes(entry) +
      tombstoneCount * countEncryptedBytes(createTombstone(1)),
  ).toBeLessThanOrEqual(LIBRARY_LIMITS.maxByteCount);
});
