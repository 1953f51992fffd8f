import type { ApiErrorCode } from '@mitacho/core/catalogue/apiError';

export type RequestFailureCode = ApiErrorCode | 'network' | 'cancelled' | 'invalid-response';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: RequestFailureCode,
    message = `Request failed with code=${code}`,
  ) {
    super(message);
  }
}

export function getFailureCode(error: unknown): RequestFailureCode {
  return error instanceof ApiError ? error.code : 'unavailable';
}
