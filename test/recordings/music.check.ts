import { compact, uniqBy } from 'es-toolkit';

import { normalizeText } from '@mitacho/core/search/normalizeText';

import type { RecordingsContext } from './RecordingsCheck';
import { type ReplayResponse, runWithReplayServer } from './runWithReplayServer';
import { removeVersionNote } from '../../functions/src/preview/compareTitles';
import { selectTrack } from '../../functions/src/preview/findTrack';
import type { SongNames } from '../../functions/src/providers/detailRecords';
import { createItunesProvider } from '../../functions/src/providers/itunes/createItunesProvider';
import { parseThemeString } from '../../functions/src/providers/jikan/parseThemeString';
import type { MusicTrack } from '../../functions/src/providers/MusicProvider';

/** Real store rows, reduced by another project. `track` is that project's match, not verified ground truth. */
interface DerivedFile {
  tracks: Record<string, { trackId: string }>;
  anime?: { malId: number; themes: { song: string; artists: string[]; track: string | null }[] }[];
}

// Independent of the matcher's patterns, from the suffixes that occur in the recordings.
const NO_VOCAL_PATTERN = /instrumental|inst\.|karaoke|カラオケ|off vocal|vocalless|\(\s*without /i;

const WIRE_RECORDINGS = [
  { file: 'search-us-5-songs.json', status: 200, expected: 5 },
  { file: 'search-200-no-results.json', status: 200, expected: 0 },
  { file: 'search-400-invalid-country.json', status: 400, expected: 'http-error' },
  { file: 'search-429-rate-limited.txt', status: 429, expected: 'rate-limited' },
];

function replaySearch(replayResponse: ReplayResponse, status: number, body: string) {
  return replayResponse({ status, body }, (config) => createItunesProvider(config).searchTracks('term'));
}

/** Simulates the store's search: every track whose title contains the song's is a candidate. */
function createMatcher(tracks: MusicTrack[]) {
  const indexedTracks = tracks.map((track) => ({ track, key: normalizeText(track.title) }));
  return (song: SongNames) => {
    const keys = song.titles.map((title) => normalizeText(removeVersionNote(title)));
    const candidates = indexedTracks.filter(({ key }) => keys.some((songKey) => key.includes(songKey)));
    return selectTrack(
      song,
      candidates.map(({ track }) => track),
    );
  };
}

function checkNoVocalTracks(context: RecordingsContext, tracks: MusicTrack[]) {
  const noVocalTracks = tracks.filter(({ title }) => NO_VOCAL_PATTERN.test(title));
  const songs = tracks.flatMap(({ title, artist }) =>
    [title, title.replace(/(?<=.)\s*[-([].*| inst.*/, '')].map((songTitle): SongNames => ({
      titles: [songTitle],
      artists: [artist],
    })),
  );
  // The second pass leaves the matcher no version with vocals to prefer.
  const chosenTracks = compact(
    [tracks, noVocalTracks].flatMap((candidates) => songs.map(createMatcher(candidates))),
  );
  const wrongTitles = chosenTracks.filter((track) => noVocalTracks.includes(track)).map(({ title }) => title);
  context.reportCheck(
    'instrumental or karaoke tracks chosen',
    noVocalTracks.length > 0 && wrongTitles.length === 0,
    `${wrongTitles.length} of ${noVocalTracks.length} in ${songs.length * 2} look-ups ${wrongTitles.join('; ')}`.trim(),
  );
}

function readCatalogueSongs(context: RecordingsContext): Map<number, SongNames[]> {
  const lines = context.readText('jikan/jikan-v4/anime-full.jsonl.gz').trim().split('\n');
  return new Map(
    lines.map((line) => {
      const { data } = JSON.parse(line) as { data: { mal_id: number; theme: Record<string, string[]> } };
      return [data.mal_id, compact(Object.values(data.theme).flat().map(parseThemeString))];
    }),
  );
}

function checkMatchShare(context: RecordingsContext, files: DerivedFile[], tracks: MusicTrack[]) {
  const matchSong = createMatcher(tracks);
  const tracksById = new Map(tracks.map((track) => [String(track.trackId), track]));
  const allThemes = files
    .flatMap(({ anime }) => anime ?? [])
    .flatMap(({ malId, themes }) => themes.map((theme) => ({ ...theme, malId })))
    .filter(({ track }) => track && tracksById.has(track));
  const themes = uniqBy(allThemes, ({ malId, track }) => `${malId} ${track}`);
  const getSongKey = (track: MusicTrack | null | undefined) =>
    track && normalizeText(removeVersionNote(track.title));
  const isMatched = (trackId: string | null, songs: SongNames[]) =>
    songs.some((song) => getSongKey(matchSong(song)) === getSongKey(tracksById.get(trackId ?? '')));

  const songsByAnimeId = readCatalogueSongs(context);
  const listedThemes = themes.filter(({ malId }) => songsByAnimeId.get(malId)?.length);
  const listedMatches = listedThemes.filter(({ malId, track }) =>
    isMatched(track, songsByAnimeId.get(malId) ?? []),
  );
  const romanisedMatches = themes.filter(({ song, artists, track }) =>
    isMatched(track, [{ titles: [song], artists }]),
  );
  // The minimums only catch regressions. The total includes songs that the catalogue does not list for the title.
  context.reportShare(
    'songs matched from catalogue theme strings (synthetic search results)',
    listedMatches.length,
    listedThemes.length,
    0.7,
  );
  context.reportShare(
    'songs matched from a romanised title alone (synthetic search results)',
    romanisedMatches.length,
    themes.length,
    0.45,
  );
}

export default function checkMusic(context: RecordingsContext): Promise<void> {
  return runWithReplayServer('music', async (replayResponse) => {
    for (const { file, status, expected } of WIRE_RECORDINGS) {
      const { value, errorKind } = await replaySearch(
        replayResponse,
        status,
        context.readText(`itunes/${file}`),
      );
      context.reportCheck(
        file,
        (errorKind ?? value?.length) === expected,
        errorKind ?? `${value?.length} tracks`,
      );
    }

    const files = context
      .listFiles('itunes')
      .filter((file) => file.includes('derived-'))
      .map((file) => context.readJson(file) as DerivedFile);
    const rows = uniqBy(
      files.flatMap(({ tracks }) => Object.values(tracks)),
      ({ trackId }) => trackId,
    );
    const results = rows.map((row) => ({ ...row, trackId: Number(row.trackId) }));
    const { value: tracks = [] } = await replaySearch(replayResponse, 200, JSON.stringify({ results }));
    context.reportFigure(
      'recorded tracks with a preview and a store page',
      `${tracks.length} of ${rows.length}`,
    );
    checkNoVocalTracks(context, tracks);
    checkMatchShare(context, files, tracks);
  });
}
