import { round, sumBy, uniq, uniqBy } from 'es-toolkit';

import type { MediaType, NamedResource } from '@mitacho/core/catalogue/anime';
import { getSeasonOfMonth, SEASONS } from '@mitacho/core/catalogue/season';
import {
  getBroadcastTime,
  JAPAN_UTC_OFFSET_MS,
  LATE_NIGHT_START_MINUTES,
} from '@mitacho/core/schedule/broadcastTime';

import type { JikanAnime, JikanFullAnime } from './jikanAnimeSchema';
import { parseAiredDates, type PartialDate } from './parseAiredDates';
import type { CatalogueTitle, FullCatalogueTitle } from '../../catalogue/CatalogueProvider';

// Hentai and Erotica. The R+ rating is not explicit: it includes Monster and Akira.
const EXPLICIT_GENRE_IDS = [12, 49];
const PLACEHOLDER_IMAGE_PATTERN = /\/img\/sp\/icon\/|questionmark/;
const MINUTES_BY_UNIT: Record<string, number> = { hr: 60, min: 1, sec: 1 / 60 };
const BROADCAST_DAY_NAMES = [
  'Sundays',
  'Mondays',
  'Tuesdays',
  'Wednesdays',
  'Thursdays',
  'Fridays',
  'Saturdays',
];
const MEDIA_TYPE_BY_NAME = new Map<string, MediaType>([
  ['TV', 'tv'],
  ['Movie', 'movie'],
  ['OVA', 'ova'],
  ['ONA', 'ona'],
  ['Special', 'special'],
  ['TV Special', 'special'],
  ['Music', 'music'],
]);
const SOURCE_MATERIAL_BY_NAME = new Map<string, CatalogueTitle['sourceMaterial']>([
  ['original', 'original'],
  ['manga', 'manga'],
  ['4-koma manga', 'manga'],
  ['web manga', 'manga'],
  ['light novel', 'light-novel'],
  ['novel', 'novel'],
  ['web novel', 'novel'],
  ['visual novel', 'visual-novel'],
  ['game', 'game'],
  ['card game', 'game'],
]);

function getSourceMaterial({ source }: JikanAnime): CatalogueTitle['sourceMaterial'] {
  const name = source?.toLowerCase() ?? 'unknown';
  return name === 'unknown' ? undefined : (SOURCE_MATERIAL_BY_NAME.get(name) ?? 'other');
}

/** @param duration For example "1 hr 55 min", "24 min per ep", "30 sec" or "Unknown". */
function parseDurationMinutes(duration: string | null): number | undefined {
  const parts = [...(duration ?? '').matchAll(/(\d+) (hr|min|sec)/g)];
  const minutes = sumBy(parts, ([, amount, unit = '']) => Number(amount) * (MINUTES_BY_UNIT[unit] ?? 0));
  return round(minutes, 2) || undefined;
}

/** The catalogue's own season has priority: a fall title can start in the last days of September. */
function getSeason(
  record: JikanAnime,
  airedFrom: PartialDate | undefined,
): Pick<CatalogueTitle, 'season' | 'year'> {
  const season = SEASONS.find((name) => name === record.season?.toLowerCase());
  if (season && record.year) return { season, year: record.year };
  return {
    season: airedFrom?.month ? getSeasonOfMonth(airedFrom.month) : null,
    year: airedFrom?.year ?? record.year ?? null,
  };
}

function getCoverSources({ images }: JikanAnime): CatalogueTitle['coverSources'] {
  const imageSet = images?.webp?.image_url ? images.webp : images?.jpg;
  if (!imageSet?.image_url || PLACEHOLDER_IMAGE_PATTERN.test(imageSet.image_url)) return null;
  // `small_image_url` is a thumbnail of about 50 pixels, too small for a list row.
  return { small: imageSet.image_url, large: imageSet.large_image_url ?? imageSet.image_url };
}

function getAiringStatus({ status }: JikanAnime): CatalogueTitle['airingStatus'] {
  if (status === 'Currently Airing') return 'airing';
  return status === 'Not yet aired' ? 'upcoming' : 'finished';
}

