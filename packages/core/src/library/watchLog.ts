import type { WatchRecord } from './libraryEntry';

/**
 * Gives the episodes from `firstEpisode` to `lastEpisode` the day `date`, or no day when it is null.
 * Adjacent ranges of one day become one record. Returns undefined for an empty log.
 */
export function setWatchDate(
  watchLog: readonly WatchRecord[] = [],
  firstEpisode: number,
  lastEpisode: number,
  date: string | null,
): WatchRecord[] | undefined {
  const records: WatchRecord[] = [];
  function appendRecord(record: WatchRecord) {
    const previous = records[records.length - 1];
    if (previous?.[0] === record[0] && previous[2] + 1 === record[1])
      records[records.length - 1] = [record[0], previous[1], record[2]];
    else records.push(record);
  }

  for (const record of watchLog)
    if (record[1] < firstEpisode)
      appendRecord(record[2] < firstEpisode ? record : [record[0], record[1], firstEpisode - 1]);
  if (date !== null) appendRecord([date, firstEpisode, lastEpisode]);
  for (const record of watchLog)
    if (record[2] > lastEpisode)
      appendRecord(record[1] > lastEpisode ? record : [record[0], lastEpisode + 1, record[2]]);
  return records.length > 0 ? records : undefined;
}

/** Returns the day on which `episodeNumber` was watched, or undefined for an undated episode. */
export function findWatchDate(
  watchLog: readonly WatchRecord[] | undefined,
  episodeNumber: number,
): string | undefined {
  return watchLog?.find((record) => record[1] <= episodeNumber && episodeNumber <= record[2])?.[0];
}
