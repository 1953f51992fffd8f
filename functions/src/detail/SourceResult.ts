import { logWarning } from '../logger';

export interface SourceResult<Value> {
  /** Null when the source failed or has nothing for the title. */
  value: Value | null;
  isFailed: boolean;
  error?: unknown;
}

export async function settleSource<Value>(promise: Promise<Value | null>): Promise<SourceResult<Value>> {
  try {
    return { value: await promise, isFailed: false };
  } catch (error) {
    logWarning('Detail source failed', error);
    return { value: null, isFailed: true, error };
  }
}
