import { MAX_LIBRARY_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

import { overlayOpened } from './entryEditorSlice';
import { selectEntries } from './librarySelectors';
import type { AppThunk } from '../storeTypes';

/** Returns false, and tells the viewer, when the library has no room for `addedCount` more titles. */
export function checkEntryLimit(addedCount: number): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (addedCount === 0 || selectEntries(getState()).length + addedCount <= MAX_LIBRARY_ENTRY_COUNT)
      return true;
    dispatch(overlayOpened({ type: 'entryLimit' }));
    return false;
  };
}
