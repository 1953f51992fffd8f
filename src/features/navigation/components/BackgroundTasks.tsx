import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { connectivityChanged } from '@/store/network/networkSlice';

import { useMetadataRefresh } from '../hooks/useMetadataRefresh';
import { useModulePreload } from '../hooks/useModulePreload';

/** A component of its own, so that these subscriptions do not render the navigator again. */
export function BackgroundTasks() {
  const dispatch = useAppDispatch();
  const { networkMonitor } = useServices();
  useEffect(
    () => networkMonitor.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    [dispatch, networkMonitor],
  );
  useMetadataRefresh();
  useSyncEngine();
  useModulePreload();
  return null;
}
