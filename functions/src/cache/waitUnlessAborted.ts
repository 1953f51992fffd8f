/** Settles like `promise`, or rejects with the reason of `signal` if that aborts first. The work is not cancelled. */
export function waitUnlessAborted<Value>(promise: Promise<Value>, signal?: AbortSignal): Promise<Value> {
  if (!signal) return promise;
  return new Promise((resolve, reject) => {
    const rejectWithReason = () => reject(signal.reason as Error);
    signal.addEventListener('abort', rejectWithReason);
    void promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectWithReason));
    if (signal.aborted) rejectWithReason();
  });
}
