import { partition, uniq } from 'es-toolkit';

import type { ThemeSong } from '@mitacho/core/catalogue/animeDetail';
import { normalizeText } from '@mitacho/core/search/normalizeText';

import type { SongNames } from '../providers/detailRecords';

const SONG_KINDS = ['OP', 'ED'] as const;

interface SongSource {
  songs: Record<ThemeSong['kind'], SongNames[]>;
  /** Whether the lists also cover other catalogue titles. */
  isShared?: boolean;
}

export type TitleSong = SongNames & Pick<ThemeSong, 'kind' | 'order'>;

/** Pairs songs by title, each at most once, and maps both songs of a pair to their combined names. */
function pairSongs(catalogueSongs: SongNames[], calendarSongs: SongNames[]): Map<SongNames, SongNames> {
  const getKey = (title: string) => normalizeText(title) || title;
  const keyedSongs = calendarSongs.map((song) => ({ song, key: getKey(song.titles[0]) }));
  const pairs = new Map<SongNames, SongNames>();
  for (const catalogueSong of catalogueSongs) {
    const keys = catalogueSong.titles.map(getKey);
    const calendarSong = keyedSongs.find(({ song, key }) => keys.includes(key) && !pairs.has(song))?.song;
    if (!calendarSong) continue;
    const names: SongNames = {
      titles: [
        ...calendarSong.titles,
        ...catalogueSong.titles.filter((title) => !calendarSong.titles.includes(title)),
      ],
      artists: uniq([...calendarSong.artists, ...catalogueSong.artists]),
    };
    pairs.set(catalogueSong, names).set(calendarSong, names);
  }
  return pairs;
}

/** The calendar's 主題歌 is parsed as an ending. It becomes an opening when the catalogue lists it only as one. */
function classifyCalendarSongs(catalogue: SongSource | null, { songs }: SongSource): SongSource['songs'] {
  if (!catalogue || songs.OP.length > 0) return songs;
  const openingPairs = pairSongs(catalogue.songs.OP, songs.ED);
  const endingPairs = pairSongs(catalogue.songs.ED, songs.ED);
  const [openings, endings] = partition(songs.ED, (song) => openingPairs.has(song) && !endingPairs.has(song));
  return { OP: openings, ED: endings };
}

/**
 * Takes the calendar's Japanese list of each kind, unless the catalogue's is longer or the calendar's is
 * shared. The lists are never concatenated: a romanised title cannot be recognised in its Japanese spelling.
 */
export function mergeSongs(catalogue: SongSource | null, calendar: SongSource | null): TitleSong[] {
  const calendarSongLists = calendar && classifyCalendarSongs(catalogue, calendar);
  return SONG_KINDS.flatMap((kind) => {
    const catalogueSongs = catalogue?.songs[kind] ?? [];
    const calendarSongs = calendarSongLists?.[kind] ?? [];
    const pairs = pairSongs(catalogueSongs, calendarSongs);
    const songs =
      calendar?.isShared || catalogueSongs.length > calendarSongs.length ? catalogueSongs : calendarSongs;
    return songs.map((song, index) => ({ ...(pairs.get(song) ?? song), kind, order: index + 1 }));
  });
}

export function convertToThemeSong(animeId: number, { kind, order, titles, artists }: TitleSong): ThemeSong {
  return {
    animeId,
    kind,
    order,
    song: titles[0],
    artist: artists[0] ?? '',
    previewUrl: null,
    previewCheckedAt: null,
  };
}
