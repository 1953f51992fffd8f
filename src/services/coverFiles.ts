import { Directory, File, Paths } from 'expo-file-system';

export interface CoverFiles {
  listNames: () => Promise<string[]>;
  /** Resolves with an address that an image can display, or null for an empty file. Rejects for a missing one. */
  openFile: (name: string) => Promise<string | null>;
  writeFile: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  deleteFiles: (names: string[]) => Promise<void>;
  measureByteCount: () => Promise<number>;
}

// iOS copies the documents directory to iCloud, and the file names would reveal the library there.
const getDirectory = () => new Directory(Paths.cache, 'covers');

/** Turns an exception of the synchronous file API into a rejection. */
const runAsync = <Result>(task: () => Result) => Promise.resolve().then(task);

export const deviceCoverFiles: CoverFiles = {
  listNames: () =>
    runAsync(() =>
      getDirectory().exists
        ? getDirectory()
            .list()
            .map(({ name }) => name)
        : [],
    ),
  openFile: (name) =>
    runAsync(() => {
      const file = new File(getDirectory(), name);
      if (!file.exists) throw new Error(`Cover file name=${name} is missing`);
      return file.size > 0 ? file.uri : null;
    }),
  async writeFile(name, bytes) {
    getDirectory().create({ idempotent: true });
    // An interrupted write must not leave a truncated cover, which would never be replaced.
    const partialFile = new File(getDirectory(), `${name}.partial`);
    partialFile.create({ overwrite: true });
    partialFile.write(bytes);
    await partialFile.move(new File(getDirectory(), name), { overwrite: true });
  },
  deleteFiles: (names) =>
    runAsync(() => {
      for (const file of names.map((name) => new File(getDirectory(), name))) if (file.exists) file.delete();
    }),
  measureByteCount: () => runAsync(() => (getDirectory().exists ? (getDirectory().size ?? 0) : 0)),
};
