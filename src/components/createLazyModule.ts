export interface LazyModule<Module> {
  load: () => Promise<Module>;
  /** Returns the module once `load` has succeeded. */
  getLoaded: () => Module | undefined;
}

/**
 * Unlike `React.lazy`, a preloaded module renders without suspending, which React delays by up to
 * 300 ms, and a failed download can be retried.
 */
export function createLazyModule<Module>(importModule: () => Promise<Module>): LazyModule<Module> {
  let loadedModule: Module | undefined;
  return {
    load: async () => (loadedModule ??= await importModule()),
    getLoaded: () => loadedModule,
  };
}
