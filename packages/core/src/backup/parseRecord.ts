import type { z } from 'zod';

import { ImportError, type InvalidFieldProblem } from './ImportError';

const MAX_QUOTED_VALUE_LENGTH = 40;

export function quoteValue(value: unknown): string | null {
  if (value === undefined) return null;
  // Serializing a nested value of unbounded depth can overflow the stack.
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  const text = JSON.stringify(value);
  return text.length > MAX_QUOTED_VALUE_LENGTH ? `${text.slice(0, MAX_QUOTED_VALUE_LENGTH)}…` : text;
}

/** Throws an `ImportError` that names the first invalid field. A `record` that is no object has no fields. */
export function parseRecord<Output>(
  schema: z.ZodType<Output>,
  record: unknown,
  entryNumber: InvalidFieldProblem['entryNumber'],
): Output {
  const isObject = typeof record === 'object' && record !== null && !Array.isArray(record);
  const fields = (isObject ? record : {}) as Record<string, unknown>;
  const result = schema.safeParse(fields);
  if (result.success) return result.data;
  const field = String(result.error.issues[0]?.path[0]);
  throw new ImportError({ code: 'invalidField', entryNumber, field, quotedValue: quoteValue(fields[field]) });
}
