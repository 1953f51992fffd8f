import type { YearSeason } from '@mitacho/core/catalogue/season';

import type { ProviderRequestOptions } from './createProviderClient';
import type { JapaneseDetail } from './detailRecords';
import type { TitleNames } from '../catalogue/CatalogueProvider';

export interface CommunityWork {
  communityId: number;
  /** Null when the community service does not know the title's catalogue id. */
  animeId: number | null;
  /** The title's id in the broadcast calendar. */
  calendarId: number | null;
  title: string;
}

export type NamedCommunityWork = CommunityWork & TitleNames;

/** The anime community service: readings and aliases, and Japanese episodes, cast and staff. */
export interface CommunityProvider {
  /** Pages through every work. */
  listWorkNames(options?: ProviderRequestOptions): Promise<NamedCommunityWork[]>;
  listSeasonWorks(season: YearSeason, options?: ProviderRequestOptions): Promise<CommunityWork[]>;
  /** Resolves to null when no work has `communityId`. */
  getWorkDetail(communityId: number, options?: ProviderRequestOptions): Promise<JapaneseDetail | null>;
}
