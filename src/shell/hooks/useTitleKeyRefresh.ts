import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { storeTitleKeys } from '@/store/metadata/storeTitleKeys';

/** The pages of the title list arrive at shorter intervals, so the work does not compete with an import. */
const DEBOUNCE_MS = 2_000;

export function useTitleKeyRefresh(): void {
  const dispatch = useAppDispatch();
  const metadata = useAppSelector(selectMetadataByAnimeId);
  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => void dispatch(storeTitleKeys(controller.signal)), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, metadata]);
}
