import { z } from 'zod';

import { integerTextSchema } from './parseLookupResponse';
import { parseEpisodeTitles, parseTitleComment, parseWikipediaTitle } from './parseTitleMarkup';
import type { BroadcastChannel, BroadcastProgram, BroadcastTitle } from '../BroadcastProvider';

const FLAG_FIRST_EPISODE = 2;
const FLAG_FINAL_EPISODE = 4;
const FLAG_RERUN = 8;

// "7/18は放送休止" and "次週休止" announce a later break on a slot that does air, so they must not match.
const CANCELLATION_PATTERN = /^!?(?:[^\d次来]*(?:のため|により)、?)?(?:放送|配信)?(?:休止|延期|中止)$/;
const EPISODE_RANGE_PATTERN = /^#(\d+)[～〜~]#?(\d+)/;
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

/** A slot of several episodes has an empty `Count` and a `SubTitle` such as "#1～#2". */
function parseEpisodeRange(count: number | null, subtitle: string) {
  const [, first, last] = EPISODE_RANGE_PATTERN.exec(subtitle) ?? [];
  const episodeCount = Number(last) - Number(first) + 1;
  return count === null && episodeCount > 1
    ? { episodeNumber: Number(first), episodeCount }
    : { episodeNumber: count, episodeCount: 1 };
}

/** Gives null for a deleted or postponed airing. */
export const programItemSchema = z
  .object({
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
  .transform((item): BroadcastProgram | null =>
    item.Deleted === '1' || CANCELLATION_PATTERN.test(item.ProgComment)
      ? null
      : {
          titleId: item.TID,
          channelId: item.ChID,
          startMs: item.StTime,
          endMs: item.EdTime,
          ...parseEpisodeRange(item.Count, item.SubTitle),
          isFirstEpisode: (item.Flag & FLAG_FIRST_EPISODE) !== 0,
          isFinalEpisode: (item.Flag & FLAG_FINAL_EPISODE) !== 0,
          isRerun: (item.Flag & FLAG_RERUN) !== 0,
        },
  );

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
