import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { ApiError } from '@/services/animeApi';
import { entriesEdited } from '@/store/library/entriesSlice';
import { selectStatsTitles } from '@/store/stats/statsSelectors';
import { createCompletionFields, type PartialDate } from '@mitacho/core/library/completionDate';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { advanceTime, renderApp } from './support/renderApp';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeAnimeApi } from '../fakes/createFakeAnimeApi';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';
import { PNG_SIGNATURE } from '../fakes/createFakeViewCapture';

function buildFinishedEntry(animeId: number, date: PartialDate | null, overrides?: Partial<LibraryEntry>) {
  return buildEntry(animeId, {
    status: 'completed',
    watchedEpisodes: 12,
    ...createCompletionFields(date),
    ...overrides,
  });
}

const LIBRARY = {
  entries: [
    buildFinishedEntry(1, { year: 2026, month: 5, day: 3 }, { userScore: 8 }),
    buildFinishedEntry(2, { year: 2026, month: 5, day: 20 }, { status: 'favourite', userScore: 9 }),
    buildFinishedEntry(3, { year: 2026, month: 2 }),
    buildFinishedEntry(4, null),
    buildEntry(5, { status: 'watching', watchedEpisodes: 2 }),
    buildEntry(6),
  ],
  metadata: [
    ...[1, 2, 3, 5, 6].map((animeId) => buildAnime(animeId)),
    buildAnime(4, { genres: [], episodeDurationMinutes: undefined }),
  ],
};

/** Opens Stats one minute before the end of spring 2026. */
async function renderStats(options: Parameters<typeof renderApp>[0]) {
  jest.useFakeTimers({ now: new Date(2026, 5, 30, 23, 59) });
  const app = await renderApp({ path: '/stats', ...options });
  await advanceTime(1_000);
  return app;
}

async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

function expectTexts(textsByTestId: Record<string, string>): void {
  for (const [testID, text] of Object.entries(textsByTestId))
    expect(screen.getByTestId(testID)).toHaveTextContent(text);
}

test('shows the empty state, and adds the status counts once the library has a title', async () => {
  const { store } = await renderStats({});
  expect(screen.queryByTestId('stats-status-count-want')).toBeNull();
  act(() => void store.dispatch(entriesEdited([buildEntry(1)])));
  expect(screen.getByText('Finish a title to see stats')).toBeOnTheScreen();
  expectTexts({ 'stats-status-count-want': '1' });
});

