import { readTitlePage } from '@/storage/titlePageCache';
import { baseApi } from '@/store/api/baseApi';
import { createQueryFn, type QueryContext } from '@/store/api/queries';
import { applyTitleChanges } from '@/store/metadata/applyTitleChanges';
import { readAllTitlePages } from '@/store/metadata/readAllTitlePages';
import { runExclusive } from '@/store/metadata/titleListContext';
import {
  getPageIndex,
  readTitleRows,
  type TitlePage,
  type TitleRow,
} from '@mitacho/core/catalogue/titlePage';

/** The rows of the public title list, by `animeId`. Each is validated when it is displayed. */
type ListedTitles = Record<number, TitleRow>;

function addRows(titles: ListedTitles, page: TitlePage, animeIds: ReadonlySet<number>): void {
  for (const row of readTitleRows(page, (animeId) => animeIds.has(animeId)))
    titles[Number(row.animeId)] = row;
}

async function readStoredTitles({ storage, getState }: QueryContext, animeIds: number[]) {
  const titles: ListedTitles = {};
  const { titleList } = getState().metadata;
  if (!titleList) return { titles, hasMissingPage: true };
  const requestedIds = new Set(animeIds);
  let hasMissingPage = false;
  for (const pageIndex of new Set(animeIds.map((animeId) => getPageIndex(animeId, titleList.pageCount)))) {
    const page = await readTitlePage(storage, 'complete', pageIndex);
    if (page) addRows(titles, page, requestedIds);
    else hasMissingPage = true;
  }
  return { titles, hasMissingPage };
}

/** Downloads every page that is not stored, as the import itself would. No id leaves the device. */
function downloadTitles(context: QueryContext, animeIds: number[]) {
  return runExclusive(context, async () => {
    const titles: ListedTitles = {};
    const requestedIds = new Set(animeIds);
    const manifest = await applyTitleChanges(context);
    await readAllTitlePages(context, manifest, (page) => addRows(titles, page, requestedIds));
    return titles;
  });
}

export const { getStoredTitles, getDownloadedTitles } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStoredTitles: build.query({ queryFn: createQueryFn(readStoredTitles) }),
    getDownloadedTitles: build.query({ queryFn: createQueryFn(downloadTitles) }),
  }),
}).endpoints;
