import type { EntryEdit } from './entryRules';
import { assignFields } from './fieldGroups';
import type { FieldGroup, LibraryEntry } from './libraryEntry';
import { changeTags, getTagKey } from './tags';
import { setWatchDate } from './watchLog';

/** The values of a field group that are compared and reverted together. */
export interface RevertUnit {
  readValue: (entry: LibraryEntry) => unknown;
  /** Returns `entry` with the value from before the change. */
  revertValue: (entry: LibraryEntry) => LibraryEntry;
  /** True for what the viewer chose. Its side effects, such as filled episodes, are reverted only with it. */
  isPrimary: boolean;
}

function createFieldsUnit(
  before: LibraryEntry,
  fields: (keyof LibraryEntry)[],
  isPrimary = false,
): RevertUnit {
  const readValue = (entry: LibraryEntry): Partial<LibraryEntry> =>
    Object.fromEntries(fields.map((field) => [field, entry[field]]));
  return { readValue, revertValue: (entry) => assignFields(entry, readValue(before)), isPrimary };
}

/** The dates of the episodes that `edit` concerns, with the progress unless it only moved dates. */
function createEpisodesUnit(edit: EntryEdit, before: LibraryEntry, after: LibraryEntry): RevertUnit {
  const isDateEdit = edit.type === 'episodeDate';
  const { firstEpisode, lastEpisode } = isDateEdit
    ? edit.range
    : { firstEpisode: Math.min(before.watchedEpisodes, after.watchedEpisodes) + 1, lastEpisode: Infinity };
  const readRecords = ({ watchLog }: LibraryEntry) =>
    setWatchDate(setWatchDate(watchLog, 0, firstEpisode - 1, null), lastEpisode + 1, Infinity, null) ?? [];
  return {
    readValue: (entry) => [readRecords(entry), isDateEdit ? null : entry.watchedEpisodes],
    revertValue: (entry) =>
      assignFields(entry, {
        watchedEpisodes: (isDateEdit ? entry : before).watchedEpisodes,
        watchLog: readRecords(before).reduce(
          (watchLog, [date, first, last]) => setWatchDate(watchLog, first, last, date),
          setWatchDate(entry.watchLog, firstEpisode, lastEpisode, null),
        ),
      }),
    isPrimary: isDateEdit || edit.type === 'progress',
  };
}

function createTagUnit(before: LibraryEntry, tagKey: string): RevertUnit {
  const readValue = ({ tags = [] }: LibraryEntry) => tags.filter((tag) => getTagKey(tag) === tagKey);
  return {
    readValue,
    revertValue: (entry) =>
      assignFields(entry, { tags: changeTags(entry.tags, readValue(before), readValue(entry)) }),
    isPrimary: false,
  };
}

/** Divides `group` into the units of the change from `before` to `after`, in the order of reverting. */
export function listRevertUnits(
  group: FieldGroup,
  edit: EntryEdit,
  before: LibraryEntry,
  after: LibraryEntry,
): RevertUnit[] {
  switch (group) {
    case 'viewing':
      return [
        createFieldsUnit(
          before,
          ['status', 'statusChangedAt', 'inactiveReason', 'stoppedOn'],
          edit.type === 'status' || edit.type === 'inactiveReason',
        ),
        createEpisodesUnit(edit, before, after),
        createFieldsUnit(before, ['startedOn']),
        createFieldsUnit(before, ['completedAt', 'completedAtPrecision']),
        createFieldsUnit(before, ['rewatches']),
      ];
    case 'rating':
      return [createFieldsUnit(before, ['userScore']), createFieldsUnit(before, ['topRank'])];
    case 'note':
      return [createFieldsUnit(before, ['note'])];
    case 'tags': {
      const tagKeys = new Set([...(after.tags ?? []), ...(before.tags ?? [])].map(getTagKey));
      return [...tagKeys].map((tagKey) => createTagUnit(before, tagKey));
    }
  }
}
