import { once } from 'es-toolkit/function/once';

import { COVER_SIZES, type CoverSize } from '@mitacho/core/catalogue/anime';

import type { CoverFiles } from './coverFiles';

/** The covers of library titles. A null address means that the server has no cover. */
export interface CoverStore {
  /** Returns the address of a cover that was already opened in exactly `size`. */
  getOpenedCover: (animeId: number, size: CoverSize) => string | null | undefined;
  /** Resolves with a stored cover, preferably of `size`, or with undefined. Sends no request. */
  findStoredCover: (animeId: number, size?: CoverSize) => Promise<string | null | undefined>;
  /** Downloads the cover unless it is stored in `size`. Rejects when it cannot be downloaded or stored. */
  storeCover: (animeId: number, size: CoverSize) => Promise<string | null>;
  /** Deletes the other covers, and discards their pending downloads. */
  retainCovers: (isRetained: (animeId: number) => boolean) => Promise<void>;
  measureCovers: () => Promise<{ titleCount: number; byteCount: number }>;
}

const getFileName = (animeId: number, size: CoverSize) => `${animeId}-${size}.img`;
const getAnimeId = (fileName: string) => Number.parseInt(fileName, 10);

export function createCoverStore(
  files: CoverFiles,
  downloadCover: (animeId: number, size: CoverSize) => Promise<Uint8Array<ArrayBuffer>>,
): CoverStore {
  const urisByName = new Map<string, string | null>();
  const downloadsByName = new Map<string, Promise<string | null>>();
  const getStoredNames = once(async () => new Set(await files.listNames()));

  async function openCover(name: string) {
    const uri = urisByName.has(name)
      ? urisByName.get(name)
      : await files.openFile(name).catch(() => undefined);
    if (uri !== undefined) urisByName.set(name, uri);
    return uri;
  }

  async function openOrDownloadCover(animeId: number, size: CoverSize) {
    const name = getFileName(animeId, size);
    const storedUri = await openCover(name);
    if (storedUri !== undefined) return storedUri;
    const [bytes, storedNames] = await Promise.all([downloadCover(animeId, size), getStoredNames()]);
    if (!downloadsByName.has(name)) return null;
    storedNames.add(name);
    await files.writeFile(name, bytes);
    return (await openCover(name)) ?? null;
  }

  return {
    getOpenedCover: (animeId, size) => urisByName.get(getFileName(animeId, size)),
    async findStoredCover(animeId, size = 'small') {
      for (const candidateSize of new Set([size, ...COVER_SIZES])) {
        const uri = await openCover(getFileName(animeId, candidateSize));
        if (uri !== undefined) return uri;
      }
      return undefined;
    },
    storeCover(animeId, size) {
      const name = getFileName(animeId, size);
      const download =
        downloadsByName.get(name) ??
        openOrDownloadCover(animeId, size).finally(() => downloadsByName.delete(name));
      downloadsByName.set(name, download);
      return download;
    },
    async retainCovers(isRetained) {
      const isRemoved = (name: string) => !isRetained(getAnimeId(name));
      for (const name of [...downloadsByName.keys()].filter(isRemoved)) downloadsByName.delete(name);
      const storedNames = await getStoredNames();
      // This runs after every edit, so the files are listed only when one is to be deleted.
      if (storedNames.size > 0 && ![...storedNames].some(isRemoved)) return;
      await files.deleteFiles((await files.listNames()).filter(isRemoved));
      for (const name of [...storedNames, ...urisByName.keys()].filter(isRemoved)) {
        storedNames.delete(name);
        urisByName.delete(name);
      }
    },
    measureCovers: async () => ({
      titleCount: new Set((await files.listNames()).map(getAnimeId)).size,
      byteCount: await files.measureByteCount(),
    }),
  };
}
