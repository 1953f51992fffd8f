import type { z } from 'zod';

import type { KeyValueStorage } from './adapters/KeyValueStorage';

/** An unreadable value counts as absent. */
export async function readCachedValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.nullable().parse(JSON.parse((await storage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}
