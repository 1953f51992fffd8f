import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { AnimeApi } from '@/services/animeApi';
import { ApiError } from '@/services/animeApi';

import { advanceTime, renderApp } from './support/renderApp';
import { buildAnime } from '../fakes/builders';
import { createFakeAnimeApi } from '../fakes/createFakeAnimeApi';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';

const GENRES = ['Action', 'Adventure', 'Comedy', 'Drama', 'Fantasy'].map((name, index) => ({
  id: index + 1,
  name,
}));
const FRIEREN = buildAnime(52991, { titleJa: '葬送のフリーレン', titleEn: 'Frieren', genres: GENRES });
const FACETS = {
  genres: GENRES,
  studios: [...FRIEREN.studios, { id: 2, name: 'Kyoto Animation' }],
  years: [2023],
};

async function renderSearch(overrides?: Partial<AnimeApi>) {
  const fakeApi = createFakeAnimeApi([FRIEREN, buildAnime(1)]);
  const searchAnime = jest.fn(fakeApi.searchAnime);
  const networkMonitor = createFakeNetworkMonitor();
  const animeApi = { ...fakeApi, searchAnime, getSearchFacets: () => Promise.resolve(FACETS), ...overrides };
  const { store } = await renderApp({ path: '/search', services: { animeApi, networkMonitor } });
  await screen.findByTestId('search-input');
  const getRequests = () => searchAnime.mock.calls.map(([request]) => request);
  return { store, searchAnime, getRequests, networkMonitor };
}

async function typeKeyword(keyword: string, waitMs = 400) {
  fireEvent.changeText(screen.getByTestId('search-input'), keyword);
  await advanceTime(waitMs);
}

async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(0);
}

it('sends one trimmed keyword 400 ms after the last keystroke', async () => {
  const { getRequests } = await renderSearch();
  await typeKeyword(' \u3000');
  await typeKeyword('ﾌﾘ', 399);
  await typeKeyword('ﾌﾘｰﾚﾝ ', 399);
  expect(getRequests()).toEqual([]);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await advanceTime(1);
  expect(getRequests()).toEqual([{ keyword: 'ﾌﾘｰﾚﾝ' }]);
  expect(screen.getByTestId('search-input')).toHaveDisplayValue('ﾌﾘｰﾚﾝ ');
  expect(screen.getByText('葬送のフリーレン')).toBeOnTheScreen();
});

it('cancels a superseded request and ignores its late response', async () => {
  const { searchAnime } = await renderSearch();
  const lateResponse = { results: [FRIEREN], totalCount: 1 };
  searchAnime.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(lateResponse), 5_000)),
  );
  await typeKeyword('frieren');
  const options = searchAnime.mock.calls[0]?.[1];
  act(() => options?.onRateLimit?.());
  expect(screen.getByText('Busy, retrying…')).toBeOnTheScreen();

  await typeKeyword('nothing', 0);
  expect(options?.signal?.aborted).toBe(true);
  expect(screen.queryByText('Busy, retrying…')).toBeNull();
  await advanceTime(400);
  await advanceTime(5_000);
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('keeps the rows while a keyword is extended, but not after its search fails', async () => {
  const { searchAnime } = await renderSearch();
  await typeKeyword('frie');
  searchAnime.mockRejectedValueOnce(new ApiError('unavailable'));
  await typeKeyword('frier', 0);
  expect(screen.getByTestId('search-result-52991')).toBeOnTheScreen();
  await advanceTime(400);
  expect(screen.queryByTestId('search-result-52991')).toBeNull();
  await pressText('Try again');
  expect(screen.getByTestId('search-result-52991')).toBeOnTheScreen();
});

it('refuses a keyword over 200 characters without a request', async () => {
  const { getRequests } = await renderSearch();
  await typeKeyword('あ'.repeat(201));
  expect(screen.getByText('A keyword can have up to 200 characters.')).toBeOnTheScreen();
  expect(getRequests()).toEqual([]);
});

it('waits for a connection', async () => {
  const { getRequests, networkMonitor } = await renderSearch();
  act(() => networkMonitor.setOnline(false));
  await typeKeyword('frieren');
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(getRequests()).toEqual([]);
  act(() => networkMonitor.setOnline(true));
  expect(await screen.findByTestId('search-result-52991')).toBeOnTheScreen();
});

it('combines the three filters, and shows a filtered genre that would not fit', async () => {
  const getSearchFacets = jest.fn().mockRejectedValueOnce(new ApiError('network')).mockResolvedValue(FACETS);
  const { getRequests } = await renderSearch({ getSearchFacets });
  for (const text of ['Season', 'Try again', 'Fall', '2023', 'Done', 'Genre', 'Fantasy', 'Done', 'Studio'])
    await pressText(text);
  fireEvent.changeText(screen.getByLabelText('Find a studio'), 'ＭＡＤ');
  expect(screen.queryByText('Kyoto Animation')).toBeNull();
  await pressText('Madhouse');
  await advanceTime(400);
  expect(getRequests()).toEqual([{ season: 'fall', year: 2023, genreIds: [5], studioId: 11 }]);
  const row = within(screen.getByTestId('search-result-52991'));
  expect(row.getByText('Fantasy')).toBeOnTheScreen();
  expect(row.queryByText('Drama')).toBeNull();
});

it('adds a title, and keeps only the keyword that led to it as a recent search', async () => {
  const { store } = await renderSearch();
  await typeKeyword('frie');
  await typeKeyword('frieren');
  fireEvent.press(screen.getByTestId('quick-add-52991'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Completed' }));
  expect(store.getState().library.entries[52991]).toMatchObject({ status: 'completed', watchedEpisodes: 12 });
  expect(store.getState().recentSearches.keywords).toEqual(['frieren']);
});

it('keeps loaded rows offline, and sends a cancelled request again on reconnection', async () => {
  const { searchAnime, networkMonitor } = await renderSearch();
  searchAnime.mockImplementationOnce(() => new Promise(() => undefined));
  await typeKeyword('frieren');
  for (const isOnline of [false, true, false]) {
    act(() => networkMonitor.setOnline(isOnline));
    await advanceTime(0);
  }
  expect(searchAnime.mock.calls.map(([, options]) => options?.signal?.aborted)).toEqual([true, false]);
  expect(screen.getByTestId('search-result-52991')).toBeOnTheScreen();
});

it('neither keeps nor resends a keyword or an opened title after "Erase everything"', async () => {
  const { store, getRequests } = await renderSearch();
  await typeKeyword('frieren');
  await pressText('葬送のフリーレン');
  act(() => router.push('/settings/privacy'));
  for (const text of ['Erase everything', 'Erase']) {
    fireEvent.press(await screen.findByText(text));
    await advanceTime(1_000);
  }
  await advanceTime(0);
  expect(screen.getByText('Everything was erased')).toBeOnTheScreen();
  expect(getRequests()).toEqual([{ keyword: 'frieren' }]);
  expect(JSON.stringify(store.getState())).not.toMatch(/frieren/i);
});
