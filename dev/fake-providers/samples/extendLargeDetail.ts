import { range } from 'es-toolkit';

import { generatePersonName, generateTitle } from './generateName';
import type { SampleDetail, SampleSong } from './SampleDetail';

/** ONE PIECE. Its 1,100 episodes follow from `currentEpisode` in `data/shows.jsonl`. */
export const LARGE_TITLE_ID = 21;

const CHARACTER_COUNT = 1_400;
const SONG_COUNT = 130;

function generateSong(index: number): SampleSong {
  const [title, artist] = [generateTitle(index), generatePersonName(index)];
  return {
    kind: index % 2 ? 'ED' : 'OP',
    title: title.japanese,
    titleRomaji: title.romaji,
    artist: artist.japanese,
    artistRomaji: artist.romaji,
    hasPreview: true,
  };
}

/** Adds fictional characters and songs, up to the sizes of the largest titles of the real catalogue. */
export function extendLargeDetail(detail: SampleDetail): SampleDetail {
  const indexes = range(CHARACTER_COUNT);
  return {
    ...detail,
    cast: indexes.map(
      (index) => detail.cast[index] ?? [`海賊${index + 1}`, generatePersonName(index).japanese],
    ),
    romajiCast: indexes.map((index) => [`Pirate ${index + 1}`, generatePersonName(index).romaji]),
    songs: range(SONG_COUNT).map((index) => detail.songs[index] ?? generateSong(index)),
  };
}
