import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';

import type { MetadataByAnimeId } from '@mitacho/core/catalogue/anime';
import { getTitleKeys, hasCurrentKeys } from '@mitacho/core/search/titleKeys';

import { selectMetadataByAnimeId } from './metadataSelectors';
import { titleKeysComputed } from './metadataSlice';
import type { AppThunk } from '../storeTypes';

/** Bounds the work between two frames under Hermes. */
const TITLES_PER_TASK = 15;

/** Computes the missing and outdated keys in short tasks, and stores them in one action. */
export function storeTitleKeys(signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const records = Object.values(selectMetadataByAnimeId(getState())).filter(
      (anime) => !hasCurrentKeys(anime),
    );
    if (records.length === 0) return;
    for (const batch of chunk(records, TITLES_PER_TASK)) {
      batch.forEach(getTitleKeys);
      await delay(0);
      if (signal?.aborted) return;
    }
    const metadata = selectMetadataByAnimeId(getState());
    const keyedRecords: MetadataByAnimeId = {};
    // A record may have been replaced or erased meanwhile.
    for (const anime of records)
      if (metadata[anime.animeId] === anime)
        keyedRecords[anime.animeId] = { ...anime, titleKeys: getTitleKeys(anime) };
    dispatch(titleKeysComputed(keyedRecords));
  };
}
