import { items, type Item } from 'bangumi-data';
import { uniqBy } from 'es-toolkit';

import { getSeasonOfMonth } from '@mitacho/core/season';

import { sampleTitleSchema, type SampleTitle } from './SampleTitle';
import { readDataFile } from '../readDataFile';

const JAPAN_UTC_OFFSET_MS = 9 * 3_600_000;
const TYPE_NAMES: Record<Item['type'], string> = { tv: 'TV', web: 'ONA', movie: 'Movie', ova: 'OVA' };

function getJapanDate(timestamp: string): string | null {
  return timestamp ? new Date(Date.parse(timestamp) + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 10) : null;
}

function convertBangumiItem(item: Item): SampleTitle | undefined {
  const animeId = Number(item.sites.find(({ site }) => site === 'mal')?.id);
  if (!Number.isInteger(animeId) || animeId <= 0) return undefined;
  const [titleEn = null, ...synonyms] = item.titleTranslate.en ?? [];
  const airedFrom = getJapanDate(item.begin);
  return {
    animeId,
    titleJa: item.title,
    // The data set has no romanised titles, and the protocol requires this field.
    titleRomaji: titleEn ?? item.title,
    titleEn,
    synonyms,
    type: TYPE_NAMES[item.type],
    year: airedFrom ? Number(airedFrom.slice(0, 4)) : null,
    season: airedFrom ? getSeasonOfMonth(Number(airedFrom.slice(5, 7))) : null,
    airedFrom,
    airedTo: getJapanDate(item.end),
    episodeCount: item.type === 'movie' ? 1 : null,
    episodeMinutes: null,
    memberCount: 0,
    genres: [],
    studios: [],
    synopsis: null,
    officialSiteUrl: item.officialSite || null,
    isAiring: false,
  };
}

/** Returns the titles of `data/titles.jsonl`, then the other titles of bangumi-data (CC BY 4.0). */
export function loadSampleTitles(): SampleTitle[] {
  const bangumiTitles = items.flatMap((item) => convertBangumiItem(item) ?? []);
  const officialSiteUrls = new Map(bangumiTitles.map((title) => [title.animeId, title.officialSiteUrl]));
  const curatedTitles = readDataFile('titles.jsonl', sampleTitleSchema).map((title) => ({
    ...title,
    officialSiteUrl: title.officialSiteUrl ?? officialSiteUrls.get(title.animeId) ?? null,
  }));
  return uniqBy([...curatedTitles, ...bangumiTitles], ({ animeId }) => animeId);
}
