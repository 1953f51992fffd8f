import { items, type Item } from 'bangumi-data';
import { uniqBy } from 'es-toolkit';

import { getSeasonOfMonth, type YearSeason } from '@mitacho/core/catalogue/season';

import { sampleTitleSchema, type SampleTitle } from './SampleTitle';
import { formatJapanDate } from '../formatJapanTime';
import { readDataFile } from '../readDataFile';

const TYPE_NAMES: Record<Item['type'], string> = { tv: 'TV', web: 'ONA', movie: 'Movie', ova: 'OVA' };

/** @param date `YYYY-MM-DD`. */
export function getYearSeason(date: string): YearSeason {
  return { year: Number(date.slice(0, 4)), season: getSeasonOfMonth(Number(date.slice(5, 7))) };
}

function convertBangumiItem(item: Item): SampleTitle | undefined {
  const animeId = Number(item.sites.find(({ site }) => site === 'mal')?.id);
  if (!Number.isInteger(animeId) || animeId <= 0) return undefined;
  const [titleEn = null, ...synonyms] = item.titleTranslate.en ?? [];
  const airedFrom = item.begin ? formatJapanDate(Date.parse(item.begin)) : null;
  return {
    animeId,
    titleJa: item.title,
    // The data set has no romanised titles, and the protocol requires this field.
    titleRomaji: titleEn ?? item.title,
    titleEn,
    synonyms,
    type: TYPE_NAMES[item.type],
    ...(airedFrom ? getYearSeason(airedFrom) : { year: null, season: null }),
    airedFrom,
    airedTo: item.end ? formatJapanDate(Date.parse(item.end)) : null,
    episodeCount: item.type === 'movie' ? 1 : null,
    episodeMinutes: null,
    memberCount: 0,
    genres: [],
    studios: [],
    relations: {},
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
