export type SyncErrorCode =
  'offline' | 'unreachable' | 'busy' | 'refused' | 'signedOut' | 'unknownCode' | 'invalidData' | 'unexpected';

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, cause?: unknown) {
    super(`Sync failed with code "${code}"`, { cause });
    this.code = code;
  }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : 'unexpected';
}
