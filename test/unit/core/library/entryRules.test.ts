import { getCompletionDate } from '@mitacho/core/library/completionDate';
import { createEntryId } from '@mitacho/core/library/entryId';
import { applyEntryEdit, type EditContext, type EntryEdit } from '@mitacho/core/library/entryRules';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { buildEntry } from '../../../fakes/builders';

const NOW = '2027-01-15T12:00:00.000Z';
const FIRST_FINISH = '2020-03-01T10:00:00.000Z';

function editEntry(overrides: Partial<LibraryEntry> | null, edit: EntryEdit, context?: Partial<EditContext>) {
  return applyEntryEdit(overrides ? buildEntry(1, overrides) : undefined, edit, {
    animeId: 1,
    episodesTotal: 12,
    nowMs: Date.parse(NOW),
    ...context,
  });
}

it('derives the entry id that stored libraries use', () => {
  expect(createEntryId(1)).toBe('f5942786-49be-5493-9e0a-dd7ce64de4bc');
});

describe('status', () => {
  it.each(['completed', 'favourite'] as const)('%s sets the finish date and full progress', (status) => {
    expect(editEntry(null, { type: 'status', status })).toMatchObject({
      status,
      completedAt: NOW,
      watchedEpisodes: 12,
      addedAt: NOW,
    });
  });

  it('keeps the progress when the total is unknown', () => {
    expect(
      editEntry({ watchedEpisodes: 7 }, { type: 'status', status: 'completed' }, { episodesTotal: null })
        ?.watchedEpisodes,
    ).toBe(7);
  });

  it('keeps an unknown finish date between completed and favourite', () => {
    expect(
      editEntry({ status: 'completed' }, { type: 'status', status: 'favourite' })?.completedAt,
    ).toBeNull();
  });

  it('keeps the first finish date through a rewatch', () => {
    const rewatch = editEntry(
      { status: 'completed', watchedEpisodes: 12, completedAt: FIRST_FINISH },
      { type: 'rewatch' },
    );
    expect(rewatch).toMatchObject({ status: 'watching', watchedEpisodes: 0 });
    expect(editEntry(rewatch, { type: 'status', status: 'completed' })?.completedAt).toBe(FIRST_FINISH);
  });

  it('starts a removed title again without its old values', () => {
    const entry = editEntry(
      { deleted: true, userScore: 9, watchedEpisodes: 5 },
      { type: 'status', status: 'want' },
    );
    expect(entry).toEqual(buildEntry(1, { addedAt: NOW, statusChangedAt: NOW, updatedAt: NOW }));
  });

  it('returns null when nothing changes', () => {
    expect(editEntry({}, { type: 'status', status: 'want' })).toBeNull();
    expect(editEntry(null, { type: 'remove' })).toBeNull();
  });
});

describe('progress', () => {
  it.each([
    [99, 12, 12],
    [-1, 12, 0],
    [1_100, null, 1_100],
  ])('clamps %i with a total of %s to %i', (watchedEpisodes, episodesTotal, expected) => {
    expect(
      editEntry({ watchedEpisodes: 3 }, { type: 'progress', watchedEpisodes }, { episodesTotal })
        ?.watchedEpisodes,
    ).toBe(expected);
  });

  it.each<Partial<LibraryEntry>>([{ status: 'want' }, { status: 'watching', inactiveReason: 'dropped' }])(
    'makes %j an active title',
    (overrides) => {
      const entry = editEntry(overrides, { type: 'progress', watchedEpisodes: 1 });
      expect([entry?.status, entry?.inactiveReason]).toEqual(['watching', undefined]);
    },
  );

  it('advances updatedAt past a timestamp in the future', () => {
    expect(
      editEntry({ updatedAt: '2030-01-01T00:00:00.000Z' }, { type: 'progress', watchedEpisodes: 1 })
        ?.updatedAt,
    ).toBe('2030-01-01T00:00:00.001Z');
  });
});

describe('finish date', () => {
  const completed = { status: 'completed', completedAt: FIRST_FINISH } as const;

  it.each([[{ year: 2011 }], [{ year: 2011, month: 4 }], [{ year: 2011, month: 12, day: 31 }], [null]])(
    'stores %j',
    (date) => {
      expect(getCompletionDate(editEntry(completed, { type: 'completionDate', date })!)).toEqual(date);
    },
  );

  it('takes the air date from the context', () => {
    const airedDate = { year: 2024, month: 3, day: 22 };
    expect(editEntry(completed, { type: 'completionDate', date: 'aired' }, { airedDate })?.completedAt).toBe(
      '2024-03-22T00:00:00.000Z',
    );
  });

  it.each([[{ year: 2027, month: 2 }], ['aired' as const]])(
    'ignores the future or unavailable date %j',
    (date) => {
      expect(editEntry(completed, { type: 'completionDate', date })).toBeNull();
    },
  );
});
