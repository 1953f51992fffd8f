import { range } from 'es-toolkit';

import { openAppStore } from '@/storage/persistence/openAppStore';
import { entriesReconciled } from '@/store/library/entriesSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import { selectTopTenIds, setTopTen } from '@/store/library/topTen';
import { moveRankedId } from '@mitacho/core/library/topTen';

import { buildEntry } from '../../../fakes/builders';
import { createFakeServices } from '../../../fakes/createFakeServices';

it('shows ten titles after a merge has left eleven ranks, and the next edit renumbers them', async () => {
  const store = await openAppStore(createFakeServices());
  const entries = [
    ...range(1, 11).map((animeId) => buildEntry(animeId, { topRank: animeId })),
    buildEntry(11, { topRank: 2, ratingUpdatedAt: '2026-06-01T00:00:00.000Z' }),
  ];
  store.dispatch(entriesReconciled({ entries, purgedAnimeIds: [] }));
  const rankedIds = selectTopTenIds(store.getState());
  expect(rankedIds).toEqual([1, 11, 2, 3, 4, 5, 6, 7, 8, 9]);

  store.dispatch(setTopTen(moveRankedId(rankedIds, 0, 2)));
  expect(selectEntries(store.getState()).map(({ topRank }) => topRank ?? 0)).toEqual([
    3, 2, 4, 5, 6, 7, 8, 9, 10, 0, 1,
  ]);
});
