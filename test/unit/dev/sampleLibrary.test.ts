import { readDataFile } from '../../../dev/fake-providers/readDataFile';
import { sampleTitleSchema } from '../../../dev/fake-providers/samples/SampleTitle';
import sampleLibrary from '../../../dev/sample-library.json';
import { parseValidFile } from '../store/backup/importHelpers';

test('the sample library is a canonical backup of titles in the sample catalogue', () => {
  const { entries } = parseValidFile(JSON.stringify(sampleLibrary));
  expect(entries).toEqual(sampleLibrary.entries);

  const titles = new Map(
    readDataFile('titles.jsonl', sampleTitleSchema).map((title) => [title.animeId, title]),
  );
  const inconsistentEntries = entries.filter(({ animeId, watchedEpisodes }) => {
    const title = titles.get(animeId);
    return !title || watchedEpisodes > (title.episodeCount ?? Infinity);
  });
  expect(inconsistentEntries).toEqual([]);
});
