import { str as computeCrc32 } from 'crc-32';

import { type GroupVersion, OLDEST_EDIT_TIME } from './fieldGroups';
import { MAX_MERGED_NOTE_LENGTH } from './libraryEntry';

/** A version vector: the time of the last edit of each writer that the text includes or replaced. */
type NoteVersion = Record<string, string>;

/** Under this key, the text replaced every edit up to that time. */
const ALL_WRITERS = '*';
const MAX_WRITER_COUNT = 16;
const TEXT_SEPARATOR = '\n\n---\n\n';

function getNoteVersion({ content: { note }, noteVersion, editTime }: GroupVersion): NoteVersion {
  if (note === undefined) return editTime > OLDEST_EDIT_TIME ? { [ALL_WRITERS]: editTime } : {};
  // An imported text has no writer. Its checksum makes a second import of it the same version.
  return noteVersion ?? { [computeCrc32(note).toString(36)]: OLDEST_EDIT_TIME };
}

/** Returns the version that includes each of `versions` and `additionalEdits`. */
export function joinNoteVersions(versions: GroupVersion[], additionalEdits: NoteVersion = {}): NoteVersion {
  const joinedVersion = { ...additionalEdits };
  for (const [writerId, editTime] of versions.flatMap((version) => Object.entries(getNoteVersion(version))))
    if (editTime > (joinedVersion[writerId] ?? '')) joinedVersion[writerId] = editTime;

  const overflowTime =
    Object.values(joinedVersion)
      .sort()
      .at(-MAX_WRITER_COUNT - 1) ?? '';
  if (overflowTime > (joinedVersion[ALL_WRITERS] ?? '')) joinedVersion[ALL_WRITERS] = overflowTime;
  const replacedTime = joinedVersion[ALL_WRITERS] ?? '';
  return Object.fromEntries(
    Object.entries(joinedVersion).filter(
      ([writerId, editTime]) => writerId === ALL_WRITERS || editTime > replacedTime,
    ),
  );
}

/** Returns whether the writer of `version` had seen every edit of `otherVersion`. */
export function includesNoteVersion(version: GroupVersion, otherVersion: GroupVersion): boolean {
  const seenEdits = getNoteVersion(version);
  return Object.entries(getNoteVersion(otherVersion)).every(
    ([writerId, editTime]) =>
      writerId === ALL_WRITERS || editTime <= (seenEdits[writerId] ?? seenEdits[ALL_WRITERS] ?? ''),
  );
}

/** Keeps both texts. A section that another one contains is not repeated. */
export function joinNoteTexts(olderText: string, newerText: string): string {
  const sections = [...new Set([olderText, newerText].flatMap((text) => text.split(TEXT_SEPARATOR)))];
  return sections
    .filter((section) => !sections.some((other) => other !== section && other.includes(section)))
    .join(TEXT_SEPARATOR)
    .slice(0, MAX_MERGED_NOTE_LENGTH);
}

/** Returns the joined `text` without the sections of `removedText`. */
export function removeNoteSections(text: string, removedText: string): string {
  const removedSections = removedText.split(TEXT_SEPARATOR);
  return text
    .split(TEXT_SEPARATOR)
    .filter((section) => !removedSections.includes(section))
    .join(TEXT_SEPARATOR);
}
