import { useCallback, useEffect } from 'react';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import type { KeyValueStorage } from '@/storage/adapters/KeyValueStorage';

/** Calls `readValue` on mount. */
export function useStorageRead<Result>(readValue: (storage: KeyValueStorage) => Promise<Result>) {
  const { storage } = useServices();
  const { result, hasFailed, runOperation } = useAsyncOperation<Result>();
  const startRead = useCallback(
    () => void runOperation(() => readValue(storage)),
    [readValue, runOperation, storage],
  );
  useEffect(startRead, [startRead]);
  return { result, hasFailed, startRead };
}
