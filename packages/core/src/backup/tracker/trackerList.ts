export type TrackerField =
  | 'animeId'
  | 'status'
  | 'progress'
  | 'score'
  | 'startDate'
  | 'endDate'
  | 'rewatchCount'
  | 'rewatching'
  | 'history'
  | 'editTime'
  | 'note'
  | 'tags';

/** One dated event of a title's history. Without `episodes`, it is the end of a viewing. */
export interface WatchEvent {
  date: string;
  isRewatch: boolean;
  episodes?: [firstEpisode: number, lastEpisode: number];
}

/** One entry of another tracker's list. Its fields are unvalidated text, so that all formats share one reading. */
export interface TrackerRecord extends Partial<Record<Exclude<TrackerField, 'tags'>, string>> {
  /** Set when `animeId` has to be looked up. */
  anilistId?: number;
  title?: string;
  episodesTotal?: string;
  tags: string[];
  isFavourite?: boolean;
  createdAtMs?: number;
  updatedAtMs?: number;
  /** An edit time that could not be read. */
  editTime?: string;
  /** An event that could not be read. */
  history?: string;
  /** In chronological order. */
  events?: WatchEvent[];
}

export interface TrackerList {
  format: 'mal' | 'anilist';
  records: TrackerRecord[];
  /** The highest possible score, when the file states it. */
  scoreScale?: number;
  /** Taiga 2 writes the ids of the service that it syncs with, which need not be MyAnimeList. */
  hasUncertainIds: boolean;
}

/** A value that is not imported. With the field `animeId` or `status`, the whole entry is left out. */
export interface ImportOmission {
  /** Starts at 1. */
  entryNumber: number;
  animeId?: number;
  title?: string;
  field: TrackerField;
  reason: 'invalid' | 'missing' | 'ambiguous' | 'future' | 'tooLong' | 'missingId' | 'unmappedId';
  quotedValue: string | null;
}

export function isEntryOmission({ field }: ImportOmission): boolean {
  return field === 'animeId' || field === 'status';
}
