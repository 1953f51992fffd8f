import { formatLocalDate, getCompletionDate } from '@mitacho/core/library/completionDate';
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
    clockOffsetMs: 0,
    writerId: 'writer',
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

  it('keeps an on-hold mark when Watching is chosen again', () => {
    expect(
      editEntry({ status: 'watching', inactiveReason: 'on-hold' }, { type: 'status', status: 'watching' }),
    ).toBeNull();
  });

  it('starts a removed title again without its old values', () => {
    const entry = editEntry(
      { deleted: true, userScore: 9, watchedEpisodes: 5 },
      { type: 'status', status: 'want' },
    );
    const removedAt = buildEntry(1).updatedAt;
    expect(entry).toEqual(
      buildEntry(1, {
        addedAt: NOW,
        statusChangedAt: NOW,
        updatedAt: NOW,
        ratingUpdatedAt: removedAt,
        noteUpdatedAt: removedAt,
        tagsUpdatedAt: removedAt,
      }),
    );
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

  it('is not cut to a lower total by a score or +1', () => {
    const overrides = { status: 'watching', watchedEpisodes: 123 } as const;
    expect(editEntry(overrides, { type: 'score', userScore: 9 })?.watchedEpisodes).toBe(123);
    expect(editEntry(overrides, { type: 'progress', watchedEpisodes: 13, isDated: true })).toBeNull();
  });

  it('corrects the edit time, and no date, by the clock offset', () => {
    expect(
      editEntry(null, { type: 'status', status: 'completed' }, { clockOffsetMs: -300_000 }),
    ).toMatchObject({ updatedAt: '2027-01-15T11:55:00.000Z', completedAt: NOW });
  });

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

describe('watch log', () => {
  const today = formatLocalDate(Date.parse(NOW));
  const loggedEntry: Partial<LibraryEntry> = {
    status: 'watching',
    watchedEpisodes: 4,
    startedOn: '2027-01-01',
    watchLog: [['2027-01-01', 1, 4]],
  };

  it('records the day of each +1, and the start date with the first', () => {
    const entry = editEntry(null, { type: 'progress', watchedEpisodes: 1, isDated: true });
    expect(editEntry(entry, { type: 'progress', watchedEpisodes: 2, isDated: true })).toMatchObject({
      startedOn: today,
      watchLog: [[today, 1, 2]],
    });
  });

  it.each<EntryEdit>([
    { type: 'progress', watchedEpisodes: 9 },
    { type: 'status', status: 'completed' },
  ])('leaves the episodes of %j undated', (edit) => {
    expect(editEntry(loggedEntry, edit)?.watchLog).toEqual(loggedEntry.watchLog);
  });

  it('is trimmed by a lower progress', () => {
    expect(editEntry(loggedEntry, { type: 'progress', watchedEpisodes: 2 })?.watchLog).toEqual([
      ['2027-01-01', 1, 2],
    ]);
  });

  it('moves part of a record to another day, but not to a future one', () => {
    const range = { firstEpisode: 2, lastEpisode: 3 };
    expect(editEntry(loggedEntry, { type: 'episodeDate', range, date: '2027-01-02' })?.watchLog).toEqual([
      ['2027-01-01', 1, 1],
      ['2027-01-02', 2, 3],
      ['2027-01-01', 4, 4],
    ]);
    expect(editEntry(loggedEntry, { type: 'episodeDate', range, date: '2027-02-01' })).toBeNull();
  });
});

describe('rewatch', () => {
  const favourite = { status: 'favourite', watchedEpisodes: 12, completedAt: null } as const;
  const startedEntry = editEntry(favourite, { type: 'rewatch' });

  it('has its own progress and finish date, and leaves the first viewing unchanged', () => {
    expect(editEntry(startedEntry, { type: 'progress', watchedEpisodes: 12 })).toMatchObject({
      ...favourite,
      rewatches: [{ state: 'finished', watchedEpisodes: 12, finishedOn: formatLocalDate(Date.parse(NOW)) }],
    });
  });

  it('keeps its episodes when abandoned, and disappears when it has none', () => {
    const edit = { type: 'rewatchEnd', state: 'abandoned' } as const;
    const advancedEntry = editEntry(startedEntry, { type: 'progress', watchedEpisodes: 4 });
    expect(editEntry(advancedEntry, edit)?.rewatches).toEqual([{ state: 'abandoned', watchedEpisodes: 4 }]);
    expect(editEntry(startedEntry, edit)).not.toHaveProperty('rewatches');
  });

  it('loses undated rewatches first when the count is lowered', () => {
    const datedRewatch = { state: 'finished', watchedEpisodes: 12, finishedOn: '2025' } as const;
    const entry = editEntry({ ...favourite, rewatches: [datedRewatch] }, { type: 'rewatchCount', count: 3 });
    expect(entry?.rewatches).toHaveLength(3);
    expect(editEntry(entry, { type: 'rewatchCount', count: 1 })?.rewatches).toEqual([datedRewatch]);
  });
});

it('treats tags that differ in case or width as one', () => {
  const edit: EntryEdit = { type: 'tags', addedTags: ['ＩＳＥＫＡＩ', ' 泣ける '], removedTags: ['OLD'] };
  expect(editEntry({ tags: ['isekai', 'old'] }, edit)?.tags).toEqual(['isekai', '泣ける']);
});
