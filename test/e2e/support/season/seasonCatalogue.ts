import { range } from 'es-toolkit';

import { getSeasonAtIndex, getSeasonIndex, getSeasonOfMonth } from '@mitacho/core/catalogue/season';
import { MINUTE_MS } from '@mitacho/core/duration';
import { WEEK_MS } from '@mitacho/core/schedule/broadcastTime';

import { createRandom } from '../../../../dev/fake-providers/createRandom';
import { formatJapanDate } from '../../../../dev/fake-providers/formatJapanTime';
import { generateTitle } from '../../../../dev/fake-providers/samples/generateName';
import { GENRE_IDS } from '../../../../dev/fake-providers/samples/SampleTitle';
import type { CatalogueTitle } from '../../../../functions/src/catalogue/CatalogueProvider';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { parseJapanTime } from '../../../fakes/scheduleBuilders';

/** The default keeps the test short. Set SEASON_IMPORT_COUNT for a larger list. */
export const IMPORTED_TITLE_COUNT = Number(process.env.SEASON_IMPORT_COUNT ?? 300);
export const EPISODE_MINUTES = 24;
const SLOT_MS = 30 * MINUTE_MS;

export interface Title {
  animeId: number;
  titleJa: string;
  titleEn: string;
  episodesTotal: number;
}

/** A title that airs weekly during the simulation. */
export interface Show extends Title {
  premiereMs: number;
  prequelId?: number;
  /** The catalogue has no episode total before this time. */
  totalAnnouncedAtMs?: number;
}

function defineShow(animeId: number, premiere: string, names: string, overrides?: Partial<Show>): Show {
  const [titleJa = '', titleEn = ''] = names.split(' | ');
  return { animeId, titleJa, titleEn, episodesTotal: 12, premiereMs: parseJapanTime(premiere), ...overrides };
}

/** Fictional, and named after what the viewer does with them. 2026-04-01 is a Wednesday. */
export const SHOWS = {
  weekly: defineShow(900_001, '2026-04-01 23:00', '灯台守のノクターン | Nocturne of the Lighthouse'),
  binged: defineShow(900_002, '2026-04-02 22:00', 'はじまりの約束 完結編 | The First Promise: Finale', {
    prequelId: 1,
  }),
  held: defineShow(900_003, '2026-04-03 22:00', '蒼天航路のアルカ | Arca of the Blue Skies', {
    episodesTotal: 24,
  }),
  dropped: defineShow(
    900_004,
    '2026-04-03 23:30',
    '追放された地図職人、辺境で始めた喫茶店がなぜか王都で評判です | The Banished Mapmaker’s Frontier Café Is Somehow the Talk of the Capital',
  ),
  lateNight: defineShow(900_005, '2026-04-05 01:30', '真夜中の給食当番 | Midnight Lunch Duty', {
    episodesTotal: 13,
    totalAnnouncedAtMs: parseJapanTime('2026-05-20 12:00'),
  }),
  sequel: defineShow(900_006, '2026-07-01 23:00', '灯台守のノクターン 第2期 | Nocturne of the Lighthouse 2', {
    prequelId: 900_001,
  }),
};

const FILLER_SHOWS = range(28).map((index) => {
  const { japanese, romaji } = generateTitle(index);
  const premiere = `2026-0${index < 14 ? 4 : 7}-0${1 + (index % 7)} ${18 + (index % 2)}:00`;
  return defineShow(901_000 + index, premiere, `新・${japanese} | Shin ${romaji}`);
});

export const ALL_SHOWS = [...Object.values(SHOWS), ...FILLER_SHOWS];

/** A title that finished airing before the simulation. The imported list has ids 1 to IMPORTED_TITLE_COUNT. */
export function getPastTitle(animeId: number): Title {
  const { japanese, romaji } = generateTitle(animeId - 1);
  const partNumber = Math.ceil(animeId / 221);
  return {
    animeId,
    titleJa: `${japanese} 第${partNumber}期`,
    titleEn: `${romaji} ${partNumber}`,
    episodesTotal: [1, 12, 13, 4, 24, 12, 26][animeId % 7] ?? 1,
  };
}

export function getEpisodeStartMs({ premiereMs }: Show, episodeNumber: number): number {
  return premiereMs + (episodeNumber - 1) * WEEK_MS;
}

export function countAiredEpisodes(show: Show, nowMs: number): number {
  return range(1, show.episodesTotal + 1).filter(
    (episodeNumber) => getEpisodeStartMs(show, episodeNumber) + SLOT_MS <= nowMs,
  ).length;
}

const GENRES = Object.entries(GENRE_IDS).map(([name, id]) => ({ id, name }));

function buildTitle(title: Title, overrides: Partial<CatalogueTitle>): CatalogueTitle {
  const { animeId, titleJa, titleEn, episodesTotal } = title;
  const { pickItem } = createRandom(`title:${animeId}`);
  const studioId = 1 + (animeId % 9);
  return buildCatalogueTitle({
    animeId,
    titleJa,
    titleEn,
    titleRomaji: titleEn,
    episodesTotal,
    mediaType: episodesTotal < 12 ? 'ova' : 'tv',
    episodeDurationMinutes: EPISODE_MINUTES,
    genres: [...new Set([pickItem(GENRES), pickItem(GENRES)])],
    studios: [{ id: studioId, name: `Studio ${studioId}` }],
    communityScore: pickItem([6.4, 7.1, 7.8, 8.5]),
    coverSources: { small: '', large: '' },
    ...overrides,
  });
}

const PAST_TITLES = range(1, IMPORTED_TITLE_COUNT + 10).map((animeId) =>
  buildTitle(
    getPastTitle(animeId),
    getSeasonAtIndex(getSeasonIndex({ year: 2018, season: 'fall' }) - (animeId % 60)),
  ),
);

/** Returns the catalogue as it stands at `nowMs`, the most popular title first. */
export function buildCatalogue(nowMs: number): CatalogueTitle[] {
  const shows = ALL_SHOWS.map((show, index) => {
    const airedFrom = formatJapanDate(show.premiereMs);
    const airedCount = countAiredEpisodes(show, nowMs);
    return buildTitle(show, {
      year: 2026,
      season: getSeasonOfMonth(Number(airedFrom.slice(5, 7))),
      airedFrom,
      memberCount: ALL_SHOWS.length - index,
      airingStatus: airedCount === 0 ? 'upcoming' : 'airing',
      ...(nowMs < (show.totalAnnouncedAtMs ?? 0) && { episodesTotal: null }),
      ...(airedCount === show.episodesTotal && {
        airingStatus: 'finished',
        airedTo: formatJapanDate(getEpisodeStartMs(show, airedCount)),
      }),
    });
  });
  return [...shows, ...PAST_TITLES];
}
