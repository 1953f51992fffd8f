import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { listTopTenIds } from '@mitacho/core/library/topTen';

import { editEntries } from './editEntries';
import { selectEntries } from './librarySelectors';
import type { AppThunk } from '../storeTypes';

/** The result keeps its identity until the ranking changes. */
export const selectTopTenIds = createSelector([selectEntries], listTopTenIds, {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
});

/** Every title outside `rankedAnimeIds` loses its rank. */
export function setTopTen(rankedAnimeIds: number[]): AppThunk {
  return (dispatch, getState) => {
    const targets = selectEntries(getState()).filter(
      ({ animeId, topRank }) => topRank !== undefined || rankedAnimeIds.includes(animeId),
    );
    dispatch(editEntries(targets, { type: 'topRank', rankedAnimeIds }));
  };
}
