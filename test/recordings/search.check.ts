import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import type { RecordingsContext } from './RecordingsCheck';
import { createCatalogueIndex } from '../../functions/src/catalogue/CatalogueIndex';
import { jikanAnimeSchema } from '../../functions/src/providers/jikan/jikanAnimeSchema';
import { mapJikanAnime } from '../../functions/src/providers/jikan/mapJikanAnime';
import { searchCatalogue } from '../../functions/src/search/searchCatalogue';

const MINIMUM_SHARE_BY_KIND = { official: 0.98, synonym: 0.85, reading: 0.9, nickname: 0.8 };

const keywordSchema = z.object({ kind: z.string(), keyword: z.string(), animeIds: z.array(z.number()) });

export default function checkSearch({ readText, reportShare }: RecordingsContext) {
  function readRecords<Row>(path: string, schema: z.ZodType<Row>): Row[] {
    return readText(path)
      .trim()
      .split('\n')
      .map((line) => schema.parse(JSON.parse(line)));
  }

  const records = readRecords('search/catalogue.jsonl.gz', z.object({ data: jikanAnimeSchema }));
  const index = createCatalogueIndex(records.map(({ data }) => mapJikanAnime(data)));
  const rowsByKind = groupBy(readRecords('search/keywords.jsonl.gz', keywordSchema), ({ kind }) => kind);
  for (const [kind, minimumShare] of Object.entries(MINIMUM_SHARE_BY_KIND)) {
    const rows = rowsByKind[kind] ?? [];
    const foundRows = rows.filter(({ keyword, animeIds }) =>
      searchCatalogue(index, { keyword })
        .slice(0, 5)
        .some(({ animeId }) => animeIds.includes(animeId)),
    );
    reportShare(
      `${kind} keywords with the title in the first five results`,
      foundRows.length,
      rows.length,
      minimumShare,
    );
  }
}
