import fc from 'fast-check';

import { applyEntryEdit, type EntryEdit } from '@mitacho/core/library/entryRules';
import {
  createTombstone,
  getEditTime,
  getLastEditTime,
  hasSameContent,
  normalizeEntry,
} from '@mitacho/core/library/fieldGroups';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';
import { revertToOriginalEditTimes, supersedeCloudVersion } from '@mitacho/core/library/restoreVersion';

import { arbitraryEntryEdit } from '../../../fakes/arbitraryEntryEdit';
import { buildEntry } from '../../../fakes/builders';

const START_MS = Date.parse('2027-01-15T12:00:00.000Z');
const baseEntry = buildEntry(1, { status: 'watching', watchedEpisodes: 3 });

function editEntry(entry: LibraryEntry, edit: EntryEdit, elapsedSeconds: number, writerId = 'a') {
  const context = {
    animeId: 1,
    episodesTotal: 12,
    nowMs: START_MS + elapsedSeconds * 1_000,
    clockOffsetMs: 0,
    writerId,
  };
  return applyEntryEdit(entry, edit, context) ?? entry;
}

function writeNote(entry: LibraryEntry, note: string, elapsedSeconds: number, writerId: string) {
  return editEntry(entry, { type: 'note', note }, elapsedSeconds, writerId);
}

it('keeps a completion when a stale phone later sets only a score', () => {
  const completedEntry = editEntry(baseEntry, { type: 'status', status: 'completed' }, 1);
  const scoredEntry = editEntry(baseEntry, { type: 'score', userScore: 9 }, 2);
  expect(mergeEntries(completedEntry, scoredEntry)).toMatchObject({
    status: 'completed',
    watchedEpisodes: 12,
    userScore: 9,
  });
});

it('does not make a version 1 score newer by editing the progress', () => {
  const entry = { ...baseEntry, userScore: 5 };
  const rescoredEntry = editEntry(entry, { type: 'score', userScore: 9 }, 1);
  const advancedEntry = editEntry(entry, { type: 'progress', watchedEpisodes: 4 }, 2);
  expect(mergeEntries(advancedEntry, rescoredEntry)).toMatchObject({ watchedEpisodes: 4, userScore: 9 });
});

it('keeps unknown fields through an edit and a merge', () => {
  const entry = libraryEntrySchema.parse({ ...baseEntry, watchedWith: ['family'] });
  const editedEntry = editEntry(entry, { type: 'progress', watchedEpisodes: 4 }, 1);
  const newerEntry = editEntry(baseEntry, { type: 'progress', watchedEpisodes: 5 }, 2);
  expect(mergeEntries(newerEntry, editedEntry)).toMatchObject({
    watchedEpisodes: 5,
    watchedWith: ['family'],
  });
});

describe('a removal', () => {
  const fullEntry = writeNote(
    { ...baseEntry, userScore: 8, tags: ['old'], fallbackTitle: 'Name' },
    'old',
    1,
    'a',
  );
  const tombstone = editEntry(fullEntry, { type: 'remove' }, 2);

  it('keeps nothing of the content, in format version 1 too', () => {
    expect(tombstone).toEqual(createTombstone(1, '2027-01-15T12:00:02.000Z'));
    expect(normalizeEntry({ ...baseEntry, userScore: 8, deleted: true })).toEqual(
      createTombstone(1, baseEntry.updatedAt),
    );
  });

  it('still clears every group of a stale version after the title is added again', () => {
    const addedEntry = writeNote(editEntry(tombstone, { type: 'status', status: 'want' }, 3), 'new', 4, 'b');
    expect(mergeEntries(addedEntry, fullEntry)).toEqual({ ...addedEntry, fallbackTitle: 'Name' });
  });

  it('does not hide the title from a later note of another phone', () => {
    const mergedEntry = mergeEntries(tombstone, writeNote(fullEntry, 'later', 3, 'b'));
    expect(mergedEntry).toMatchObject({ deleted: false, watchedEpisodes: 3, note: 'later' });
    expect(mergeEntries(mergedEntry, tombstone)).toBe(mergedEntry);
  });

  it('stands when another phone later restores an older value', () => {
    const restoredEntry = supersedeCloudVersion(
      fullEntry,
      editEntry(fullEntry, { type: 'score', userScore: null }, 3),
    )!;
    expect(hasSameContent(mergeEntries(tombstone, restoredEntry), tombstone)).toBe(true);
  });

  it('does not clear a later note that was joined with a restored one', () => {
    const restoredEntry = supersedeCloudVersion(fullEntry, writeNote(fullEntry, 'undone', 4, 'c'))!;
    const joinedEntry = mergeEntries(restoredEntry, writeNote(fullEntry, 'later', 3, 'b'));
    expect(mergeEntries(tombstone, joinedEntry)).toMatchObject({
      deleted: false,
      note: 'later\n\n---\n\nold',
    });
  });

  it('stands when another phone later clears a value', () => {
    expect(mergeEntries(tombstone, writeNote(fullEntry, '', 3, 'b')).deleted).toBe(true);
  });
});

