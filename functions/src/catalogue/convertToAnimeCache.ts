import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { formatTimestamp } from '@mitacho/core/primitives';

import type { CatalogueTitle } from './CatalogueProvider';

interface ConversionOptions {
  coverBaseUrl: string;
  fetchedAt: string;
}

/** The synopses and links are null: only the `detail` endpoint supplies them. */
export function convertToAnimeCache(
  title: CatalogueTitle,
  { coverBaseUrl, fetchedAt }: ConversionOptions,
): AnimeCache {
  const {
    synonyms,
    searchData,
    changedOn,
    memberCount,
    isLateNightPremiere,
    isExplicit,
    coverSources,
    ...metadata
  } = title;
  return {
    ...metadata,
    imageUrl: coverSources ? `${coverBaseUrl}/${title.animeId}` : '',
    synopsisJa: null,
    synopsisEn: null,
    officialSiteUrl: null,
    xUrl: null,
    fetchedAt,
  };
}

/** `fetchedAt` is the time of the response, from which the app measures the age of its copy. */
export function convertToAnimeCaches(titles: readonly CatalogueTitle[], coverBaseUrl: string): AnimeCache[] {
  const fetchedAt = formatTimestamp(Date.now());
  return titles.map((title) => convertToAnimeCache(title, { coverBaseUrl, fetchedAt }));
}
