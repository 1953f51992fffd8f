import { compact, sortBy } from 'es-toolkit';
import type { z } from 'zod';

import type { BroadcastSong, BroadcastTitle } from '../providers/BroadcastProvider';
import { japaneseDetailSchema, songListsSchema, type SongNames } from '../providers/detailRecords';
import { parseOfficialSiteUrl, parseXUrl } from '../providers/parseLinks';

export const calendarRecordSchema = japaneseDetailSchema.extend({
  songs: songListsSchema,
});

/** The broadcast calendar's record of a title, as it is cached. */
export type CalendarRecord = z.infer<typeof calendarRecordSchema>;

export function createCalendarRecord(title: BroadcastTitle): CalendarRecord {
  const listSongs = (kind: BroadcastSong['kind']) =>
    sortBy(title.songs, ['order'])
      .filter((song) => song.kind === kind)
      .map(({ song, artist }): SongNames => ({ titles: [song], artists: compact([artist]) }));
  const listUrls = (labelPattern: RegExp) =>
    title.links.filter(({ label }) => labelPattern.test(label)).map(({ url }) => url);
  return {
    officialSiteUrl:
      listUrls(/^公式(?:サイト)?$/)
        .map(parseOfficialSiteUrl)
        .find(Boolean) ?? null,
    xUrl:
      listUrls(/^(?:公式)?(?:X|Twitter)/i)
        .map(parseXUrl)
        .find(Boolean) ?? null,
    articleTitle: title.wikipediaTitle,
    episodes: title.episodes,
    cast: title.cast.map((credit) => ({ ...credit, kind: 'cast', role: '' })),
    staff: title.staff.map((credit) => ({ ...credit, kind: 'staff', character: null })),
    songs: { OP: listSongs('OP'), ED: listSongs('ED') },
  };
}
