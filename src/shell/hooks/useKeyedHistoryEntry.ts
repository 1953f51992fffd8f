import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * On web, the router saves the first history entry without route keys, so the browser's back button
 * would remount every screen. Setting the current state again replaces that entry with a keyed one.
 */
export function useKeyedHistoryEntry(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS === 'web') navigation.resetRoot(navigation.getRootState());
  }, [navigation]);
}
