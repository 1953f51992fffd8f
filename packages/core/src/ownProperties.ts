/** Assigning to the name `__proto__` would replace the prototype of `target` and lose the value. */
export function setOwnProperty(target: object, name: string, value: unknown): void {
  Object.defineProperty(target, name, { value, enumerable: true, writable: true, configurable: true });
}

/** Object spread that keeps a property named `__proto__`. Babel compiles spread to `Object.assign`, which does not. */
export function spreadObjects<Base extends object, Overrides extends object>(
  base: Base,
  overrides: Overrides,
): Base & Overrides {
  if (!Object.hasOwn(base, '__proto__') && !Object.hasOwn(overrides, '__proto__'))
    return { ...base, ...overrides };
  const result = {};
  for (const [name, value] of [...Object.entries(base), ...Object.entries(overrides)])
    setOwnProperty(result, name, value);
  return result as Base & Overrides;
}
