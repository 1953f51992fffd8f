import type { ProviderName } from '../config';

export const PROVIDER_ERROR_KINDS = [
  'not-found',
  'rate-limited',
  'http-error',
  'timeout',
  'unreachable',
  'cancelled',
  'response-too-large',
  'invalid-response',
] as const;

export type ProviderErrorKind = (typeof PROVIDER_ERROR_KINDS)[number];

interface ProviderErrorDetails {
  status?: number;
  retryAfterSeconds?: number;
}

/** Takes no free text and no cause, so it cannot carry a URL, keyword or title id into a log. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';
  readonly status: number | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly provider: ProviderName,
    readonly kind: ProviderErrorKind,
    { status, retryAfterSeconds }: ProviderErrorDetails = {},
  ) {
    super(`Request to provider=${provider} failed with kind=${kind}${status ? `, status=${status}` : ''}`);
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isProviderError(error: unknown, kind: ProviderErrorKind): boolean {
  return error instanceof ProviderError && error.kind === kind;
}
