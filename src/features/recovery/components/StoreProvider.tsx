import { type ComponentType, type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import type { StoreLoader } from '@/storage/persistence/StoreLoader';

import { useAutomaticFlush } from '../hooks/useAutomaticFlush';
import { useDailyRestorePoint } from '../hooks/useDailyRestorePoint';
import { LoadingScreen } from '../screens/LoadingScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';

interface StoreProviderProps {
  loader: StoreLoader;
  /** Called once the children or the recovery screen are shown. */
  onSettled?: () => void;
  /** Wraps the recovery screen, which is shown instead of the routes and their layout. */
  RecoveryLayout: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

function AutomaticWrites() {
  useAutomaticFlush();
  useDailyRestorePoint();
  return null;
}

/** Renders `children` only with a store whose library has been read, so a failed read never looks empty. */
export function StoreProvider({ loader, onSettled, RecoveryLayout, children }: StoreProviderProps) {
  const loadState = useSyncExternalStore(loader.subscribe, loader.getState);
  const isSettled = loadState.phase !== 'loading';
  const handleSettled = useLatestCallback(() => onSettled?.());
  useEffect(() => {
    if (isSettled) handleSettled();
  }, [isSettled, handleSettled]);

  if (loadState.phase === 'loading') return <LoadingScreen />;
  if (loadState.phase === 'failed')
    return (
      <RecoveryLayout>
        <RecoveryScreen loader={loader} reason={loadState.reason} />
      </RecoveryLayout>
    );
  return (
    <Provider store={loadState.store}>
      <AutomaticWrites />
      {children}
    </Provider>
  );
}
