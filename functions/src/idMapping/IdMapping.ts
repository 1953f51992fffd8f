export interface SourceIds {
  communityId: number | null;
  calendarId: number | null;
  /** False when a source that might supply a null id failed, so the id may exist. */
  isComplete: boolean;
}

export interface CatalogueTitleReference {
  animeId: number;
  titleJa: string | null;
  /** The calendar id in the catalogue's external links. */
  linkedCalendarId: number | null;
  /** From `getSeasonIndex`. */
  seasonIndex: number | null;
}

export interface CalendarTitleReference {
  calendarId: number;
  title: string;
}

/** Maps catalogue ids to and from the ids of the community service and the broadcast calendar. */
export interface IdMapping {
  /** Never rejects. `signal` ends the wait for the fallback sources. */
  findSourceIds(title: CatalogueTitleReference, signal?: AbortSignal): Promise<SourceIds>;
  /**
   * Returns the candidate animeIds by calendar id; a calendar title can span several catalogue titles.
   * An unmapped calendar id is absent. Never rejects: a failed fallback source is skipped.
   */
  findAnimeIds(titles: CalendarTitleReference[]): Promise<Map<number, number[]>>;
}
