import type { RecordingsContext } from './RecordingsCheck';
import type { CatalogueTitle } from '../../functions/src/catalogue/CatalogueProvider';
import { jikanAnimeSchema } from '../../functions/src/providers/jikan/jikanAnimeSchema';
import { mapJikanAnime } from '../../functions/src/providers/jikan/mapJikanAnime';

type RecordingsReader = Pick<RecordingsContext, 'readText'>;

/** Returns the `data` of each response in a JSON Lines file. */
export function readRecordedData({ readText }: RecordingsReader, path: string): unknown[] {
  return readText(path)
    .trim()
    .split('\n')
    .map((line) => (JSON.parse(line) as { data: unknown }).data);
}

export function readRecordedCatalogue(reader: RecordingsReader): CatalogueTitle[] {
  return readRecordedData(reader, 'search/catalogue.jsonl.gz').map((data) =>
    mapJikanAnime(jikanAnimeSchema.parse(data)),
  );
}
