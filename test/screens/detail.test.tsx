import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { AnimeApi } from '@/services/animeApi';
import { ApiError } from '@/services/animeApi';
import { writeCachedDetail } from '@/storage/detailCache';
import { selectEntry } from '@/store/library/librarySelectors';
import type { AnimeDetail } from '@mitacho/core/catalogue/animeDetail';
import { DAY_MS } from '@mitacho/core/duration';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { advanceTime, pressButton, renderApp } from './support/renderApp';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeAnimeApi } from '../fakes/createFakeAnimeApi';
import { createFakeClipboard } from '../fakes/createFakeClipboard';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { buildCast, buildDetail, buildEpisodes } from '../fakes/detailBuilders';

const ANIME = buildAnime(1, {
  synopsisJa: '日本語のあらすじ',
  synopsisEn: 'English synopsis',
  synopsisSource: { title: 'テスト作品', url: 'https://encyclopedia.test/wiki/1', scope: 'title' as const },
  officialSiteUrl: 'https://site.test/',
});
const DETAIL = buildDetail(ANIME, { episodes: buildEpisodes(1, 12), credits: buildCast(1, 2) });

interface DetailOptions {
  loadDetail?: AnimeApi['getDetail'];
  cacheAgeMs?: number;
  cachedDetail?: AnimeDetail;
  isOnline?: boolean;
  entry?: Partial<LibraryEntry>;
}

async function renderDetail({
  loadDetail = () => Promise.resolve(DETAIL),
  cacheAgeMs,
  cachedDetail = DETAIL,
  isOnline = true,
  entry,
}: DetailOptions = {}) {
  const getDetail = jest.fn(loadDetail);
  const openLink = jest.fn((_url: string) => Promise.resolve());
  const networkMonitor = createFakeNetworkMonitor(isOnline);
  const storage = createMemoryStorage();
  if (cacheAgeMs)
    await writeCachedDetail(storage, {
      receivedAt: new Date(Date.now() - cacheAgeMs).toISOString(),
      detail: cachedDetail,
    });
  const { store } = await renderApp({
    path: '/anime/1',
    services: {
      animeApi: { ...createFakeAnimeApi([ANIME]), getDetail },
      links: { openLink },
      networkMonitor,
      storage,
    },
    ...(entry && { entries: [buildEntry(1, entry)], metadata: [ANIME] }),
  });
  await screen.findByTestId('detail-screen');
  await advanceTime(0);
  return { store, getDetail, openLink, networkMonitor, getEntry: () => selectEntry(store.getState(), 1) };
}

