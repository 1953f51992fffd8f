import type { CoverSize } from '@mitacho/core/catalogue/anime';

import type { CatalogueTitle } from './CatalogueProvider';

export interface CatalogueDatasets {
  titles: CatalogueTitle[];
  /** Stored separately, so that `serveCoverImage` does not load the titles. */
  covers: [animeId: number, sources: Record<CoverSize, string>][];
}

export type DatasetName = keyof CatalogueDatasets;

export interface CatalogueManifest {
  /** The timestamp at which the version was written. */
  version: string;
  titleCount: number;
  chunkCounts: Record<DatasetName, number>;
}

export interface CatalogueStore {
  /** Resolves with undefined until the first version has been written. */
  readManifest: () => Promise<CatalogueManifest | undefined>;
  readDataset: <Name extends DatasetName>(
    manifest: CatalogueManifest,
    name: Name,
  ) => Promise<CatalogueDatasets[Name]>;
  /** Readers see the previous version until all of `datasets` is stored. */
  writeVersion: (datasets: CatalogueDatasets) => Promise<void>;
}
