import { delay } from 'es-toolkit';
import pRetry from 'p-retry';

import { MINUTE_MS } from '@mitacho/core/duration';

import type { CatalogueProvider, CatalogueTitlePage } from './CatalogueProvider';
import type { CrawlCheckpoint } from './createCrawlCheckpoint';
import { logInfo } from '../logger';
import { ProviderError } from '../providers/ProviderError';

const PAGE_RETRY_COUNT = 5;
const PAGE_REQUEST_OPTIONS = { timeoutMs: 30_000, maxQueueWaitMs: 2 * MINUTE_MS };
const MAX_RETRY_AFTER_SECONDS = 120;
const PAGES_PER_LOG_ENTRY = 25;

type CrawlProgress = Record<'fetchedPageCount' | 'pageCount', number>;

export interface CrawlOptions {
  checkpoint?: CrawlCheckpoint;
  /** After this time, the crawl stops at its next checkpoint. */
  deadlineMs?: number;
  /** Replaces the progress entries in the log. */
  onProgress?: (progress: CrawlProgress) => void;
}

function logProgress(progress: CrawlProgress) {
  const { fetchedPageCount, pageCount } = progress;
  if (fetchedPageCount % PAGES_PER_LOG_ENTRY === 0 || fetchedPageCount === pageCount)
    logInfo('Catalogue pages fetched', progress);
}

/** A 4xx status other than 429 is permanent, or for 403 a block that further requests prolong. */
function isTransientError(error: unknown): error is ProviderError {
  if (!(error instanceof ProviderError) || (error.retryAfterSeconds ?? 0) > MAX_RETRY_AFTER_SECONDS)
    return false;
  if (error.kind === 'cancelled') return false;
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

/** Fetches the pages after `checkpoint`. Resolves with all pages, or with undefined when it stopped at `deadlineMs`. */
export async function crawlCatalogue(
  provider: CatalogueProvider,
  { checkpoint, deadlineMs = Infinity, onProgress = logProgress }: CrawlOptions,
): Promise<CatalogueTitlePage[] | undefined> {
  const pages = (await checkpoint?.readPages()) ?? [];
  const lastStoredPage = pages.pop();
  if (lastStoredPage) {
    // A title deleted since the last run shifts a later one into this page.
    const page = await fetchPage(provider, pages.length + 1);
    pages.push({ ...page, titles: [...lastStoredPage.titles, ...page.titles] });
    await checkpoint?.savePages(pages);
  }
  while (pages.length < (pages.at(-1)?.pageCount ?? 1)) {
    const page = await fetchPage(provider, pages.length + 1);
    pages.push(page);
    onProgress({ fetchedPageCount: pages.length, pageCount: page.pageCount });
    const isSaved = await checkpoint?.savePages(pages);
    if (isSaved && Date.now() > deadlineMs) return undefined;
  }
  return pages;
}
