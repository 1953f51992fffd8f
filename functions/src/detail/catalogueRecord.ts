import { compact, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { type AnimeCache, animeCacheSchema } from '@mitacho/core/catalogue/anime';
import {
  animeDetailSchema,
  relationSchema,
  streamingServiceSchema,
} from '@mitacho/core/catalogue/animeDetail';

import type { CacheLookup } from '../cache/ProviderCache';
import type { FullCatalogueTitle } from '../catalogue/CatalogueProvider';
import { songListsSchema, titleLinksSchema } from '../providers/detailRecords';
import { parseThemeString } from '../providers/jikan/parseThemeString';
import {
  parseArticleTitle,
  parseCalendarId,
  parseHttpUrl,
  parseOfficialSiteUrl,
  parseXUrl,
} from '../providers/parseLinks';

/** A title can have an account for each language, and the Japanese one is not always listed first. */
const OVERSEAS_ACCOUNT_PATTERN = /_(?:en|En|EN)(?:_|$)|(?:[A-Z]en|[a-z]E[nN]|cn|_eng|_usa?|[gG]lobal)$/;

const catalogueRecordSchema = titleLinksSchema.extend({
  anime: animeCacheSchema,
  calendarId: z.int().nullable(),
  relations: z.array(relationSchema),
  songs: songListsSchema,
  trailerUrl: animeDetailSchema.shape.trailerUrl,
  streamingServices: z.array(streamingServiceSchema),
});

/** The catalogue's main record of a title, as it is cached. */
export type CatalogueRecord = z.infer<typeof catalogueRecordSchema>;

export function getCatalogueRecordLookup(animeId: number): CacheLookup<CatalogueRecord> {
  return { key: `catalogue-record-${animeId}`, schema: catalogueRecordSchema };
}

export function createCatalogueRecord(fullTitle: FullCatalogueTitle, metadata: AnimeCache): CatalogueRecord {
  const { synopsis, relations, openings, endings, externalLinks, streamingLinks, trailerUrl } = fullTitle;
  const urls = externalLinks.map(({ url }) => url);
  const siteUrls = externalLinks.filter(({ name }) => name === 'Official Site').map(({ url }) => url);
  const xUrls = compact(urls.map(parseXUrl));
  const streamingServices = streamingLinks.flatMap((link) => {
    // Many links are listed as http, which would show the title to the viewer's network.
    const url = parseHttpUrl(link.url)?.href.replace(/^http:/, 'https:');
    return url && link.name ? [{ name: link.name, url }] : [];
  });
  return {
    // A "(Source: …)" line stays: it credits the text's author.
    anime: { ...metadata, synopsisEn: synopsis?.replace('[Written by MAL Rewrite]', '').trim() || null },
    officialSiteUrl: siteUrls.map(parseOfficialSiteUrl).find(Boolean) ?? null,
    xUrl: xUrls.find((url) => !OVERSEAS_ACCOUNT_PATTERN.test(url)) ?? xUrls[0] ?? null,
    articleTitle: urls.map(parseArticleTitle).find(Boolean) ?? null,
    calendarId: urls.map(parseCalendarId).find(Boolean) ?? null,
    relations,
    trailerUrl,
    streamingServices: uniqBy(streamingServices, ({ name }) => name),
    songs: { OP: compact(openings.map(parseThemeString)), ED: compact(endings.map(parseThemeString)) },
  };
}
