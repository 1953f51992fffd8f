import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { readPendingCode, readSyncCode } from '@/sync/engine/storedSyncCodes';
import { formatSyncCode } from '@mitacho/core/sync/syncCode';

interface DisplayedCodes {
  /** Undefined while secure storage is read, and null when this phone holds none. */
  code?: string | null;
  /** The code of an interrupted replacement, which may be the valid one. */
  unconfirmedCode?: string;
}

export function useSyncCode() {
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  // A session connects only after it has stored the valid code.
  const isConnected = useAppSelector((state) => state.syncStatus.connection.type === 'connected');
  const [{ code, unconfirmedCode }, setCodes] = useState<DisplayedCodes>({});
  const [copyResult, setCopyResult] = useState<'copied' | 'failed'>();

  useEffect(() => {
    Promise.all([dispatch(readPendingCode()), dispatch(readSyncCode())]).then(
      ([pending, storedCode]) =>
        setCodes({
          code: storedCode && formatSyncCode(storedCode),
          unconfirmedCode: pending && !isConnected ? formatSyncCode(pending.code) : undefined,
        }),
      () => setCodes({ code: null }),
    );
  }, [dispatch, isConnected]);

  function copyCode() {
    if (code) void clipboard.copyText(code).then((isCopied) => setCopyResult(isCopied ? 'copied' : 'failed'));
  }

  return { code, unconfirmedCode, copyResult, copyCode };
}
