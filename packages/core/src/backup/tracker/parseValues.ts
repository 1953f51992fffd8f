import type { TrackerList } from './trackerList';
import { DAY_MS } from '../../duration';
import { isFutureDate, MIN_COMPLETION_YEAR, type PartialDate } from '../../library/completionDate';
import { MAX_USER_SCORE } from '../../library/libraryEntry';

/** A value, undefined when the text states none, or the reason why the text cannot be used. */
export type ParsedValue<Value> = Value | undefined | 'invalid' | 'ambiguous' | 'future';

/** What converters write for a missing value. */
const PLACEHOLDER_PATTERN = /none|null|nil|undefined|nan|n\/a|\?+|^-$/gi;
const YEAR_FIRST_PATTERN = /^(\d{4}|0)(?:[-/.年](\d{1,2})(?:[-/.月](\d{1,2}))?)?[年月日]?(?:[T ]\d\d?:.*)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
/** In a list of 10-point scores, a lower value above 10 is more likely a typing error than a percentage. */
const MIN_STRAY_PERCENTAGE = 20;
/** As seconds, a larger Unix time would be after the year 5000, so it is in milliseconds. */
const MAX_UNIX_SECONDS = 1e11;
/** AniList's three smileys. */
const THREE_POINT_SCORES = [4, 6, 9];

function normalizeValue(text: string): string {
  return text.normalize('NFKC').trim().replace(PLACEHOLDER_PATTERN, '0');
}

/** Trackers write 0 for "none". */
function parseNumber(text = ''): ParsedValue<number> {
  if (/^\d*$/.test(text)) return Number(text) || undefined;
  const digits = normalizeValue(text)
    .replace(/,(?=\d{3}\b)/g, '')
    .replace(',', '.');
  return /^(\+?\d+(\.\d+)?)?$/.test(digits) ? Number(digits) || undefined : 'invalid';
}

export function parseCount(text: string | undefined, maxCount: number): ParsedValue<number> {
  const count = parseNumber(text);
  return typeof count === 'number' && (!Number.isInteger(count) || count > maxCount) ? 'invalid' : count;
}

/** Returns the parser for the scores of `list`, whose scale is inferred unless the file states it. */
export function createScoreParser({ format, records, scoreScale }: TrackerList) {
  const scores = records.map(({ score }) => parseNumber(score)).filter((score) => typeof score === 'number');
  const isPercentageList = scores.filter((score) => score > MAX_USER_SCORE).length > scores.length / 2;
  const mayBeStars = format === 'anilist' && scores.every((score) => score <= 5 && Number.isInteger(score));

  function inferScale(score: number): number | undefined {
    if (score <= MAX_USER_SCORE) return isPercentageList || mayBeStars ? undefined : MAX_USER_SCORE;
    return isPercentageList || score >= MIN_STRAY_PERCENTAGE ? 100 : undefined;
  }

  return function parseScore(text: string | undefined): ParsedValue<number> {
    const score = parseNumber(text);
    if (typeof score !== 'number') return score;
    const scale = scoreScale ?? inferScale(score);
    if (scale === undefined) return 'ambiguous';
    if (score > scale) return 'invalid';
    if (scale === THREE_POINT_SCORES.length) return THREE_POINT_SCORES[score - 1] ?? 'invalid';
    return Math.max(1, Math.round((score * MAX_USER_SCORE) / scale));
  };
}

function splitDate(text: string): ParsedValue<number[]> {
  const match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  if (match) return match.slice(1).map((part) => Number(part ?? 0));
  const [first = 0, second = 0, year] = YEAR_LAST_PATTERN.exec(text)?.slice(1).map(Number) ?? [];
  if (year === undefined) return 'invalid';
  if (first > 12) return [year, second, first];
  return second > 12 || first === second ? [year, first, second] : 'ambiguous';
}

/**
 * Reads a date in which a zero is an unknown part, and keeps the leading parts that exist.
 * Date libraries are unsuitable: they roll `2013-00-00` back to 2012-11-30.
 */
export function parseDate(text: string | undefined): ParsedValue<PartialDate> {
  if (!text || text === '0000-00-00') return undefined;
  const parts = splitDate(normalizeValue(text));
  if (!Array.isArray(parts)) return parts;
  const [year = 0, month = 0, day = 0] = parts;
  if (year + month + day === 0) return undefined;
  if (year < MIN_COMPLETION_YEAR || month > 12 || day > 31) return 'invalid';
  const hasDay = day > 0 && day <= new Date(Date.UTC(year, month, 0)).getUTCDate();
  return month === 0 ? { year } : { year, month, ...(hasDay && { day }) };
}

export function parsePastDate(text: string | undefined, nowMs: number): ParsedValue<PartialDate> {
  const date = parseDate(text);
  // The file's time zone can be a day ahead of the phone's.
  return typeof date === 'object' && isFutureDate(date, nowMs + DAY_MS) ? 'future' : date;
}

export function convertUnixTimeToMs(unixTime: number): number {
  return unixTime > MAX_UNIX_SECONDS ? unixTime : unixTime * 1000;
}
