import { animeIdSchema } from '@mitacho/core/primitives';

import { applyTitleChanges } from './applyTitleChanges';
import { readAllTitlePages } from './readAllTitlePages';
import { runExclusive } from './titleListContext';
import type { AppThunk } from '../storeTypes';

interface MappingOptions {
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Resolves with the `animeId` of each of `anilistIds` that the public title list has. No id leaves the
 * device. Rejects with an `ApiError`; another call continues after the pages that were stored.
 */
export function mapAnilistIds(
  anilistIds: Iterable<number>,
  { signal, onProgress }: MappingOptions = {},
): AppThunk<Promise<Map<number, number>>> {
  return (dispatch, getState, { animeApi, storage }) => {
    const context = { animeApi, storage, dispatch, getState, options: { signal } };
    const requestedIds = new Set<unknown>(anilistIds);
    return runExclusive(context, async () => {
      const animeIdsByAnilistId = new Map<number, number>();
      const manifest = await applyTitleChanges(context);
      await readAllTitlePages(context, manifest, ({ columns }, pageIndex) => {
        columns.anilistId?.forEach((anilistId, rowIndex) => {
          const animeId =
            requestedIds.has(anilistId) && animeIdSchema.safeParse(columns.animeId?.[rowIndex]).data;
          if (animeId) animeIdsByAnilistId.set(Number(anilistId), animeId);
        });
        onProgress?.((pageIndex + 1) / manifest.pageCount);
      });
      return animeIdsByAnilistId;
    });
  };
}
