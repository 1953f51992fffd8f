import { Router } from 'express';

import type { SampleWork } from '../samples/loadSampleData';

/** Only a title with a Japanese synopsis has an article. */
export function getArticleUrl({ titleJa, synopsisJa }: SampleWork): string | undefined {
  return synopsisJa && `https://ja.wikipedia.org/wiki/${encodeURIComponent(titleJa.replaceAll(' ', '_'))}`;
}

function createPage(work: SampleWork) {
  const sections = [
    `『${work.titleJa}』は、日本のアニメ作品。`,
    `== あらすじ ==\n${work.synopsisJa}`,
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
  const worksByTitle = new Map(works.filter(getArticleUrl).map((work) => [work.titleJa, work]));

  // MediaWiki reports errors and missing pages under HTTP 200.
  return Router().get('/w/api.php', ({ query: { action, titles } }, response) => {
    if (action !== 'query' || typeof titles !== 'string')
      return void response.json({ error: { code: 'badvalue', info: 'Expected action=query and titles' } });
    const title = titles.replaceAll('_', ' ');
    const work = worksByTitle.get(title);
    const pages = work ? { [work.animeId]: createPage(work) } : { '-1': { ns: 0, title, missing: '' } };
    response.json({ batchcomplete: '', query: { pages } });
  });
}
