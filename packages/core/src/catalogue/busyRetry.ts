/** With the backoff below, the retries span about five minutes. */
const MAX_RETRY_COUNT = 20;
const MAX_BACKOFF_SECONDS = 15;

/** Returns the delay before a response with `retryAfterSeconds` is requested again, or undefined to stop. */
export function getBusyDelayMs(
  retryAfterSeconds: number | undefined,
  retryCount: number,
): number | undefined {
  if (!retryAfterSeconds || retryCount >= MAX_RETRY_COUNT) return undefined;
  return Math.max(retryAfterSeconds, Math.min(2 ** retryCount, MAX_BACKOFF_SECONDS)) * 1_000;
}