it('shows a working header while the sections load', async () => {
  const { getEntry } = await renderDetail({ loadDetail: () => new Promise(() => undefined) });
  expect(screen.getByRole('heading', { name: 'テスト作品 1' })).toBeOnTheScreen();
  for (const text of ['Test Title 1', 'Fall 2023', 'Madhouse', 'Fantasy'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Completed' }));
  expect(getEntry()).toMatchObject({
    status: 'completed',
    watchedEpisodes: 12,
    completedAt: new Date().toISOString(),
  });
});

it('copies a title on a long press, and says so briefly', async () => {
  const clipboard = createFakeClipboard();
  await renderApp({ path: '/anime/1', services: { animeApi: createFakeAnimeApi([ANIME]), clipboard } });
  fireEvent(await screen.findByRole('heading', { name: 'テスト作品 1' }), 'longPress');
  fireEvent(screen.getByText('Test Title 1'), 'longPress');
  await advanceTime(0);
  expect(clipboard.copiedTexts).toEqual(['テスト作品 1', 'Test Title 1']);
  expect(screen.getByText('Title copied')).toBeOnTheScreen();
  await advanceTime(2_000);
  expect(screen.queryByText('Title copied')).toBeNull();
});

it('shows the Japanese synopsis with its attribution, and only the links that exist', async () => {
  const { openLink } = await renderDetail();
  expect(screen.getByText('日本語のあらすじ')).toBeOnTheScreen();
  expect(screen.queryByText('Translated synopsis unavailable')).toBeNull();
  expect(screen.queryByRole('button', { name: 'X' })).toBeNull();
  await pressButton('Wikipedia excerpt: テスト作品');
  await pressButton('Read in English');
  expect(screen.getByText('English synopsis')).toBeOnTheScreen();
  expect(screen.queryByText('CC BY-SA 4.0')).toBeNull();

  openLink.mockRejectedValueOnce(new Error('No browser'));
  await pressButton('Official site');
  expect(openLink.mock.calls).toEqual([['https://encyclopedia.test/wiki/1'], ['https://site.test/']]);
  expect(screen.getByText('The link could not be opened')).toBeOnTheScreen();
});

it('notes an English-only synopsis, and retries a failed section', async () => {
  const partialDetail = buildDetail({ ...ANIME, synopsisJa: null }, { failedSections: ['cast'] });
  const { getDetail } = await renderDetail({ loadDetail: () => Promise.resolve(partialDetail) });
  expect(screen.getByText('Translated synopsis unavailable')).toBeOnTheScreen();
  expect(screen.getByTestId('detail-cast')).toHaveTextContent(/could not be loaded/);
  expect(screen.getByTestId('detail-staff')).toHaveTextContent(/No staff is listed/);
  getDetail.mockResolvedValue(DETAIL);
  await pressButton('Try again');
  expect(screen.getByTestId('detail-cast')).toHaveTextContent(/キャラクター1.*声優1/);
});

it('sets the progress from an episode, offers to undo a jump, and asks at the last episode', async () => {
  const { getEntry } = await renderDetail({ entry: { status: 'watching', watchedEpisodes: 9 } });
  expect(screen.getByTestId('detail-episode-9')).toBeChecked();
  expect(screen.getByTestId('detail-episode-10')).toHaveTextContent(/サブタイトル10Sep 29, 2023Next/);
  fireEvent.press(screen.getByTestId('detail-episode-9'));
  expect(getEntry()?.watchedEpisodes).toBe(8);

  await pressButton('Episodes: Show all 12');
  fireEvent.press(screen.getByTestId('detail-episode-2'));
  expect(screen.getByTestId('undo-toast')).toHaveTextContent(/Progress set to 2/);
  await pressButton('Undo');
  expect(getEntry()?.watchedEpisodes).toBe(8);
  fireEvent.press(screen.getByTestId('detail-episode-12'));
  await advanceTime(0);
  expect(screen.getByText('Mark completed?')).toBeOnTheScreen();
});

it('mounts few rows of a long series, and finds a character in any kana form', async () => {
  const longDetail = buildDetail(
    { ...ANIME, episodesTotal: null },
    { episodes: buildEpisodes(1, 1_100), credits: buildCast(1, 1_400) },
  );
  await renderDetail({
    loadDetail: () => Promise.resolve(longDetail),
    entry: { status: 'watching', watchedEpisodes: 1_060 },
  });
  await pressButton('Episodes: Show all 1,100');
  expect(screen.getAllByTestId(/^detail-episode-/)).toHaveLength(50);
  expect(screen.getByTestId('detail-episode-1100')).not.toBeChecked();
  await pressButton('Earlier episodes');
  expect(screen.getByTestId('detail-episode-1001')).toBeChecked();

  await pressButton('Cast: Show all 1,400');
  expect(screen.getAllByTestId('detail-credit').length).toBeLessThan(40);
  fireEvent.changeText(screen.getByLabelText('Find a name'), 'きゃらくたー１３９９');
  await advanceTime(0);
  expect(screen.getByText('声優1399')).toBeOnTheScreen();
});

it.each([
  [6, 0],
  [8, 1],
])('makes, for a copy that is %i days old, %i requests', async (dayCount, expectedRequestCount) => {
  const { getDetail } = await renderDetail({ cacheAgeMs: dayCount * DAY_MS });
  expect(screen.getByText('日本語のあらすじ')).toBeOnTheScreen();
  expect(getDetail).toHaveBeenCalledTimes(expectedRequestCount);
});

it('shows an old copy with its time offline, and keeps it when the refresh fails', async () => {
  const { networkMonitor, getDetail } = await renderDetail({
    cacheAgeMs: 30 * DAY_MS,
    isOnline: false,
    loadDetail: () => Promise.reject(new ApiError('provider-failed')),
  });
  expect(screen.getByText(/last updated \w+ \d+, \d{4}/)).toBeOnTheScreen();
  expect(getDetail).not.toHaveBeenCalled();
  act(() => networkMonitor.setOnline(true));
  await advanceTime(0);
  expect(screen.getByText('This page could not be updated')).toBeOnTheScreen();
  expect(screen.getByText('日本語のあらすじ')).toBeOnTheScreen();
});

it('edits a library title offline without a copy, and loads it on reconnection', async () => {
  const { networkMonitor, getEntry } = await renderDetail({ isOnline: false, entry: {} });
  expect(screen.getByText(/have not been saved on this phone/)).toBeOnTheScreen();
  await pressButton(/Score, dates and more/);
  fireEvent.press(within(screen.getByTestId('entry-sheet')).getByRole('radio', { name: 'Favourite' }));
  expect(getEntry()?.status).toBe('favourite');
  act(() => networkMonitor.setOnline(true));
  expect(await screen.findByText('日本語のあらすじ')).toBeOnTheScreen();
});

it.each([
  ['not-found', 'This title is not in the catalogue'],
  ['rate-limited', 'The service is busy. Please try again in a moment.'],
] as const)('explains the failure %s', async (code, expectedText) => {
  await renderDetail({ loadDetail: () => Promise.reject(new ApiError(code)) });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(['abc', '0', '1e3', '99999999999'])('shows "Page not found" for the id %s', async (id) => {
  await renderApp({ path: `/anime/${id}` });
  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});

it('names the degraded sections and retries them', async () => {
  const { getDetail } = await renderDetail({
    loadDetail: () =>
      Promise.resolve(buildDetail({ ...ANIME, synopsisJa: null }, { degradedSections: ['synopsis'] })),
  });
  expect(await screen.findByText('May be incomplete: Synopsis')).toBeOnTheScreen();
  getDetail.mockResolvedValue(DETAIL);
  await pressButton('Try again');
  expect(await screen.findByText('日本語のあらすじ')).toBeOnTheScreen();
  expect(screen.queryByText(/May be incomplete/)).toBeNull();
});

it.each([
  ['an airing title', { ...DETAIL, anime: { ...ANIME, airingStatus: 'airing' as const } }],
  ['a partial list that release 1.0 cached', { ...DETAIL, episodes: buildEpisodes(1, 3) }],
])('refreshes %s after a day', async (_name, cachedDetail) => {
  const { getDetail } = await renderDetail({ cachedDetail, cacheAgeMs: 1.1 * DAY_MS });
  expect(getDetail).toHaveBeenCalledTimes(1);
});

it('refreshes a current copy on each pull', async () => {
  const { getDetail } = await renderDetail({ cacheAgeMs: 1.1 * DAY_MS });
  expect(getDetail).not.toHaveBeenCalled();
  for (const callCount of [1, 2]) {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
    await advanceTime(100);
    expect(getDetail).toHaveBeenCalledTimes(callCount);
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  }
});

it('reads episodes and credits in English, and stores the choice', async () => {
  const detail: AnimeDetail = {
    ...DETAIL,
    episodes: [
      { animeId: 1, number: 1, title: '旅立ち', titleEn: 'Departure', airedAt: null, isFiller: true },
    ],
    creditsEn: [{ animeId: 1, kind: 'cast', name: 'Aoki Hana', role: 'Main', character: 'Mira' }],
  };
  const { store } = await renderDetail({ loadDetail: () => Promise.resolve(detail) });
  expect(await screen.findByTestId('detail-episode-1')).toHaveTextContent(/旅立ちFiller/);
  await pressButton('Read in English');
  for (const text of ['English synopsis', 'Departure', 'Aoki Hana'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(store.getState().settings.detailLanguage).toBe('en');
});

it("labels a plot that release 1.0 cached as the series' story, beside the English synopsis", async () => {
  const synopsisSource = { title: 'テスト作品', url: 'https://encyclopedia.test/wiki/1' };
  await renderDetail({
    cacheAgeMs: 1,
    isOnline: false,
    cachedDetail: buildDetail({ ...ANIME, synopsisSource }),
  });
  for (const text of [
    'Story of the series (Japanese)',
    '日本語のあらすじ',
    'This title (English)',
    'English synopsis',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('shows what it has while a quota is exhausted, and completes without a tap', async () => {
  const busyDetail: AnimeDetail = { ...DETAIL, credits: [], failedSections: ['cast'], retryAfterSeconds: 20 };
  const responses = [busyDetail, busyDetail];
  const { getDetail } = await renderDetail({
    loadDetail: () => Promise.resolve(responses.shift() ?? DETAIL),
  });
  for (const requestCount of [1, 2]) {
    expect(getDetail).toHaveBeenCalledTimes(requestCount);
    expect(screen.getByTestId('detail-synopsis')).toHaveTextContent(/日本語のあらすじ/);
    expect(within(screen.getByTestId('detail-cast')).getByText('Busy, retrying…')).toBeOnTheScreen();
    await advanceTime(20_000);
    await advanceTime(100);
  }
  expect(screen.queryByText('Busy, retrying…')).toBeNull();
  expect(screen.getByText(DETAIL.credits[0]!.name)).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(getDetail).toHaveBeenCalledTimes(3);
});

it('collapses a long list of streaming services', async () => {
  const streamingServices = [1, 2, 3, 4, 5].map((index) => ({
    name: `Stream ${index}`,
    url: `https://stream.test/${index}`,
  }));
  const { openLink } = await renderDetail({
    loadDetail: () => Promise.resolve({ ...DETAIL, streamingServices }),
  });
  expect(screen.getAllByText(/^Stream \d$/)).toHaveLength(3);
  fireEvent.press(within(screen.getByTestId('detail-streaming')).getByText(/^Show all/));
  await pressButton('Stream 5');
  expect(openLink).toHaveBeenCalledWith('https://stream.test/5');
});
