import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { AnimeApi } from '@/services/animeApi';
import { ApiError } from '@/services/animeApi';

import { advanceTime, pressButton, renderApp } from './support/renderApp';
import { buildAnime } from '../fakes/builders';
import { createFakeAnimeApi } from '../fakes/createFakeAnimeApi';
import { createFakeAudio } from '../fakes/createFakeAudio';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';
import { buildDetail, buildSongs } from '../fakes/detailBuilders';

const DETAIL = buildDetail(buildAnime(1), {
  themeSongs: buildSongs(1, 6),
  relations: [{ animeId: 1, relatedId: 2, relation: 'Sequel', title: 'Second Season' }],
});
const MISSING_SONG_ORDER = 3;
const getPreviewUrl = (order: number) => `https://audio.test/${order}.m4a`;

const findPreview: AnimeApi['getPreview'] = (request) =>
  Promise.resolve({
    ...request,
    artist: 'Artist',
    previewCheckedAt: new Date().toISOString(),
    previewUrl: null,
    ...(request.order !== MISSING_SONG_ORDER && {
      previewUrl: getPreviewUrl(request.order),
      musicStoreUrl: 'https://store.test/song',
    }),
  });

async function renderSongs(getPreview = jest.fn(findPreview), detail = DETAIL) {
  const audio = createFakeAudio();
  const networkMonitor = createFakeNetworkMonitor();
  const fakeApi = createFakeAnimeApi([buildAnime(2)]);
  const getDetail = (animeId: number) =>
    animeId === 1 ? Promise.resolve(detail) : fakeApi.getDetail(animeId);
  await renderApp({
    path: '/anime/1',
    services: { audio, networkMonitor, animeApi: { ...fakeApi, getDetail, getPreview } },
  });
  await screen.findByText('Song 1');
  // Each look-up starts in the render that follows the previous one.
  for (let index = 0; index < DETAIL.themeSongs.length; index++) await advanceTime(0);
  return {
    audio,
    networkMonitor,
    getPreview,
    getRequestedOrders: () => getPreview.mock.calls.map(([{ order }]) => order),
  };
}

it('looks up the first songs without playing, and the others on demand', async () => {
  const { audio, getPreview, getRequestedOrders } = await renderSongs();
  expect(getRequestedOrders()).toEqual([1, 2, 3, 4]);
  expect(audio.getPlayingUrls()).toEqual([]);
  expect(screen.getByTestId('detail-song-OP3')).toHaveTextContent(/No preview/);
  expect(screen.getByRole('button', { name: 'Play Song 3' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'View Song 1 on iTunes' })).toBeOnTheScreen();
  expect(screen.getByText(/provided courtesy of iTunes/)).toBeOnTheScreen();
  await pressButton('Play Song 6');
  expect(getRequestedOrders()).toEqual([1, 2, 3, 4, 6]);
  expect(audio.getPlayingUrls()).toEqual([getPreviewUrl(6)]);
  expect(getPreview.mock.calls.map(([{ isPrefetch }]) => isPrefetch)).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
});

it('plays one song at a time until it is stopped or ends', async () => {
  const { audio } = await renderSongs();
  await pressButton('Play Song 1');
  await pressButton('Play Song 2');
  expect(audio.getPlayingUrls()).toEqual([getPreviewUrl(2)]);
  await pressButton('Stop Song 2');
  expect(audio.getPlayingUrls()).toEqual([]);
  await pressButton('Play Song 1');
  act(() => audio.emitEvent({ type: 'progress', fraction: 0.5 }));
  expect(screen.getByTestId('preview-progress')).toBeOnTheScreen();
  act(() => audio.emitEvent({ type: 'ended' }));
  expect(screen.getByRole('button', { name: 'Play Song 1' })).toBeOnTheScreen();
});

it('stops in the background and when a related title opens, and does not resume', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { audio } = await renderSongs();
  await pressButton('Play Song 1');
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(audio.getPlayingUrls()).toEqual([]);

  await pressButton('Play Song 1');
  await pressButton(/Second Season/);
  expect(await screen.findByRole('heading', { name: 'テスト作品 2' })).toBeOnTheScreen();
  expect(audio.getPlayingUrls()).toEqual([]);
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Play Song 1' })).toBeOnTheScreen();
  expect(audio.getPlayingUrls()).toEqual([]);
});

it('offers a retry, never "No preview", after a rate limit or a playback failure', async () => {
  const { audio, getPreview, getRequestedOrders } = await renderSongs(
    jest.fn(findPreview).mockRejectedValue(new ApiError('rate-limited')),
  );
  expect(getRequestedOrders()).toEqual([1]);
  await pressButton('Play Song 1');
  expect(screen.getByTestId('detail-song-OP1')).toHaveTextContent(/The service is busy/);
  expect(screen.queryByText('No preview')).toBeNull();

  getPreview.mockImplementation(findPreview);
  await pressButton('Try Song 1 again');
  act(() => audio.emitEvent({ type: 'failed' }));
  expect(screen.getByTestId('detail-song-OP1')).toHaveTextContent(/could not be played/);
  await pressButton('Try Song 1 again');
  expect(audio.getPlayingUrls()).toEqual([getPreviewUrl(1)]);
});

it('shows "Busy, retrying…" during the backoff, and does not start playing after a reconnection', async () => {
  const { audio, getPreview, networkMonitor } = await renderSongs();
  getPreview.mockImplementationOnce((_request, options) => new Promise(() => options?.onRateLimit?.()));
  await pressButton('Play Song 5');
  expect(screen.getByTestId('detail-song-OP5')).toHaveTextContent(/Busy, retrying…/);
  act(() => networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name: 'Play Song 1' })).toBeDisabled();
  expect(screen.getByText('Previews need a connection.')).toBeOnTheScreen();
  act(() => networkMonitor.setOnline(true));
  await advanceTime(0);
  expect(audio.getPlayingUrls()).toEqual([]);
});

it.each([
  [7, []],
  [1, [getPreviewUrl(1)]],
])('closing the list of all songs while song %i plays leaves %j playing', async (order, expectedUrls) => {
  const { audio } = await renderSongs(undefined, { ...DETAIL, themeSongs: buildSongs(1, 9) });
  await pressButton('Theme songs: Show all 9');
  await pressButton(`Play Song ${order}`);
  expect(audio.getPlayingUrls()).toEqual([getPreviewUrl(order)]);
  await pressButton('Close');
  expect(audio.getPlayingUrls()).toEqual(expectedUrls);
});
