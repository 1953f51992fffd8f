import { readDataFile } from '../../../dev/fake-providers/readDataFile';
import { loadSampleShows } from '../../../dev/fake-providers/samples/loadSampleShows';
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

test('no sample entry is ahead of the sample schedule in the first week of a season', () => {
  const firstRuns = loadSampleShows(Date.parse('2027-04-01T12:00:00+09:00')).filter((show) => !show.isRerun);
  const currentEpisodes = new Map(firstRuns.map((show) => [show.animeId, show.currentEpisode]));
  const airingEntries = sampleLibrary.entries.filter(({ animeId }) => currentEpisodes.has(animeId));
  expect(airingEntries).not.toEqual([]);
  expect(
    airingEntries.filter(
      ({ animeId, watchedEpisodes }) => watchedEpisodes > (currentEpisodes.get(animeId) ?? 0),
    ),
  ).toEqual([]);
});
