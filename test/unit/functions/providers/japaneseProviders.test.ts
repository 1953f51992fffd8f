import {
  ANIME_ID,
  buildWorksResponse,
  COMMUNITY_ID,
  COMMUNITY_WORK,
  PROVIDER_BODIES,
} from './providerBodies';
import { extractPlot, MAX_EXCERPT_LENGTH } from '../../../../functions/src/providers/mediawiki/extractPlot';
import {
  parseArticleTitle,
  parseOfficialSiteUrl,
  parseXUrl,
} from '../../../../functions/src/providers/parseLinks';
import { startDetailBackend } from '../detail/startDetailBackend';

describe('community adapter', () => {
  it('lists the reading and aliases of every work, with the token', async () => {
    const { sources, requests, responders } = await startDetailBackend();
    responders.WorkNames = (response) =>
      response.json(
        buildWorksResponse([{ ...COMMUNITY_WORK, titleKana: 'ほしのたび', twitterHashtag: '星旅' }]),
      );
    expect(await sources.communityProvider?.listWorkNames()).toMatchObject([
      { animeId: ANIME_ID, reading: 'ほしのたび', aliases: [COMMUNITY_WORK.title, '星旅'] },
    ]);
    expect(requests[0]?.request.headers.authorization).toBe('Bearer test-token');
  });

  it('pages through a season, calls fall "autumn", and skips null nodes and malformed ids', async () => {
    const { sources, requests, responders } = await startDetailBackend();
    const pages = [
      buildWorksResponse([COMMUNITY_WORK, null], 'next'),
      buildWorksResponse([{ annictId: 2, title: '二', malAnimeId: 'unknown', syobocalTid: null }]),
    ];
    responders.SeasonWorks = (response) => response.json(pages.shift());
    const works = await sources.communityProvider?.listSeasonWorks({ year: 2023, season: 'fall' });
    expect(works?.map(({ animeId }) => animeId)).toEqual([ANIME_ID, null]);
    expect(requests[1]?.request.body).toMatchObject({
      variables: { seasons: ['2023-autumn'], after: 'next' },
    });
  });

  it('keeps standard and other staff roles, and tolerates errors only for roleOther', async () => {
    const { sources, responders } = await startDetailBackend();
    const getDetailWithError = (field: string) => {
      const errors = [
        { message: 'Failed', path: ['searchWorks', 'nodes', 0, 'otherRoles', 'nodes', 0, field] },
      ];
      responders.WorkDetail = (response) => response.json({ ...PROVIDER_BODIES.WorkDetail, errors });
      return sources.communityProvider?.getWorkDetail(COMMUNITY_ID);
    };
    expect((await getDetailWithError('roleOther'))?.staff.map(({ role }) => role)).toEqual([
      '監督',
      '色彩設計',
    ]);
    await expect(getDetailWithError('annictId')).rejects.toMatchObject({ kind: 'invalid-response' });
  });

  it('rejects a response with status 200 that has errors', async () => {
    const { sources, responders } = await startDetailBackend();
    responders.WorkNames = (response) =>
      response.json({ ...buildWorksResponse([]), errors: [{ message: 'Failed' }] });
    await expect(sources.communityProvider?.listWorkNames()).rejects.toMatchObject({
      kind: 'invalid-response',
    });
  });
});

describe('encyclopedia adapter', () => {
  const { pages } = PROVIDER_BODIES['api.php'].query;

  it.each([
    ['a missing page', { pages: { '-1': { title: '星の旅', missing: '' } } }],
    ['a disambiguation page', { pages: { 1: { ...pages[1], pageprops: { disambiguation: '' } } } }],
    ['a redirect to a section', { pages, redirects: [{ tofragment: '外伝' }] }],
  ])('gives no synopsis for %s', async (_description, query) => {
    const { sources, responders } = await startDetailBackend();
    responders['api.php'] = (response) => response.json({ query });
    expect(await sources.encyclopediaProvider?.getSynopsis('星の旅')).toBeNull();
  });

  it('rejects an error body with status 200', async () => {
    const { sources, responders } = await startDetailBackend();
    responders['api.php'] = (response) => response.json({ error: { code: 'internal_api_error' } });
    await expect(sources.encyclopediaProvider?.getSynopsis('星の旅')).rejects.toMatchObject({
      kind: 'invalid-response',
    });
  });

  it.each([
    ['== あらすじ ==\n\n=== 第1部 ===\n一。\n=== 第2部 ===\n二。\n== 用語 ==\n三。', '一。\n二。'],
    ['== 作品 ==\n=== ストーリー ===\n一。\n=== 設定 ===\n二。', '一。'],
    ['== 世界観・ストーリー ==\n一。', '一。'],
    ['== 物語 ==\n二。\n== あらすじ ==\n一。', '一。'],
    ['== あらすじ ==\n\n== 用語 ==\n一。', null],
    ['== 物語の舞台 ==\n一。\n== 星物語 ==\n二。', null],
  ])('reads the plot of %j', (extract, expectedPlot) => {
    expect(extractPlot(extract)).toBe(expectedPlot);
  });

  it('limits the excerpt at a sentence boundary, or marks the cut when there is none', () => {
    const sentence = `${'あ'.repeat(149)}。`;
    expect(extractPlot(`== あらすじ ==\n${sentence.repeat(5)}`)).toBe(sentence.repeat(2));
    expect(extractPlot(`== あらすじ ==\n${'あ'.repeat(999)}`)).toBe(
      `${'あ'.repeat(MAX_EXCERPT_LENGTH - 1)}…`,
    );
  });
});

describe('links', () => {
  it.each([
    ['http://hoshi.example/a b', 'http://hoshi.example/a%20b'],
    ['www.hoshi.example', 'https://www.hoshi.example/'],
    ['javascript:alert(1)', null],
    ['archive://hoshi.example/', null],
    ['公式サイト', null],
    ['https://twitter.com/hoshi/status/1', null],
  ])('parses the official site %s', (text, expectedUrl) =>
    expect(parseOfficialSiteUrl(text)).toBe(expectedUrl),
  );

  it.each([
    ['http://www.twitter.com/@hoshi/', 'https://x.com/hoshi'],
    ['https://twitter.com/#!/hoshi', 'https://x.com/hoshi'],
    ['https://x.com.example/hoshi', null],
    ['https://twitter.com/search?q=hoshi', null],
  ])('parses the X link %s', (text, expectedUrl) => expect(parseXUrl(text)).toBe(expectedUrl));

  it.each([
    ['https://ja.wikipedia.org/wiki/Star/100%2525_(TV)#plot', 'Star/100%25 (TV)'],
    ['https://ja.wikipedia.org/wiki/%E6%98', null],
    ['https://en.wikipedia.org/wiki/Star', null],
  ])('parses the article link %s', (text, expectedTitle) =>
    expect(parseArticleTitle(text)).toBe(expectedTitle),
  );
});
