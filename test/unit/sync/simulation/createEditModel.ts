import { isEqual, omit } from 'es-toolkit';

import { createTombstone, readGroup } from '@mitacho/core/library/fieldGroups';
import { FIELD_GROUPS, type FieldGroup, type LibraryEntry } from '@mitacho/core/library/libraryEntry';

type Content = Partial<LibraryEntry>;

interface ModelEdit {
  animeId: number;
  group: FieldGroup;
  content: Content;
  timeMs: number;
  author: object;
  /** The phones that have shown this content. */
  viewers: Set<object>;
  /** False while its phone has had no connection since the edit. */
  maybeSent: boolean;
  isVersion1?: boolean;
  /**
   * A `required` edit must survive. An `optional` one may win, and a `withdrawn` one was reverted before it was
   * sent, so it replaces nothing. A `reverted` one replaced the edits before it, and need not survive itself.
   */
  state: 'required' | 'optional' | 'withdrawn' | 'reverted';
}

const DATE_FIELDS = ['addedAt', 'statusChangedAt', 'completedAt'] as const;
const ABSENT_ENTRY = createTombstone(1);

export const getContent = (entry: LibraryEntry | undefined, group: FieldGroup) =>
  readGroup(entry ?? ABSENT_ENTRY, group).content;

function holdsEdit(content: Content, edit: ModelEdit): boolean {
  if (edit.content.note) return content.note?.includes(edit.content.note) ?? false;
  return isEqual(
    edit.isVersion1 ? omit(content, ['startedOn', 'stoppedOn', 'watchLog', 'rewatches', 'topRank']) : content,
    edit.content,
  );
}

/** What the viewers did, in the order in which they did it. It reads no edit time and calls no merge. */
export function createEditModel() {
  const edits: ModelEdit[] = [];
  const listEdits = (animeId: number, group: FieldGroup) =>
    edits.filter((edit) => edit.animeId === animeId && edit.group === group);
  /** Whether another phone entered a score, note or tag after `removal`, which keeps the title. */
  const hasConcurrentValue = (removal: ModelEdit) =>
    edits.some(
      ({ animeId, group, content, author, timeMs }) =>
        animeId === removal.animeId &&
        group !== 'viewing' &&
        author !== removal.author &&
        timeMs > removal.timeMs &&
        Object.keys(content).length > 0,
    );

  return {
    addEdit(edit: Omit<ModelEdit, 'viewers' | 'timeMs'>) {
      edits.push({ ...edit, timeMs: Date.now(), viewers: new Set([edit.author]) });
    },
    markShown(phone: object, entry: LibraryEntry) {
      for (const group of FIELD_GROUPS) {
        const content = getContent(entry, group);
        for (const edit of listEdits(entry.animeId, group))
          if (edit.maybeSent && !edit.viewers.has(phone) && holdsEdit(content, edit)) edit.viewers.add(phone);
      }
    },
    markConnected(phone: object) {
      for (const edit of edits)
        if (edit.author === phone && edit.state !== 'withdrawn') edit.maybeSent = true;
    },
    /** An undo or an import can revert only the edits that its phone has shown. */
    addRestore(phone: object, animeId: number, group: FieldGroup, content: Content, wasRemoved: boolean) {
      for (const edit of listEdits(animeId, group)) {
        const previousState = edit.state;
        if (holdsEdit(content, edit)) {
          if (edit.state === 'withdrawn') edit.state = 'optional';
          // A backup file can carry an edit that was never sent.
          if (edit.author !== phone) edit.maybeSent = true;
          edit.viewers.add(phone);
        } else if (isEqual(omit(content, DATE_FIELDS), omit(edit.content, DATE_FIELDS))) {
          // An import brought this edit back, and lowered the dates that a fast clock put in the future.
          Object.assign(edit, { state: 'reverted', maybeSent: true });
        } else if (edit.viewers.has(phone)) {
          edit.state = edit.maybeSent ? 'reverted' : 'withdrawn';
        }
        // A removal is one edit of all four groups. It can still stand when the title was added again.
        if (edit.content.deleted)
          for (const other of edits)
            if (other.animeId === animeId && other.timeMs === edit.timeMs && other.state === previousState)
              other.state =
                edit.state === 'withdrawn' && previousState !== 'withdrawn' && !wasRemoved
                  ? 'optional'
                  : edit.state;
      }
    },
    /** Replace also takes back an unsent edit whose content happens to equal the file's. */
    markOverwritten(phone: object, animeId: number, group: FieldGroup) {
      for (const edit of listEdits(animeId, group))
        if (edit.author === phone && edit.state === 'required') edit.state = 'optional';
    },
    /** A removal stops applying when its tombstone expires. */
    expireEdits(isExpired: (edit: ModelEdit) => boolean) {
      for (const edit of edits)
        if (isExpired(edit)) Object.assign(edit, { state: 'reverted', maybeSent: true });
    },
    /** Returns the last required edit of each group of the title, with whether `entry` holds it or a later one. */
    checkEntry(animeId: number, entry: LibraryEntry | undefined) {
      return FIELD_GROUPS.flatMap((group) => {
        const candidates = listEdits(animeId, group).filter(({ state }) => state !== 'withdrawn');
        const lastIndex = candidates.findLastIndex(({ state }) => state !== 'optional');
        const lastEdit = candidates[lastIndex];
        if (lastEdit?.state !== 'required') return [];
        // A value inside a tombstone has not survived, since no screen shows it.
        const actual = getContent(entry?.deleted ? undefined : entry, group);
        const hasSurvived =
          candidates.slice(lastIndex).some((edit) => holdsEdit(actual, edit)) ||
          (lastEdit.content.deleted === true && hasConcurrentValue(lastEdit));
        return [{ animeId, group, expected: lastEdit.content, actual, hasSurvived }];
      });
    },
  };
}
