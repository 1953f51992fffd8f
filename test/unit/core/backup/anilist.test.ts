import { buildAnilistAccount } from '../../../fakes/backupBuilders';
import { buildEntry } from '../../../fakes/builders';
import { getProblem, parseValidFile } from '../../store/backup/importHelpers';

function buildActivity(actionType: number, date: string, episodes = '') {
  return { object_id: 1001, action_type: actionType, object_value: episodes, created_at: `${date} 23:30:00` };
}

describe('account download', () => {
  test('a title has its favourite, lists, note and dated episodes, and nothing of the account', () => {
    const row = {
      series_id: 1001,
      score: 94,
      notes: 'A note',
      custom_lists: '[0,1]',
      started_on: 20240100,
      finished_on: 20240323,
    };
    const activity = [
      buildActivity(1, '2024-03-23'),
      buildActivity(3, '2024-01-06', '4 - 5'),
      buildActivity(3, '2024-01-05', '1 - 4'),
      { ...buildActivity(3, '2024-02-01', '6'), object_type: 2 },
    ];
    expect(
      parseValidFile(buildAnilistAccount([row, { series_id: 1002, series_type: 1 }], activity, [1001])),
    ).toStrictEqual({
      format: 'anilist',
      duplicateCount: 0,
      omissions: [],
      hasUncertainIds: false,
      entries: [
        buildEntry(1, {
          status: 'favourite',
          watchedEpisodes: 12,
          userScore: 9,
          note: 'A note',
          tags: ['With family'],
          startedOn: '2024-01',
          completedAt: '2024-03-23T00:00:00.000Z',
          completedAtPrecision: 'day',
          addedAt: '2024-01-05T12:00:00.000Z',
          statusChangedAt: '2024-03-23T12:00:00.000Z',
          updatedAt: '2024-03-23T12:00:00.000Z',
          watchLog: [
            ['2024-01-05', 1, 4],
            ['2024-01-06', 5, 5],
            ['2024-03-23', 12, 12],
          ],
        }),
      ],
    });
  });

  test('rewatches take their dates from the activity, and the rest of the count is undated', () => {
    const activity = [
      buildActivity(6, '2025-01-01', '1 - 11'),
      buildActivity(7, '2025-01-01'),
      buildActivity(6, '2026-01-01', '1 - 2'),
    ];
    const [entry] = parseValidFile(buildAnilistAccount([{ series_id: 1001, repeat: 2 }], activity)).entries;
    expect(entry?.rewatches).toStrictEqual([
      { state: 'finished', watchedEpisodes: 12 },
      { state: 'finished', watchedEpisodes: 12, watchLog: [['2025-01-01', 1, 12]], finishedOn: '2025-01-01' },
      { state: 'abandoned', watchedEpisodes: 2, watchLog: [['2026-01-01', 1, 2]] },
    ]);
  });

  test.each([
    [0, { status: 'watching', tags: ['♥'] }],
    [1, { status: 'want' }],
    [3, { status: 'watching', inactiveReason: 'dropped' }],
    [4, { status: 'watching', inactiveReason: 'on-hold' }],
    [5, { status: 'favourite', rewatches: [{ state: 'active', watchedEpisodes: 12 }] }],
  ])('a favourite with status %d becomes %j', (status, fields) => {
    expect(
      parseValidFile(buildAnilistAccount([{ series_id: 1001, status }], [], [1001])).entries,
    ).toMatchObject([fields]);
  });

  test('a history record that cannot be read is listed', () => {
    const activity = [buildActivity(3, '2024/01/05', '1 – 4'), buildActivity(3, '01/02/2024', '5')];
    expect(parseValidFile(buildAnilistAccount([{ series_id: 1001 }], activity))).toMatchObject({
      entries: [{ watchLog: [['2024-01-05', 1, 4]] }],
      omissions: [{ field: 'history', quotedValue: '"01/02/2024 23:30:00"' }],
    });
  });

  test.each(['01/02/2024 10:00', '2024-01-02 25:00:00'])(
    'the unreadable edit time "%s" is listed',
    (text) => {
      const { omissions } = parseValidFile(buildAnilistAccount([{ series_id: 1001, updated_at: text }]));
      expect(omissions).toMatchObject([{ field: 'editTime', quotedValue: `"${text}"` }]);
    },
  );

  test('an unmapped id and an unknown status leave out only their entries', () => {
    const rows = [{ series_id: 1001 }, { series_id: 9999 }, { series_id: 1003, status: 6 }];
    expect(parseValidFile(buildAnilistAccount(rows))).toMatchObject({
      entries: [{ animeId: 1 }],
      omissions: [
        { reason: 'unmappedId', quotedValue: '9999' },
        { animeId: 3, field: 'status' },
      ],
    });
  });
});

describe('API dump', () => {
  const row = {
    mediaId: 5000,
    media: { idMal: 77, episodes: 12, title: { romaji: 'Name' } },
    status: 'REPEATING',
    progress: 3,
    score: 3,
    repeat: 1,
    notes: 'A note',
    customLists: { Comfort: true, Other: false },
    startedAt: { year: 2020, month: 4, day: null },
    completedAt: { year: null, month: null, day: null },
    updatedAt: 1_600_000_000,
  };
  const buildDump = (entries: object[], fields = {}) => ({
    MediaListCollection: { lists: [{ entries }, { entries }] },
    ...fields,
  });

  test.each([buildDump([row]), { data: buildDump([{ ...row, updatedAt: row.updatedAt * 1000 }]) }])(
    'a title in two lists is read once (case %#)',
    (dump) => {
      expect(parseValidFile(JSON.stringify(dump))).toMatchObject({
        duplicateCount: 0,
        entries: [
          {
            animeId: 77,
            status: 'completed',
            watchedEpisodes: 12,
            rewatches: [{ state: 'finished' }, { state: 'active', watchedEpisodes: 3 }],
            note: 'A note',
            tags: ['Comfort'],
            startedOn: '2020-04',
            completedAt: null,
            fallbackTitle: 'Name',
            updatedAt: '2020-09-13T12:26:40.000Z',
          },
        ],
      });
    },
  );

  test.each([
    ['POINT_100', 1],
    ['POINT_10_DECIMAL', 3],
    ['POINT_5', 6],
    ['POINT_3', 9],
    [undefined, undefined],
  ])('the score 3 in the format %s becomes %s', (scoreFormat, userScore) => {
    const file = parseValidFile(
      JSON.stringify(buildDump([row], { User: { mediaListOptions: { scoreFormat } } })),
    );
    expect(file.entries[0]?.userScore).toBe(userScore);
    expect(file.omissions).toMatchObject(userScore ? [] : [{ field: 'score', reason: 'ambiguous' }]);
  });

  test('an absent idMal is looked up, and a null one is counted', () => {
    const rows = [
      { mediaId: 1002, status: 'CURRENT' },
      { mediaId: 1003, status: 'CURRENT', media: { idMal: null } },
    ];
    expect(parseValidFile(JSON.stringify(buildDump(rows)))).toMatchObject({
      entries: [{ animeId: 2 }],
      omissions: [{ reason: 'missingId' }],
    });
  });

  test.each([
    [buildDump([row], { type: 'MANGA' }), 'mangaList'],
    [buildDump([{ ...row, progressVolumes: 2 }]), 'mangaList'],
    [buildDump([]), 'emptyList'],
  ])('a dump without anime is rejected (case %#)', (dump, code) => {
    expect(getProblem(JSON.stringify(dump))).toEqual({ code });
  });
});
