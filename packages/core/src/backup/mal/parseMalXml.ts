import { type MalRecord, readMalRecords } from './readMalRecords';
import type { IncrementalTask } from '../incrementalTask';
import { convertUnixTimeToMs } from '../tracker/parseValues';
import type { TrackerList, TrackerRecord } from '../tracker/trackerList';

/** Bounds the work for one entry. Far fewer tags are kept, and the preview says so. */
const MAX_SPLIT_TAG_COUNT = 200;

function convertRecord(record: MalRecord): TrackerRecord {
  const rewatching = record.shiki_status?.toLowerCase() === 'rewatching' ? '1' : record.my_rewatching;
  // MyAnimeList counts a rewatch in `my_watched_episodes`. Some other writers use `my_rewatching_ep`.
  const hasRewatchProgress = rewatching === '1' && Number(record.my_rewatching_ep) > 0;
  return {
    animeId: record.series_animedb_id,
    title: record.series_title,
    episodesTotal: record.series_episodes,
    status: record.my_status,
    progress: hasRewatchProgress ? record.my_rewatching_ep : record.my_watched_episodes,
    score: record.my_score,
    startDate: record.my_start_date,
    endDate: record.my_finish_date,
    rewatchCount: record.my_times_watched,
    rewatching,
    note: record.my_comments,
    tags: record.my_tags ? record.my_tags.split(',', MAX_SPLIT_TAG_COUNT) : [],
    updatedAtMs: convertUnixTimeToMs(Number(record.my_last_updated)),
  };
}

export function* parseMalXml(xml: string): IncrementalTask<TrackerList> {
  const { records, hasUncertainIds } = yield* readMalRecords(xml);
  return { format: 'mal', records: records.map(convertRecord), hasUncertainIds };
}
