import type { AppThunk } from '@/store/storeTypes';
import { selectRecentChanges } from '@/store/undo/recentChangesSlice';
import { undoChange } from '@/store/undo/undoChange';

/** Taps Undo on the first row of Recent changes. */
export function undoLastEdit(): AppThunk {
  return (dispatch, getState) => {
    const [lastChange] = selectRecentChanges(getState());
    if (lastChange) dispatch(undoChange(lastChange.id));
  };
}
