import type { CatalogueEpisode, CreditRecord } from './detailRecords';
import type { ProviderRequestOptions } from './ProviderTransport';

/** The catalogue's lists for one title. Each is a separate request, so each fails alone. */
export interface CatalogueDetailProvider {
  /** After a failure or a cancellation, the next call reuses the pages that were received. */
  getEpisodes(animeId: number, options?: ProviderRequestOptions): Promise<CatalogueEpisode[]>;
  /** The Japanese voice actors, main characters first. Names are romanised. */
  getCast(animeId: number, options?: ProviderRequestOptions): Promise<CreditRecord[]>;
  /** The principal staff, with English role names. */
  getStaff(animeId: number, options?: ProviderRequestOptions): Promise<CreditRecord[]>;
}
