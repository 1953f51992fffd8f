import { range } from 'es-toolkit';

import type { ProviderRequest } from '../../../../functions/src/providers/createProviderClient';
import { createSyoboiProvider } from '../../../../functions/src/providers/syoboi/createSyoboiProvider';
import { parseJapanTime } from '../../../fakes/scheduleBuilders';

type Row = Record<string, string | number>;

const WEEK = { startMs: parseJapanTime('2027-01-04 05:00'), endMs: parseJapanTime('2027-01-11 05:00') };
const PROGRAM_ROW = {
  PID: 70,
  TID: 7,
  ChID: 19,
  StTime: '2027-01-10 01:30:00',
  EdTime: '2027-01-10 02:00:00',
  Count: 3,
  Flag: 0,
  Deleted: 0,
};

function formatResponse(table: string, rows: Row[], result = '<Result><Code>200</Code></Result>'): string {
  const formatFields = (row: Row) =>
    Object.entries(row)
      .map(([name, value]) => `<${name}>${value}</${name}>`)
      .join('');
  const items = rows.map((row) => `<${table}Item id="1">${formatFields(row)}</${table}Item>`).join('');
  return `<?xml version="1.0"?><${table}LookupResponse><${table}Items>${items}</${table}Items>${result}</${table}LookupResponse>`;
}

const formatPrograms = (rows: Row[]) =>
  formatResponse(
    'Prog',
    rows.map((row) => ({ ...PROGRAM_ROW, ...row })),
  );
const formatResult = (code: number) =>
  `<ProgLookupResponse><Result><Code>${code}</Code><Message></Message></Result></ProgLookupResponse>`;

function createProvider(...bodies: string[]) {
  const queries: ProviderRequest['query'][] = [];
  const provider = createSyoboiProvider({
    requestText: ({ query }) => Promise.resolve(bodies[queries.push(query) - 1] ?? ''),
  });
  return { ...provider, queries };
}

