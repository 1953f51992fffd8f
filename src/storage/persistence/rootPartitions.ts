import { z } from 'zod';

import { backupStateSchema } from '@/store/backup/backupSlice';
import { libraryViewStateSchema } from '@/store/library/libraryViewSlice';
import { titleListStateSchema } from '@/store/metadata/metadataSlice';
import { remindersStateSchema } from '@/store/schedule/remindersSlice';
import { scheduleCacheStateSchema } from '@/store/schedule/scheduleCacheSlice';
import { scheduleFilterStateSchema } from '@/store/schedule/scheduleFilterSlice';
import { recentSearchesStateSchema } from '@/store/search/recentSearchesSlice';
import type { RootState } from '@/store/storeTypes';
import { syncProgressStateSchema } from '@/store/sync/syncProgressSlice';
import { importSnapshotRecordSchema } from '@mitacho/core/backup/importSnapshot';
import { animeCacheSchema } from '@mitacho/core/catalogue/anime';
import { libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { timestampSchema } from '@mitacho/core/primitives';
import { settingsSchema } from '@mitacho/core/settings';

import type { Partition } from '../commits/Partition';
import { LIBRARY_MIGRATIONS } from '../migrations/libraryMigrations';
import { LIBRARY_KEY } from '../storageKeys';

type ObjectSliceKey = {
  [Key in keyof RootState]: RootState[Key] extends object ? Key : never;
}[keyof RootState];

export type RootPartition = Partition<ObjectSliceKey>;

export const LIBRARY_PARTITION: RootPartition = {
  key: LIBRARY_KEY,
  kind: 'library',
  migrations: LIBRARY_MIGRATIONS,
  schema: z.object({
    entries: z.record(z.string(), libraryEntrySchema),
    syncProgress: syncProgressStateSchema,
    importSnapshot: z.record(z.string(), importSnapshotRecordSchema),
  }),
  rowSchemasByPath: {
    entries: libraryEntrySchema,
    'syncProgress.pendingVersions': syncProgressStateSchema.shape.pendingVersions.valueType,
    'syncProgress.sentEntries': libraryEntrySchema,
    'syncProgress.revisions': syncProgressStateSchema.shape.revisions.valueType,
    'syncProgress.skippedTitles': syncProgressStateSchema.shape.skippedTitles.valueType,
    importSnapshot: importSnapshotRecordSchema,
  },
};

/** The entries in `changes` are validated as rows of the library. */
const recentChangeSchema = z.object({
  id: z.int(),
  changedAt: timestampSchema,
  edit: z.object({ type: z.string() }),
  changes: z.array(z.unknown()).min(1),
});

/** Every persisted slice, in the order of writing: the viewer's data gets the remaining disk space first. */
export const PARTITIONS: RootPartition[] = [
  LIBRARY_PARTITION,
  { key: 'settings', kind: 'preference', schema: settingsSchema },
  { key: 'libraryView', kind: 'preference', schema: libraryViewStateSchema },
  { key: 'recentSearches', kind: 'preference', schema: recentSearchesStateSchema },
  { key: 'scheduleFilter', kind: 'preference', schema: scheduleFilterStateSchema },
  { key: 'reminders', kind: 'preference', schema: remindersStateSchema },
  { key: 'backup', kind: 'preference', schema: backupStateSchema },
  {
    key: 'recentChanges',
    kind: 'cache',
    schema: z.object({ byId: z.record(z.string(), recentChangeSchema) }),
    rowSchemasByPath: { byId: recentChangeSchema },
  },
  {
    key: 'metadata',
    kind: 'cache',
    schema: z.object({
      byAnimeId: z.record(z.string(), animeCacheSchema),
      notFoundAtByAnimeId: z.record(z.string(), timestampSchema),
      titleList: titleListStateSchema.optional(),
    }),
    rowSchemasByPath: { byAnimeId: animeCacheSchema, notFoundAtByAnimeId: timestampSchema },
  },
  {
    key: 'scheduleCache',
    kind: 'cache',
    schema: scheduleCacheStateSchema,
    rowSchemasByPath: {
      slots: scheduleCacheStateSchema.shape.slots.unwrap().element,
      anime: scheduleCacheStateSchema.shape.anime.unwrap().unwrap().element,
      airedEpisodeCounts: scheduleCacheStateSchema.shape.airedEpisodeCounts.unwrap().unwrap().element,
    },
  },
];
