import { useEffect, useReducer, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { measureStorage, type StorageUsage } from '@/storage/measureStorage';
import { tryFlushStorage } from '@/store/storage/storageThunks';

export type UsageState = StorageUsage | 'loading' | 'failed';

export function useStorageUsage() {
  const dispatch = useAppDispatch();
  const { storage, covers } = useServices();
  const [usage, setUsage] = useState<UsageState>('loading');
  const [measurementCount, measureUsage] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(tryFlushStorage())
      .then(() => measureStorage(storage, covers))
      .catch(() => 'failed' as const)
      .then((result) => isCurrent && setUsage(result));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, storage, covers, measurementCount]);

  return { usage, measureUsage };
}
