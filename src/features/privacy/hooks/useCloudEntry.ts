import { orderBy } from 'es-toolkit/array/orderBy';
import { useEffect, useState } from 'react';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntries } from '@/store/library/librarySelectors';
import { selectIsCloudMode } from '@/store/sync/syncSelectors';
import type { StoredDocument } from '@/sync/SyncClient';
import { getLastEditTime } from '@mitacho/core/library/fieldGroups';

/** Steps through the entries, latest edit first. With sync on, it reads each one's document from the server. */
export function useCloudEntry() {
  const { sync } = useServices();
  const isCloudMode = useAppSelector(selectIsCloudMode);
  const currentEntries = useAppSelector(selectEntries);
  const [entries] = useState(() =>
    orderBy(
      currentEntries.map((entry) => ({ entry, editTime: getLastEditTime(entry) })),
      ['editTime'],
      ['desc'],
    ),
  );
  const [selection, setSelection] = useState({ entryIndex: 0 });
  const { runOperation, ...read } = useAsyncOperation<StoredDocument | null>();
  const entry = entries[selection.entryIndex]?.entry;

  // Each new `selection` object starts a read, which includes a retry.
  useEffect(() => {
    if (isCloudMode && entry)
      void runOperation(async () => (await sync.loadClient()).readStoredDocument(entry.id));
  }, [entry, isCloudMode, runOperation, selection, sync]);

  return {
    entry,
    /** Undefined while sync is off. */
    read: isCloudMode ? read : undefined,
    hasOtherEntries: entries.length > 1,
    retryRead: () => setSelection({ ...selection }),
    selectNextEntry: () => setSelection({ entryIndex: (selection.entryIndex + 1) % entries.length }),
  };
}
