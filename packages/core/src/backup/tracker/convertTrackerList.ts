import { uniqBy } from 'es-toolkit/array/uniqBy';

import { buildViewings } from './buildViewings';
import { createScoreParser, parseCount, parsePastDate, type ParsedValue } from './parseValues';
import type { ImportOmission, TrackerField, TrackerList, TrackerRecord } from './trackerList';
import { parseTrackerStatus } from './trackerStatus';
import { createCompletionFields, formatPartialDate, type PartialDate } from '../../library/completionDate';
import { createEntryId } from '../../library/entryId';
import { OLDEST_EDIT_TIME } from '../../library/fieldGroups';
import {
  type LibraryEntry,
  MAX_FALLBACK_TITLE_LENGTH,
  MAX_MERGED_NOTE_LENGTH,
  MAX_REWATCH_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_WATCHED_EPISODES,
} from '../../library/libraryEntry';
import { getTagKey } from '../../library/tags';
import { formatTimestamp, MAX_ANIME_ID } from '../../primitives';
import { mapIncrementally } from '../incrementalTask';
import { quoteValue } from '../parseRecord';

/** Each counted rewatch becomes an object, so a small file could otherwise exhaust the memory. */
const MAX_LIST_REWATCH_COUNT = 100_000;

export type AnimeIdByAnilistId = ReadonlyMap<number, number>;

interface ConversionContext {
  nowMs: number;
  animeIdByAnilistId: AnimeIdByAnilistId;
  parseScore: (text: string | undefined) => ParsedValue<number>;
  omissions: ImportOmission[];
  remainingRewatchCount: number;
}

/** Noon, so that the instant falls on `date` in nearly every time zone. */
function formatNoon({ year, month = 1, day = 1 }: PartialDate): string {
  return formatTimestamp(Date.UTC(year, month - 1, day, 12));
}

function formatStatedTime(epochMs: number | undefined, nowMs: number): string | undefined {
  return epochMs !== undefined && epochMs > 0 ? formatTimestamp(Math.min(epochMs, nowMs)) : undefined;
}

