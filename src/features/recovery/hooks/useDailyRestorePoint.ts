import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectEntriesByAnimeId } from '@/store/library/librarySelectors';
import { createRestorePoint } from '@/store/storage/restorePoints';

const UPDATE_DELAY_MS = 5_000;

/** Updates today's restore point once the entries have stopped changing, or when the app leaves the foreground. */
export function useDailyRestorePoint(): void {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectEntriesByAnimeId);

  useEffect(() => {
    const timeoutId = setTimeout(updateRestorePoint, UPDATE_DELAY_MS);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && updateRestorePoint(),
    );
    let isUpdated = false;
    function updateRestorePoint() {
      if (!isUpdated) void dispatch(createRestorePoint('daily'));
      isUpdated = true;
    }
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [dispatch, entries]);
}
