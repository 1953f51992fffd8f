import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system setting can only be read asynchronously. Keeping the last value gives later
// components the right one in their first render.
let isReduced = false;

function subscribeToReducedMotion(onChange: () => void): () => void {
  const setReduced = (value: boolean) => {
    isReduced = value;
    onChange();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToReducedMotion, () => isReduced);
}
