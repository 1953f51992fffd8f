import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { readSyncCode } from '@/sync/engine/storedSyncCodes';
import { formatSyncCode } from '@mitacho/core/sync/syncCode';

/** `code` is undefined while secure storage is read, and null when this phone holds none. */
export function useSyncCode() {
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const [code, setCode] = useState<string | null>();
  const [copyResult, setCopyResult] = useState<'copied' | 'failed'>();

  useEffect(() => {
    dispatch(readSyncCode()).then(
      (storedCode) => setCode(storedCode && formatSyncCode(storedCode)),
      () => setCode(null),
    );
  }, [dispatch]);

  function copyCode() {
    if (code) void clipboard.copyText(code).then((isCopied) => setCopyResult(isCopied ? 'copied' : 'failed'));
  }

  return { code, copyResult, copyCode };
}
