import type { WatchEvent } from './trackerList';
import { assignFields } from '../../library/fieldGroups';
import { MAX_WATCH_RECORD_COUNT, type Rewatch, type WatchRecord } from '../../library/libraryEntry';

interface ViewingSummary {
  /** Of the rewatch when `isRewatching`, otherwise of the first viewing. */
  progress: number;
  episodesTotal: number | undefined;
  isWatched: boolean;
  isRewatching: boolean;
  rewatchCount: number;
}

/** The end of a viewing dates `finalEpisode`. An episode that is listed twice is logged once. */
function buildWatchLog(events: WatchEvent[], progress: number, finalEpisode = 0): WatchRecord[] | undefined {
  const ranges = events
    .map(({ date, episodes = [finalEpisode, finalEpisode] }): WatchRecord => [date, episodes[0], episodes[1]])
    .sort((left, right) => left[1] - right[1]);
  const watchLog: WatchRecord[] = [];
  for (const [date, rangeStart, rangeEnd] of ranges) {
    const previous = watchLog.at(-1);
    const firstEpisode = Math.max(rangeStart, (previous?.[2] ?? 0) + 1);
    const lastEpisode = Math.min(rangeEnd, progress);
    if (firstEpisode > lastEpisode) continue;
    if (previous?.[0] === date && previous[2] + 1 === firstEpisode) previous[2] = lastEpisode;
    else watchLog.push([date, firstEpisode, lastEpisode]);
  }
  return watchLog.length > 0 ? watchLog : undefined;
}

/** Combines the counts of a list entry with its dated events. Where they disagree, the counts hold. */
export function buildViewings(summary: ViewingSummary, events: readonly WatchEvent[] = []) {
  const { progress, episodesTotal, isWatched, isRewatching, rewatchCount } = summary;
  const firstEvents: WatchEvent[] = [];
  const finishedRewatchEvents: WatchEvent[][] = [];
  let openRewatchEvents: WatchEvent[] = [];
  let highestEpisode = progress;
  for (const event of events.slice(0, MAX_WATCH_RECORD_COUNT)) {
    highestEpisode = Math.max(highestEpisode, event.episodes?.[1] ?? 0);
    (event.isRewatch ? openRewatchEvents : firstEvents).push(event);
    if (!event.isRewatch || event.episodes) continue;
    finishedRewatchEvents.push(openRewatchEvents);
    openRewatchEvents = [];
  }

  const finalEpisode = episodesTotal ?? (isWatched && !isRewatching ? progress : undefined);
  const fullProgress = finalEpisode ?? highestEpisode;
  const rewatches: Rewatch[] = [];
  for (let offset = rewatchCount; offset > 0; offset--) {
    const rewatchEvents = finishedRewatchEvents.at(-offset) ?? [];
    rewatches.push(
      assignFields<Rewatch>(
        { state: 'finished', watchedEpisodes: fullProgress },
        {
          watchLog: buildWatchLog(rewatchEvents, fullProgress, finalEpisode),
          finishedOn: rewatchEvents.at(-1)?.date,
        },
      ),
    );
  }
  const watchLog = buildWatchLog(openRewatchEvents, isRewatching ? progress : fullProgress);
  const lastRecord = watchLog?.at(-1);
  if (isRewatching)
    rewatches.push({ state: 'active', watchedEpisodes: progress, ...(watchLog && { watchLog }) });
  else if (lastRecord) rewatches.push({ state: 'abandoned', watchedEpisodes: lastRecord[2], watchLog });

  const watchedEpisodes = isRewatching ? fullProgress : progress;
  return {
    watchedEpisodes,
    watchLog: buildWatchLog(firstEvents, watchedEpisodes, finalEpisode),
    rewatches: rewatches.length > 0 ? rewatches : undefined,
  };
}
