import { memoize, noop } from 'es-toolkit';

/** Returns `members`, with `createDefault(name)` as the value of every other name. */
function addDefaultMembers(members: object, createDefault: (name: string) => unknown): object {
  const getDefault = memoize(createDefault);
  return new Proxy(members, {
    get(target, name, receiver): unknown {
      // These names are probes for a thenable or an ES module.
      const hasNoDefault = typeof name === 'symbol' || name === 'then' || name.startsWith('__');
      return hasNoDefault || name in target ? Reflect.get(target, name, receiver) : getDefault(name);
    },
  });
}

/** Works as a base class, and as a method whose result is both a promise and a subscription. */
function createStubFunction(name: string) {
  if (name === 'getConstants') return () => ({});
  function StubFunction() {
    return new.target ? undefined : Object.assign(Promise.resolve(), { remove: noop });
  }
  StubFunction.prototype = createStubModule();
  return StubFunction;
}

export function createStubModule(members: object = {}): object {
  return addDefaultMembers(members, createStubFunction);
}

/** A name that `modules` lacks resolves to a stub. A null value marks a module as not installed. */
export function createModuleRegistry(modules: Record<string, object | null>): object {
  return addDefaultMembers(modules, () => createStubModule());
}
