import type { AnimeCache, CoverSize } from '@mitacho/core/catalogue/anime';
import type { Relation } from '@mitacho/core/catalogue/animeDetail';

import type { ProviderRequestOptions } from '../providers/createProviderClient';

export interface TitleNames {
  /** In kana. */
  reading?: string;
  aliases: string[];
}

/** One row of the catalogue index. */
export interface CatalogueTitle extends Pick<
  AnimeCache,
  | 'animeId'
  | 'titleJa'
  | 'titleRomaji'
  | 'titleEn'
  | 'season'
  | 'year'
  | 'genres'
  | 'studios'
  | 'episodesTotal'
  | 'mediaType'
  | 'episodeDurationMinutes'
  | 'airedFrom'
  | 'airedTo'
  | 'themes'
  | 'demographics'
  | 'sourceMaterial'
  | 'communityScore'
  | 'anilistId'
  | 'titleReading'
> {
  synonyms: string[];
  /** Only searched, and never sent: the community service's terms forbid redistribution. */
  searchData?: { community?: TitleNames; calendar?: TitleNames; key?: { version: number; text: string } };
  /** The date of the change file that lists the title. Absent in an index that release 1.0 stored. */
  changedOn?: string;
  /** The number of the catalogue's users who list the title, which measures popularity. */
  memberCount: number;
  airingStatus: 'upcoming' | 'airing' | 'finished';
  /** Sent only with a season. */
  isLateNightPremiere?: true;
  isExplicit: boolean;
  /** The provider's image addresses. Null for an explicit title and for one without a cover. */
  coverSources: Record<CoverSize, string> | null;
}

export interface CatalogueTitlePage {
  titles: CatalogueTitle[];
  /** The records that failed validation and are absent from `titles`. */
  invalidRecordCount: number;
  pageCount: number;
}

export interface FullCatalogueTitle {
  title: CatalogueTitle;
  /** English, as the provider sends it. */
  synopsis: string | null;
  /** Anime only, each once, without the title itself. */
  relations: Relation[];
  /** Unparsed theme song strings. */
  openings: string[];
  endings: string[];
  /** As the provider sends them: `url` can be any text. */
  externalLinks: { name: string; url: string }[];
  streamingLinks: { name: string; url: string }[];
  trailerUrl: string | undefined;
}

export interface CatalogueProvider {
  /** @param pageNumber Starts at 1. */
  getTitlePage: (pageNumber: number, options?: ProviderRequestOptions) => Promise<CatalogueTitlePage>;
  /** @throws ProviderError of kind `not-found` when the catalogue lacks `animeId`. */
  getFullTitle: (animeId: number, options?: ProviderRequestOptions) => Promise<FullCatalogueTitle>;
  /** Sends one request for up to 25 `animeIds`. Tenrai returns all that exist, and Jikan only the first. */
  getFullTitles: (animeIds: number[], options?: ProviderRequestOptions) => Promise<FullCatalogueTitle[]>;
}
