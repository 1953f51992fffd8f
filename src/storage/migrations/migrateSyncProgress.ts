import { z } from 'zod';

import { OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';

import type { Migration } from '../commits/Partition';

const version1Schema = z.object({
  entries: z.record(z.string(), z.unknown()),
  syncProgress: z.looseObject({
    pendingVersions: z.record(z.string(), z.unknown()),
    lastReadAt: z.string().nullable(),
  }),
});

/** Converts the `syncProgress` of version 1, which did not record whether a pending version had been sent. */
export const migrateSyncProgress: Migration = (library) => {
  const { entries, syncProgress } = version1Schema.parse(library);
  const animeIds = Object.keys(syncProgress.pendingVersions).filter((animeId) => animeId in entries);
  const hasRead = syncProgress.lastReadAt !== null;
  return {
    ...library,
    syncProgress: {
      ...syncProgress,
      pendingVersions: Object.fromEntries(
        animeIds.map((animeId) => [animeId, { cloudEntry: null, isVersion1: true }]),
      ),
      // Nothing is sent before the first read.
      sentEntries: hasRead ? Object.fromEntries(animeIds.map((animeId) => [animeId, entries[animeId]])) : {},
      revisions: {},
      skippedTitles: {},
      // The next session reads the whole library, which supplies the revisions.
      lastReadAt: hasRead ? OLDEST_EDIT_TIME : null,
    },
  };
};
