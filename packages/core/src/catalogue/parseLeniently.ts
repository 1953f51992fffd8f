import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import type { z } from 'zod';

type Container = Record<PropertyKey, unknown>;

/** The object or array that holds a value, and the value's key in it. */
type Location = [container: Container, key: PropertyKey];

/** Tried in order on an invalid field, which may be optional or nullable. */
const FIELD_REPLACEMENTS = [undefined, null];
const MAX_PASS_COUNT = 16;

/** Returns the locations along `path`, from the innermost to the outermost. */
function listLocations(root: unknown, path: PropertyKey[]): Location[] {
  const locations: Location[] = [];
  let value = root;
  for (const key of path) {
    if (typeof value !== 'object' || value === null) break;
    locations.unshift([value as Container, key]);
    value = (value as Container)[key];
  }
  return locations;
}

/**
 * Parses a response of a server that may be newer than the app. Each invalid value costs the smallest part
 * that `schema` can omit: an optional or nullable field, or else an array item. `input` is not modified.
 * Fails when a required value outside any array is invalid.
 */
export function parseLeniently<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): z.ZodSafeParseResult<Output> {
  let result = schema.safeParse(input);
  if (result.success) return result;

  const root = cloneDeep(input);
  const replacementPasses = new Map<Container, Map<PropertyKey, number[]>>();

  /** Returns false when every replacement has been tried in an earlier pass. */
  function replaceField([container, key]: Location, passIndex: number): boolean {
    const passesByKey = replacementPasses.get(container) ?? new Map<PropertyKey, number[]>();
    const passes = passesByKey.get(key) ?? [];
    if (passes.includes(passIndex)) return true;
    if (passes.length === FIELD_REPLACEMENTS.length) return false;
    container[key] = FIELD_REPLACEMENTS[passes.length];
    replacementPasses.set(container, passesByKey.set(key, [...passes, passIndex]));
    return true;
  }

  for (let passIndex = 0; !result.success && passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const invalidIndexesByArray = new Map<unknown[], Set<number>>();
    for (const { path } of result.error.issues) {
      const location = listLocations(root, path).find(
        (candidate) => Array.isArray(candidate[0]) || replaceField(candidate, passIndex),
      );
      if (!location) return result;
      const [container, key] = location;
      if (Array.isArray(container))
        invalidIndexesByArray.set(
          container,
          (invalidIndexesByArray.get(container) ?? new Set<number>()).add(Number(key)),
        );
    }
    for (const [array, indexes] of invalidIndexesByArray) {
      // Several records of which none is valid are an incompatible response, not an empty result.
      if (array.length > 1 && indexes.size === array.length && typeof array[0] === 'object') return result;
      for (const index of [...indexes].sort((left, right) => right - left)) array.splice(index, 1);
    }
    result = schema.safeParse(root);
  }
  return result;
}