test('a period changes the totals and charts but not the headline counts', async () => {
  await renderStats(LIBRARY);
  const headlineCounts = { 'stats-season-count': '2', 'stats-all-time-count': '4' };
  expectTexts({
    ...headlineCounts,
    'stats-episode-count': '50',
    'stats-total-time': '15.2 h',
    'stats-mean-score': '8.5',
    'stats-completion-rate': '80%',
    'stats-time-left-watching': '4 h',
    'stats-time-left-want': '4.8 h',
  });
  expect(screen.getByText('1 title has no genre data')).toBeOnTheScreen();
  expect(screen.getByText('1 title has no episode length')).toBeOnTheScreen();

  await pressControl('button', 'Period: All time');
  expect(screen.queryByRole('radio', { name: /^Summer 2026/ })).toBeNull();
  await pressControl('radio', 'Winter 2026, 12 episodes');
  expectTexts({ ...headlineCounts, 'stats-episode-count': '12' });
  expect(screen.queryByTestId('stats-mean-score')).toBeNull();
  expect(screen.getByText('1 title has no finish date and counts in all time only')).toBeOnTheScreen();

  await pressControl('button', 'Next period');
  expect(screen.getByLabelText('Fantasy, 2 titles, 100%, up 1 from the previous period')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next period')).toBeDisabled();
});

test('the current season changes at local midnight', async () => {
  await renderStats(LIBRARY);
  expect(screen.getByLabelText('Watched this season, 2 titles, Spring 2026')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(screen.getByLabelText('Watched this season, 0 titles, Summer 2026')).toBeOnTheScreen();
});

test('a long breakdown shows its top ten, expands, and changes measure', async () => {
  const genres = range(1, 13).map((id) => ({ id, name: `Genre ${id}` }));
  await renderStats({ entries: LIBRARY.entries.slice(0, 1), metadata: [buildAnime(1, { genres })] });
  expect(screen.getAllByTestId(/^stats-genre-/)).toHaveLength(10);
  await pressControl('button', 'Show all 12');
  expect(screen.getAllByTestId(/^stats-genre-/)).toHaveLength(12);
  fireEvent.press(within(screen.getByTestId('stats-section-genre')).getByText('Hours'));
  expect(screen.getByLabelText('Genre 12, 4.8 h, 1 title')).toBeOnTheScreen();
});

test('shows the activity of unfinished titles below the empty state, and opens a day', async () => {
  const watchLog: LibraryEntry['watchLog'] = [
    ['2026-06-22', 1, 1],
    ['2026-06-28', 2, 4],
    ['2026-06-29', 5, 6],
  ];
  await renderStats({
    entries: [buildEntry(1, { status: 'watching', watchedEpisodes: 6, watchLog })],
    metadata: [buildAnime(1)],
  });
  expect(screen.getByText('Finish a title to see stats')).toBeOnTheScreen();
  expect(screen.queryByTestId('stats-season-count')).toBeNull();
  expectTexts({
    'stats-episode-count': '6',
    'stats-current-week': '2 episodes',
    'stats-current-streak': '2 days',
    'stats-busiest-day': '3 episodes',
    'stats-pace': '4.7 episodes a week',
  });
  expect(screen.getByText('Takes about 9 days')).toBeOnTheScreen();

  await pressControl('button', 'Period: All time');
  await pressControl('radio', 'This week, 2 episodes');
  expect(screen.getByLabelText('Episodes, 2, down 2 from the previous period, Of 1 title')).toBeOnTheScreen();
  fireEvent.press(
    within(screen.getByTestId('stats-section-calendar')).getByLabelText('Jun 29, 2026, 2 episodes, 0.8 h'),
  );
  await advanceTime(1_000);
  expect(screen.getByText('テスト作品 1')).toBeOnTheScreen();
});

test('Taste shows only the sections that have data', async () => {
  await renderStats({
    entries: [
      buildFinishedEntry(1, null, { userScore: 10, rewatches: [{ state: 'finished', watchedEpisodes: 12 }] }),
      buildEntry(2, { status: 'watching', inactiveReason: 'dropped', watchedEpisodes: 3 }),
    ],
    metadata: [buildAnime(1, { communityScore: 7.4, themes: [{ id: 62, name: 'Isekai' }] }), buildAnime(2)],
  });
  expectTexts({ 'stats-episode-count': '27' });
  await pressControl('radio', 'Taste');
  for (const label of [
    'Isekai, 1 title, 100%',
    'テスト作品 1, You 10 · Community 7.4',
    'テスト作品 1, 1 rewatch',
    '3 episodes, 1 title',
  ])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  expect(screen.queryByTestId(/^stats-section-(tag|demographic|source)$/)).toBeNull();
});

test('computes nothing while another tab is open', async () => {
  const { store } = await renderStats(LIBRARY);
  await pressControl('tab', /Library/);
  selectStatsTitles.resetRecomputations();
  act(() => void store.dispatch(entriesEdited([buildFinishedEntry(6, null)])));
  await advanceTime(60_000);
  expect(selectStatsTitles.recomputations()).toBe(0);

  await pressControl('tab', /Stats/);
  expect(selectStatsTitles.recomputations()).toBe(1);
  expectTexts({ 'stats-all-time-count': '5' });
});

test('reports missing metadata while offline and after a failure, then fills in the charts', async () => {
  const networkMonitor = createFakeNetworkMonitor(false);
  const animeApi = createFakeAnimeApi(LIBRARY.metadata);
  const getTitlePage = jest.spyOn(animeApi, 'getTitlePage').mockRejectedValue(new ApiError('network'));
  await renderStats({ entries: LIBRARY.entries, services: { animeApi, networkMonitor } });
  expect(screen.getByText('Details of 6 titles are missing')).toBeOnTheScreen();
  expect(screen.getByText('4 titles have no genre data')).toBeOnTheScreen();
  expectTexts({ 'stats-all-time-count': '4', 'stats-total-time': '–' });

  act(() => networkMonitor.setOnline(true));
  await advanceTime(2_000);
  getTitlePage.mockRestore();
  await pressControl('button', 'Try again');
  expect(screen.getByLabelText('Fantasy, 3 titles, 75%')).toBeOnTheScreen();
  expect(screen.queryByText(/Details of/)).toBeNull();
});

test('shares the recap as a PNG, after showing a failed attempt', async () => {
  const files = createFakeFiles();
  jest.spyOn(files, 'shareFile').mockRejectedValueOnce(new Error('The disk is full'));
  await renderStats({ ...LIBRARY, services: { files } });
  await pressControl('radio', 'Activity');
  await pressControl('button', 'Season recap, Spring 2026');
  await pressControl('button', 'Share image');
  expect(screen.getByText(/The image could not be created/)).toBeOnTheScreen();
  await pressControl('button', 'Share image');
  expect(screen.queryByText(/The image could not be created/)).toBeNull();
  expect(files.sharedFiles).toEqual([
    { name: 'mitacho-recap-2026-spring.png', mimeType: 'image/png', contents: PNG_SIGNATURE },
  ]);
});
