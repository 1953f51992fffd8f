import { range, sum } from 'es-toolkit';
import fc from 'fast-check';

import { selectStatsTitles } from '@/store/stats/statsSelectors';
import { MEDIA_TYPES, SOURCE_MATERIALS } from '@mitacho/core/catalogue/anime';
import { DAY_MS, HOUR_MS } from '@mitacho/core/duration';
import { OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import type { Dimension } from '@mitacho/core/stats/dimensions';
import { ALL_TIME, type CalendarUnit, getPeriodOfDate, type Period } from '@mitacho/core/stats/period';
import { findTitles, type TitleQuery } from '@mitacho/core/stats/titleQuery';

import { arbitraryLibrary, YEARS } from './arbitraryLibrary';
import { createLibraryState, type Library } from '../../../fakes/createLibraryState';

export const getDayIndex = (date: string) => Date.parse(date) / DAY_MS;
export const formatDayIndex = (dayIndex: number) => new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
export const listDates = (firstDate: string, dayCount: number) =>
  range(dayCount).map((offset) => formatDayIndex(getDayIndex(firstDate) + offset));

function definePeriod(unit: CalendarUnit, prefixes: string[]) {
  const [year = 0, month = 1, day = 1] = (prefixes[0] ?? '').split('-').map(Number);
  return { period: getPeriodOfDate({ year, month, day }, unit), prefixes };
}

/** Periods of each unit, with the prefixes of the `YYYY-MM-DD` dates that are in them. */
export const PERIODS: { period: Period; prefixes: string[] }[] = [
  { period: ALL_TIME, prefixes: [''] },
  ...YEARS.flatMap((year) => [
    definePeriod('year', [String(year)]),
    ...[1, 4, 7, 10].map((month) =>
      definePeriod(
        'season',
        [0, 1, 2].map((offset) => `${year}-${String(month + offset).padStart(2, '0')}`),
      ),
    ),
  ]),
  ...['2024-02', '2024-12', '2025-01'].map((month) => definePeriod('month', [month])),
  ...['2024-12-23', '2024-12-30', '2025-03-31'].map((monday) => definePeriod('week', listDates(monday, 7))),
];

/** A naive count over single episodes and date strings. It uses no local-time `Date` method and no code under test. */
function createNaiveModel({ entries, metadata }: Library, offsetHours: number) {
  const liveEntries = entries.filter((entry) => !entry.deleted);
  const findAnime = (entry: LibraryEntry) => metadata.find((anime) => anime.animeId === entry.animeId);
  const formatLocalDay = (instant: string) =>
    new Date(Date.parse(instant) + offsetHours * HOUR_MS).toISOString().slice(0, 10);
  const hasPrefix = (text: string, prefixes: string[]) => prefixes.some((prefix) => text.startsWith(prefix));
  const isFinished = (entry: LibraryEntry) => ['completed', 'favourite'].includes(entry.status);

  function formatFinishDate({ completedAt, completedAtPrecision }: LibraryEntry): string {
    if (completedAt === null) return '';
    if (!completedAtPrecision) return formatLocalDay(completedAt);
    return completedAt.slice(0, { year: 4, month: 7, day: 10 }[completedAtPrecision]);
  }

  function formatStartDate({ startedOn, inactiveReason, statusChangedAt }: LibraryEntry): string {
    return (
      startedOn ??
      (inactiveReason || statusChangedAt === OLDEST_EDIT_TIME ? '' : formatLocalDay(statusChangedAt))
    );
  }

  function getProgress(
    entry: LibraryEntry,
    storedCount = entry.watchedEpisodes,
    isWhole = isFinished(entry),
  ) {
    const episodesTotal = findAnime(entry)?.episodesTotal;
    if (!episodesTotal) return storedCount;
    return isWhole ? episodesTotal : Math.min(episodesTotal, storedCount);
  }

  const episodes = liveEntries.flatMap((entry) => {
    const minutes = findAnime(entry)?.episodeDurationMinutes ?? 0;
    const firstViewing = {
      ...entry,
      state: isFinished(entry) ? 'finished' : 'active',
      finishedOn: formatFinishDate(entry),
    };
    return [firstViewing, ...(entry.rewatches ?? [])].flatMap(
      ({ state, watchedEpisodes, watchLog, finishedOn = '' }) =>
        range(1, getProgress(entry, watchedEpisodes, state === 'finished') + 1).map((episodeNumber) => {
          const loggedDate = watchLog?.find(
            ([, first, last]) => first <= episodeNumber && episodeNumber <= last,
          )?.[0];
          return {
            entry,
            minutes,
            isDated: Boolean(loggedDate),
            date: loggedDate ?? (state === 'finished' ? finishedOn : ''),
          };
        }),
    );
  });

  return {
    liveEntries,
    findAnime,
    getProgress,
    findEpisodes: (prefixes: string[]) => episodes.filter(({ date }) => hasPrefix(date, prefixes)),
    findFinished: (prefixes: string[]) =>
      liveEntries.filter((entry) => isFinished(entry) && hasPrefix(formatFinishDate(entry), prefixes)),
    findUnfinished: (prefixes: string[]) =>
      liveEntries.filter(
        (entry) => entry.status === 'watching' && hasPrefix(formatStartDate(entry), prefixes),
      ),
    countRewatches: ({ rewatches = [] }: LibraryEntry, prefixes: string[]) =>
      rewatches.filter(
        ({ state, finishedOn = '' }) => state === 'finished' && hasPrefix(finishedOn, prefixes),
      ).length,
    /** Returns ids, or lower-case names for tags. */
    getCategoryKeys(entry: LibraryEntry, dimension: Dimension): (number | string)[] {
      const { genres, themes, demographics, studios, mediaType, sourceMaterial, year, episodesTotal } =
        findAnime(entry) ?? {};
      const listIds = (resources: { id: number }[] = []) => resources.map(({ id }) => id);
      const findRange = (count: number, minimums: number[]) =>
        count ? [minimums.filter((minimum) => count >= minimum).length] : [];
      return {
        genre: listIds(genres),
        theme: listIds(themes),
        demographic: listIds(demographics),
        studio: listIds(studios),
        source: sourceMaterial ? [SOURCE_MATERIALS.indexOf(sourceMaterial)] : [],
        tag: (entry.tags ?? []).map((tag) => tag.toLowerCase()),
        format: mediaType ? [MEDIA_TYPES.indexOf(mediaType)] : [],
        releaseYear: year ? [year] : [],
        length: findRange(episodesTotal ?? 0, [2, 7, 17, 29, 56]),
        lastEpisode: findRange(getProgress(entry), [2, 3, 4, 7, 13]),
        score: entry.userScore ? [entry.userScore] : [],
      }[dimension];
    },
    summarizeEntries(group: LibraryEntry[], countEpisodes = (entry: LibraryEntry) => getProgress(entry)) {
      const scores = group.flatMap((entry) => entry.userScore ?? []);
      return {
        titleCount: group.length,
        episodeCount: sum(group.map((entry) => countEpisodes(entry))),
        watchedMinutes: sum(
          group.map((entry) => countEpisodes(entry) * (findAnime(entry)?.episodeDurationMinutes ?? 0)),
        ),
        untimedCount: group.filter((entry) => !findAnime(entry)?.episodeDurationMinutes).length,
        scoredCount: scores.length,
        meanScore: scores.length > 0 ? sum(scores) / scores.length : null,
      };
    },
  };
}

function createCase(library: Library, offsetHours: number) {
  const state = createLibraryState(library);
  const findEntries = (query: TitleQuery) =>
    findTitles(selectStatsTitles(state), query).map((title) => title.entry);
  return { library, state, findEntries, model: createNaiveModel(library, offsetHours) };
}

export function checkProperty(
  offsetHours: number,
  checkCase: (testCase: ReturnType<typeof createCase>) => void,
): void {
  fc.assert(
    fc.property(arbitraryLibrary, (library) => checkCase(createCase(library, offsetHours))),
    { seed: 2027 + offsetHours, numRuns: 40, endOnFailure: true },
  );
}
