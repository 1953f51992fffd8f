import type { CatalogueEpisode, CreditRecord } from './detailRecords';
import type { ProviderRequestOptions } from './ProviderTransport';

/** The catalogue's lists for one title. Each is a separate request, so each fails alone. */
export interface CatalogueDetailProvider {
  getEpisodes(animeId: number): Promise<CatalogueEpisode[]>;
  /** The Japanese voice actors, main characters first. Names are romanised. */
  getCast(animeId: number, options?: ProviderRequestOptions): Promise<CreditRecord[]>;
  /** The principal staff, with English role names. */
  getStaff(animeId: number, options?: ProviderRequestOptions): Promise<CreditRecord[]>;
}
