import type { AppThunk } from '../storeTypes';

/**
 * Resolves when every action up to the end of the current synchronous turn is stored. Rejects with a
 * `StorageWriteError` when the library or a preference could not be written; the write is then retried.
 */
export function flushStorage(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.flushWrites();
}

/** Never rejects: the `storageStatus` slice reports a failure. */
export function tryFlushStorage(): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(flushStorage()).catch(() => undefined);
}

/** Removes every stored key and returns every slice to its initial state. */
export function eraseStorage(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.eraseStorage();
}
