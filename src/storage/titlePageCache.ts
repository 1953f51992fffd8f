import { type TitlePage, titlePageSchema } from '@mitacho/core/catalogue/titlePage';

import type { KeyValueStorage } from './adapters/KeyValueStorage';
import { readCachedValue } from './readCachedValue';
import { TITLE_LIST_KEY_PREFIX } from './storageKeys';

/** A `partial` page holds only the titles of the change files that the device has read. */
export type TitlePageKind = 'complete' | 'partial';

const getKey = (kind: TitlePageKind, pageIndex: number) => `${TITLE_LIST_KEY_PREFIX}${kind}:${pageIndex}`;

export function readTitlePage(
  storage: KeyValueStorage,
  kind: TitlePageKind,
  pageIndex: number,
): Promise<TitlePage | null> {
  return readCachedValue(storage, getKey(kind, pageIndex), titlePageSchema);
}

/** After a failed write the page is absent, never outdated. */
export async function writeTitlePage(
  storage: KeyValueStorage,
  kind: TitlePageKind,
  pageIndex: number,
  page: TitlePage,
): Promise<void> {
  const key = getKey(kind, pageIndex);
  await storage.setItem(key, JSON.stringify(page)).catch(() => storage.removeItems([key]));
  if (kind === 'complete') await storage.removeItems([getKey('partial', pageIndex)]);
}
