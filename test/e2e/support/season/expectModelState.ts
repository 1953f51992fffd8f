import { pick, range } from 'es-toolkit';

import { LIBRARY_STATUSES, type LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { expect } from '..';
import { readStoredEntries } from '../seedLibrary';
import { expectAfterSync } from '../syncActions';
import { computeExpectedStats, listExpectedRecords, sumRecords } from './libraryModel';
import type { Phone } from './Phone';
import { countAiredEpisodes, EPISODE_MINUTES, SHOWS } from './seasonCatalogue';
import { formatJapanDate } from '../../../../dev/fake-providers/formatJapanTime';

const COMPARED_FIELDS = ['status', 'inactiveReason', 'userScore', 'topRank', 'note', 'tags'] as const;

/** Both languages group digits alike. */
const formatCount = (count: number) => count.toLocaleString('en');

function listEpisodeDates({ watchedEpisodes, watchLog }: Pick<LibraryEntry, 'watchedEpisodes' | 'watchLog'>) {
  return range(1, watchedEpisodes + 1).map(
    (number) => watchLog?.find(([, first, last]) => first <= number && number <= last)?.[0] ?? null,
  );
}

function describeStoredEntry(entry: LibraryEntry): string {
  const finishedOn = entry.completedAt ? formatJapanDate(Date.parse(entry.completedAt)) : undefined;
  const viewings = [{ ...entry, finishedOn }, ...(entry.rewatches ?? [])].map((viewing) => ({
    episodeDates: listEpisodeDates(viewing),
    finishedOn: viewing.finishedOn,
  }));
  return JSON.stringify({ ...pick(entry, COMPARED_FIELDS), viewings });
}

/** Waits until every stored entry equals the model's, which on the other phone means that sync has finished. */
export async function expectStoredLibrary({ page, model, language }: Phone) {
  async function listDifferences() {
    const entries = await readStoredEntries(page);
    return [...new Set([...model.keys(), ...Object.keys(entries).map(Number)])].flatMap((animeId) => {
      const [entry, modelEntry] = [entries[animeId], model.get(animeId)];
      const actual = entry?.deleted === false ? describeStoredEntry(entry) : undefined;
      const expected = modelEntry && JSON.stringify(pick(modelEntry, [...COMPARED_FIELDS, 'viewings']));
      return actual === expected ? [] : { animeId, actual, expected };
    });
  }
  await expectAfterSync
    .poll(listDifferences, { message: `Stored entries, language=${language}`, intervals: [100, 200] })
    .toEqual([]);
}

async function expectLibraryScreen(phone: Phone) {
  const { page, model, t } = phone;
  const nowMs = phone.server.getNowMs();
  const { statusCounts } = computeExpectedStats(model, phone.getToday());
  await phone.openSegment('watching');
  for (const status of LIBRARY_STATUSES)
    await expect(page.getByTestId(`library-segment-${status}`)).toHaveAccessibleName(
      t('library.segmentLabel', {
        status: t(`common.status.${status}`),
        titleCount: t('common.titleCount', { count: statusCounts[status] }),
      }),
    );
  for (const show of Object.values(SHOWS)) {
    const entry = model.get(show.animeId);
    if (entry?.status !== 'watching' || entry.inactiveReason) continue;
    const progress = entry.viewings[0].episodeDates.length;
    const total = nowMs < (show.totalAnnouncedAtMs ?? 0) ? '?' : show.episodesTotal;
    const episodeCount = countAiredEpisodes(show, nowMs) - progress;
    await expect(phone.getRow(show).getByText(/^\d+( \/ .+| behind|話遅れ)$/)).toHaveText([
      `${progress} / ${total}`,
      ...(episodeCount > 0 ? [t('schedule.unwatchedCount', { episodeCount })] : []),
    ]);
  }
  await expect(page.getByTestId('library-sync-banner')).toBeHidden();
}

async function expectHistoryScreen(phone: Phone) {
  const { page, t } = phone;
  const records = listExpectedRecords(phone.model);
  await phone.openLibraryMenuItem(t('history.title'));
  await expect(page.getByTestId(/^history-total-/)).toHaveText(
    Object.values(sumRecords(records)).map(formatCount),
  );
  const todaysRecords = records.filter(({ date }) => date === phone.getToday());
  for (const { animeId, date, firstEpisode: first, episodeCount } of todaysRecords)
    await expect(page.getByTestId(`history-record-${date}-${animeId}`)).toContainText(
      episodeCount === 1
        ? t('history.episode', { first })
        : t('history.episodeRange', { first, last: first + episodeCount - 1 }),
    );
  await phone.goBack();
}

async function expectStatsScreen(phone: Phone) {
  const { page, t } = phone;
  const stats = computeExpectedStats(phone.model, phone.getToday());
  const hours = Math.round((stats.episodeCount * EPISODE_MINUTES) / 60);
  const textsByTestId = {
    'stats-season-count': formatCount(stats.seasonCount),
    'stats-all-time-count': formatCount(stats.allTimeCount),
    'stats-episode-count': formatCount(stats.episodeCount),
    'stats-total-time': t('stats.value.hours', { value: formatCount(hours) }),
    'stats-mean-score': (Math.round(stats.meanScore * 10) / 10).toFixed(1),
  };
  await phone.openTab('stats');
  for (const [testId, text] of Object.entries(textsByTestId))
    await expect(page.getByTestId(testId)).toHaveText(text);
  await expect(page.getByTestId(/^stats-status-count-/)).toHaveText(
    LIBRARY_STATUSES.map((status) => formatCount(stats.statusCounts[status])),
  );
}

/** Compares the stored entries, Stats, History and Library of each phone with its model. */
export async function expectModelState(phones: Phone[]) {
  await Promise.all(
    phones.map(async (phone) => {
      await expectStoredLibrary(phone);
      await expectStatsScreen(phone);
      await expectHistoryScreen(phone);
      await expectLibraryScreen(phone);
    }),
  );
}
