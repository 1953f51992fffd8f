export type StorageItem = [key: string, value: string];

export interface ConditionalWrite {
  key: string;
  expectedValue: string | null;
  value: string;
  /** Items that `value` refers to. They are durable before `value` is. */
  referencedItems: StorageItem[];
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  /** Resolves to the values in the order of `keys`. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  /** Resolves to false, with nothing written, when `key` does not hold `expectedValue`. */
  compareAndSet: (write: ConditionalWrite) => Promise<boolean>;
  removeItems: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  /** Reports the keys that another browser tab changed. Returns the unsubscribe function. */
  subscribe: (listener: (keys: readonly string[]) => void) => () => void;
}
