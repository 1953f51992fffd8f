import { createCompletionFields, isFutureDate, type PartialDate } from './completionDate';
import { createEntryId } from './entryId';
import {
  type InactiveReason,
  isWatchedStatus,
  type LibraryEntry,
  libraryEntrySchema,
  type LibraryStatus,
  MAX_WATCHED_EPISODES,
} from './libraryEntry';
import { formatTimestamp } from '../primitives';

export type EntryEdit =
  | { type: 'status'; status: LibraryStatus }
  | { type: 'progress'; watchedEpisodes: number }
  | { type: 'score'; userScore: number | null }
  | { type: 'completionDate'; date: PartialDate | 'aired' | null }
  | { type: 'inactiveReason'; inactiveReason: InactiveReason | null }
  | { type: 'rewatch' }
  | { type: 'remove' };

export interface EditContext {
  animeId: number;
  episodesTotal: number | null;
  airedDate?: PartialDate;
  nowMs: number;
}

const CONTENT_FIELDS = libraryEntrySchema.keyof().exclude(['updatedAt']).options;

/** Compares every field except `updatedAt`. */
export function hasSameContent(left: LibraryEntry, right: LibraryEntry): boolean {
  return CONTENT_FIELDS.every((field) => left[field] === right[field]);
}

/** Always exceeds `previous.updatedAt`, so that a wrong clock cannot block later edits. */
export function getNextUpdatedAt(previous: LibraryEntry | undefined, nowMs: number): string {
  return formatTimestamp(previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs);
}

export function clampProgress(watchedEpisodes: number, episodesTotal: number | null): number {
  return Math.max(0, Math.min(Math.trunc(watchedEpisodes), episodesTotal ?? MAX_WATCHED_EPISODES));
}

function createEntry({ animeId, nowMs }: EditContext): LibraryEntry {
  const timestamp = formatTimestamp(nowMs);
  return {
    id: createEntryId(animeId),
    animeId,
    status: 'want',
    watchedEpisodes: 0,
    addedAt: timestamp,
    statusChangedAt: timestamp,
    completedAt: null,
    updatedAt: timestamp,
    deleted: false,
  };
}

function clearInactiveReason({ inactiveReason, ...entry }: LibraryEntry): LibraryEntry {
  return entry;
}

function setStatus(entry: LibraryEntry, status: LibraryStatus, context: EditContext): LibraryEntry {
  const timestamp = formatTimestamp(context.nowMs);
  const statusChangedAt = status === entry.status ? entry.statusChangedAt : timestamp;
  const updatedEntry = { ...clearInactiveReason(entry), status, statusChangedAt };
  if (!isWatchedStatus(status)) return updatedEntry;
  return {
    ...updatedEntry,
    watchedEpisodes: context.episodesTotal ?? entry.watchedEpisodes,
    // On a title that is already watched, null means "unknown" and must not become today.
    completedAt: isWatchedStatus(entry.status) ? entry.completedAt : (entry.completedAt ?? timestamp),
  };
}

function setProgress(entry: LibraryEntry, requestedEpisodes: number, context: EditContext): LibraryEntry {
  const watchedEpisodes = clampProgress(requestedEpisodes, context.episodesTotal);
  const startsWatching = watchedEpisodes > entry.watchedEpisodes && !isWatchedStatus(entry.status);
  return { ...(startsWatching ? setStatus(entry, 'watching', context) : entry), watchedEpisodes };
}

function computeEditedEntry(entry: LibraryEntry, edit: EntryEdit, context: EditContext): LibraryEntry {
  switch (edit.type) {
    case 'status':
      return setStatus(entry, edit.status, context);
    case 'progress':
      return setProgress(entry, edit.watchedEpisodes, context);
    case 'score': {
      const { userScore, ...unscoredEntry } = entry;
      return edit.userScore === null ? unscoredEntry : { ...entry, userScore: edit.userScore };
    }
    case 'completionDate': {
      const date = edit.date === 'aired' ? context.airedDate : edit.date;
      if (!isWatchedStatus(entry.status) || date === undefined) return entry;
      if (date && isFutureDate(date, context.nowMs)) return entry;
      const { completedAtPrecision, ...otherFields } = entry;
      return { ...otherFields, ...createCompletionFields(date) };
    }
    case 'inactiveReason': {
      const activeEntry = setStatus(entry, 'watching', context);
      return edit.inactiveReason ? { ...activeEntry, inactiveReason: edit.inactiveReason } : activeEntry;
    }
    case 'rewatch':
      return { ...setStatus(entry, 'watching', context), watchedEpisodes: 0 };
    case 'remove':
      return { ...entry, deleted: true };
  }
}

/**
 * Applies the status and progress rules. Returns null when `edit` changes nothing.
 * Only a status or a positive progress adds a title that is absent or removed.
 */
export function applyEntryEdit(
  storedEntry: LibraryEntry | undefined,
  edit: EntryEdit,
  context: EditContext,
): LibraryEntry | null {
  const currentEntry = storedEntry?.deleted ? undefined : storedEntry;
  const canAddTitle = edit.type === 'status' || (edit.type === 'progress' && edit.watchedEpisodes >= 1);
  if (!currentEntry && !canAddTitle) return null;

  const editedEntry = computeEditedEntry(currentEntry ?? createEntry(context), edit, context);
  const nextEntry = {
    ...editedEntry,
    watchedEpisodes: clampProgress(editedEntry.watchedEpisodes, context.episodesTotal),
    updatedAt: getNextUpdatedAt(storedEntry, context.nowMs),
  };
  return currentEntry && hasSameContent(currentEntry, nextEntry) ? null : nextEntry;
}

/**
 * Returns `previousEntry` as a new edit of `currentEntry`, so that sync cannot reverse it.
 * A null `previousEntry` means that the title was absent, and gives a tombstone.
 */
export function restoreEntry(
  currentEntry: LibraryEntry,
  previousEntry: LibraryEntry | null,
  nowMs: number,
): LibraryEntry {
  return {
    ...(previousEntry ?? { ...currentEntry, deleted: true }),
    updatedAt: getNextUpdatedAt(currentEntry, nowMs),
  };
}

/** Returns whether the viewer is asked "Mark completed?" for `entry`. */
export function isReadyToComplete(entry: LibraryEntry, episodesTotal: number | null): boolean {
  return entry.status === 'watching' && episodesTotal !== null && entry.watchedEpisodes >= episodesTotal;
}
