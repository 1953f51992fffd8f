import { useCallback, useEffect, useRef, useState } from 'react';

import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

const PIN_DURATION_MS = 30_000;
/** A resumed title is under the wrong heading while pinned, so it moves as soon as the taps stop. */
const RESUMED_PIN_DURATION_MS = 2_000;
const NO_PINS: ReadonlyMap<number, LibraryEntry> = new Map();

/**
 * Keeps the version that an entry had before +1 was tapped. The list is arranged by that version, so the row
 * keeps its position. Pins end when `resetKey` changes, or some time after the last tap.
 */
export function usePinnedEntries(resetKey: string) {
  const [pinnedEntries, setPinnedEntries] = useState(NO_PINS);
  const [lastResetKey, setLastResetKey] = useState(resetKey);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  if (resetKey !== lastResetKey) {
    setLastResetKey(resetKey);
    setPinnedEntries(NO_PINS);
  }
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const pinEntry = useCallback((entry: LibraryEntry) => {
    setPinnedEntries((pins) => (pins.has(entry.animeId) ? pins : new Map(pins).set(entry.animeId, entry)));
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => setPinnedEntries(NO_PINS),
      entry.inactiveReason ? RESUMED_PIN_DURATION_MS : PIN_DURATION_MS,
    );
  }, []);

  return { pinnedEntries, pinEntry };
}