describe('getPrograms', () => {
  test('sends the range in Japan time and does not add StOffset again', async () => {
    const { getPrograms, queries } = createProvider(formatPrograms([{ StOffset: 3600 }]));
    expect(await getPrograms(WEEK)).toMatchObject([
      { titleId: 7, channelId: 19, startMs: Date.parse('2027-01-09T16:30Z'), episodeNumber: 3 },
    ]);
    expect(queries).toEqual([{ Command: 'ProgLookup', Range: '20270104_050000-20270111_050000' }]);
  });

  test.each([
    ['放送日時未定', 0],
    ['!特番のため休止、放送日時未定', 0],
    ['!次回は放送日時未定', 1],
  ])('the comment %s gives %i airings', async (comment, expectedCount) => {
    expect(await createProvider(formatPrograms([{ ProgComment: comment }])).getPrograms(WEEK)).toHaveLength(
      expectedCount,
    );
  });

  test.each([
    ['#1、#3', ['1+1', '3+1']],
    ['#1、#2', ['1+2']],
    ['#1～#2、#3、#7～#8', ['1+3', '7+2']],
  ])('reads the episode list %s', async (subtitle, expectedRanges) => {
    const programs = await createProvider(formatPrograms([{ Count: '', SubTitle: subtitle }])).getPrograms(
      WEEK,
    );
    expect(programs.map(({ episodeNumber, episodeCount }) => `${episodeNumber}+${episodeCount}`)).toEqual(
      expectedRanges,
    );
  });

  test('sorts by time and drops deleted, postponed, overlapping and malformed rows', async () => {
    const { getPrograms } = createProvider(
      formatPrograms([
        { TID: 1, ProgComment: '!7/18は放送休止' },
        { TID: 2, StTime: '2027-01-04 05:00:00', ProgComment: '!野球延長のため15分遅れ・次週休止' },
        { TID: 3, Deleted: 1 },
        { TID: 4, ProgComment: '!報道特番のため放送延期' },
        { TID: 5, StTime: '2027-01-04 04:45:00' },
        { TID: 6, StTime: '2027-01-11 05:00:00' },
        { TID: 7, StTime: '2027-13-45 99:00:00' },
      ]),
    );
    expect((await getPrograms(WEEK)).map(({ titleId }) => titleId)).toEqual([2, 1]);
  });

  test.each([
    [{ Flag: 3 }, { isFirstEpisode: true, isFinalEpisode: false, isRerun: false }],
    [{ Flag: 12 }, { isFirstEpisode: false, isFinalEpisode: true, isRerun: true }],
    [
      { Count: '', SubTitle: '^特番' },
      { episodeNumber: null, episodeCount: 1 },
    ],
    [
      { Count: '', SubTitle: '#1～#4' },
      { episodeNumber: 1, episodeCount: 4 },
    ],
    [
      { Count: '', SubTitle: '#23〜24' },
      { episodeNumber: 23, episodeCount: 2 },
    ],
  ])('reads %j', async (row, expected) => {
    expect(await createProvider(formatPrograms([row])).getPrograms(WEEK)).toMatchObject([expected]);
  });

  test('accepts a missing Result, and reads code 404 as no data', async () => {
    expect(await createProvider(formatResponse('Prog', [PROGRAM_ROW], '')).getPrograms(WEEK)).toHaveLength(1);
    expect(await createProvider(formatResult(404)).getPrograms(WEEK)).toEqual([]);
  });

  test.each([
    ['code 400', formatResult(400), 'http-error'],
    ['code 500', formatResult(500), 'http-error'],
    ['a maintenance page', '<html><body>メンテナンス中</body></html>', 'invalid-response'],
    ['an empty body', '', 'invalid-response'],
    ['a truncated body', formatPrograms([{}, {}]).split('</ProgItems>')[0]!, 'invalid-response'],
    ['rows of another format', formatResponse('Prog', [{ Start: 1 }]), 'invalid-response'],
  ])('rejects %s under HTTP 200', async (_name, body, kind) => {
    await expect(createProvider(body).getPrograms(WEEK)).rejects.toMatchObject({
      provider: 'broadcast',
      kind,
    });
  });

  test('halves a range that reaches the row limit', async () => {
    const { getPrograms, queries } = createProvider(
      formatPrograms(range(5_000).map(() => ({}))),
      formatPrograms([{ StTime: '2027-01-05 12:00:00' }]),
      formatPrograms([{}]),
    );
    expect(await getPrograms(WEEK)).toHaveLength(2);
    expect(queries.slice(1).map((query) => query?.Range)).toEqual([
      '20270104_050000-20270107_170000',
      '20270107_170000-20270111_050000',
    ]);
  });
});

describe('changes', () => {
  test('reports a deleted slot by its id, and asks without a range', async () => {
    const { getProgramChanges, queries } = createProvider(
      formatPrograms([{ PID: 1, Deleted: 1 }, { PID: 2 }]),
    );
    expect(await getProgramChanges(WEEK.startMs)).toMatchObject({
      programIds: [1, 2],
      programs: [{ programId: 2 }],
    });
    expect(queries).toEqual([{ Command: 'ProgLookup', LastUpdate: '20270104_050000-' }]);
  });

  test('returns null for a response that reaches the row limit', async () => {
    const body = formatPrograms(range(5_000).map((programId) => ({ PID: programId })));
    expect(await createProvider(body).getProgramChanges(WEEK.startMs)).toBeNull();
  });

  test('lists the ids of edited titles', async () => {
    const { getChangedTitleIds, queries } = createProvider(formatResponse('Title', [{ TID: 7 }]));
    expect(await getChangedTitleIds(WEEK.startMs)).toEqual([7]);
    expect(queries).toEqual([{ Command: 'TitleLookup', TID: '*', LastUpdate: '20270104_050000-' }]);
  });
});

