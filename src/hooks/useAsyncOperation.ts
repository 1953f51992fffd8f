import { useCallback, useEffect, useRef, useState } from 'react';

interface OperationState<Result> {
  status: 'idle' | 'pending' | 'succeeded' | 'failed';
  result?: Result;
  error?: unknown;
}

/** Runs one asynchronous operation at a time, and holds the state of the latest. */
export function useAsyncOperation<Result = unknown>() {
  const [state, setState] = useState<OperationState<Result>>({ status: 'idle' });
  // Set while an operation is pending. A second tap can arrive before `state` has rendered.
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Does nothing while an operation is pending, and never rejects. `signal` is aborted on unmount. */
  const runOperation = useCallback(async (operation: (signal: AbortSignal) => Promise<Result>) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState({ status: 'pending' });
    try {
      setState({ status: 'succeeded', result: await operation(controllerRef.current.signal) });
    } catch (error) {
      setState({ status: 'failed', error });
    }
    controllerRef.current = null;
  }, []);

  /** Discards the result or error of a settled operation. */
  const resetOperation = useCallback(() => {
    if (!controllerRef.current) setState({ status: 'idle' });
  }, []);

  const { status } = state;
  return {
    ...state,
    isPending: status === 'pending',
    hasFailed: status === 'failed',
    runOperation,
    resetOperation,
  };
}
