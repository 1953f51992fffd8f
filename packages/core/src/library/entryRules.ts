import { isEqual } from 'es-toolkit/predicate/isEqual';

import { formatPartialDate, isFutureDate, parsePartialDate, type PartialDate } from './completionDate';
import {
  assembleEntry,
  assignFields,
  createTombstone,
  getEditTime,
  getLastEditTime,
  normalizeEntry,
  readGroup,
} from './fieldGroups';
import {
  type InactiveReason,
  type LibraryEntry,
  type LibraryStatus,
  MAX_NOTE_LENGTH,
  MAX_TOP_RANK,
} from './libraryEntry';
import { joinNoteTexts, joinNoteVersions } from './noteVersions';
import { changeTags } from './tags';
import {
  abandonRewatch,
  type EpisodeRange,
  finishRewatch,
  setEpisodeDate,
  setFinishDate,
  setInactiveReason,
  setProgress,
  setRewatchCount,
  setStatus,
  startRewatch,
  type ViewingContext,
} from './viewingRules';
import { formatTimestamp } from '../primitives';

export type EntryEdit =
  | { type: 'status'; status: LibraryStatus }
  /** Applies to the active rewatch when there is one. `isDated` logs the added episodes today. */
  | { type: 'progress'; watchedEpisodes: number; isDated?: boolean; isCatchUp?: boolean }
  /** With `includesFinish`, the finish date of that viewing becomes `date` too. */
  | { type: 'episodeDate'; range: EpisodeRange; date: string | null; includesFinish?: boolean }
  | { type: 'startDate'; date: PartialDate | null }
  | { type: 'completionDate'; date: PartialDate | 'aired' | null; rewatchIndex?: number }
  | { type: 'inactiveReason'; inactiveReason: InactiveReason | null }
  | { type: 'rewatch' }
  | { type: 'rewatchEnd'; state: 'finished' | 'abandoned' }
  | { type: 'rewatchCount'; count: number }
  | { type: 'score'; userScore: number | null }
  /** Gives a title its position in `rankedAnimeIds`, or no rank when it is absent. */
  | { type: 'topRank'; rankedAnimeIds: number[] }
  /** `concurrentText` arrived while `note` was being typed, and is kept beside it. */
  | { type: 'note'; note: string; concurrentText?: string }
  | { type: 'tags'; addedTags: string[]; removedTags: string[] }
  | { type: 'remove' };

export interface EditContext extends ViewingContext {
  animeId: number;
  airedDate?: PartialDate;
  /** The server's clock minus the phone's, as last measured. It corrects edit times, and no date. */
  clockOffsetMs: number;
  /** Distinguishes concurrent editors of a note. It is random for each launch, and identifies no device. */
  writerId: string;
}

function computeEditedEntry(
  entry: LibraryEntry,
  edit: Exclude<EntryEdit, { type: 'remove' }>,
  context: EditContext,
): LibraryEntry {
  switch (edit.type) {
    case 'status':
      return setStatus(entry, edit.status, context);
    case 'progress':
      return setProgress(entry, edit.watchedEpisodes, edit.isDated ?? false, context);
    case 'episodeDate': {
      const movedEntry = setEpisodeDate(entry, edit.range, edit.date, context);
      if (!edit.includesFinish || movedEntry === entry) return movedEntry;
      const finishDate = edit.date === null ? null : parsePartialDate(edit.date);
      return setFinishDate(movedEntry, finishDate, edit.range.rewatchIndex, context.nowMs);
    }
    case 'startDate':
      if (edit.date && isFutureDate(edit.date, context.nowMs)) return entry;
      return assignFields(entry, { startedOn: edit.date ? formatPartialDate(edit.date) : undefined });
    case 'completionDate': {
      const date = edit.date === 'aired' ? context.airedDate : edit.date;
      return date === undefined ? entry : setFinishDate(entry, date, edit.rewatchIndex, context.nowMs);
    }
    case 'inactiveReason':
      return setInactiveReason(entry, edit.inactiveReason ?? undefined, context);
    case 'rewatch':
      return startRewatch(entry);
    case 'rewatchEnd':
      return edit.state === 'finished' ? finishRewatch(entry, context) : abandonRewatch(entry);
    case 'rewatchCount':
      return setRewatchCount(entry, edit.count, context.episodesTotal);
    case 'score':
      return assignFields(entry, { userScore: edit.userScore ?? undefined });
    case 'topRank':
      return assignFields(entry, {
        topRank: edit.rankedAnimeIds.slice(0, MAX_TOP_RANK).indexOf(entry.animeId) + 1 || undefined,
      });
    case 'note':
      // A merged note above the limit can still be shortened.
      if (edit.note.length > Math.max(MAX_NOTE_LENGTH, entry.note?.length ?? 0)) return entry;
      if (edit.concurrentText) return { ...entry, note: joinNoteTexts(edit.concurrentText, edit.note) };
      return assignFields(entry, { note: edit.note.trim() === '' ? undefined : edit.note });
    case 'tags':
      return assignFields(entry, { tags: changeTags(entry.tags, edit.addedTags, edit.removedTags) });
  }
}

/** Always exceeds `previousEditTime`, so that a wrong clock cannot block later edits. */
function getNextEditTime(previousEditTime: string, { nowMs, clockOffsetMs }: EditContext): string {
  return formatTimestamp(Math.max(nowMs + clockOffsetMs, Date.parse(previousEditTime) + 1));
}

/**
 * Applies a real edit, which is the only kind of change that takes the current time, and only in the field
 * groups that it changes. Returns null when `edit` changes nothing. Only a status or a positive progress adds
 * a title that is absent or removed.
 */
export function applyEntryEdit(
  storedEntry: LibraryEntry | undefined,
  edit: EntryEdit,
  context: EditContext,
): LibraryEntry | null {
  const previousEntry = storedEntry ?? createTombstone(context.animeId);
  const canAddTitle = edit.type === 'status' || (edit.type === 'progress' && edit.watchedEpisodes >= 1);
  if (previousEntry.deleted && !canAddTitle) return null;
  if (edit.type === 'remove') {
    const editTime = getNextEditTime(getLastEditTime(previousEntry, getEditTime), context);
    return createTombstone(context.animeId, editTime, previousEntry.id);
  }

  const timestamp = formatTimestamp(context.nowMs);
  const currentEntry = previousEntry.deleted
    ? { ...normalizeEntry(previousEntry), deleted: false, addedAt: timestamp, statusChangedAt: timestamp }
    : previousEntry;
  const editedEntry = computeEditedEntry(currentEntry, edit, context);
  let hasChanged = false;
  const nextEntry = assembleEntry(editedEntry, (group) => {
    const previousVersion = readGroup(previousEntry, group);
    const { content } = readGroup(editedEntry, group);
    if (isEqual(content, previousVersion.content)) return previousVersion;
    hasChanged = true;
    const editTime = getNextEditTime(previousVersion.editTime, context);
    const noteVersion =
      group === 'note' ? joinNoteVersions([previousVersion], { [context.writerId]: editTime }) : undefined;
    return { content, editTime, originalEditTime: editTime, noteVersion };
  });
  return hasChanged ? nextEntry : null;
}
