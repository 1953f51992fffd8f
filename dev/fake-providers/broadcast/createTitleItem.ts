import { WEEK_MS } from '@mitacho/core/schedule/broadcastTime';

import type { CalendarTitle } from './CalendarTitle';
import { formatJapanDate, formatJapanTime } from '../formatJapanTime';
import { listEpisodes } from '../samples/listEpisodes';
import type { SampleWork } from '../samples/loadSampleData';

const AIRING_ANIME_CATEGORY = 1;
const ENDED_ANIME_CATEGORY = 10;
const ARCHIVE_UPDATE_MS = Date.UTC(2020, 0);
const SONG_HEADINGS = { OP: 'オープニングテーマ', ED: 'エンディングテーマ' };

/** Returns the calendar's wiki markup. */
function formatComment({ officialSiteUrl, staff, songs, cast }: SampleWork): string {
  const formatRow = ([key, value]: [string, string]) => `:${key}:${value}`;
  const songLines = Object.entries(SONG_HEADINGS).flatMap(([kind, heading]) =>
    songs
      .filter((song) => song.kind === kind)
      .flatMap(({ title, artist }, index) => [
        `*${heading}${index + 1}「${title}」`,
        formatRow(['歌', artist]),
      ]),
  );
  const linkLines = officialSiteUrl ? ['*リンク', `-[[公式 ${officialSiteUrl}]]`] : [];
  return [
    ...linkLines,
    '*スタッフ',
    ...staff.map(formatRow),
    ...songLines,
    '*キャスト',
    ...cast.map(formatRow),
  ].join('\r\n');
}

function formatSubtitles(work: SampleWork): string {
  return listEpisodes(work)
    .flatMap(({ number, titleJa }) => (titleJa ? `*${String(number).padStart(2, '0')}*${titleJa}` : []))
    .join('\r\n');
}

/** The record of an airing title is edited with each week's episode. */
function getLastUpdateMs(show: CalendarTitle['show']): number {
  if (!show) return ARCHIVE_UPDATE_MS;
  return show.premiereMs + Math.floor((Date.now() - show.premiereMs) / WEEK_MS) * WEEK_MS;
}

export function createTitleItem({ calendarId, show, work }: CalendarTitle) {
  const [firstYear, firstMonth] =
    (work?.airedFrom ?? (show && formatJapanDate(show.premiereMs)))?.split('-').map(Number) ?? [];
  const [lastYear, lastMonth] = work?.airedTo?.split('-').map(Number) ?? [];
  return {
    TID: calendarId,
    LastUpdate: formatJapanTime(getLastUpdateMs(show)),
    Title: work?.titleJa ?? show?.title,
    TitleYomi: work?.reading,
    Comment: work && formatComment(work),
    Cat: show?.category ?? (show && !show.isRerun ? AIRING_ANIME_CATEGORY : ENDED_ANIME_CATEGORY),
    FirstYear: firstYear,
    FirstMonth: firstMonth,
    FirstEndYear: lastYear,
    FirstEndMonth: lastMonth,
    Keywords: '',
    SubTitles: work && formatSubtitles(work),
  };
}