/** `broadcast` is the weekly slot by Japan's calendar. It says nothing about a premiere on another weekday. */
function isLateNightPremiere({ broadcast }: JikanAnime, airedFrom: string | undefined): boolean {
  const japanClock = new Date(`${airedFrom}T${broadcast?.time}Z`);
  return (
    BROADCAST_DAY_NAMES.indexOf(broadcast?.day ?? '') === japanClock.getUTCDay() &&
    getBroadcastTime(japanClock.getTime() - JAPAN_UTC_OFFSET_MS).startMinutes >= LATE_NIGHT_START_MINUTES
  );
}

function mapResources(resources: JikanAnime['genres']): NamedResource[] {
  return uniqBy(resources, ({ mal_id }) => mal_id).map(({ mal_id, name }) => ({ id: mal_id, name }));
}

export function mapJikanAnime(record: JikanAnime): CatalogueTitle {
  const genres = mapResources([...record.genres, ...record.explicit_genres]);
  const isExplicit =
    Boolean(record.rating?.startsWith('Rx')) || genres.some(({ id }) => EXPLICIT_GENRE_IDS.includes(id));
  const aired = parseAiredDates(record.aired);
  return {
    animeId: record.mal_id,
    titleJa: record.title_japanese,
    titleRomaji: record.title,
    titleEn: record.title_english,
    synonyms: uniq(record.title_synonyms.map((synonym) => synonym.trim()).filter(Boolean)),
    ...getSeason(record, aired.from),
    genres,
    themes: mapResources(record.themes),
    demographics: mapResources(record.demographics),
    sourceMaterial: getSourceMaterial(record),
    // The second decimal place changes daily, and would put most titles into every change file.
    communityScore: record.score === null ? undefined : round(record.score, 1),
    studios: mapResources(record.studios),
    episodesTotal: record.episodes && record.episodes > 0 ? record.episodes : null,
    mediaType: record.type ? (MEDIA_TYPE_BY_NAME.get(record.type) ?? 'other') : undefined,
    episodeDurationMinutes: parseDurationMinutes(record.duration),
    airedFrom: aired.from?.calendarDate,
    isLateNightPremiere: isLateNightPremiere(record, aired.from?.calendarDate) || undefined,
    airedTo: (aired.to ?? (record.episodes === 1 ? aired.from : undefined))?.calendarDate,
    memberCount: record.members ?? 0,
    airingStatus: getAiringStatus(record),
    isExplicit,
    coverSources: isExplicit ? null : getCoverSources(record),
  };
}

function mapLinks(links: JikanFullAnime['external']) {
  return links.flatMap(({ name, url }) => (url ? [{ name: name ?? '', url }] : []));
}

/** `youtube_id` can be null although `embed_url` names the video. */
function getTrailerUrl({ trailer }: JikanFullAnime): string | undefined {
  const videoId = trailer?.youtube_id ?? /\/embed\/([^/?]+)/.exec(trailer?.embed_url ?? '')?.[1];
  return videoId && /^[\w-]{11}$/.test(videoId) ? `https://www.youtube.com/watch?v=${videoId}` : undefined;
}

export function mapJikanFullAnime(record: JikanFullAnime): FullCatalogueTitle {
  const animeId = record.mal_id;
  const relations = record.relations.flatMap(({ relation, entry }) =>
    // Manga have their own id space, which overlaps that of anime.
    entry.flatMap(({ mal_id: relatedId, type, name }) =>
      type === 'anime' && name && relatedId > 0 && relatedId !== animeId
        ? [{ animeId, relatedId, relation, title: name }]
        : [],
    ),
  );
  return {
    title: mapJikanAnime(record),
    synopsis: record.synopsis,
    relations: uniqBy(relations, ({ relatedId }) => relatedId),
    openings: record.theme?.openings ?? [],
    endings: record.theme?.endings ?? [],
    externalLinks: mapLinks(record.external),
    streamingLinks: mapLinks(record.streaming),
    trailerUrl: getTrailerUrl(record),
  };
}