function convertRecord(record: TrackerRecord, entryNumber: number, context: ConversionContext) {
  const { nowMs } = context;
  const { anilistId } = record;
  const title = record.title?.slice(0, MAX_FALLBACK_TITLE_LENGTH) || undefined;
  const parsedId =
    anilistId === undefined
      ? parseCount(record.animeId, MAX_ANIME_ID)
      : context.animeIdByAnilistId.get(anilistId);
  const animeId = typeof parsedId === 'number' ? parsedId : undefined;

  function omitValue(field: TrackerField, reason: ImportOmission['reason'], value: unknown = record[field]) {
    context.omissions.push({ entryNumber, animeId, title, field, reason, quotedValue: quoteValue(value) });
    return undefined;
  }
  function acceptValue<Value extends number | object>(field: TrackerField, value: ParsedValue<Value>) {
    return typeof value === 'string' ? omitValue(field, value) : value;
  }

  if (animeId === undefined) {
    if (anilistId !== undefined) return omitValue('animeId', 'unmappedId', anilistId);
    return omitValue('animeId', parsedId === undefined ? 'missingId' : 'invalid');
  }
  const status = parseTrackerStatus(record.status ?? '');
  if (!status) return omitValue('status', record.status ? 'invalid' : 'missing');

  const hasRewatchFlag = /^(1|true|yes)$/i.test(record.rewatching ?? '');
  const isRewatching =
    status === 'rewatching' || (hasRewatchFlag && (status === 'completed' || status === 'watching'));
  if (hasRewatchFlag && !isRewatching) omitValue('rewatching', 'ambiguous');
  const isWatched = isRewatching || status === 'completed';
  const maxRewatchCount = Math.min(MAX_REWATCH_COUNT - 1, context.remainingRewatchCount);
  const rewatchCount =
    acceptValue<number>('rewatchCount', parseCount(record.rewatchCount, maxRewatchCount)) ?? 0;
  context.remainingRewatchCount -= rewatchCount;
  const episodesTotal = parseCount(record.episodesTotal, MAX_WATCHED_EPISODES);
  const { watchedEpisodes, watchLog, rewatches } = buildViewings(
    {
      progress: acceptValue<number>('progress', parseCount(record.progress, MAX_WATCHED_EPISODES)) ?? 0,
      episodesTotal: typeof episodesTotal === 'number' ? episodesTotal : undefined,
      isWatched,
      isRewatching,
      rewatchCount,
    },
    record.events,
  );

  if (record.history !== undefined) omitValue('history', 'invalid');
  if (record.editTime) omitValue('editTime', 'invalid');

  const startDate = acceptValue<PartialDate>('startDate', parsePastDate(record.startDate, nowMs));
  const endDate = acceptValue<PartialDate>('endDate', parsePastDate(record.endDate, nowMs));
  const startedAt = startDate && formatNoon(startDate);
  const endedAt = endDate && formatNoon(endDate);
  const entry: LibraryEntry = {
    id: createEntryId(animeId),
    animeId,
    status: status === 'want' ? 'want' : 'watching',
    watchedEpisodes,
    addedAt: formatStatedTime(record.createdAtMs, nowMs) ?? startedAt ?? endedAt ?? OLDEST_EDIT_TIME,
    statusChangedAt: (isWatched ? endedAt : undefined) ?? startedAt ?? OLDEST_EDIT_TIME,
    completedAt: null,
    updatedAt: formatStatedTime(record.updatedAtMs, nowMs) ?? OLDEST_EDIT_TIME,
    deleted: false,
  };
  if (isWatched) entry.status = record.isFavourite ? 'favourite' : 'completed';
  if (status === 'on-hold' || status === 'dropped') entry.inactiveReason = status;
  if (startDate) entry.startedOn = formatPartialDate(startDate);
  if (endDate && isWatched) Object.assign(entry, createCompletionFields(endDate));
  else if (endDate) entry.stoppedOn = formatPartialDate(endDate);
  if (watchLog) entry.watchLog = watchLog;
  if (rewatches) entry.rewatches = rewatches;
  if (title) entry.fallbackTitle = title;

  const userScore = acceptValue<number>('score', context.parseScore(record.score));
  if (userScore) entry.userScore = userScore;

  const note = record.note?.replace(/\r\n?/g, '\n') ?? '';
  if (note) entry.note = note.slice(0, MAX_MERGED_NOTE_LENGTH);
  if (note.length > MAX_MERGED_NOTE_LENGTH) omitValue('note', 'tooLong', note.slice(MAX_MERGED_NOTE_LENGTH));

  // Favourite is a watched status, so an unfinished favourite keeps its status and gets a tag.
  const tagNames = record.isFavourite && !isWatched ? ['♥', ...record.tags] : record.tags;
  const tags: string[] = [];
  const omittedTags: string[] = [];
  for (const tag of uniqBy(tagNames.map((name) => name.trim()).filter(Boolean), getTagKey))
    (tag.length > MAX_TAG_LENGTH || tags.length === MAX_TAG_COUNT ? omittedTags : tags).push(tag);
  if (tags.length > 0) entry.tags = tags;
  if (omittedTags.length > 0) omitValue('tags', 'tooLong', omittedTags.join(', '));
  return entry;
}

/** A value that cannot be read leaves out that value, or its entry, and never the list. */
export function* convertTrackerList(
  list: TrackerList,
  animeIdByAnilistId: AnimeIdByAnilistId,
  nowMs: number,
) {
  const context: ConversionContext = {
    nowMs,
    animeIdByAnilistId,
    parseScore: createScoreParser(list),
    omissions: [],
    remainingRewatchCount: MAX_LIST_REWATCH_COUNT,
  };
  const entries = yield* mapIncrementally(list.records, (record, index) =>
    convertRecord(record, index + 1, context),
  );
  return { entries: entries.filter((entry) => entry !== undefined), omissions: context.omissions };
}
