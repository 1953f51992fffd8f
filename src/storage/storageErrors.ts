export type ReadFailureReason = 'unreadable' | 'corrupt' | 'newerVersion';

export class StorageReadError extends Error {
  override readonly name = 'StorageReadError';

  constructor(
    readonly reason: ReadFailureReason,
    key: string,
    cause?: unknown,
  ) {
    super(`Reading key=${key} failed with reason=${reason}`, { cause });
  }
}

export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';

  constructor(key: string, cause?: unknown) {
    super(`Writing key=${key} failed`, { cause });
  }
}
