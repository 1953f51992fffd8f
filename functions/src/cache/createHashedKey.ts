import { createHash } from 'node:crypto';

/** Returns a key of fixed length for provider text, which can exceed the length of a document id. */
export function createHashedKey(prefix: string, identity: unknown): string {
  return `${prefix}-${createHash('sha256').update(JSON.stringify(identity)).digest('hex')}`;
}
