import type { CatalogueDatasets, CatalogueStore } from '../../functions/src/catalogue/CatalogueStore';

export function createMemoryCatalogueStore(initialDatasets?: CatalogueDatasets): CatalogueStore {
  const versions = initialDatasets ? [initialDatasets] : [];
  return {
    readManifest() {
      const titleCount = versions.at(-1)?.titles.length;
      const version = new Date(versions.length - 1).toISOString();
      return Promise.resolve(
        titleCount === undefined ? undefined : { version, titleCount, chunkCounts: { titles: 1, covers: 1 } },
      );
    },
    readDataset({ version }, name) {
      const datasets = versions[Date.parse(version)];
      return datasets
        ? Promise.resolve(datasets[name])
        : Promise.reject(new Error(`Unknown version=${version}`));
    },
    writeVersion(datasets) {
      versions.push(datasets);
      return Promise.resolve();
    },
  };
}
