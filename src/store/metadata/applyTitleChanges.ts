import { groupBy } from 'es-toolkit/array/groupBy';

import { removeKeysByPrefix, TITLE_LIST_KEY_PREFIX } from '@/storage/storageKeys';
import { readTitlePage, writeTitlePage } from '@/storage/titlePageCache';
import {
  createTitlePage,
  getPageIndex,
  readTitleRows,
  type TitleListManifest,
  type TitleRow,
  upsertTitleRows,
} from '@mitacho/core/catalogue/titlePage';
import { DAY_MS, isExpired } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';

import { titleListUpdated } from './metadataSlice';
import { storeTitleRows, throwIfCancelled, type TitleListContext } from './titleListContext';
import type { RootState } from '../storeTypes';

function canApplyChanges(
  { titleList, byAnimeId }: RootState['metadata'],
  manifest: TitleListManifest,
): boolean {
  if (titleList) return titleList.pageCount === manifest.pageCount && titleList.date >= manifest.changesSince;
  // The first check reads only the latest file. Metadata that release 1.0 stored has no `airingStatus`.
  return Object.values(byAnimeId).every(
    ({ airingStatus, fetchedAt }) => airingStatus && !isExpired(fetchedAt, DAY_MS, Date.now()),
  );
}

async function applyChangeFiles(
  context: TitleListContext,
  dates: string[],
  pageCount: number,
): Promise<void> {
  const { animeApi, storage, getState, options } = context;
  const rows: TitleRow[] = [];
  for (const date of dates)
    rows.push(...readTitleRows(await animeApi.getTitleChanges(date, options), () => true));
  const changedIds = new Set(rows.map(({ animeId }) => animeId));
  const rowsByPageIndex = groupBy(rows, ({ animeId }) => getPageIndex(Number(animeId), pageCount));

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const completePage = await readTitlePage(storage, 'complete', pageIndex);
    const page = completePage ?? (await readTitlePage(storage, 'partial', pageIndex)) ?? createTitlePage([]);
    throwIfCancelled(context);
    const changedRows = rowsByPageIndex[pageIndex];
    if (changedRows) {
      upsertTitleRows(page, changedRows);
      await writeTitlePage(storage, completePage ? 'complete' : 'partial', pageIndex, page);
    }
    const { library, metadata } = getState();
    // A title added since the last check may have come from a cached detail that predates earlier changes.
    const isUnchecked = (animeId: number) =>
      (metadata.byAnimeId[animeId]?.fetchedAt ?? '') > (metadata.titleList?.checkedAt ?? '');
    await storeTitleRows(
      context,
      readTitleRows(
        page,
        (animeId) => animeId in library.entries && (changedIds.has(animeId) || isUnchecked(animeId)),
      ),
    );
  }
}

/**
 * Updates the library's metadata and the stored pages to the current manifest, and resolves with it.
 * When the change files do not reach back far enough, it discards the pages and sets `needsFullRead`.
 */
export async function applyTitleChanges(context: TitleListContext): Promise<TitleListManifest> {
  const { animeApi, storage, dispatch, getState, options } = context;
  const manifest = await animeApi.getTitleListManifest(options);
  const { date, changeDates, pageCount } = manifest;
  const { metadata } = getState();
  const { titleList } = metadata;
  const isContinuous = canApplyChanges(metadata, manifest);
  const unreadDates = titleList
    ? changeDates.filter((changeDate) => changeDate > titleList.date)
    : changeDates.slice(-1);
  // Without `titleList`, the date of any stored page is unknown.
  if (!isContinuous || !titleList) await removeKeysByPrefix(storage, TITLE_LIST_KEY_PREFIX);
  if (isContinuous && unreadDates.length > 0) await applyChangeFiles(context, unreadDates, pageCount);
  throwIfCancelled(context);
  dispatch(
    titleListUpdated({
      date,
      pageCount,
      checkedAt: formatTimestamp(Date.now()),
      needsFullRead: !isContinuous || Boolean(titleList?.needsFullRead),
    }),
  );
  return manifest;
}
