import { formatPartialDate, getCompletionDate } from './completionDate';
import { isWatchedStatus, type LibraryEntry, type WatchRecord } from './libraryEntry';
import { getEffectiveProgress, getRewatchProgress } from './progress';
import type { MetadataByAnimeId } from '../catalogue/anime';

/** Consecutive episodes of one viewing on one day, the finish of that viewing, or both. */
export interface HistoryRecord {
  animeId: number;
  /** `YYYY-MM-DD`. */
  date: string;
  /** Undefined for the first viewing. */
  rewatchIndex: number | undefined;
  firstEpisode: number;
  /** 0 for a finish on a day without a dated episode. */
  episodeCount: number;
  isFinish: boolean;
  /** The episodes of the viewing that have no date. They count on the day of its finish, as in the statistics. */
  undatedCount: number;
}

export interface HistoryDay {
  date: string;
  records: HistoryRecord[];
  episodeCount: number;
  finishCount: number;
}

/** `from` and `to` are inclusive. */
export interface HistoryFilter {
  from?: string;
  to?: string;
  weekday?: number;
}

const FULL_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayOfDate(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Lists every viewing of `entry` up to its effective progress. A finish without a known day is omitted. */
export function listHistoryRecords(entry: LibraryEntry, episodesTotal: number | null): HistoryRecord[] {
  const { animeId } = entry;
  const records: HistoryRecord[] = [];

  function addViewing(watchLog: WatchRecord[], progress: number, finishedOn?: string, rewatchIndex?: number) {
    let finishRecord: HistoryRecord | undefined;
    let undatedCount = progress;
    for (const watchRecord of watchLog) {
      const date = watchRecord[0];
      const firstEpisode = watchRecord[1];
      if (firstEpisode > progress) break;
      const episodeCount = Math.min(watchRecord[2], progress) - firstEpisode + 1;
      const record = {
        animeId,
        date,
        rewatchIndex,
        firstEpisode,
        episodeCount,
        isFinish: false,
        undatedCount: 0,
      };
      undatedCount -= episodeCount;
      records.push(record);
      if (date === finishedOn) finishRecord = record;
    }
    if (finishRecord) Object.assign(finishRecord, { isFinish: true, undatedCount });
    else if (finishedOn?.length === FULL_DATE_LENGTH)
      records.push({
        animeId,
        date: finishedOn,
        rewatchIndex,
        firstEpisode: 0,
        episodeCount: 0,
        isFinish: true,
        undatedCount,
      });
  }

  const completionDate = isWatchedStatus(entry.status) ? getCompletionDate(entry) : null;
  addViewing(
    entry.watchLog ?? [],
    getEffectiveProgress(entry, episodesTotal),
    completionDate ? formatPartialDate(completionDate) : undefined,
  );
  entry.rewatches?.forEach((rewatch, rewatchIndex) =>
    addViewing(
      rewatch.watchLog ?? [],
      getRewatchProgress(rewatch, episodesTotal),
      rewatch.state === 'finished' ? rewatch.finishedOn : undefined,
      rewatchIndex,
    ),
  );
  return records;
}

/** Groups the records of `entries` by day, the latest day first. */
export function listHistoryDays(entries: readonly LibraryEntry[], metadata: MetadataByAnimeId): HistoryDay[] {
  const daysByDate = new Map<string, HistoryDay>();
  for (const entry of entries)
    for (const record of listHistoryRecords(entry, metadata[entry.animeId]?.episodesTotal ?? null)) {
      let day = daysByDate.get(record.date);
      if (!day) {
        day = { date: record.date, records: [], episodeCount: 0, finishCount: 0 };
        daysByDate.set(record.date, day);
      }
      day.records.push(record);
      day.episodeCount += record.episodeCount + record.undatedCount;
      if (record.isFinish) day.finishCount += 1;
    }
  return [...daysByDate.values()].sort((left, right) => (left.date < right.date ? 1 : -1));
}

export function filterHistoryDays(days: HistoryDay[], { from, to, weekday }: HistoryFilter): HistoryDay[] {
  return days.filter(
    ({ date }) =>
      date >= (from ?? date) &&
      date <= (to ?? date) &&
      (weekday === undefined || getWeekdayOfDate(date) === weekday),
  );
}

/** Returns one episode of `record`. A finish belongs to the last episode. */
export function extractEpisode(record: HistoryRecord, episodeNumber: number): HistoryRecord {
  const isLast = episodeNumber === record.firstEpisode + record.episodeCount - 1;
  return {
    ...record,
    firstEpisode: episodeNumber,
    episodeCount: 1,
    ...(!isLast && { isFinish: false, undatedCount: 0 }),
  };
}
