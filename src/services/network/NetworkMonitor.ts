export interface NetworkMonitor {
  /** Reports the current connectivity and every change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
