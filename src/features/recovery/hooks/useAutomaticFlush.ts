import { useEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectHasWriteFailed } from '@/store/storage/storageStatusSlice';
import { tryFlushStorage } from '@/store/storage/storageThunks';

const RETRY_INTERVAL_MS = 10_000;

/** Writes when the app leaves or returns to the foreground, and at intervals while a write has failed. */
export function useAutomaticFlush(): void {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const startFlush = useLatestCallback(() => void dispatch(tryFlushStorage()));

  // Timers stop in the background, where the system can end the process.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => startFlush());
    return () => subscription.remove();
  }, [startFlush]);

  useEffect(() => {
    if (!hasWriteFailed) return;
    const intervalId = setInterval(() => startFlush(), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasWriteFailed, startFlush]);
}
