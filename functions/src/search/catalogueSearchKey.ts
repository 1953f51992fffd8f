import { compact } from 'es-toolkit';

import { createSearchKey, KEY_VERSION } from '@mitacho/core/search/searchKey';

import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

export function getCatalogueSearchKey(title: CatalogueTitle): string {
  const { key, community, calendar } = title.searchData ?? {};
  if (key?.version === KEY_VERSION) return key.text;
  const synonyms = compact(
    [title.synonyms, community?.reading, community?.aliases, calendar?.aliases].flat(),
  );
  return createSearchKey({ ...title, synonyms });
}

/** Computing every key takes seconds, which the daily job spares each new instance. */
export function addSearchKey(title: CatalogueTitle): CatalogueTitle {
  const key = { version: KEY_VERSION, text: getCatalogueSearchKey(title) };
  return { ...title, searchData: { ...title.searchData, key } };
}
