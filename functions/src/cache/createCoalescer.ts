/** Returns a function whose concurrent calls with the same `key` share one run of `loadValue`. */
export function createCoalescer<Value>() {
  const pendingLoads = new Map<string, Promise<Value>>();
  return (key: string, loadValue: () => Promise<Value>): Promise<Value> => {
    const load = pendingLoads.get(key) ?? loadValue().finally(() => pendingLoads.delete(key));
    pendingLoads.set(key, load);
    return load;
  };
}
