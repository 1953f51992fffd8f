import { Router } from 'express';

import type { SampleWork } from '../samples/loadSampleData';

const encodeName = (name: string) => encodeURIComponent(name.replaceAll(' ', '_'));

/** A sequel links to a section of its series' article. Any other title has one only with a Japanese synopsis. */
export function getArticleUrl({ titleJa, synopsisJa, seriesArticle }: SampleWork): string | undefined {
  const path = seriesArticle
    ? `${encodeName(seriesArticle.title)}#${encodeName(seriesArticle.section)}`
    : synopsisJa && encodeName(titleJa);
  return path && `https://ja.wikipedia.org/wiki/${path}`;
}

function createPage(work: SampleWork, works: SampleWork[]) {
  const sections = [
    `『${work.titleJa}』は、日本のアニメ作品。`,
    `== あらすじ ==\n${work.synopsisJa}`,
    ...works.flatMap(({ seriesArticle, synopsisJa }) =>
      seriesArticle?.title === work.titleJa && synopsisJa
        ? `=== ${seriesArticle.section} ===\n${synopsisJa}`
        : [],
    ),
    `== 登場人物 ==\n${work.cast
      .slice(0, 10)
      .map(([character, actor]) => `${character}\n声 - ${actor}`)
      .join('\n')}`,
  ];
  return {
    pageid: work.animeId,
    ns: 0,
    title: work.titleJa,
    fullurl: getArticleUrl(work),
    extract: sections.join('\n\n\n'),
  };
}

export function createMediaWikiRouter(works: SampleWork[]): Router {
  const worksByTitle = new Map(
    works
      .filter(({ synopsisJa, seriesArticle }) => synopsisJa && !seriesArticle)
      .map((work) => [work.titleJa, work]),
  );

  // MediaWiki reports errors and missing pages under HTTP 200.
  return Router().get('/w/api.php', ({ query: { action, titles } }, response) => {
    if (action !== 'query' || typeof titles !== 'string')
      return void response.json({ error: { code: 'badvalue', info: 'Expected action=query and titles' } });
    const title = titles.replaceAll('_', ' ');
    const work = worksByTitle.get(title);
    const pages = work
      ? { [work.animeId]: createPage(work, works) }
      : { '-1': { ns: 0, title, missing: '' } };
    response.json({ batchcomplete: '', query: { pages } });
  });
}
