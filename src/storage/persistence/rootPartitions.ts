import { z } from 'zod';

import { backupStateSchema } from '@/store/backup/backupSlice';
import { importSnapshotRecordSchema } from '@/store/backup/importSnapshotSlice';
import { libraryViewStateSchema } from '@/store/library/libraryViewSlice';
import { scheduleCacheStateSchema } from '@/store/schedule/scheduleCacheSlice';
import { scheduleFilterStateSchema } from '@/store/schedule/scheduleFilterSlice';
import { recentSearchesStateSchema } from '@/store/search/recentSearchesSlice';
import type { RootState } from '@/store/storeTypes';
import { syncProgressStateSchema } from '@/store/sync/syncProgressSlice';
import { animeCacheSchema } from '@mitacho/core/catalogue/anime';
import { libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { timestampSchema } from '@mitacho/core/primitives';
import { settingsSchema } from '@mitacho/core/settings';

import type { Partition } from '../commits/Partition';
import { migrateSyncProgress } from '../migrations/migrateSyncProgress';
import { LIBRARY_KEY } from '../storageKeys';

type ObjectSliceKey = {
  [Key in keyof RootState]: RootState[Key] extends object ? Key : never;
}[keyof RootState];

export type RootPartition = Partition<ObjectSliceKey>;

export const LIBRARY_PARTITION: RootPartition = {
  key: LIBRARY_KEY,
  kind: 'library',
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
    'syncProgress.unreadableTitles': syncProgressStateSchema.shape.unreadableTitles.valueType,
    importSnapshot: importSnapshotRecordSchema,
  },
  migrations: [migrateSyncProgress],
};

/** Every persisted slice, in the order of writing: the viewer's data gets the remaining disk space first. */
export const PARTITIONS: RootPartition[] = [
  LIBRARY_PARTITION,
  { key: 'settings', kind: 'preference', schema: settingsSchema },
  { key: 'libraryView', kind: 'preference', schema: libraryViewStateSchema },
  { key: 'recentSearches', kind: 'preference', schema: recentSearchesStateSchema },
  { key: 'scheduleFilter', kind: 'preference', schema: scheduleFilterStateSchema },
  { key: 'backup', kind: 'preference', schema: backupStateSchema },
  {
    key: 'metadata',
    kind: 'cache',
    schema: z.object({
      byAnimeId: z.record(z.string(), animeCacheSchema),
      notFoundAtByAnimeId: z.record(z.string(), timestampSchema),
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
