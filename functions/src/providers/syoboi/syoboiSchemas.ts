import { z } from 'zod';

import { integerTextSchema } from './parseLookupResponse';
import { parseEpisodeTitles, parseTitleComment, parseWikipediaTitle } from './parseTitleMarkup';
import type { BroadcastChannel, BroadcastProgram, BroadcastTitle } from '../BroadcastProvider';

const FLAG_FIRST_EPISODE = 2;
const FLAG_FINAL_EPISODE = 4;
const FLAG_RERUN = 8;

// "7/18は放送休止" and "次週休止" announce a later break on a slot that does air, so they must not match.
const CANCELLATION_PATTERN = /^!?(?:[^\d次来]*(?:のため|により)、?)?(?:放送|配信)?(?:休止|延期|中止)$/;
// "次回は放送日時未定" and "#6以降は放送日時未定" describe later slots.
const UNCONFIRMED_TIME_PATTERN = /^(?!.*(?:次回|次週|来週|以降).*未定).*(?:放送|配信)日時未定/;
const EPISODE_LIST_PATTERN = /^#\d+(?:[～〜~]#?\d+|[、,]\s*#\d+)+/;
const EPISODE_RANGE_PATTERN = /#(\d+)(?:[～〜~]#?(\d+))?/g;
const PLACEHOLDER_TITLE_PATTERN = /^\*.*\*$/;

const CATEGORY_BY_ID: Record<number, BroadcastTitle['category']> = { 1: 'airing-anime', 10: 'ended-anime' };

const CHANNEL_GROUP_BY_ID: Record<number, BroadcastChannel['group']> = {
  1: 'kanto',
  2: 'bs',
  6: 'cs',
  7: 'streaming',
  8: 'kinki',
  9: 'bs',
  10: 'radio',
  11: 'national',
  12: 'radio',
  13: 'tokai',
  14: 'chugoku',
  15: 'radio',
  16: 'radio',
  18: 'hokkaido',
  19: 'kyushu',
  20: 'tohoku',
  21: 'koshinetsu',
  22: 'shikoku',
  23: 'streaming',
  24: 'radio',
  25: 'hokuriku',
  26: 'okinawa',
  28: 'bs',
};

const textSchema = z.string().catch('');
const optionalIntegerSchema = integerTextSchema.nullable().catch(null);

/** `2026-11-17 00:30:00` in Japan. `StOffset` is already included. */
const japanTimeSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2} \d{2}:\d{2}:\d{2}$/)
  .transform((text) => Date.parse(`${text.replace(' ', 'T')}+09:00`))
  .pipe(z.number());

function formatMonth(year: number | null, month: number | null): string | null {
  return year && month ? `${year}-${String(month).padStart(2, '0')}` : null;
}

/** Returns the runs of consecutive episodes. With an empty `Count`, `SubTitle` can be "#1～#2" or "#1、#3". */
function parseEpisodeRanges(count: number | null, subtitle: string) {
  const listText = (count === null && EPISODE_LIST_PATTERN.exec(subtitle)?.[0]) || '';
  const ranges: { episodeNumber: number; episodeCount: number }[] = [];
  for (const [, first, last = first] of listText.matchAll(EPISODE_RANGE_PATTERN)) {
    const episodeNumber = Number(first);
    const episodeCount = Number(last) - episodeNumber + 1;
    const previous = ranges.at(-1);
    if (episodeCount < 1) continue;
    if (previous && previous.episodeNumber + previous.episodeCount === episodeNumber)
      previous.episodeCount += episodeCount;
    else ranges.push({ episodeNumber, episodeCount });
  }
  return ranges.length > 0 ? ranges : [{ episodeNumber: count, episodeCount: 1 }];
}

/** `programs` is empty for a slot that is deleted, postponed or has no confirmed time. */
export const programItemSchema = z
  .object({
    PID: integerTextSchema,
    TID: integerTextSchema,
    ChID: integerTextSchema,
    StTime: japanTimeSchema,
    EdTime: japanTimeSchema,
    Count: optionalIntegerSchema,
    SubTitle: textSchema,
    ProgComment: textSchema,
    Flag: integerTextSchema.catch(0),
    Deleted: textSchema,
  })
  .transform((item) => {
    const isCancelled =
      item.Deleted === '1' ||
      CANCELLATION_PATTERN.test(item.ProgComment) ||
      UNCONFIRMED_TIME_PATTERN.test(item.ProgComment);
    const ranges = isCancelled ? [] : parseEpisodeRanges(item.Count, item.SubTitle);
    return {
      programId: item.PID,
      programs: ranges.map((range): BroadcastProgram => ({
        programId: item.PID,
        titleId: item.TID,
        channelId: item.ChID,
        startMs: item.StTime,
        endMs: item.EdTime,
        ...range,
        isFirstEpisode: (item.Flag & FLAG_FIRST_EPISODE) !== 0 && range === ranges[0],
        isFinalEpisode: (item.Flag & FLAG_FINAL_EPISODE) !== 0 && range === ranges.at(-1),
        isRerun: (item.Flag & FLAG_RERUN) !== 0,
      })),
    };
  });

export const titleIdItemSchema = z.object({ TID: integerTextSchema }).transform((item) => item.TID);

export const titleItemSchema = z
  .object({
    TID: integerTextSchema,
    Title: z.string().min(1),
    Cat: integerTextSchema.catch(0),
    FirstYear: optionalIntegerSchema,
    FirstMonth: optionalIntegerSchema,
    FirstEndYear: optionalIntegerSchema,
    FirstEndMonth: optionalIntegerSchema,
    Keywords: textSchema,
    Comment: textSchema,
    SubTitles: textSchema,
  })
  .transform((item): BroadcastTitle => ({
    titleId: item.TID,
    title: item.Title,
    category: PLACEHOLDER_TITLE_PATTERN.test(item.Title) ? 'other' : (CATEGORY_BY_ID[item.Cat] ?? 'other'),
    firstMonth: formatMonth(item.FirstYear, item.FirstMonth),
    lastMonth: formatMonth(item.FirstEndYear, item.FirstEndMonth),
    ...parseTitleComment(item.Comment),
    episodes: parseEpisodeTitles(item.SubTitles),
    wikipediaTitle: parseWikipediaTitle(item.Keywords),
  }));

export const channelItemSchema = z
  .object({ ChID: integerTextSchema, ChName: z.string().min(1), ChGID: integerTextSchema.catch(0) })
  .transform((item): BroadcastChannel => ({
    channelId: item.ChID,
    name: item.ChName,
    group: CHANNEL_GROUP_BY_ID[item.ChGID] ?? 'other',
  }));
