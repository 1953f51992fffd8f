import { useEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Calls `onResume` each time the app returns to the foreground. */
export function useAppResume(onResume: () => void): void {
  const handleResume = useLatestCallback(onResume);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleResume();
    });
    return () => subscription.remove();
  }, [handleResume]);
}
