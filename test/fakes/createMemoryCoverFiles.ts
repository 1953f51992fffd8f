import type { CoverFiles } from '@/services/coverFiles';

/** A file's address is its name. */
export function createMemoryCoverFiles(): CoverFiles {
  const bytesByName = new Map<string, Uint8Array>();
  return {
    listNames: () => Promise.resolve([...bytesByName.keys()]),
    openFile: (name) =>
      bytesByName.has(name)
        ? Promise.resolve(bytesByName.get(name)?.length ? name : null)
        : Promise.reject(new Error(`Cover file name=${name} is missing`)),
    writeFile: (name, bytes) => Promise.resolve(void bytesByName.set(name, bytes)),
    deleteFiles: (names) => Promise.resolve(names.forEach((name) => bytesByName.delete(name))),
    measureByteCount: () => Promise.resolve(Buffer.concat([...bytesByName.values()]).length),
  };
}
