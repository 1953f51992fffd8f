import { range } from 'es-toolkit';

import { ApiError } from '@/services/animeApi';
import { createAppStore } from '@/store/createAppStore';
import { entriesEdited } from '@/store/library/entriesSlice';
import { refreshMetadata, selectMetadataRefresh } from '@/store/metadata/refreshMetadata';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { DAY_MS } from '@mitacho/core/duration';

import { buildAnime, buildEntry } from '../../../fakes/builders';
import { createFakeAnimeApi } from '../../../fakes/createFakeAnimeApi';
import { createFakeServices } from '../../../fakes/createFakeServices';

function createLibrary(entryCount: number, catalogue: AnimeCache[]) {
  const animeApi = createFakeAnimeApi(catalogue);
  const getMetadata = jest.spyOn(animeApi, 'getMetadata');
  const store = createAppStore(createFakeServices({ animeApi }));
  store.dispatch(
    entriesEdited(range(1, entryCount + 1).map((animeId) => buildEntry(animeId, { watchedEpisodes: 20 }))),
  );
  return { store, getMetadata };
}

afterEach(() => jest.useRealTimers());

it('loads in batches after a failure, and never rewrites an entry', async () => {
  const { store, getMetadata } = createLibrary(
    1_100,
    range(1, 1_101).map((animeId) => buildAnime(animeId)),
  );
  const { entries } = store.getState().library;
  getMetadata.mockRejectedValueOnce(new ApiError('network'));
  await store.dispatch(refreshMetadata());
  expect(selectMetadataRefresh(store.getState()).type).toBe('failed');

  await store.dispatch(refreshMetadata());
  expect(getMetadata.mock.calls.map(([animeIds]) => animeIds.length)).toEqual([500, 500, 500, 100]);
  expect(Object.keys(store.getState().metadata.byAnimeId)).toHaveLength(1_100);
  expect(store.getState().library.entries).toBe(entries);
});

it('refreshes after 7 days, and daily for an unknown total or an id that the catalogue lacks', async () => {
  jest.useFakeTimers();
  const { store, getMetadata } = createLibrary(3, [buildAnime(1), buildAnime(2, { episodesTotal: null })]);
  for (const elapsedDays of [0, 0.5, 1, 6]) {
    jest.setSystemTime(Date.now() + elapsedDays * DAY_MS);
    await store.dispatch(refreshMetadata());
  }
  expect(getMetadata.mock.calls.map(([animeIds]) => animeIds)).toEqual([
    [1, 2, 3],
    [2, 3],
    [1, 2, 3],
  ]);
});
