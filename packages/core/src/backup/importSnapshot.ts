import { z } from 'zod';

import {
  assembleEntry,
  createTombstone,
  getOriginalEditTime,
  hasSameContent,
  OLDEST_EDIT_TIME,
  readGroup,
} from '../library/fieldGroups';
import {
  FIELD_GROUPS,
  type FieldGroup,
  type LibraryEntry,
  libraryEntrySchema,
} from '../library/libraryEntry';
import { timestampSchema } from '../primitives';

export const importSnapshotRecordSchema = z.object({
  /** Null when the title was absent before the import. */
  previousEntry: libraryEntrySchema.nullable(),
  /** The edit time that the import left in the viewing group. Another value on the entry means a later edit. */
  importedUpdatedAt: timestampSchema,
  /** The same for the other groups, except those at `OLDEST_EDIT_TIME`. Absent in a record of release 1.0. */
  importedEditTimes: z.partialRecord(z.enum(FIELD_GROUPS), timestampSchema).optional(),
  /** A merge can add another phone's text to a note without changing its edit time. */
  importedNoteLength: z.int().optional(),
  /** Set when the import removed the title, whose tombstone can be absent or purged. */
  wasRemoved: z.literal(true).optional(),
});

export type ImportSnapshotRecord = z.infer<typeof importSnapshotRecordSchema>;

export function createSnapshotRecord(
  previousEntry: LibraryEntry | null,
  importedEntry: LibraryEntry | undefined,
): ImportSnapshotRecord {
  const importedEditTimes: ImportSnapshotRecord['importedEditTimes'] = {};
  const record: ImportSnapshotRecord = {
    previousEntry,
    importedUpdatedAt: OLDEST_EDIT_TIME,
    importedEditTimes,
  };
  if (!importedEntry || importedEntry.deleted) record.wasRemoved = true;
  if (!importedEntry) return record;
  if (importedEntry.note) record.importedNoteLength = importedEntry.note.length;
  for (const group of FIELD_GROUPS) {
    const editTime = getOriginalEditTime(importedEntry, group);
    if (group === 'viewing') record.importedUpdatedAt = editTime;
    else if (editTime !== OLDEST_EDIT_TIME) importedEditTimes[group] = editTime;
  }
  return record;
}

function isEditedSinceImport(record: ImportSnapshotRecord, entry: LibraryEntry, group: FieldGroup): boolean {
  const editTime = getOriginalEditTime(entry, group);
  if (group === 'viewing') return editTime !== record.importedUpdatedAt;
  if (!record.importedEditTimes) return editTime > record.importedUpdatedAt;
  if (group === 'note' && entry.note?.length !== record.importedNoteLength) return true;
  return editTime !== (record.importedEditTimes[group] ?? OLDEST_EDIT_TIME);
}

/**
 * Reverts the field groups of one title that were not edited after the import. The resulting `entry` is null
 * for an absent title, and undefined when nothing is reverted.
 */
export function revertImport(
  record: ImportSnapshotRecord,
  storedEntry: LibraryEntry | undefined,
): { entry: LibraryEntry | null | undefined; isEdited: boolean } {
  const { previousEntry, wasRemoved } = record;
  if (!storedEntry) return { entry: wasRemoved ? previousEntry : undefined, isEdited: !wasRemoved };
  const editedGroups = FIELD_GROUPS.filter((group) => isEditedSinceImport(record, storedEntry, group));
  if (editedGroups.length === 0) return { entry: previousEntry, isEdited: false };

  const earlierEntry = previousEntry ?? createTombstone(storedEntry.animeId);
  // Removing the title would also remove the later score, note or tags.
  if (earlierEntry.deleted) editedGroups.push('viewing');
  const entry = assembleEntry(storedEntry, (group) =>
    readGroup(editedGroups.includes(group) ? storedEntry : earlierEntry, group),
  );
  return { entry: hasSameContent(entry, storedEntry) ? undefined : entry, isEdited: true };
}
