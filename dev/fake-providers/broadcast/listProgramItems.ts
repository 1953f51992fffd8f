import { range } from 'es-toolkit';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mitacho/core/duration';
import { WEEK_MS } from '@mitacho/core/schedule/broadcastTime';

import type { CalendarTitle } from './CalendarTitle';
import { CHANNELS, NETWORKS } from './channels';
import { formatJapanTime } from '../formatJapanTime';
import type { SampleShow } from '../samples/loadSampleShows';

const FLAGS = { firstEpisode: 2, finalEpisode: 4, rerun: 8 };
const SLOT_DURATION_MS = 30 * MINUTE_MS;
/** A row's `LastUpdate` is this long before its start. */
export const ENTRY_LEAD_MS = 4 * WEEK_MS;

/** Includes the rows that a client has to discard: repeats, and deleted rows of a moved slot. */
function listAirings({ network, premiereMs, isRerun }: SampleShow, episodeNumber: number) {
  return NETWORKS[network]
    .flatMap(([channel, delayMinutes]) => {
      const startMs = premiereMs + (episodeNumber - 1) * WEEK_MS + delayMinutes * MINUTE_MS;
      const airing = { channel, episodeNumber, startMs, isRerun, isDeleted: false };
      if (channel === 'atX') return [airing, { ...airing, startMs: startMs + 1.5 * DAY_MS, isRerun: true }];
      if (channel === 'cbc') return [airing, { ...airing, startMs: startMs - HOUR_MS, isDeleted: true }];
      return [airing];
    })
    .map((airing, rowIndex) => ({ ...airing, rowIndex }));
}

/** Returns the rows of `title` that overlap the range, as the real service does. */
export function listProgramItems(
  { calendarId, show, work }: CalendarTitle,
  rangeStartMs: number,
  rangeEndMs: number,
) {
  if (!show) return [];
  const getEpisodeNumber = (epochMs: number) => Math.floor((epochMs - show.premiereMs) / WEEK_MS) + 1;
  // An episode's rows lie within one week of its first airing.
  const firstNumber = Math.max(1, getEpisodeNumber(rangeStartMs) - 1);
  const lastNumber = Math.min(work?.episodeCount ?? Infinity, getEpisodeNumber(rangeEndMs) + 1);

  return range(firstNumber, lastNumber + 1)
    .flatMap((episodeNumber) => listAirings(show, episodeNumber))
    .filter(({ startMs }) => startMs < rangeEndMs && startMs + SLOT_DURATION_MS > rangeStartMs)
    .map(({ channel, episodeNumber, startMs, isRerun, isDeleted, rowIndex }) => ({
      LastUpdate: formatJapanTime(startMs - ENTRY_LEAD_MS),
      PID: (calendarId * 10_000 + episodeNumber) * 10 + rowIndex,
      TID: calendarId,
      StTime: formatJapanTime(startMs),
      StOffset: 0,
      EdTime: formatJapanTime(startMs + SLOT_DURATION_MS),
      Count: episodeNumber,
      SubTitle: '',
      ProgComment: '',
      Flag:
        (episodeNumber === 1 ? FLAGS.firstEpisode : 0) |
        (episodeNumber === work?.episodeCount ? FLAGS.finalEpisode : 0) |
        (isRerun ? FLAGS.rerun : 0),
      Deleted: Number(isDeleted),
      ChID: CHANNELS[channel].ChID,
    }));
}
