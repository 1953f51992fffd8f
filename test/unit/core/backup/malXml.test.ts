import { gzipSync } from 'node:zlib';

import { formatMalXml } from '@mitacho/core/backup/mal/formatMalXml';
import { OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';

import { buildMalAnime, buildMalXml } from '../../../fakes/backupBuilders';
import { buildAnime, buildEntry } from '../../../fakes/builders';
import { getProblem, parseValidFile } from '../../store/backup/importHelpers';

function parseEntry(fields: Record<string, string | number>) {
  return parseValidFile(buildMalXml([buildMalAnime(1, fields)])).entries[0];
}

describe('import', () => {
  const fullXml = buildMalXml([
    '<myinfo><user_id>4242</user_id><user_name>viewer é</user_name><user_export_type>1</user_export_type></myinfo>',
    buildMalAnime(457, {
      series_title: '<![CDATA[Title & </anime>]]>',
      my_watched_episodes: 26,
      my_start_date: '2014-03-01',
      my_finish_date: '2014-04-20',
      my_score: 9,
      my_comments: '<![CDATA[5 <3 &quot;end&quot;<br />\n&#039;more&#039;]]>',
      my_tags: 'calm & slow, Calm &amp; Slow,, ost<br>',
    }),
  ]);

  test.each([
    ['XML', fullXml],
    ['gzip', gzipSync(fullXml)],
    ['XML with attributes', fullXml.replace('<anime>', '<anime id="1">')],
    ['XML with a byte-order mark and CRLF', `\uFEFF${fullXml.replaceAll('\n', '\r\n')}`],
    ['XML with invalid UTF-8', Buffer.from(fullXml, 'latin1')],
  ])('%s gives the history and nothing of the account', (_name, contents) => {
    expect(parseValidFile(contents).entries).toStrictEqual([
      buildEntry(457, {
        status: 'completed',
        watchedEpisodes: 26,
        userScore: 9,
        addedAt: '2014-03-01T12:00:00.000Z',
        statusChangedAt: '2014-04-20T12:00:00.000Z',
        completedAt: '2014-04-20T00:00:00.000Z',
        completedAtPrecision: 'day',
        updatedAt: OLDEST_EDIT_TIME,
        startedOn: '2014-03-01',
        fallbackTitle: 'Title & </anime>',
        note: `5 <3 "end"\n'more'`,
        tags: ['calm & slow', 'ost'],
      }),
    ]);
  });

  test.each([
    [['Watching', 'watching', '1'], 'watching', undefined],
    [['Completed', ' COMPLETED ', 'Ｃｏｍｐｌｅｔｅｄ', '2', 'Rewatching'], 'completed', undefined],
    [['On-Hold', 'On Hold', 'on_hold', '3'], 'watching', 'on-hold'],
    [['Dropped', '4', '<![CDATA[Dropped]]>'], 'watching', 'dropped'],
    [['Plan to Watch', 'plantowatch', '6', 'Planning'], 'want', undefined],
  ])('the statuses %j become %s', (names, status, inactiveReason) => {
    for (const name of names) {
      const entry = parseEntry({ my_status: name });
      expect([entry?.status, entry?.inactiveReason]).toEqual([status, inactiveReason]);
    }
  });

  test.each([
    ['2012-10-31', '2012-10-31T00:00:00.000Z', 'day'],
    ['2012/3/4', '2012-03-04T00:00:00.000Z', 'day'],
    ['2012-10-00', '2012-10-01T00:00:00.000Z', 'month'],
    ['2013-02-30', '2013-02-01T00:00:00.000Z', 'month'],
    ['2013-00-00', '2013-01-01T00:00:00.000Z', 'year'],
    ['2013-00-15', '2013-01-01T00:00:00.000Z', 'year'],
    ['2019-None-None', '2019-01-01T00:00:00.000Z', 'year'],
    ['２０１２年３月４日', '2012-03-04T00:00:00.000Z', 'day'],
    ['25/03/2012', '2012-03-25T00:00:00.000Z', 'day'],
    ['2012-03-04T23:30:00-08:00', '2012-03-04T00:00:00.000Z', 'day'],
    ['0000-00-00', null, undefined],
    ['0000-02-14', null, undefined],
    ['', null, undefined],
  ])('the finish date "%s" becomes %s', (text, completedAt, precision) => {
    const entry = parseEntry({ my_finish_date: text });
    expect([entry?.completedAt, entry?.completedAtPrecision]).toEqual([completedAt, precision]);
  });

  test.each(['Watching', 'On-Hold', 'Dropped', 'Plan to Watch'])(
    'the end date of a %s title is not a completion',
    (status) => {
      expect(parseEntry({ my_status: status, my_finish_date: '2020-01-05' })).toMatchObject({
        completedAt: null,
        stoppedOn: '2020-01-05',
      });
    },
  );

  test('an undated title takes no instant from the import', () => {
    expect(parseEntry({ my_status: 'Dropped' })).toMatchObject({
      addedAt: OLDEST_EDIT_TIME,
      statusChangedAt: OLDEST_EDIT_TIME,
      updatedAt: OLDEST_EDIT_TIME,
    });
  });

  test('the legacy list API states the edit time', () => {
    expect(parseEntry({ my_last_updated: 1_300_000_000 })?.updatedAt).toBe('2011-03-13T07:06:40.000Z');
  });

  test('the progress of a rewatch does not replace the finished viewing', () => {
    const fields = { series_episodes: 291, my_watched_episodes: 4, my_rewatching: 1, my_times_watched: 1 };
    expect(parseEntry(fields)).toMatchObject({
      status: 'completed',
      watchedEpisodes: 291,
      rewatches: [
        { state: 'finished', watchedEpisodes: 291 },
        { state: 'active', watchedEpisodes: 4 },
      ],
    });
  });

  test.each([
    [
      [85, 70, 0],
      [9, 7, undefined],
    ],
    [
      [8, 9, 85],
      [8, 9, 9],
    ],
    [
      [8, 9, 11],
      [8, 9, undefined],
    ],
    [
      [85, 70, 8],
      [9, 7, undefined],
    ],
  ])('the scores %j become %j', (scores, expectedScores) => {
    const xml = buildMalXml(scores.map((score, index) => buildMalAnime(index + 1, { my_score: score })));
    expect(parseValidFile(xml).entries.map(({ userScore }) => userScore)).toEqual(expectedScores);
  });

  test.each([
    ['0', undefined],
    ['', undefined],
    ['10', 10],
    ['7.5', 8],
    ['0.3', 1],
  ])('the score "%s" becomes %s', (text, userScore) => {
    expect(parseEntry({ my_score: text })?.userScore).toBe(userScore);
  });

  test("Kitsu's layout, without titles or unset fields, imports", () => {
    const xml = buildMalXml([
      '<myinfo><user_export_type>1</user_export_type></myinfo>',
      buildMalAnime(5, { my_status: 'On Hold', my_watched_episodes: 4, my_read_volumes: 0 }),
    ]);
    expect(parseValidFile(xml).entries).toMatchObject([
      { animeId: 5, inactiveReason: 'on-hold', watchedEpisodes: 4 },
    ]);
  });

  test("Shikimori's layout, with the title first and no dates, imports", () => {
    const xml = buildMalXml([
      `<anime><series_title>86</series_title><series_type>tv</series_type><series_animedb_id>6</series_animedb_id>
       <my_score>7</my_score><my_status>Completed</my_status><shiki_status>Rewatching</shiki_status><my_comments/></anime>`,
    ]);
    expect(parseValidFile(xml).entries).toMatchObject([
      { animeId: 6, status: 'completed', completedAt: null, userScore: 7, rewatches: [{ state: 'active' }] },
    ]);
  });

  test("an AniList converter's titles without an id are left out", () => {
    const xml = buildMalXml([
      `<!-- ${buildMalAnime(9)} -->`,
      buildMalAnime(7, { series_type: 'TV_SHORT' }),
      buildMalAnime(0),
      buildMalAnime(''),
    ]);
    expect(parseValidFile(xml)).toMatchObject({
      entries: [{ animeId: 7 }],
      omissions: [{ reason: 'missingId' }, { reason: 'missingId' }],
    });
  });

  test.each([
    ['1.4.1', false],
    ['2.0.0', true],
  ])('a list from Taiga %s has hasUncertainIds %s', (version, hasUncertainIds) => {
    const xml = buildMalXml([`<!-- Generated by Taiga v${version} on 2026-01-01 -->`, buildMalAnime(1)]);
    expect(parseValidFile(xml).hasUncertainIds).toBe(hasUncertainIds);
  });

  test.each([
    ['my_status', '5', 'status', 'invalid', 1],
    ['series_animedb_id', '0x10', 'animeId', 'invalid', 1],
    ['my_watched_episodes', '-2', 'progress', 'invalid', 2],
    ['my_score', '850', 'score', 'invalid', 2],
    ['my_times_watched', 'often', 'rewatchCount', 'invalid', 2],
    ['my_finish_date', '01/02/2024', 'endDate', 'ambiguous', 2],
    ['my_finish_date', '2024-13-01', 'endDate', 'invalid', 2],
    ['my_start_date', '2099-01-01', 'startDate', 'future', 2],
  ])('the %s "%s" is left out and listed', (element, text, field, reason, entryCount) => {
    const file = parseValidFile(buildMalXml([buildMalAnime(1), buildMalAnime(2, { [element]: text })]));
    expect(file.entries).toHaveLength(entryCount);
    expect(file.omissions).toMatchObject([{ entryNumber: 2, field, reason, quotedValue: `"${text}"` }]);
  });

  const twoEntryXml = buildMalXml([buildMalAnime(1), buildMalAnime(2)]);

  test.each([
    ['a manga list', buildMalXml(['<manga><my_status>Reading</my_status></manga>']), 'mangaList'],
    [
      'an empty manga list',
      buildMalXml(['<myinfo><user_export_type>2</user_export_type></myinfo>']),
      'mangaList',
    ],
    ['an empty list', buildMalXml(['<myinfo><user_total_anime>5</user_total_anime></myinfo>']), 'emptyList'],
    ['a self-closing root', '<myanimelist/>', 'emptyList'],
    ['a feed', '<?xml version="1.0"?><rss><anime/></rss>', 'unrelatedXml'],
    ['an HTML page', '<!DOCTYPE html><html><body>Sign in</body></html>', 'unrelatedXml'],
    ['a list truncated between entries', twoEntryXml.replace('</myanimelist>', ''), 'malformedXml'],
    ['a missing end tag', twoEntryXml.replace('</anime>', ''), 'malformedXml'],
    ['a missing start tag', twoEntryXml.replace('<anime>', ''), 'malformedXml'],
    ['two entries in one element', twoEntryXml.replace('</anime>\n<anime>', ''), 'malformedXml'],
  ])('%s is rejected with its own cause', (_name, xml, code) => {
    expect(getProblem(xml)?.code).toBe(code);
  });

  test.each([
    ['<spoiler>the <i>end</i>', '<spoiler>the <i>end</i>'],
    ['sad >_<!', 'sad >_<!'],
    ['<anime only> <my_pick', '<anime only> <my_pick'],
    ['<3 & 1 < 2<br>＞<', '<3 & 1 < 2\n＞<'],
    ['<![CDATA[<b>&hearts;</b> >_< ?a=1&copy=2]]>', '<b>♥</b> >_< ?a=1&copy=2'],
    ['&lt;br&gt; &amp;lt;', '<br> &lt;'],
  ])('the comment %j is read alike at every position of a long list', (text, expectedNote) => {
    const records = Array.from({ length: 3_000 }, (_, index) =>
      buildMalAnime(index + 1, { my_comments: text }),
    );
    const notes = parseValidFile(buildMalXml(records)).entries.map(({ note }) => note);
    expect(notes).toEqual(records.map(() => expectedNote));
  });

  test.each(['<Infinite Dendrogram>', '<Harmony/>'])('the unescaped title %s is text', (title) => {
    expect(parseEntry({ series_title: title })?.fallbackTitle).toBe(title);
  });

  test('declared entities are not expanded', () => {
    const xml = buildMalXml([buildMalAnime('&id;')]).replace(
      '<myanimelist>',
      '<!DOCTYPE myanimelist [<!ENTITY digit "1"><!ENTITY id "&digit;&digit;">]><myanimelist>',
    );
    expect(parseValidFile(xml).omissions).toMatchObject([{ field: 'animeId', quotedValue: '"&id;"' }]);
  });
});

describe('export', () => {
  const completion = { completedAt: '2021-07-01T00:00:00.000Z', completedAtPrecision: 'month' } as const;
  const xml = formatMalXml(
    [
      buildEntry(1, { status: 'favourite', watchedEpisodes: 12, userScore: 10, ...completion }),
      buildEntry(2, { status: 'watching', inactiveReason: 'on-hold' }),
    ],
    { 1: buildAnime(1, { titleRomaji: 'A & B </anime> ]]>\u0008 𠮷' }) },
  );

  test('a favourite is Completed, with its score, partial date and escaped title', () => {
    expect(xml).toContain(`
    <series_animedb_id>1</series_animedb_id>
    <series_title>A &amp; B &lt;/anime&gt; ]]&gt; 𠮷</series_title>
    <series_type>TV</series_type>
    <series_episodes>12</series_episodes>
    <my_id>0</my_id>
    <my_watched_episodes>12</my_watched_episodes>
    <my_start_date>0000-00-00</my_start_date>
    <my_finish_date>2021-07-00</my_finish_date>
    <my_score>10</my_score>
    <my_status>Completed</my_status>`);
  });

  test('no entry overwrites its title on MyAnimeList unless that is chosen', () => {
    expect(xml.match(/<update_on_import>0</g)).toHaveLength(2);
    expect(formatMalXml([buildEntry(1)], {}, { shouldOverwrite: true })).toContain('<update_on_import>1<');
    expect(xml).toContain('<my_status>On-Hold</my_status>');
    expect(xml).toContain('<user_export_type>1</user_export_type>');
  });
});
