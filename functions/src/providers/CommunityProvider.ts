import type { YearSeason } from '@mitacho/core/catalogue/season';

import type { JapaneseDetail } from './detailRecords';

export interface CommunityWork {
  communityId: number;
  /** Null when the community service does not know the title's catalogue id. */
  animeId: number | null;
  /** The title's id in the broadcast calendar. */
  calendarId: number | null;
  title: string;
}

/** The anime community service: search by Japanese reading, and Japanese episodes, cast and staff. */
export interface CommunityProvider {
  /** Matches `keyword` and its kana variants against titles and readings; the most watched is first. */
  searchWorks(keyword: string, signal?: AbortSignal): Promise<CommunityWork[]>;
  listSeasonWorks(season: YearSeason): Promise<CommunityWork[]>;
  /** Resolves to null when no work has `communityId`. */
  getWorkDetail(communityId: number): Promise<JapaneseDetail | null>;
}
