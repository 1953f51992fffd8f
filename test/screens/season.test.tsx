import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';

import { ApiError } from '@/services/animeApi';
import { measureStorage } from '@/storage/measureStorage';
import { clearCachedData, eraseAllData } from '@/storage/persistence/removeLocalData';
import { selectEntry } from '@/store/library/librarySelectors';
import type { SeasonTitle } from '@mitacho/core/catalogue/catalogueApi';

import { advanceTime, pressButton, renderApp } from './support/renderApp';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeAnimeApi } from '../fakes/createFakeAnimeApi';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';

const PREQUEL = buildAnime(9, { imageUrl: '' });
const TITLES: SeasonTitle[] = [
  { ...buildAnime(1, { airedFrom: '2023-10-08' }), prequelIds: [] },
  { ...buildAnime(2, { airedFrom: '2023-10-08' }), prequelIds: [], isLateNightPremiere: true },
  { ...buildAnime(3, { airedFrom: '2023-10-20' }), prequelIds: [PREQUEL.animeId] },
].map((title) => ({ ...title, imageUrl: `https://covers.test/${title.animeId}` }));

const getSeason = jest.fn(() => Promise.resolve({ results: TITLES }));
const getRowIds = () =>
  screen.getAllByTestId(/^season-title-/).map(({ props }) => Number(String(props.testID).split('-').at(-1)));

async function renderChart() {
  const animeApi = { ...createFakeAnimeApi([PREQUEL, ...TITLES]), getSeason };
  const networkMonitor = createFakeNetworkMonitor();
  const app = await renderApp({
    path: '/season/2023/fall',
    entries: [buildEntry(PREQUEL.animeId, { status: 'completed', userScore: 10 })],
    metadata: [PREQUEL],
    services: { animeApi, networkMonitor },
  });
  await advanceTime(100);
  return { ...app, animeApi, networkMonitor };
}

beforeEach(() => {
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(null);
  jest.spyOn(Image, 'prefetch').mockClear().mockResolvedValue(true);
});

test('lists a sequel first, adds with one tap, and requests covers in the order of the server', async () => {
  const { animeApi, store } = await renderChart();
  expect(getRowIds()).toEqual([3, 1, 2]);
  await pressButton(/テスト作品 2 to Want$/);
  expect(selectEntry(store.getState(), 2)?.status).toBe('want');

  fireEvent.press(screen.getByRole('radio', { name: /^Premiere/ }));
  await advanceTime(100);
  expect(getRowIds()).toEqual([3, 2, 1]);
  expect(jest.spyOn(Image, 'prefetch').mock.calls.map(([url]) => url)).toEqual(
    TITLES.map(({ animeId }) => animeApi.getCoverUrl(animeId, 'small')),
  );
});

test('loads on reconnection, and again after a failure', async () => {
  const { networkMonitor } = await renderChart();
  act(() => networkMonitor.setOnline(false));
  await pressButton('Later season');
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  getSeason.mockRejectedValueOnce(new ApiError('provider-failed'));
  act(() => networkMonitor.setOnline(true));
  await advanceTime(100);
  await pressButton('Try again');
  await advanceTime(100);
  expect(getRowIds()).toHaveLength(3);
});

test('dates a late-night premiere by its broadcast day, as Schedule does', async () => {
  await renderChart();
  expect(screen.getByTestId('season-title-1')).toHaveTextContent(/Sun, Oct 8, 2023 ·/);
  expect(screen.getByTestId('season-title-2')).toHaveTextContent(/Sat, Oct 7, 2023, late night ·/);
});

test('on a narrow screen, the status of a library title replaces its badges', async () => {
  const window = Dimensions.get('window');
  await renderChart();
  await pressButton(/テスト作品 2 to Want$/);
  act(() => Dimensions.set({ window: { ...window, width: 320, fontScale: 1 } }));
  expect(screen.getByTestId('season-title-2')).toHaveTextContent(/Madhouse.?Want/);
  act(() => Dimensions.set({ window }));
  expect(screen.getByTestId('season-title-2')).toHaveTextContent(/MadhouseTV.?Want/);
});

test('shows the saved copy of a season offline and after a failure, until a request succeeds', async () => {
  const { networkMonitor } = await renderChart();
  act(() => networkMonitor.setOnline(false));
  await pressButton('Later season');
  await pressButton('Earlier season');
  expect(getRowIds()).toEqual([3, 1, 2]);
  expect(screen.getByText(/^Saved copy, last updated/)).toBeOnTheScreen();

  getSeason.mockRejectedValueOnce(new ApiError('provider-failed'));
  act(() => networkMonitor.setOnline(true));
  await advanceTime(100);
  expect(getRowIds()).toEqual([3, 1, 2]);
  getSeason.mockResolvedValueOnce({ results: TITLES.slice(0, 1) });
  await pressButton('Try again');
  expect(getRowIds()).toEqual([1]);
  expect(screen.queryByText(/^Saved copy/)).toBeNull();
});

test.each([
  ['Clear cached data', clearCachedData()],
  ['Erase everything', eraseAllData({ deleteCloudCopy: false })],
])('a saved season counts as stored data until "%s"', async (_name, thunk) => {
  const { store, services } = await renderChart();
  const measureSchedule = async () =>
    (await measureStorage(services.storage, services.covers)).byteCounts.schedule;
  expect(await measureSchedule()).toBeGreaterThan(JSON.stringify(TITLES).length);
  await act(() => store.dispatch(thunk));
  expect(await measureSchedule()).toBe(0);
});

test('Back returns from the titles of a studio to the title', async () => {
  const { view } = await renderChart();
  fireEvent.press(screen.getByText('テスト作品 1'));
  await advanceTime(100);
  await pressButton('Madhouse');
  expect(view.getPathname()).toBe('/browse/studio/11');
  await pressButton('Back');
  expect(view.getPathname()).toBe('/anime/1');
});
