import { countBy, meanBy, sumBy, uniq } from 'es-toolkit';

import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import type { Title } from './seasonCatalogue';

// The expected state. It uses none of the app's rules, so that a fault in them cannot cancel out.

export interface ModelViewing {
  /** One item for each watched episode: its day, or null when that is unknown. */
  episodeDates: (string | null)[];
  finishedOn?: string;
}

export interface ModelEntry extends Pick<
  LibraryEntry,
  'status' | 'inactiveReason' | 'userScore' | 'topRank' | 'note' | 'tags'
> {
  title: Title;
  /** The first viewing, then the rewatches. */
  viewings: [ModelViewing, ...ModelViewing[]];
}

export type LibraryModel = Map<number, ModelEntry>;

export function getModelEntry(model: LibraryModel, { animeId }: Title): ModelEntry {
  const entry = model.get(animeId);
  if (!entry) throw new Error(`model has no entry with animeId=${animeId}`);
  return entry;
}

export function getLatestViewing({ viewings }: ModelEntry): ModelViewing {
  return viewings.at(-1) ?? viewings[0];
}

export function computeExpectedStats(model: LibraryModel, today: string) {
  const getQuarter = (date: string) => `${date.slice(0, 4)}/${Math.ceil(Number(date.slice(5, 7)) / 3)}`;
  const entries = [...model.values()];
  const watchedEntries = entries.filter(({ status }) => status === 'completed' || status === 'favourite');
  return {
    statusCounts: {
      ...{ want: 0, watching: 0, completed: 0, favourite: 0 },
      ...countBy(entries, ({ status }): string => status),
    },
    allTimeCount: watchedEntries.length,
    seasonCount: watchedEntries.filter(
      ({ viewings: [{ finishedOn }] }) => finishedOn && getQuarter(finishedOn) === getQuarter(today),
    ).length,
    episodeCount: entries.flatMap(({ viewings }) => viewings.flatMap(({ episodeDates }) => episodeDates))
      .length,
    meanScore: meanBy(
      watchedEntries.flatMap(({ userScore }) => userScore ?? []),
      Number,
    ),
  };
}

/** Returns one record for each viewing and day. An undated episode counts on the day of its viewing's finish. */
export function listExpectedRecords(model: LibraryModel) {
  return [...model.values()].flatMap(({ title: { animeId }, viewings }) =>
    viewings.flatMap(({ episodeDates, finishedOn }) => {
      const dates = episodeDates.map((date) => date ?? finishedOn);
      return uniq([...dates, finishedOn])
        .filter((date) => date !== undefined)
        .map((date) => ({
          animeId,
          date,
          firstEpisode: dates.indexOf(date) + 1,
          episodeCount: dates.filter((episodeDate) => episodeDate === date).length,
          isFinish: date === finishedOn,
        }));
    }),
  );
}

export function sumRecords(records: ReturnType<typeof listExpectedRecords>) {
  return {
    episodes: sumBy(records, ({ episodeCount }) => episodeCount),
    finishes: records.filter(({ isFinish }) => isFinish).length,
    days: uniq(records.map(({ date }) => date)).length,
  };
}
