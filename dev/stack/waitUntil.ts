import { setTimeout } from 'node:timers/promises';

import { OperatorError } from '../../functions/src/OperatorError';

const POLL_INTERVAL_MS = 250;

/** Polls `checkCondition` until it resolves to true. A rejection counts as false. */
export async function waitUntil(
  checkCondition: () => Promise<boolean>,
  timeoutMs: number,
  timeoutMessage: string,
) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await checkCondition().catch(() => false))) {
    if (Date.now() > deadlineMs) throw new OperatorError(timeoutMessage);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
