import { screen } from '@testing-library/react-native';
import { delay, once } from 'es-toolkit';

import { DETAIL_CACHE_KEY_PREFIX } from '@/storage/storageKeys';

import { advanceTime, renderApp } from './support/renderApp';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeAnimeApi } from '../fakes/createFakeAnimeApi';
import { createMemoryStorage } from '../fakes/createMemoryStorage';

const ANIME = buildAnime(1, { synopsisJa: '日本語のあらすじ' });

async function renderDetail(beforeCacheRead: () => Promise<void>) {
  const storage = createMemoryStorage();
  storage.hooks.beforeRead = (key) => key.startsWith(DETAIL_CACHE_KEY_PREFIX) && beforeCacheRead();
  await renderApp({
    path: '/anime/1',
    services: { animeApi: createFakeAnimeApi([ANIME]), storage },
    entries: [buildEntry(1)],
    metadata: [ANIME],
  });
  await screen.findByTestId('detail-screen');
}

it('shows a skeleton only once the cache read is slow', async () => {
  await renderDetail(once(() => delay(3_000)));
  expect(screen.queryByRole('progressbar')).toBeNull();
  await advanceTime(500);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await advanceTime(3_000);
  expect(await screen.findByText('日本語のあらすじ')).toBeOnTheScreen();
});

it('requests the detail when the cache read fails', async () => {
  await renderDetail(() => Promise.reject(new Error('disk I/O error')));
  expect(await screen.findByText('日本語のあらすじ')).toBeOnTheScreen();
});
