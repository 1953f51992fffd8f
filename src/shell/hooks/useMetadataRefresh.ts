import { useEffect } from 'react';

import { useAppResume } from '@/hooks/useAppResume';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectEntriesByAnimeId } from '@/store/library/librarySelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { evictUnusedMetadata, refreshMetadata } from '@/store/metadata/refreshMetadata';
import { selectIsOnline } from '@/store/network/networkSlice';

/** The check reads every entry, so it runs after the edit or the launch has been painted. */
const CHECK_DELAY_MS = 400;

export function useMetadataRefresh(): void {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectEntriesByAnimeId);
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const isOnline = useAppSelector(selectIsOnline);

  useAppResume(() => void dispatch(refreshMetadata()));
  useEffect(() => {
    const timer = setTimeout(() => {
      dispatch(evictUnusedMetadata());
      void dispatch(refreshMetadata());
    }, CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, entries, metadata, isOnline]);
}
