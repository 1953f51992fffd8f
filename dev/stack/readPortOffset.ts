import { OperatorError } from '../../functions/src/OperatorError';

const MAX_PORT_OFFSET = 50_000;

/** Returns DEV_PORT_OFFSET, or `defaultOffset` when the variable is not set. */
export function readPortOffset(defaultOffset: number): number {
  const text = process.env.DEV_PORT_OFFSET?.trim();
  if (!text) return defaultOffset;
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT_OFFSET)
    throw new OperatorError(
      `DEV_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}; received "${text}".`,
    );
  return Number(text);
}
