import { type JsonObject, readArray, readNumber, readObject, readText } from './jsonValues';
import { formatPartialDate } from '../../library/completionDate';
import { MAX_LIBRARY_ENTRY_COUNT } from '../../library/libraryEntry';
import { ImportError } from '../ImportError';
import { type IncrementalTask, mapIncrementally, scaleProgress } from '../incrementalTask';
import { parseDate } from '../tracker/parseValues';
import type { TrackerList, TrackerRecord, WatchEvent } from '../tracker/trackerList';

/** A row of an unknown type is safe to try, because only an anime's id can be mapped. */
const MANGA_SERIES_TYPE = 1;
const ANIME_OBJECT_TYPE = 1;
const ANIME_FAVOURITE_TYPE = 1;
const STATUS_NAMES = ['CURRENT', 'PLANNING', 'COMPLETED', 'DROPPED', 'PAUSED', 'REPEATING'];
const WATCH_ACTIONS = new Map([
  [1, { isRewatch: false, hasEpisodes: false }],
  [3, { isRewatch: false, hasEpisodes: true }],
  [6, { isRewatch: true, hasEpisodes: true }],
  [7, { isRewatch: true, hasEpisodes: false }],
]);
const EPISODE_RANGE_PATTERN = /^(\d{1,6})(?:\s*[-–—~]\s*(\d{1,6}))?$/;
const DATE_TIME_PATTERN = /^([^T ]*)(?:[T ](\d\d:[\d:.]+) ?(Z|[+-]\d\d:\d\d)?)?/;

interface TitleHistory {
  events: (WatchEvent & { epochMs: number })[];
  invalidText?: string;
}

/** The file states no time zone, so a time without one is read as UTC. `date` is the day as written. */
function parseDateTime(value: unknown): { date: string; epochMs: number } | undefined {
  const [, dateText, time = '00:00', offset = 'Z'] = DATE_TIME_PATTERN.exec(readText(value) ?? '') ?? [];
  const parts = parseDate(dateText);
  if (typeof parts !== 'object' || !parts.day) return undefined;
  const date = formatPartialDate(parts);
  return { date, epochMs: Date.parse(`${date}T${time}${offset}`) };
}

function* groupHistories(rows: unknown[]): IncrementalTask<Map<number, TitleHistory>> {
  const historiesByAnilistId = new Map<number, TitleHistory>();
  yield* mapIncrementally(rows, (value) => {
    const row = readObject(value);
    const action = WATCH_ACTIONS.get(readNumber(row.action_type));
    if (readNumber(row.object_type) !== ANIME_OBJECT_TYPE || !action) return;
    const anilistId = readNumber(row.object_id);
    const history = historiesByAnilistId.get(anilistId) ?? { events: [] };
    historiesByAnilistId.set(anilistId, history);

    const dateTime = parseDateTime(row.created_at);
    const range = action.hasEpisodes
      ? EPISODE_RANGE_PATTERN.exec(readText(row.object_value) ?? '')
      : undefined;
    if (!dateTime || range === null) {
      history.invalidText ??= readText(dateTime ? row.object_value : row.created_at) ?? '';
      return;
    }
    const episodes: WatchEvent['episodes'] = range && [Number(range[1]), Number(range[2] ?? range[1])];
    history.events.push({ ...dateTime, isRewatch: action.isRewatch, episodes });
  });
  for (const { events } of historiesByAnilistId.values())
    events.sort((left, right) => left.epochMs - right.epochMs);
  return historiesByAnilistId;
}

export function isAccountDownload(json: JsonObject): boolean {
  return Array.isArray(json.lists) && ('user' in json || 'activity' in json);
}

/** Reads `gdpr_data.json`. Of `user`, which holds the name and addresses, only the custom list names are read. */
export function* parseAccountDownload(json: JsonObject): IncrementalTask<TrackerList> {
  const allRows = readArray(json.lists);
  const rows = allRows.filter((row) => readNumber(readObject(row).series_type) !== MANGA_SERIES_TYPE);
  if (rows.length === 0) throw new ImportError({ code: allRows.length > 0 ? 'mangaList' : 'emptyList' });
  if (rows.length > MAX_LIBRARY_ENTRY_COUNT) throw new ImportError({ code: 'tooManyEntries' });

  const listNames = readArray(readObject(readObject(json.user).custom_lists).anime).map(readText);
  const favouriteIds = new Set(
    readArray(json.favourites)
      .filter((row) => readNumber(readObject(row).favourite_type) === ANIME_FAVOURITE_TYPE)
      .map((row) => readNumber(readObject(row).favourite_id)),
  );
  const histories = yield* scaleProgress(groupHistories(readArray(json.activity)), 0, 0.7);

  function convertRow(row: JsonObject): TrackerRecord {
    const anilistId = readNumber(row.series_id);
    const listFlags = readText(row.custom_lists)?.split(',', listNames.length) ?? [];
    const status = readText(row.status);
    const editTimeText = readText(row.updated_at) ?? '';
    const updatedAtMs = parseDateTime(editTimeText)?.epochMs;
    return {
      anilistId: anilistId || undefined,
      // The prefix keeps an unknown number from being read as one of MyAnimeList's.
      status: status && (STATUS_NAMES[Number(status)] ?? `#${status}`),
      progress: readText(row.progress),
      score: readText(row.score),
      startDate: readText(row.started_on),
      endDate: readText(row.finished_on),
      rewatchCount: readText(row.repeat),
      note: readText(row.notes),
      tags: listFlags.flatMap((flag, index) => (/1|true/.test(flag) ? (listNames[index] ?? []) : [])),
      isFavourite: favouriteIds.has(anilistId),
      createdAtMs: parseDateTime(row.created_at)?.epochMs,
      updatedAtMs,
      editTime: updatedAtMs || !/[1-9]/.test(editTimeText) ? undefined : editTimeText,
      events: histories.get(anilistId)?.events,
      history: histories.get(anilistId)?.invalidText,
    };
  }

  const records = yield* scaleProgress(mapIncrementally(rows.map(readObject), convertRow), 0.7, 1);
  return { format: 'anilist', records, scoreScale: 100, hasUncertainIds: false };
}
