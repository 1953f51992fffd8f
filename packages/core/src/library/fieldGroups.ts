import { isEqual } from 'es-toolkit/predicate/isEqual';

import { createEntryId } from './entryId';
import { FIELD_GROUPS, type FieldGroup, knownEntrySchema, type LibraryEntry } from './libraryEntry';
import { setOwnProperty, spreadObjects } from '../ownProperties';
import { formatTimestamp } from '../primitives';

/** The edit time of a group that was never edited, and of imported data whose file states none. */
export const OLDEST_EDIT_TIME = formatTimestamp(0);

/** The content of each group, without edit times and version vectors. */
export const GROUP_FIELDS = {
  viewing: [
    'deleted',
    'status',
    'watchedEpisodes',
    'addedAt',
    'statusChangedAt',
    'completedAt',
    'completedAtPrecision',
    'inactiveReason',
    'startedOn',
    'stoppedOn',
    'watchLog',
    'rewatches',
  ],
  rating: ['userScore', 'topRank'],
  note: ['note'],
  tags: ['tags'],
} as const satisfies Record<FieldGroup, (keyof LibraryEntry)[]>;

const EDIT_TIME_FIELDS = {
  viewing: 'updatedAt',
  rating: 'ratingUpdatedAt',
  note: 'noteUpdatedAt',
  tags: 'tagsUpdatedAt',
} as const;

/** Returns `target` with `fields` applied. An undefined value removes its field, as JSON and Firestore need. */
export function assignFields<Target extends object>(
  target: Target,
  fields: NoInfer<Partial<Target>>,
): Target {
  const result = spreadObjects(target, fields);
  for (const name in fields) if (fields[name] === undefined) delete result[name];
  return result;
}

export function addMillisecond(timestamp: string): string {
  return formatTimestamp(Date.parse(timestamp) + 1);
}

/** A removal at `editTime` that holds no content. With `OLDEST_EDIT_TIME` it equals an absent title. */
export function createTombstone(
  animeId: number,
  editTime = OLDEST_EDIT_TIME,
  id = createEntryId(animeId),
): LibraryEntry {
  return {
    id,
    animeId,
    status: 'want',
    watchedEpisodes: 0,
    addedAt: OLDEST_EDIT_TIME,
    statusChangedAt: OLDEST_EDIT_TIME,
    completedAt: null,
    updatedAt: editTime,
    deleted: true,
  };
}

export function hasGroupContent(entry: LibraryEntry, group: FieldGroup): boolean {
  return group === 'viewing'
    ? !entry.deleted
    : GROUP_FIELDS[group].some((field) => entry[field] !== undefined);
}

/** The edit time of a group that states none, as in format version 1 and in a removal. */
function getImpliedEditTime(entry: LibraryEntry, group: FieldGroup): string {
  return entry.deleted || hasGroupContent(entry, group) ? entry.updatedAt : OLDEST_EDIT_TIME;
}

/** The time that orders the versions of `group` in a merge. */
export function getEditTime(entry: LibraryEntry, group: FieldGroup): string {
  return entry[EDIT_TIME_FIELDS[group]] ?? getImpliedEditTime(entry, group);
}

/** When the viewer made the edit that `group` holds. Earlier than `getEditTime` after some restores. */
export function getOriginalEditTime(entry: LibraryEntry, group: FieldGroup): string {
  return entry.originalEditTimes?.[group] ?? getEditTime(entry, group);
}

/** When the viewer last edited any group: the key of "Recently updated". */
export function getLastEditTime(entry: LibraryEntry, getTime = getOriginalEditTime): string {
  let lastEditTime = OLDEST_EDIT_TIME;
  for (const group of FIELD_GROUPS) {
    const editTime = getTime(entry, group);
    if (editTime > lastEditTime) lastEditTime = editTime;
  }
  return lastEditTime;
}

/** One version of one field group. */
export interface GroupVersion {
  content: Partial<LibraryEntry>;
  editTime: string;
  originalEditTime: string;
  noteVersion?: LibraryEntry['noteVersion'];
}

export function readGroup(entry: LibraryEntry, group: FieldGroup): GroupVersion {
  const editTime = getEditTime(entry, group);
  // A tombstone of format version 1 still holds the removed content.
  const isCleared = entry.deleted && (group === 'viewing' || entry[EDIT_TIME_FIELDS[group]] === undefined);
  const source = isCleared ? createTombstone(entry.animeId, editTime, entry.id) : entry;
  const content: Record<string, unknown> = {};
  for (const field of GROUP_FIELDS[group]) if (source[field] !== undefined) content[field] = source[field];
  const noteVersion = group === 'note' ? source.noteVersion : undefined;
  return { content, editTime, originalEditTime: getOriginalEditTime(entry, group), noteVersion };
}

/** `fallbackTitle` and the fields of later releases. */
export function getUngroupedFields(entry: LibraryEntry): Partial<LibraryEntry> {
  const fields: Record<string, unknown> = {};
  for (const name in entry) {
    const isUngrouped = name === 'fallbackTitle' || !Object.hasOwn(knownEntrySchema.shape, name);
    if (isUngrouped) setOwnProperty(fields, name, entry[name as keyof LibraryEntry]);
  }
  return fields;
}

/**
 * Builds the canonical entry of `baseEntry`'s title from one version of each group, so that equal versions
 * give deeply equal entries. Implied edit times are omitted.
 */
export function assembleEntry(
  baseEntry: LibraryEntry,
  getVersion: (group: FieldGroup) => GroupVersion,
  ungroupedFields = getUngroupedFields(baseEntry),
): LibraryEntry {
  const entry = { id: baseEntry.id, animeId: baseEntry.animeId } as LibraryEntry;
  // The viewing group comes first, and the implied edit times of the others depend on it.
  for (const group of FIELD_GROUPS) {
    const { content, editTime, originalEditTime, noteVersion } = getVersion(group);
    Object.assign(entry, content);
    if (
      group === 'viewing' ||
      editTime !== getImpliedEditTime(entry, group) ||
      (entry.deleted && hasGroupContent(entry, group))
    )
      entry[EDIT_TIME_FIELDS[group]] = editTime;
    if (originalEditTime < editTime)
      entry.originalEditTimes = { ...entry.originalEditTimes, [group]: originalEditTime };
    if (noteVersion && entry.note !== undefined) entry.noteVersion = noteVersion;
  }
  return entry.deleted ? entry : spreadObjects(entry, ungroupedFields);
}

/** Returns the canonical form of `entry`. It also empties a tombstone of format version 1. */
export function normalizeEntry(entry: LibraryEntry): LibraryEntry {
  return assembleEntry(entry, (group) => readGroup(entry, group));
}

export function hasSameGroupContent(left: LibraryEntry, right: LibraryEntry, group: FieldGroup): boolean {
  return isEqual(readGroup(left, group).content, readGroup(right, group).content);
}

/** Compares the content of the four groups, and no edit time. */
export function hasSameContent(left: LibraryEntry, right: LibraryEntry): boolean {
  return FIELD_GROUPS.every((group) => hasSameGroupContent(left, right, group));
}

/** Compares content and edit times. */
export function isSameVersion(left: LibraryEntry, right: LibraryEntry): boolean {
  return isEqual(left, right) || isEqual(normalizeEntry(left), normalizeEntry(right));
}
