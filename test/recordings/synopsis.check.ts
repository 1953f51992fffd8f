import { groupBy } from 'es-toolkit';

import { readRecordedCatalogue, readRecordedData } from './readRecordedCatalogue';
import type { RecordingsContext } from './RecordingsCheck';
import { createCatalogueIndex } from '../../functions/src/catalogue/CatalogueIndex';
import { selectSynopsis } from '../../functions/src/detail/selectSynopsis';
import { jikanFullAnimeSchema } from '../../functions/src/providers/jikan/jikanAnimeSchema';
import { mapJikanFullAnime } from '../../functions/src/providers/jikan/mapJikanAnime';
import { parseArticleTitle } from '../../functions/src/providers/parseLinks';

/** Model-labelled: a first season, five sequels, and a parody that links to the work that it parodies. */
const EXPECTED_SCOPES = {
  16498: 'title',
  25777: 'series',
  38524: 'series',
  40028: 'series',
  48583: 'series',
  47778: 'series',
  29823: 'none',
};

/** No Japanese article is recorded, so each linked article is assumed to have one plot and no redirect. */
export default function checkSynopses(context: RecordingsContext): void {
  const index = createCatalogueIndex(readRecordedCatalogue(context));
  const results = readRecordedData(context, 'jikan/jikan-v4/anime-full.jsonl.gz').flatMap((data) => {
    const { title, relations, externalLinks } = mapJikanFullAnime(jikanFullAnimeSchema.parse(data));
    const articleTitle = externalLinks.map(({ url }) => parseArticleTitle(url)).find(Boolean);
    if (!articleTitle) return [];
    const excerpt = {
      text: 'Plot',
      sectionPlots: [],
      articleTitle,
      articleUrl: 'https://encyclopedia.invalid',
    };
    const { synopsisSource } = selectSynopsis([excerpt], { titles: title, relations, index });
    return [{ animeId: title.animeId, articleTitle, relations, scope: synopsisSource?.scope ?? 'none' }];
  });
  for (const [scope, group] of Object.entries(groupBy(results, (result) => result.scope)))
    context.reportFigure(`linked articles with scope=${scope}`, `${group.length} of ${results.length}`);

  const resultsById = new Map(results.map((result) => [result.animeId, result]));
  const labels = Object.entries(EXPECTED_SCOPES);
  const correctLabels = labels.filter(
    ([animeId, scope]) => resultsById.get(Number(animeId))?.scope === scope,
  );
  context.reportShare('labelled titles with the expected scope', correctLabels.length, labels.length, 1);

  const getStartDate = (animeId: number) => Date.parse(index.getTitle(animeId)?.airedFrom ?? '');
  const sequels = results.filter(({ animeId, articleTitle, relations }) =>
    relations.some(
      ({ relation, relatedId }) =>
        relation === 'Prequel' &&
        index.getTitle(relatedId)?.mediaType === 'tv' &&
        getStartDate(relatedId) < getStartDate(animeId) &&
        resultsById.get(relatedId)?.articleTitle === articleTitle,
    ),
  );
  context.reportShare(
    "sequels that share an earlier season's article and do not claim its plot",
    sequels.filter(({ scope }) => scope !== 'title').length,
    sequels.length,
    1,
  );
}
