import { useIsFocused } from 'expo-router';

import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store/storeTypes';

const selectRootState = (state: RootState) => state;
const ignoreChanges = () => true;
const hasSameTitles = (left: RootState, right: RootState) =>
  left.library.entries === right.library.entries && left.metadata === right.metadata;

/**
 * Returns the state to pass to the statistics selectors. It advances only while the screen is
 * focused, so that an edit on another screen computes no statistics.
 */
export function useVisibleState(): RootState {
  return useAppSelector(selectRootState, {
    equalityFn: useIsFocused() ? hasSameTitles : ignoreChanges,
    devModeChecks: { identityFunctionCheck: 'never' },
  });
}
