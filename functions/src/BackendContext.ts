import type { GetCatalogueIndex } from './catalogue/CatalogueIndex';
import type { CatalogueProvider } from './catalogue/CatalogueProvider';
import type { FunctionsConfig } from './config';
import type { ProviderClient } from './providers/createProviderClient';

/** The dependencies that the modules of one process share. */
export interface BackendContext {
  config: FunctionsConfig;
  catalogueClient: ProviderClient;
  catalogueProvider: CatalogueProvider;
  getCatalogueIndex: GetCatalogueIndex;
}
