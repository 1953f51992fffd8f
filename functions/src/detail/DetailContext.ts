import type { ProviderCache } from '../cache/ProviderCache';
import type { GetCatalogueIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueProvider } from '../catalogue/CatalogueProvider';
import type { FunctionsConfig } from '../config';
import type { IdMapping } from '../idMapping/IdMapping';
import type { BroadcastProvider } from '../providers/BroadcastProvider';
import type { CatalogueDetailProvider } from '../providers/CatalogueDetailProvider';
import type { CommunityProvider } from '../providers/CommunityProvider';
import type { EncyclopediaProvider } from '../providers/EncyclopediaProvider';

/** A provider is undefined when the operator has not configured it. */
export interface DetailContext {
  config: Pick<FunctionsConfig, 'coverBaseUrl'>;
  cache: ProviderCache;
  /** Bounds the wait for one title's sources. The default suits a viewer's request. */
  sourceTimeoutMs?: number;
  idMapping: IdMapping;
  getCatalogueIndex: GetCatalogueIndex;
  catalogueProvider: Pick<CatalogueProvider, 'getFullTitle'>;
  catalogueDetailProvider: CatalogueDetailProvider;
  communityProvider: CommunityProvider | undefined;
  broadcastProvider: Pick<BroadcastProvider, 'getTitles'> | undefined;
  encyclopediaProvider: EncyclopediaProvider | undefined;
}
