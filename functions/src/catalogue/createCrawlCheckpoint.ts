import { range } from 'es-toolkit';
import { z } from 'zod';

import { DAY_MS } from '@mitacho/core/duration';

import type { CatalogueTitlePage } from './CatalogueProvider';
import { version } from '../../package.json';
import type { CacheStore } from '../cache/ProviderCache';
import type { FunctionsConfig } from '../config';

const PAGES_PER_SEGMENT = 20;
const MAX_IDLE_MS = 3 * DAY_MS;
const STATE_KEY = 'catalogue-crawl';

const stateSchema = z.object({ source: z.string(), segmentCount: z.int() });

export interface CrawlCheckpoint {
  /** Resolves with the first pages of an unfinished crawl, or with none. */
  readPages: () => Promise<CatalogueTitlePage[]>;
  /** Call it after each page. Resolves with whether `pages` completed a segment, and so are all stored. */
  savePages: (pages: CatalogueTitlePage[]) => Promise<boolean>;
  clearPages: () => Promise<void>;
  /** Resolves with whether the last crawl is unfinished, or had another server, page size or release. */
  isCrawlRequired: () => Promise<boolean>;
}

/** Uses the store directly, because the pages would evict every other entry from the memory cache. */
export function createCrawlCheckpoint(store: CacheStore, config: FunctionsConfig): CrawlCheckpoint {
  // Pages of another server, page size or release cannot be continued.
  const source = [config.providers.catalogue.baseUrl, config.cataloguePageSize, version].join(' ');
  const writeValue = (key: string, value: unknown) =>
    store.writeEntry(key, { value, fetchedAtMs: Date.now() });

  return {
    async readPages() {
      const entry = await store.readEntry(STATE_KEY);
      const state = stateSchema.safeParse(entry?.value).data;
      if (!entry || state?.source !== source || Date.now() - entry.fetchedAtMs > MAX_IDLE_MS) return [];
      const segments = await Promise.all(
        range(state.segmentCount).map((index) => store.readEntry(`${STATE_KEY}-${index}`)),
      );
      return segments.includes(null)
        ? []
        : segments.flatMap((segment) => segment?.value as CatalogueTitlePage[]);
    },

    async savePages(pages) {
      const segmentCount = pages.length / PAGES_PER_SEGMENT;
      if (!Number.isInteger(segmentCount)) return false;
      await writeValue(`${STATE_KEY}-${segmentCount - 1}`, pages.slice(-PAGES_PER_SEGMENT));
      await writeValue(STATE_KEY, { source, segmentCount });
      return true;
    },

    clearPages: () => writeValue(STATE_KEY, { source, segmentCount: 0 }),

    async isCrawlRequired() {
      const state = stateSchema.safeParse((await store.readEntry(STATE_KEY))?.value).data;
      return state?.source !== source || state.segmentCount > 0;
    },
  };
}
