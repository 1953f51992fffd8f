import { startTransition, useEffect, useState } from 'react';

const MOUNT_DELAY_MS = 200;

/** Mounts the active page first and then the others, nearest first. A mounted page keeps its scroll position. */
export function useMountedPages(pageCount: number, activeIndex: number): readonly number[] {
  const [mountedIndexes, setMountedIndexes] = useState([activeIndex]);
  if (!mountedIndexes.includes(activeIndex)) setMountedIndexes([...mountedIndexes, activeIndex]);

  useEffect(() => {
    const [nextIndex] = Array.from({ length: pageCount }, (_, pageIndex) => pageIndex)
      .filter((pageIndex) => !mountedIndexes.includes(pageIndex))
      .sort((left, right) => Math.abs(left - activeIndex) - Math.abs(right - activeIndex));
    if (nextIndex === undefined) return;
    const timer = setTimeout(
      () => startTransition(() => setMountedIndexes((indexes) => [...indexes, nextIndex])),
      MOUNT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [activeIndex, mountedIndexes, pageCount]);

  return mountedIndexes;
}
