import { delay } from 'es-toolkit';
import pRetry from 'p-retry';

import { MINUTE_MS } from '@mitacho/core/duration';

import { addJapaneseNames, type NameSources } from './addJapaneseNames';
import { createCatalogueIndex } from './CatalogueIndex';
import type { CatalogueProvider, CatalogueTitle } from './CatalogueProvider';
import type { CatalogueStore } from './CatalogueStore';
import { assignChangeDates } from './titleList';
import { getAnilistId } from '../idMapping/getAnilistId';
import { logInfo, logWarning } from '../logger';
import { OperatorError } from '../OperatorError';
import { ProviderError } from '../providers/ProviderError';

const PAGE_RETRY_COUNT = 5;
const PAGE_REQUEST_OPTIONS = { timeoutMs: 30_000, maxQueueWaitMs: 2 * MINUTE_MS };
const MAX_RETRY_AFTER_SECONDS = 120;
const MIN_TITLE_COUNT_RATIO = 0.9;
const PAGES_PER_LOG_ENTRY = 25;

type RefreshProgress = Record<'fetchedPageCount' | 'pageCount' | 'titleCount' | 'invalidRecordCount', number>;

export interface RefreshOptions {
  nameSources?: NameSources;
  /** Replaces the progress entries in the log. */
  onProgress?: (progress: RefreshProgress) => void;
}

function logProgress(progress: RefreshProgress) {
  const { fetchedPageCount, pageCount } = progress;
  if (fetchedPageCount % PAGES_PER_LOG_ENTRY === 0 || fetchedPageCount === pageCount)
    logInfo('Catalogue pages fetched', progress);
}

/** A 4xx status other than 429 is permanent, or for 403 a block that further requests prolong. */
function isTransientError(error: unknown): error is ProviderError {
  if (!(error instanceof ProviderError) || (error.retryAfterSeconds ?? 0) > MAX_RETRY_AFTER_SECONDS)
    return false;
  return error.status === undefined || error.status === 429 || error.status >= 500;
}

function fetchPage(provider: CatalogueProvider, pageNumber: number) {
  return pRetry(
    async () => {
      const page = await provider.getTitlePage(pageNumber, PAGE_REQUEST_OPTIONS);
      if (page.titles.length + page.invalidRecordCount === 0 && pageNumber < page.pageCount)
        throw new ProviderError('catalogue', 'invalid-response');
      return page;
    },
    {
      retries: PAGE_RETRY_COUNT,
      async shouldRetry({ error }) {
        if (!isTransientError(error)) return false;
        if (error.retryAfterSeconds) await delay(error.retryAfterSeconds * 1_000);
        return true;
      },
    },
  );
}

/** Pages through the whole catalogue and stores it as a new version. A failure keeps the current version. */
export async function refreshCatalogue(
  provider: CatalogueProvider,
  store: CatalogueStore,
  { nameSources = {}, onProgress = logProgress }: RefreshOptions = {},
): Promise<void> {
  // The catalogue repeats ids, even within one page.
  const titlesById = new Map<number, CatalogueTitle>();
  let invalidRecordCount = 0;
  for (let pageNumber = 1, pageCount = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = await fetchPage(provider, pageNumber);
    for (const title of page.titles) titlesById.set(title.animeId, title);
    invalidRecordCount += page.invalidRecordCount;
    pageCount = page.pageCount;
    onProgress({ fetchedPageCount: pageNumber, pageCount, titleCount: titlesById.size, invalidRecordCount });
  }

  const titles = [...titlesById.values()].map((title) => ({
    ...title,
    anilistId: getAnilistId(title.animeId),
  }));
  const manifest = await store.readManifest();
  const currentTitleCount = manifest?.titleCount ?? 0;
  const expectedTitleCount = Math.max(1, currentTitleCount, titles.length + invalidRecordCount);
  if (titles.length < expectedTitleCount * MIN_TITLE_COUNT_RATIO)
    throw new OperatorError(
      `The fetched catalogue is incomplete: titleCount=${titles.length}, expectedTitleCount=${expectedTitleCount}`,
    );

  // An unreadable version must not prevent its replacement. Every title then counts as changed.
  const previousIndex =
    manifest &&
    (await store.readDataset(manifest, 'titles').then(
      (previousTitles) => createCatalogueIndex(previousTitles, Date.parse(manifest.version)),
      (error: unknown) => void logWarning('Previous catalogue version is unreadable', error),
    ));
  await store.writeVersion({
    titles: assignChangeDates(
      await addJapaneseNames(titles, previousIndex, nameSources),
      previousIndex,
      Date.now(),
    ),
    covers: titles.flatMap(({ animeId, coverSources }) => (coverSources ? [[animeId, coverSources]] : [])),
  });
}
