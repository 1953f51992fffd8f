import { sumBy } from 'es-toolkit/math/sumBy';
import { createStore, delMany, get, keys, set, values } from 'idb-keyval';

import type { CoverFiles } from './coverFiles';

const store = createStore('mitacho-covers', 'covers');
const objectUrlsByName = new Map<string, string>();

export const deviceCoverFiles: CoverFiles = {
  listNames: () => keys<string>(store),
  async openFile(name) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(name, store);
    if (!bytes) throw new Error(`Cover file name=${name} is missing`);
    if (bytes.length === 0) return null;
    const url = objectUrlsByName.get(name) ?? URL.createObjectURL(new Blob([bytes]));
    objectUrlsByName.set(name, url);
    return url;
  },
  writeFile: (name, bytes) => set(name, bytes, store),
  async deleteFiles(names) {
    await delMany(names, store);
    for (const name of names) {
      const url = objectUrlsByName.get(name);
      if (url) URL.revokeObjectURL(url);
      objectUrlsByName.delete(name);
    }
  },
  measureByteCount: async () => sumBy(await values<Uint8Array>(store), ({ length }) => length),
};
