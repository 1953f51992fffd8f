import { z } from 'zod';

import type { AppThunk } from '@/store/storeTypes';
import { MINUTE_MS } from '@mitacho/core/duration';

const CODE_KEY = 'syncCode';
const PENDING_CODE_KEY = 'pendingSyncCode';

/** Exceeds the timeout of the sync functions, after which a replacement can no longer take effect. */
export const PENDING_CODE_RETENTION_MS = 10 * MINUTE_MS;

const pendingCodeSchema = z.object({ code: z.string(), sentAtMs: z.number() }).nullable();

/** Resolves to null when this phone holds no code. */
export function readSyncCode(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, { secureStorage }) => secureStorage.getItem(CODE_KEY);
}

/** Resolves to the replacement code that the server has not confirmed, or to null. */
export function readPendingCode(): AppThunk<Promise<z.infer<typeof pendingCodeSchema>>> {
  return async (_dispatch, _getState, { secureStorage }) =>
    pendingCodeSchema.parse(JSON.parse((await secureStorage.getItem(PENDING_CODE_KEY)) ?? 'null'));
}

/** Resolves to the codes that may be valid, with the last confirmed one first. */
export function readCandidateCodes(): AppThunk<Promise<string[]>> {
  return async (dispatch) => {
    // In this order, a confirmation between the two reads cannot hide the pending code.
    const pending = await dispatch(readPendingCode());
    return [await dispatch(readSyncCode()), pending?.code].filter((code) => typeof code === 'string');
  };
}

export function storePendingCode(code: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { secureStorage }) =>
    secureStorage.setItem(PENDING_CODE_KEY, JSON.stringify({ code, sentAtMs: Date.now() }));
}

export function removePendingCode(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { secureStorage }) => secureStorage.removeItem(PENDING_CODE_KEY);
}

/** Makes `code` the only stored code. Null removes both. */
export function storeSyncCode(code: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await (code === null ? secureStorage.removeItem(CODE_KEY) : secureStorage.setItem(CODE_KEY, code));
    await dispatch(removePendingCode());
  };
}

/** Ends a pending replacement, given that the server accepted `validCode` in a request sent at `requestedAtMs`. */
export function settlePendingCode(validCode: string, requestedAtMs: number): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const pending = await dispatch(readPendingCode());
    if (
      pending &&
      (pending.code === validCode || requestedAtMs - pending.sentAtMs > PENDING_CODE_RETENTION_MS)
    )
      await dispatch(storeSyncCode(validCode));
  };
}
