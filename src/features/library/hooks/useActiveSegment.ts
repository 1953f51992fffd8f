import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectInitialSegment } from '@/store/library/librarySelectors';
import { segmentSelected } from '@/store/library/libraryViewSlice';
import type { LibraryStatus } from '@mitacho/core/library/libraryEntry';

/** Starts on a segment that has titles, from the first render, so that the pager never shows an empty one first. */
export function useActiveSegment(): LibraryStatus {
  const dispatch = useAppDispatch();
  const storedSegment = useAppSelector((state) => state.libraryView.activeStatus);
  const [initialSegment, setInitialSegment] = useState<LibraryStatus | null>(
    useAppSelector(selectInitialSegment),
  );
  if (initialSegment === storedSegment) setInitialSegment(null);
  useEffect(() => {
    if (initialSegment) dispatch(segmentSelected(initialSegment));
  }, [dispatch, initialSegment]);
  return initialSegment ?? storedSegment;
}
