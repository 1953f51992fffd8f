import { groupBy, isEqual } from 'es-toolkit';

import {
  createTitlePage,
  createTitleRow,
  getPageIndex,
  TITLE_PAGE_COUNT,
  type TitleListManifest,
  type TitlePage,
} from '@mitacho/core/catalogue/titlePage';
import { DAY_MS } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';
import { JAPAN_UTC_OFFSET_MS } from '@mitacho/core/schedule/broadcastTime';

import type { CatalogueIndex } from './CatalogueIndex';
import type { CatalogueTitle } from './CatalogueProvider';
import { getBundledIdTable } from '../idMapping/bundledIdTable';

export const CHANGE_RETENTION_DAYS = 35;
/** A phone parses a change file in one step. After a larger change, it reads the pages instead. */
export const MAX_CHANGED_TITLE_COUNT = 3_000;

function formatJapanDate(epochMs: number): string {
  return formatTimestamp(epochMs + JAPAN_UTC_OFFSET_MS).slice(0, 10);
}

function convertToRow(title: CatalogueTitle) {
  // An index that release 1.0 stored has neither `changedOn` nor `anilistId`.
  const fields = title.changedOn
    ? title
    : { anilistId: getBundledIdTable().getRow(title.animeId)?.anilistId, ...title };
  return createTitleRow(fields, title.coverSources !== null);
}

/** Sets `changedOn` of each title, by comparing its public row with that of `previousIndex`. */
export function assignChangeDates(
  titles: readonly CatalogueTitle[],
  previousIndex: CatalogueIndex | undefined,
  nowMs: number,
): CatalogueTitle[] {
  // Today's file is immutable once published, so a second refresh on one day adds to tomorrow's.
  const isPublished = previousIndex && formatJapanDate(previousIndex.builtAtMs) >= formatJapanDate(nowMs);
  const changeDate = formatJapanDate(isPublished ? previousIndex.builtAtMs + DAY_MS : nowMs);
  return titles.map((title) => {
    const previousTitle = previousIndex?.getTitle(title.animeId);
    const changedTitle = { ...title, changedOn: changeDate };
    return previousTitle?.changedOn && isEqual(convertToRow(previousTitle), convertToRow(changedTitle))
      ? { ...title, changedOn: previousTitle.changedOn }
      : changedTitle;
  });
}

export interface TitleList {
  manifest: TitleListManifest;
  getPage: (pageIndex: number) => TitlePage;
  /** A title that changed again later is only in the later file, which a client also reads. */
  getChanges: (date: string) => TitlePage;
}

export function createTitleList({ titles, builtAtMs }: CatalogueIndex): TitleList {
  const sortedTitles = [...titles].sort((left, right) => left.animeId - right.animeId);
  const titlesByPageIndex = groupBy(sortedTitles, ({ animeId }) => getPageIndex(animeId, TITLE_PAGE_COUNT));
  const titlesByDate = groupBy(sortedTitles, ({ changedOn }) => changedOn ?? '');
  const date = formatJapanDate(builtAtMs);
  const retentionStart = formatJapanDate(builtAtMs - CHANGE_RETENTION_DAYS * DAY_MS);
  const retainedDates = Object.keys(titlesByDate)
    .filter((changeDate) => changeDate > retentionStart && changeDate <= date)
    .sort();
  const changesSince =
    retainedDates
      .filter((changeDate) => (titlesByDate[changeDate]?.length ?? 0) > MAX_CHANGED_TITLE_COUNT)
      .at(-1) ?? retentionStart;
  const createPage = (pageTitles: CatalogueTitle[] = []) => createTitlePage(pageTitles.map(convertToRow));
  return {
    manifest: {
      version: String(builtAtMs),
      pageCount: TITLE_PAGE_COUNT,
      date,
      changesSince,
      changeDates: retainedDates.filter((changeDate) => changeDate > changesSince),
    },
    getPage: (pageIndex) => createPage(titlesByPageIndex[pageIndex]),
    getChanges: (changeDate) => createPage(titlesByDate[changeDate]),
  };
}
