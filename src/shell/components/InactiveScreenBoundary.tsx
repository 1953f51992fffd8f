import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/** On web, the navigator leaves an inactive screen behind the active one, where the keyboard can still reach it. */
function InactiveScreenBoundary({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  if (Platform.OS !== 'web') return children;
  return <div style={{ display: 'contents', visibility: isFocused ? 'inherit' : 'hidden' }}>{children}</div>;
}

export function renderScreenBoundary({ children }: { children: ReactNode }) {
  return <InactiveScreenBoundary>{children}</InactiveScreenBoundary>;
}