describe('notes', () => {
  const firstEntry = writeNote(baseEntry, 'first', 1, 'a');

  it('keeps both texts of concurrent edits, once', () => {
    const left = writeNote(firstEntry, 'from A', 2, 'a');
    const right = writeNote(firstEntry, 'from B', 3, 'b');
    const mergedEntry = mergeEntries(left, right);
    expect(mergedEntry.note).toBe('from A\n\n---\n\nfrom B');
    const cleanedEntry = writeNote(mergedEntry, 'clean', 4, 'c');
    expect([firstEntry, left, right, mergedEntry].reduce(mergeEntries, cleanedEntry).note).toBe('clean');
  });

  it('replaces a text that the writer had seen, after any number of launches', () => {
    let entry = firstEntry;
    for (let index = 0; index < 100; index += 1)
      entry = writeNote(entry, `text ${index}`, 2 + index, `writer${index}`);
    expect(mergeEntries(firstEntry, entry).note).toBe('text 99');
    expect(Object.keys(entry.noteVersion!).length).toBeLessThanOrEqual(17);
  });

  it('does not bring back an imported text that the viewer has edited', () => {
    const importedEntry = { ...baseEntry, note: 'imported' };
    const editedEntry = writeNote(importedEntry, 'edited', 1, 'a');
    expect(
      mergeEntries(editedEntry, { ...importedEntry, noteUpdatedAt: '2027-02-01T00:00:00.000Z' }).note,
    ).toBe('edited');
  });
});

describe('a restored version', () => {
  const cloudEntry = editEntry(baseEntry, { type: 'status', status: 'favourite' }, 1);
  const restoredEntry = supersedeCloudVersion(baseEntry, cloudEntry)!;

  it('is exact when the cloud cannot hold a newer one', () => {
    expect(supersedeCloudVersion(baseEntry, baseEntry)).toEqual(baseEntry);
    expect(supersedeCloudVersion(null, null)).toBeNull();
  });

  it('is 1 ms newer than the cloud version, and keeps its position in "Recently updated"', () => {
    expect(getEditTime(restoredEntry, 'viewing')).toBe('2027-01-15T12:00:01.001Z');
    expect(getLastEditTime(restoredEntry)).toBe(baseEntry.updatedAt);
    expect(revertToOriginalEditTimes(restoredEntry)).toEqual(baseEntry);
  });
});

describe('histories of three phones', () => {
  const arbitraryVersions = fc
    .array(
      fc.tuple(fc.nat(2), fc.oneof({ weight: 4, arbitrary: arbitraryEntryEdit }, fc.nat(2)), fc.nat(5)),
      { maxLength: 40, size: 'max' },
    )
    .map((steps) => {
      const entries: [LibraryEntry, LibraryEntry, LibraryEntry] = [baseEntry, baseEntry, createTombstone(1)];
      for (const [index, step, elapsedSeconds] of steps)
        entries[index] =
          typeof step === 'number'
            ? mergeEntries(entries[index], entries[step]!)
            : editEntry(entries[index]!, step, elapsedSeconds, `writer${index}`);
      return entries;
    });

  function assertProperty(check: (entries: [LibraryEntry, LibraryEntry, LibraryEntry]) => void) {
    fc.assert(fc.property(arbitraryVersions, check), { seed: 2, numRuns: 500 });
  }

  it('merge to a valid entry in either order, and a second merge changes nothing', () =>
    assertProperty(([left, right]) => {
      const mergedEntry = mergeEntries(left, right);
      expect(libraryEntrySchema.parse(mergedEntry)).toEqual(mergeEntries(right, left));
      expect(mergeEntries(mergedEntry, left)).toBe(mergedEntry);
      expect(mergeEntries(mergedEntry, right)).toBe(mergedEntry);
    }));

  it('never log more than the progress', () =>
    assertProperty(([entry]) => {
      for (const { watchLog, watchedEpisodes } of [entry, ...(entry.rewatches ?? [])])
        expect(watchLog?.at(-1)?.[2] ?? 0).toBeLessThanOrEqual(watchedEpisodes);
    }));

  it('keep a restored version against the cloud version that it supersedes', () =>
    assertProperty(([restoredEntry, cloudEntry]) => {
      const storedEntry = supersedeCloudVersion(restoredEntry, cloudEntry)!;
      expect(hasSameContent(mergeEntries(cloudEntry, storedEntry), restoredEntry)).toBe(true);
    }));
});
