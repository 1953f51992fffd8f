import type { ApiErrorCode } from '@mitacho/core/catalogue/apiError';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  'invalid-request': 400,
  'not-found': 404,
  'payload-too-large': 413,
  'rate-limited': 429,
  'provider-failed': 502,
  'provider-not-configured': 503,
  unavailable: 503,
};

/** An error response. `message` is sent to the client and is never logged. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
