import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import { selectSynopsis } from '../../../../functions/src/detail/selectSynopsis';
import { synopsisExcerptSchema } from '../../../../functions/src/providers/EncyclopediaProvider';
import { extractSectionPlots } from '../../../../functions/src/providers/mediawiki/extractPlot';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';

const EXTRACT = [
  '== あらすじ ==\n本編。\n=== 砂漠編 ===\n砂漠。',
  '== OVA ==\n=== ストーリー ===\n番外。',
  '== 星の旅 月の章 ==\n紹介。\n=== あらすじ（月の章） ===\n月。',
  '== 主題歌 ==\n=== 第2期 ===\n歌。',
].join('\n');
const VERSION_1_EXCERPT = {
  text: '本編。',
  articleTitle: '星の旅 (アニメ)',
  articleUrl: 'https://encyclopedia.invalid/1',
};
const EXCERPT = { ...VERSION_1_EXCERPT, sectionPlots: extractSectionPlots(EXTRACT) };

function buildSubject(titleJa: string, relation: string, relatedTitle: string, airedFrom = '2010-01-01') {
  return {
    titles: buildCatalogueTitle({ animeId: 1, titleJa, airedFrom: '2015-01-01' }),
    relations: [{ animeId: 1, relatedId: 2, relation, title: '' }],
    index: createCatalogueIndex([buildCatalogueTitle({ animeId: 2, titleJa: relatedTitle, airedFrom })]),
  };
}

it.each([
  ['星の旅', 'Sequel', '星の旅 第2期', 'title', '本編。'],
  ['星の旅', 'Prequel', '月の道', 'title', '本編。'],
  ['星の旅 THE ANIMATION', 'Sequel', '星の旅 第2期', 'title', '本編。'],
  ['星の旅', 'Prequel', '星の旅 第4シリーズ', 'series', '本編。'],
  ['星の旅 砂漠編', 'Prequel', '星の旅', 'title', '砂漠。'],
  ['星の旅 -月の章-', 'Parent Story', '星の旅', 'title', '月。'],
  ['星の旅 第2期', 'Prequel', '星の旅', 'series', '本編。'],
  ['星の旅 続・砂漠編', 'Prequel', '星の旅 砂漠編', 'series', '本編。'],
  ['星の旅!!', 'Prequel', '星の旅 第2期', 'series', '本編。'],
  ['星の旅', 'Parent story', '星の旅', 'series', '本編。'],
  ['星の旅 OVA', 'Parent Story', '星の旅', 'series', '本編。'],
  ['ミラの休日', 'Parent Story', '星の旅', 'series', '本編。'],
])('gives %s with the %s %s the scope %s', (titleJa, relation, relatedTitle, scope, synopsisJa) => {
  expect(selectSynopsis([EXCERPT], buildSubject(titleJa, relation, relatedTitle))).toMatchObject({
    synopsisJa,
    synopsisSource: { scope },
  });
});

it("prefers a sequel's own article to the series' article", () => {
  const ownExcerpt = { ...EXCERPT, text: '続編。', articleTitle: '星の旅 第2期' };
  expect(
    selectSynopsis([EXCERPT, ownExcerpt], buildSubject('星の旅 第2期', 'Prequel', '星の旅')).synopsisJa,
  ).toBe('続編。');
});

it("does not claim a plot as the title's own while its relations are unknown", () => {
  const subject = { ...buildSubject('星の旅', 'Sequel', ''), relations: undefined };
  expect(selectSynopsis([EXCERPT], subject).synopsisSource?.scope).toBe('series');
});

it('keeps the plot of a first season whose prequel was made later', () => {
  const subject = buildSubject('星の旅', 'Prequel', '星の旅 ZERO', '2020-01-01');
  expect(selectSynopsis([EXCERPT], subject).synopsisSource?.scope).toBe('title');
});

it('ignores the article of an unrelated work', () => {
  expect(selectSynopsis([EXCERPT], buildSubject('深夜劇場', 'Other', '星の旅'))).toEqual({
    synopsisJa: null,
  });
});

it('treats an excerpt that release 1.0 cached as a miss', () => {
  expect(synopsisExcerptSchema.safeParse(VERSION_1_EXCERPT).success).toBe(false);
});
