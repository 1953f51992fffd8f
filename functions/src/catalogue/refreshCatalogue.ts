import { sumBy } from 'es-toolkit';

import { addJapaneseNames, type NameSources } from './addJapaneseNames';
import { createCatalogueIndex } from './CatalogueIndex';
import type { CatalogueProvider } from './CatalogueProvider';
import type { CatalogueStore } from './CatalogueStore';
import { crawlCatalogue, type CrawlOptions } from './crawlCatalogue';
import { assignChangeDates } from './titleList';
import { getBundledIdTable, type IdTable } from '../idMapping/bundledIdTable';
import { logInfo, logWarning } from '../logger';
import { OperatorError } from '../OperatorError';

const MIN_TITLE_COUNT_RATIO = 0.9;

export interface RefreshOptions extends CrawlOptions {
  nameSources?: NameSources;
  refreshIdTable?: () => Promise<IdTable>;
  /** Nothing is fetched while the current version is younger than this, unless `checkpoint` requires a crawl. */
  minVersionAgeMs?: number;
}

/**
 * Pages through the whole catalogue and stores it as a new version. A failed or unfinished crawl keeps the
 * current version, and the next call continues it from `checkpoint`.
 */
export async function refreshCatalogue(
  provider: CatalogueProvider,
  store: CatalogueStore,
  { nameSources = {}, refreshIdTable, minVersionAgeMs = -Infinity, ...crawlOptions }: RefreshOptions = {},
): Promise<void> {
  const manifest = await store.readManifest();
  const isRecent = manifest && Date.now() - Date.parse(manifest.version) < minVersionAgeMs;
  if (isRecent && !(await crawlOptions.checkpoint?.isCrawlRequired())) return logInfo('Catalogue is current');

  // Before the crawl, so that the schedule gets new ids while the catalogue is unavailable.
  const idTable = (await refreshIdTable?.()) ?? getBundledIdTable();
  const pages = await crawlCatalogue(provider, crawlOptions);
  if (!pages) return logInfo('Catalogue crawl continues in the next run');

  // The catalogue repeats ids, even within one page.
  const titlesById = new Map(pages.flatMap((page) => page.titles).map((title) => [title.animeId, title]));
  const invalidRecordCount = sumBy(pages, (page) => page.invalidRecordCount);
  const titles = [...titlesById.values()].map((title) => ({
    ...title,
    anilistId: idTable.getRow(title.animeId)?.anilistId,
  }));
  const currentTitleCount = manifest?.titleCount ?? 0;
  const expectedTitleCount = Math.max(1, currentTitleCount, titles.length + invalidRecordCount);
  if (titles.length < expectedTitleCount * MIN_TITLE_COUNT_RATIO) {
    await crawlOptions.checkpoint?.clearPages();
    throw new OperatorError(
      `The fetched catalogue is incomplete: titleCount=${titles.length}, expectedTitleCount=${expectedTitleCount}`,
    );
  }

  // An unreadable version must not prevent its replacement. Every title then counts as changed.
  const previousIndex =
    manifest &&
    (await store.readDataset(manifest, 'titles').then(
      (previousTitles) => createCatalogueIndex(previousTitles, Date.parse(manifest.version)),
      (error: unknown) => void logWarning('Previous catalogue version is unreadable', error),
    ));
  await store.writeVersion({
    titles: assignChangeDates(
      await addJapaneseNames(titles, previousIndex, nameSources, idTable),
      previousIndex,
      Date.now(),
    ),
    covers: titles.flatMap(({ animeId, coverSources }) => (coverSources ? [[animeId, coverSources]] : [])),
  });
  await crawlOptions.checkpoint?.clearPages();
  logInfo('Catalogue refreshed', { titleCount: titles.length, invalidRecordCount });
}
