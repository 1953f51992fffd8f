import { FirebaseError } from 'firebase/app';
import { ZodError } from 'zod';

import { SyncError, type SyncErrorCode } from '../SyncClient';

/** Keyed by Firebase's error code without its "auth/" or "functions/" prefix. */
const SYNC_ERROR_CODES: Record<string, SyncErrorCode> = {
  'deadline-exceeded': 'unreachable',
  // The functions SDK reports a failed fetch as "internal".
  internal: 'unreachable',
  'network-request-failed': 'unreachable',
  unavailable: 'unreachable',
  'quota-exceeded': 'busy',
  'resource-exhausted': 'busy',
  'too-many-requests': 'busy',
  'admin-restricted-operation': 'refused',
  'operation-not-allowed': 'refused',
  'permission-denied': 'refused',
  'invalid-refresh-token': 'signedOut',
  'invalid-user-token': 'signedOut',
  unauthenticated: 'signedOut',
  'user-disabled': 'signedOut',
  'user-token-expired': 'signedOut',
};

function getCode(error: unknown): SyncErrorCode {
  if (error instanceof ZodError) return 'invalidData';
  if (!(error instanceof FirebaseError)) return 'unexpected';
  // A function that is not deployed also answers "not-found", but without details.
  if (error.code === 'functions/not-found' && 'details' in error && error.details) return 'unknownCode';
  return SYNC_ERROR_CODES[error.code.replace(/^\w+\//, '')] ?? 'unexpected';
}

export function convertToSyncError(error: unknown): SyncError {
  return error instanceof SyncError ? error : new SyncError(getCode(error), error);
}

/** Wraps `operation` so that it rejects only with a `SyncError`. */
export function withSyncErrors<Parameters extends unknown[], Result>(
  operation: (...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) =>
    operation(...parameters).catch((error: unknown) => Promise.reject(convertToSyncError(error)));
}
