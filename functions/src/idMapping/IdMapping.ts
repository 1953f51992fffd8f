import type { AnimeCache } from '@mitacho/core/catalogue/anime';

export interface CatalogueTitleReference {
  animeId: number;
  /** These load on demand, so a title in the id table does not wait for the catalogue. */
  getMetadata: () => Promise<Pick<AnimeCache, 'titleJa' | 'season' | 'year'>>;
  getLinkedCalendarId: () => Promise<number | null>;
}

export interface CalendarTitleReference {
  calendarId: number;
  title: string;
}

/**
 * Maps catalogue ids to and from those of the community service and the broadcast calendar. The sources
 * are, in order: the id table (bundled, plus ID_TABLE_URL), the community service's season list,
 * the catalogue's external links and an equal normalized title.
 */
export interface IdMapping {
  /** Rejects when no id was found and a source failed. `signal` ends the wait for a source. */
  findCommunityId(title: CatalogueTitleReference, signal?: AbortSignal): Promise<number | null>;
  /** Rejects when no id was found and a source failed. */
  findCalendarId(title: CatalogueTitleReference, signal?: AbortSignal): Promise<number | null>;
  /** Whether the calendar's record also covers catalogue titles other than `animeId`. */
  isCalendarIdShared(calendarId: number, animeId: number): Promise<boolean>;
  /**
   * Returns the candidate animeIds by calendar id; a calendar title can span several catalogue titles.
   * An unmapped calendar id is absent. Never rejects: a failed source is skipped.
   */
  findAnimeIds(titles: CalendarTitleReference[]): Promise<Map<number, number[]>>;
}
