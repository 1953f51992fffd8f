import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';
import pLimit, { type LimitFunction } from 'p-limit';

import { ApiError, type RequestOptions } from '@/services/animeApi';
import { parseTitleRow, type TitleRow } from '@mitacho/core/catalogue/titlePage';
import { formatTimestamp } from '@mitacho/core/primitives';

import { storeLibraryMetadata } from './storeLibraryMetadata';
import type { QueryContext } from '../api/queries';

export interface TitleListContext extends Pick<
  QueryContext,
  'animeApi' | 'storage' | 'dispatch' | 'getState'
> {
  options: RequestOptions;
}

/** Bounds the validation that runs between two frames under Hermes. */
const ROWS_PER_TASK = 100;

const queuesByStorage = new WeakMap<object, LimitFunction>();

/** Without this, a page could be stored after the changes that it lacks had been applied. */
export function runExclusive<Result>(
  { storage }: TitleListContext,
  task: () => Promise<Result>,
): Promise<Result> {
  const enqueueTask = queuesByStorage.get(storage) ?? pLimit(1);
  queuesByStorage.set(storage, enqueueTask);
  return enqueueTask(task);
}

export function throwIfCancelled({ options }: TitleListContext): void {
  if (options.signal?.aborted) throw new ApiError('cancelled');
}

/** Stores `rows` as library metadata. Those of `expectedAnimeIds` without a valid row count as not found. */
export async function storeTitleRows(
  context: TitleListContext,
  rows: TitleRow[],
  expectedAnimeIds: number[] = [],
): Promise<void> {
  if (rows.length + expectedAnimeIds.length === 0) return;
  const fetchedAt = formatTimestamp(Date.now());
  const parseRow = (row: TitleRow) =>
    parseTitleRow(row, context.animeApi.getCoverUrl(Number(row.animeId), 'small'), fetchedAt) ?? [];
  const [firstRows = [], ...laterChunks] = chunk(rows, ROWS_PER_TASK);
  const results = firstRows.flatMap(parseRow);
  for (const laterRows of laterChunks) {
    await delay(0);
    results.push(...laterRows.flatMap(parseRow));
  }
  const foundIds = new Set(results.map(({ animeId }) => animeId));
  context.dispatch(
    storeLibraryMetadata(
      results,
      expectedAnimeIds.filter((animeId) => !foundIds.has(animeId)),
    ),
  );
}
