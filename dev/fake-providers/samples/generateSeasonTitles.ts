import { range } from 'es-toolkit';

import { getSeasonAtIndex, getSeasonIndex, MONTHS_PER_SEASON, SEASONS } from '@mitacho/core/catalogue/season';

import { generateTitle } from './generateName';
import { getYearSeason } from './loadSampleTitles';
import type { SampleTitle } from './SampleTitle';
import { formatJapanDate } from '../formatJapanTime';

/** Above every id of the real catalogue. */
const FIRST_ANIME_ID = 800_001;
const SEQUEL_INTERVAL = 5;
const OTHER_TYPES = ['Movie', 'ONA', 'Movie', 'OVA', 'ONA', 'Special', 'Movie', 'ONA', 'Music', 'Special'];
/** The scheduled shows are the current season's television series. */
const SLOTS = [
  ...OTHER_TYPES.map((type) => ({ type, seasonOffset: 0 })),
  ...[...range(45).map(() => 'TV'), ...OTHER_TYPES].map((type) => ({ type, seasonOffset: 1 })),
];

/**
 * Returns fictional titles for the season of `nowMs` and the next. Each takes its genres and studio from
 * one of `templates`, and some are sequels of that title.
 */
export function generateSeasonTitles(templates: SampleTitle[], nowMs: number): SampleTitle[] {
  const today = formatJapanDate(nowMs);
  return SLOTS.flatMap(({ type, seasonOffset }, index) => {
    const template = templates[index % templates.length];
    if (!template) return [];
    const { year, season } = getSeasonAtIndex(getSeasonIndex(getYearSeason(today)) + seasonOffset);
    const isSeries = type === 'TV' || type === 'ONA';
    const dayOfSeason = 1 + ((index * 11) % (type === 'TV' ? 14 : 85));
    const airedFrom = formatJapanDate(
      Date.UTC(year, SEASONS.indexOf(season) * MONTHS_PER_SEASON, dayOfSeason),
    );
    const isUpcoming = airedFrom > today;
    const { japanese, romaji } = generateTitle(index);
    return {
      ...template,
      animeId: FIRST_ANIME_ID + index,
      titleJa: japanese,
      titleRomaji: romaji,
      titleEn: null,
      synonyms: [],
      type,
      year,
      season,
      airedFrom,
      airedTo: null,
      episodeCount: isSeries ? 12 : 1,
      episodeMinutes: type === 'Movie' ? 105 : 24,
      memberCount: SLOTS.length - index,
      score: isUpcoming ? undefined : template.score,
      relations: Object.fromEntries(index % SEQUEL_INTERVAL === 0 ? [['Prequel', [template.animeId]]] : []),
      synopsis: 'A fictional title of the sample catalogue.',
      officialSiteUrl: null,
      isAiring: isSeries && !isUpcoming,
      isUpcoming,
    };
  });
}
