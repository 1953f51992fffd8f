import { uniqBy } from 'es-toolkit/array/uniqBy';

import { type JsonObject, readArray, readNumber, readObject, readText } from './jsonValues';
import { MAX_LIBRARY_ENTRY_COUNT } from '../../library/libraryEntry';
import { ImportError } from '../ImportError';
import { type IncrementalTask, mapIncrementally } from '../incrementalTask';
import { convertUnixTimeToMs } from '../tracker/parseValues';
import type { TrackerList, TrackerRecord } from '../tracker/trackerList';

/** A title occurs once in its status list and again in each of its custom lists. */
const MAX_ROW_COUNT = 5 * MAX_LIBRARY_ENTRY_COUNT;

function formatDate(value: unknown): string {
  if (typeof value === 'string') return value;
  const { year, month, day } = readObject(value);
  return [year, month, day].map((part) => readText(part) ?? '0').join('-');
}

function convertRow(row: JsonObject): TrackerRecord {
  const media = readObject(row.media);
  const title = readObject(media.title);
  return {
    animeId: readText(media.idMal),
    // A null `idMal` states that MyAnimeList lacks the title, so only an absent one is looked up.
    anilistId: media.idMal === undefined ? readNumber(row.mediaId ?? media.id) || undefined : undefined,
    title: readText(title.romaji ?? title.native ?? title.english ?? title.userPreferred),
    episodesTotal: readText(media.episodes),
    status: readText(row.status),
    progress: readText(row.progress),
    score: readText(row.score),
    startDate: formatDate(row.startedAt),
    endDate: formatDate(row.completedAt),
    rewatchCount: readText(row.repeat),
    note: readText(row.notes),
    tags: Object.entries(readObject(row.customLists)).flatMap(([name, isMember]) =>
      isMember === true ? name : [],
    ),
    createdAtMs: convertUnixTimeToMs(readNumber(row.createdAt)),
    updatedAtMs: convertUnixTimeToMs(readNumber(row.updatedAt)),
  };
}

/** Most tools do not state the type, and a manga's `idMal` would name an unrelated anime. */
function isMangaRow(row: JsonObject): boolean {
  const { type, chapters, volumes } = readObject(row.media);
  return type === 'MANGA' || [chapters, volumes, row.progressVolumes].some((count) => readNumber(count) > 0);
}

export function isApiDump(json: JsonObject): boolean {
  return 'MediaListCollection' in json || 'MediaListCollection' in readObject(json.data);
}

/** Reads a `MediaListCollection` response, as Automail and other backup tools save it. */
export function* parseApiDump(json: JsonObject): IncrementalTask<TrackerList> {
  const data = { ...json, ...readObject(json.data) };
  const collection = readObject(data.MediaListCollection);
  const lists = readArray(collection.lists);
  const allRows = lists.flatMap((list) => readArray(readObject(list).entries));
  if (allRows.length > MAX_ROW_COUNT) throw new ImportError({ code: 'tooManyEntries' });
  const rows = uniqBy(allRows.map(readObject), (row) => row.mediaId ?? row);
  if (rows.length > MAX_LIBRARY_ENTRY_COUNT) throw new ImportError({ code: 'tooManyEntries' });
  const hasReadingList = lists.some(
    (list) => readObject(list).name === 'Reading' && !readObject(list).isCustomList,
  );
  if (data.type === 'MANGA' || (data.type !== 'ANIME' && (hasReadingList || rows.some(isMangaRow))))
    throw new ImportError({ code: 'mangaList' });
  if (rows.length === 0) throw new ImportError({ code: 'emptyList' });

  const { scoreFormat } = readObject(readObject(data.User ?? collection.user).mediaListOptions);
  const scoreScale = Number(/^POINT_(\d+)/.exec(readText(scoreFormat) ?? '')?.[1]) || undefined;
  return {
    format: 'anilist',
    records: yield* mapIncrementally(rows, convertRow),
    scoreScale,
    hasUncertainIds: false,
  };
}
