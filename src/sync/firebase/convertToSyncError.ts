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
  aborted: 'busy',
  'quota-exceeded': 'busy',
  'resource-exhausted': 'busy',
  'too-many-requests': 'busy',
  'admin-restricted-operation': 'refused',
  'operation-not-allowed': 'refused',
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  'invalid-refresh-token': 'signedOut',
  'invalid-user-token': 'signedOut',
  unauthenticated: 'signedOut',
  'user-disabled': 'signedOut',
  'user-token-expired': 'signedOut',
};

/** The sync functions attach details to these errors. The platform uses the same codes without details. */
const FUNCTION_ERROR_CODES: Record<string, SyncErrorCode> = {
  'functions/not-found': 'unknownCode',
  'functions/permission-denied': 'codeRequired',
  'functions/resource-exhausted': 'suspended',
};

function getCode(error: unknown): SyncErrorCode {
  if (error instanceof ZodError) return 'invalidData';
  if (!(error instanceof FirebaseError)) return 'unexpected';
  const functionErrorCode =
    'details' in error && error.details ? FUNCTION_ERROR_CODES[error.code] : undefined;
  if (functionErrorCode) return functionErrorCode;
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
