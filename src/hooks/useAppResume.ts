import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onResume` each time the app returns to the foreground. */
export function useAppResume(onResume: () => void): void {
  const handleResume = useEffectEvent(onResume);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleResume();
    });
    return () => subscription.remove();
  }, []);
}
