// AniList's files have no official schema, and an unexpected value must cost only that value.

export type JsonObject = Partial<Record<string, unknown>>;

export function readObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? value : {};
}

export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function readText(value: unknown): string | undefined {
  if (value === undefined || value === null) return undefined;
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
}

/** Returns NaN for a value that is neither a number nor its text. */
export function readNumber(value: unknown): number {
  return typeof value === 'number' ? value : Number(readText(value));
}
