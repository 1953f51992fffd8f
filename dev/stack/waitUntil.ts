import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 250;
const PROGRESS_INTERVAL_MS = 10_000;

/**
 * Polls `checkCondition` until it resolves to true. A rejection counts as false. There is no timeout,
 * because the exit of the awaited process ends the script.
 * @param subject Completes the progress message "Still waiting for …".
 */
export async function waitUntil(checkCondition: () => Promise<boolean>, subject: string): Promise<void> {
  const startMs = Date.now();
  const progressTimer = setInterval(
    () => console.log(`Still waiting for ${subject} after ${Math.round((Date.now() - startMs) / 1000)} s…`),
    PROGRESS_INTERVAL_MS,
  );
  while (!(await checkCondition().catch(() => false))) await delay(POLL_INTERVAL_MS);
  clearInterval(progressTimer);
}
