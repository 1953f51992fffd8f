import { act, renderHook } from '@testing-library/react-native';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';

it('ignores a second run and a reset while pending, and aborts its signal on unmount', () => {
  const { result, unmount } = renderHook(() => useAsyncOperation());
  const operation = jest.fn((_signal: AbortSignal) => new Promise(() => undefined));
  act(() => {
    void result.current.runOperation(operation);
    void result.current.runOperation(operation);
    result.current.resetOperation();
  });
  expect(result.current.isPending).toBe(true);
  expect(operation.mock.calls.map(([signal]) => signal.aborted)).toEqual([false]);
  unmount();
  expect(operation.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
});

it('holds the error or the result of the latest run until it is reset', async () => {
  const { result } = renderHook(() => useAsyncOperation<number>());
  const error = new Error('disk full');
  await act(() => result.current.runOperation(() => Promise.reject(error)));
  expect(result.current).toMatchObject({ isPending: false, hasFailed: true, error });
  await act(() => result.current.runOperation(() => Promise.resolve(7)));
  expect(result.current).toMatchObject({ status: 'succeeded', hasFailed: false, result: 7 });
  expect(result.current.error).toBeUndefined();
  act(() => result.current.resetOperation());
  expect([result.current.status, result.current.result]).toEqual(['idle', undefined]);
});
