import type { NetworkMonitor } from '@/services/networkMonitor';

export function createFakeNetworkMonitor(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  const monitor: NetworkMonitor = {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...monitor,
    setOnline: (isOnline: boolean) => {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
