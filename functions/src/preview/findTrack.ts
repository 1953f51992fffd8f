import { sortBy, uniq } from 'es-toolkit';

import { compareArtists, listCreditedNames } from './compareArtists';
import { compareTitles, removeVersionNote, TRACK_VERSIONS } from './compareTitles';
import type { SongNames } from '../providers/detailRecords';
import type { MusicProvider, MusicTrack } from '../providers/MusicProvider';
import type { ProviderRequestOptions } from '../providers/ProviderTransport';

/** Each further name is another word that the store's credit might spell differently. */
const MAX_TERM_NAME_COUNT = 2;

/** Ranks by artist, then by version. The id breaks ties between the albums that have the same recording. */
export function selectTrack({ titles, artists }: SongNames, tracks: MusicTrack[]): MusicTrack | null {
  const candidates = tracks.flatMap((track) => {
    const version = compareTitles(titles, track.title);
    if (!version) return [];
    const artistMatch = compareArtists(artists, track.artist);
    // Another spelling or an unrecognised suffix can name another song, which only the artist rules out.
    const isTitleUncertain = version === 'respelled' || version === 'alternative';
    if (artistMatch === 'different' || (artistMatch === 'unknown' && isTitleUncertain)) return [];
    return [
      { track, artistRank: Number(artistMatch !== 'same'), versionRank: TRACK_VERSIONS.indexOf(version) },
    ];
  });
  return sortBy(candidates, ['artistRank', 'versionRank', ({ track }) => track.trackId])[0]?.track ?? null;
}

function createSearchTerm(title = '', artist = ''): string {
  return [removeVersionNote(title), ...listCreditedNames(artist).slice(0, MAX_TERM_NAME_COUNT)].join(' ');
}

/** Searches for "song artist" with the Japanese names, then with the romanised ones if they differ. */
export async function findTrack(
  musicProvider: MusicProvider,
  song: SongNames,
  options?: ProviderRequestOptions,
): Promise<MusicTrack | null> {
  const { titles, artists } = song;
  for (const term of uniq([
    createSearchTerm(titles[0], artists[0]),
    createSearchTerm(titles.at(-1), artists.at(-1)),
  ])) {
    const track = selectTrack(song, await musicProvider.searchTracks(term, options));
    if (track) return track;
  }
  return null;
}
