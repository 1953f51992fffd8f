import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { connectivityChanged } from '@/store/network/networkSlice';

export function useConnectivity(): void {
  const dispatch = useAppDispatch();
  const { networkMonitor } = useServices();
  useEffect(
    () => networkMonitor.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    [dispatch, networkMonitor],
  );
}
