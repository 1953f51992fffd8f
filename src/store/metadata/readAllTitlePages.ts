import { ApiError } from '@/services/animeApi';
import { readTitlePage, writeTitlePage } from '@/storage/titlePageCache';
import type { TitleListManifest, TitlePage } from '@mitacho/core/catalogue/titlePage';

import { throwIfCancelled, type TitleListContext } from './titleListContext';

/**
 * Visits every page in order, and downloads those that are not stored. `visitPage` cannot select pages or
 * end the download, so the requests reveal nothing about the titles that the caller needs.
 */
export async function readAllTitlePages(
  context: TitleListContext,
  { version, pageCount }: TitleListManifest,
  visitPage: (page: TitlePage, pageIndex: number) => Promise<void> | void,
): Promise<void> {
  const { animeApi, storage, options } = context;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const storedPage = await readTitlePage(storage, 'complete', pageIndex);
    throwIfCancelled(context);
    const page = storedPage ?? (await animeApi.getTitlePage(version, pageIndex, options));
    throwIfCancelled(context);
    // Only erasing all data removes `titleList`.
    if (!context.getState().metadata.titleList) throw new ApiError('cancelled');
    if (!storedPage) await writeTitlePage(storage, 'complete', pageIndex, page);
    await visitPage(page, pageIndex);
  }
}
