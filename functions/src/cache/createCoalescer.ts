import { setMaxListeners } from 'node:events';

import { waitUnlessAborted } from './waitUnlessAborted';

type LoadValue<Value> = (signal: AbortSignal) => Promise<Value>;

function startLoad<Value>(loadValue: LoadValue<Value>) {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  return { controller, promise: loadValue(controller.signal), waiterCount: 0 };
}

/**
 * Returns a function whose concurrent calls with the same `key` share one run of `loadValue`. `signal` ends
 * one caller's wait. The signal that `loadValue` receives aborts when no caller is left.
 */
export function createCoalescer<Value>() {
  const pendingLoads = new Map<string, ReturnType<typeof startLoad<Value>>>();
  return async (key: string, loadValue: LoadValue<Value>, signal?: AbortSignal): Promise<Value> => {
    const load = pendingLoads.get(key) ?? startLoad(loadValue);
    pendingLoads.set(key, load);
    load.waiterCount += 1;
    try {
      return await waitUnlessAborted(load.promise, signal);
    } finally {
      load.waiterCount -= 1;
      if (load.waiterCount === 0) {
        pendingLoads.delete(key);
        load.controller.abort();
      }
    }
  };
}
