import { createAsyncStorageAdapter } from '@/storage/adapters/createAsyncStorageAdapter';

const MAX_INLINE_LENGTH = 1_024;

/** The `index` holds each short value, and null for a value that is in `files`. */
export interface IosDisk {
  index: Map<string, string | null>;
  files: Map<string, string>;
}

export function copyIosDisk(disk?: IosDisk): IosDisk {
  return { index: new Map(disk?.index), files: new Map(disk?.files) };
}

/**
 * The phone's adapter over a model of AsyncStorage 2.2.0 on iOS, whose in-memory index and cache change even when
 * the disk write fails. `canWrite` is called before each disk write. One instance is one launch.
 */
export function createIosStorage(disk: IosDisk, canWrite: () => boolean = () => true) {
  const index = new Map(disk.index);
  const cache = new Map<string, string>();

  function removeFile(key: string) {
    if (index.get(key) !== null) return;
    disk.files.delete(key);
    cache.delete(key);
  }

  function finishOperation(hasIndexChanged: boolean, hasFileWriteFailed = false) {
    const isIndexWritten = hasIndexChanged && canWrite();
    if (isIndexWritten) disk.index = new Map(index);
    return hasFileWriteFailed || hasIndexChanged !== isIndexWritten
      ? Promise.reject(new Error('Disk write failed'))
      : Promise.resolve();
  }

  return createAsyncStorageAdapter({
    getItem(key) {
      const value = index.get(key) === null ? (cache.get(key) ?? disk.files.get(key)) : index.get(key);
      if (value === undefined) index.delete(key);
      return Promise.resolve(value ?? null);
    },
    multiSet(items) {
      let hasIndexChanged = false;
      let hasFileWriteFailed = false;
      for (const [key, value] of items) {
        if (value.length <= MAX_INLINE_LENGTH) {
          removeFile(key);
          index.set(key, value);
          hasIndexChanged = true;
          continue;
        }
        cache.set(key, value);
        if (canWrite()) {
          disk.files.set(key, value);
          hasIndexChanged ||= index.get(key) !== null;
          index.set(key, null);
        } else {
          hasFileWriteFailed = true;
        }
      }
      return finishOperation(hasIndexChanged, hasFileWriteFailed);
    },
    multiRemove(keys) {
      keys.forEach(removeFile);
      return finishOperation(keys.filter((key) => index.delete(key)).length > 0);
    },
    getAllKeys: () => Promise.resolve([...index.keys()]),
  });
}