describe('getTitles', () => {
  async function parseTitle(row: Row) {
    const [title] = await createProvider(
      formatResponse('Title', [{ TID: 1, Title: '番組', Cat: 1, ...row }]),
    ).getTitles([1]);
    return title!;
  }

  test('sends at most 100 ids in a request, and no request without ids', async () => {
    const { getTitles, queries } = createProvider(...range(3).map(() => formatResponse('Title', [])));
    await getTitles([]);
    await getTitles([...range(1, 202), 1]);
    expect(queries.map((query) => String(query?.TID).split(',').length)).toEqual([100, 100, 1]);
  });

  test.each([
    [{ Title: '009' }, { title: '009', category: 'airing-anime' }],
    [{ Title: 'A&amp;B&#039;s &amp;lt;' }, { title: "A&B's &lt;" }],
    [{ Title: '*アニメ特番*' }, { category: 'other' }],
    [{ Cat: 4 }, { category: 'other' }],
    [
      { Cat: 10, FirstYear: 2026, FirstMonth: 7, FirstEndYear: 2026, FirstEndMonth: 12 },
      { category: 'ended-anime', firstMonth: '2026-07', lastMonth: '2026-12' },
    ],
    [{ Keywords: '星,wikipedia:星の港#テレビアニメ,港' }, { wikipediaTitle: '星の港' }],
    [
      { SubTitles: '*013*再会\r\n総集編\r\n*14*星*屑' },
      {
        episodes: [
          { number: 13, title: '再会' },
          { number: 14, title: '星*屑' },
        ],
      },
    ],
  ])('reads %j', async (row, expected) => {
    expect(await parseTitle(row)).toMatchObject(expected);
  });

  test('decodes every entity of a large response', async () => {
    const { staff } = await parseTitle({ Comment: `*スタッフ\n${':制作:A&amp;B&#039;\n'.repeat(20_000)}` });
    expect(staff.at(-1)).toEqual({ role: '制作', name: "A&B'" });
  });

  test.each(['\n', '\r\n'])('parses the comment markup with line ending %j', async (lineEnding) => {
    const lines = [
      '*リンク',
      '-[[公式 https://anime.example/]]',
      '[[X (旧Twitter) https://x.example/a]]',
      '-[[旧公式 archive://old.example/]]',
      '*スタッフ',
      ':脚本:山田(第1話、第2話)、佐藤、他',
      ':製作:[[Re:港製作委員会]]',
      '*オープニングテーマ「朝「と」夜」',
      ':主題歌協力:協力者',
      ':作詞・歌:歌手A',
      '*オープニング「二番」',
      ':歌:灯(声優A)',
      ':アーティスト:ユニットB',
      '*エンディング主題歌7「終」',
      '*主題歌「種別なし」',
      ':歌:歌手C',
      '*挿入歌「挿入」',
      ':歌:歌手D',
      '*キャスト',
      ':灯:声優A',
      '**第2部',
      '::声優B、声優C',
    ];
    expect(await parseTitle({ Comment: lines.join(lineEnding) })).toMatchObject({
      links: [
        { label: '公式', url: 'https://anime.example/' },
        { label: 'X (旧Twitter)', url: 'https://x.example/a' },
      ],
      staff: [
        { role: '脚本', name: '山田(第1話、第2話)' },
        { role: '脚本', name: '佐藤' },
        { role: '製作', name: 'Re:港製作委員会' },
      ],
      songs: [
        { kind: 'OP', order: 1, song: '朝「と」夜', artist: '歌手A' },
        { kind: 'OP', order: 2, song: '二番', artist: 'ユニットB' },
        { kind: 'ED', order: 7, song: '終', artist: '' },
        { kind: 'ED', order: 8, song: '種別なし', artist: '歌手C' },
      ],
      cast: [
        { character: '灯', name: '声優A' },
        { character: null, name: '声優B' },
        { character: null, name: '声優C' },
      ],
    });
  });
});

test('getChannels maps the channel groups', async () => {
  const rows = [1, 28, 23, 12, 99].map((groupId) => ({ ChID: groupId, ChName: '局', ChGID: groupId }));
  const channels = await createProvider(formatResponse('Ch', rows)).getChannels();
  expect(channels.map(({ group }) => group)).toEqual(['kanto', 'bs', 'streaming', 'radio', 'other']);
});
