import { sortBy, sumBy, uniq } from 'es-toolkit';

import { MONTHS_PER_SEASON, SEASONS } from '@mitacho/core/catalogue/season';
import { WEEK_MS } from '@mitacho/core/schedule/broadcastTime';

import type { CatalogueTitle } from '../catalogue/CatalogueProvider';
import type { BroadcastProgram, BroadcastTitle } from '../providers/BroadcastProvider';

export type SeasonTitle = Pick<
  CatalogueTitle,
  'animeId' | 'season' | 'year' | 'episodesTotal' | 'mediaType' | 'airedFrom' | 'airedTo'
>;

export type CalendarTitle = Pick<
  BroadcastTitle,
  'titleId' | 'title' | 'category' | 'firstMonth' | 'lastMonth' | 'episodes'
>;

export interface EpisodeMatch {
  animeId: number | null;
  titleEpisodeNumber?: number;
}

/** An advance broadcast can come this long before the catalogue's premiere. */
const EARLY_PREMIERE_MS = 3 * WEEK_MS;
/** A premiere can hold this many episodes. */
const MAX_PREMIERE_EPISODE_COUNT = 4;
const QUARTER_MS = 13 * WEEK_MS;
const LONG_RUNNING_MS = 8 * QUARTER_MS;

/** Returns NaN for a title without a year, which makes every comparison false. */
function getEarliestPremiereMs({ airedFrom, year, season }: SeasonTitle): number {
  const quarterStartMs = Date.UTC(year ?? NaN, SEASONS.indexOf(season ?? 'winter') * MONTHS_PER_SEASON);
  return (airedFrom ? Date.parse(airedFrom) : quarterStartMs) - EARLY_PREMIERE_MS;
}

/** Returns the broadcaster's number of the first episode of `title`, or null when it is unknown. */
function getFirstEpisodeNumber(title: CalendarTitle, programs: BroadcastProgram[]): number | null {
  const isNumberingStartKnown =
    title.episodes.length > 0 || programs.some((program) => program.isFirstEpisode);
  const numbers = [
    ...title.episodes.map(({ number }) => number),
    ...programs.flatMap(({ episodeNumber }) => episodeNumber ?? []),
  ];
  return isNumberingStartKnown && numbers.length > 0 ? Math.max(1, Math.min(...numbers)) : null;
}

/**
 * Returns a function that assigns an airing of `title` to one of its catalogue `candidates`, and converts
 * the broadcaster's episode number, which can continue across seasons, to that candidate's numbering.
 *
 * @param programs Every known first-run airing of `title`.
 */
export function createEpisodeMatcher(
  title: CalendarTitle,
  programs: BroadcastProgram[],
  candidates: SeasonTitle[],
): (program: BroadcastProgram) => EpisodeMatch {
  // A calendar id can also be mapped to the specials and films of its series.
  const series = candidates.filter(({ mediaType }) => mediaType === 'tv' || mediaType === 'ona');
  const seasons = sortBy(series.length > 0 ? series : candidates, [
    (season) => getEarliestPremiereMs(season) || Infinity,
  ]);
  const firstEpisodeNumber = getFirstEpisodeNumber(title, programs);

  function convertEpisodeNumber(season: SeasonTitle, program: BroadcastProgram): number | undefined {
    if (program.episodeNumber === null) return undefined;
    const { episodesTotal } = season;
    const premiereMs = getEarliestPremiereMs(season);
    const elapsedMs = program.startMs - premiereMs;
    const earlierSeasons = seasons.slice(0, seasons.indexOf(season));
    const offset =
      (firstEpisodeNumber ?? 1) - 1 + sumBy(earlierSeasons, (earlier) => earlier.episodesTotal ?? Infinity);
    // When both sources count from 1 at the same premiere, any pace is valid, such as five episodes a week.
    const hasSameOrigin =
      firstEpisodeNumber === 1 &&
      offset === 0 &&
      Math.abs(Date.parse(title.firstMonth ?? '') - premiereMs) < QUARTER_MS / 2;
    const maxWeeklyNumber = hasSameOrigin ? Infinity : elapsedMs / WEEK_MS + MAX_PREMIERE_EPISODE_COUNT;

    const possibleNumbers = uniq([program.episodeNumber, program.episodeNumber - offset]).filter((number) => {
      if (number < 1 || number > maxWeeklyNumber) return false;
      const lastNumber = number + program.episodeCount - 1;
      return (
        episodesTotal === null ||
        (program.isFinalEpisode ? lastNumber === episodesTotal : lastNumber <= episodesTotal)
      );
    });
    // The episode list of a long-running title starts where the calendar's records do, which is not an offset.
    return possibleNumbers.length === 1 || elapsedMs > LONG_RUNNING_MS ? possibleNumbers[0] : undefined;
  }

  return (program) => {
    const startedSeasons = seasons
      .filter((season, index) => index === 0 || getEarliestPremiereMs(season) <= program.startMs)
      .reverse();
    for (const season of startedSeasons) {
      const titleEpisodeNumber = convertEpisodeNumber(season, program);
      if (titleEpisodeNumber) return { animeId: season.animeId, titleEpisodeNumber };
    }
    const [newestSeason] = startedSeasons;
    // An episode outside a season that ended long ago belongs to a sequel that is not mapped yet.
    const hasEnded = program.startMs - Date.parse(newestSeason?.airedTo ?? '') > QUARTER_MS / 2;
    return { animeId: newestSeason && !hasEnded ? newestSeason.animeId : null };
  };
}
