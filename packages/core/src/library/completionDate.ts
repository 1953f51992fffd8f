import type { DatePrecision, LibraryEntry } from './libraryEntry';
import type { AnimeCache } from '../catalogue/anime';

export const MIN_COMPLETION_YEAR = 1900;

/** A calendar date known to the year, the month (1 to 12) or the day. `day` requires `month`. */
export interface PartialDate {
  year: number;
  month?: number;
  day?: number;
}

type CompletionFields = Pick<LibraryEntry, 'completedAt' | 'completedAtPrecision'>;

export function getLocalDate(epochMs: number): Required<PartialDate> {
  const date = new Date(epochMs);
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

/** Returns `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, as entries store a calendar date. */
export function formatPartialDate({ year, month, day }: PartialDate): string {
  return [year, month, day]
    .flatMap((part) => (part === undefined ? [] : String(part).padStart(2, '0')))
    .join('-');
}

/** The inverse of `formatPartialDate`. */
export function parsePartialDate(text: string): PartialDate {
  const year = Number(text.slice(0, 4));
  if (text.length === 4) return { year };
  const month = Number(text.slice(5, 7));
  return text.length === 7 ? { year, month } : { year, month, day: Number(text.slice(8)) };
}

export function formatLocalDate(epochMs: number): string {
  return formatPartialDate(getLocalDate(epochMs));
}

export function getUtcDate(isoText: string): Required<PartialDate> {
  const date = new Date(isoText);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function getDatePrecision({ month, day }: PartialDate): DatePrecision {
  if (month === undefined) return 'year';
  return day === undefined ? 'month' : 'day';
}

export function truncateDate(
  { year, month = 1, day = 1 }: PartialDate,
  precision: DatePrecision,
): PartialDate {
  if (precision === 'year') return { year };
  return precision === 'month' ? { year, month } : { year, month, day };
}

function getUtcStartMs({ year, month = 1, day = 1 }: PartialDate): number {
  return Date.UTC(year, month - 1, day);
}

/** Returns whether `date` starts after the local calendar day that contains `nowMs`. */
export function isFutureDate(date: PartialDate, nowMs: number): boolean {
  return getUtcStartMs(date) > getUtcStartMs(getLocalDate(nowMs));
}

/**
 * Returns the finish date, or null when it is unknown. An instant is read in the local time zone;
 * a date with `completedAtPrecision` is the same in every time zone.
 */
export function getCompletionDate({
  completedAt,
  completedAtPrecision,
}: CompletionFields): PartialDate | null {
  if (completedAt === null) return null;
  if (!completedAtPrecision) return getLocalDate(Date.parse(completedAt));
  return truncateDate(getUtcDate(completedAt), completedAtPrecision);
}

/** The inverse of `getCompletionDate`. */
export function createCompletionFields(date: PartialDate | null): CompletionFields {
  if (!date) return { completedAt: null };
  return {
    completedAt: new Date(getUtcStartMs(date)).toISOString(),
    completedAtPrecision: getDatePrecision(date),
  };
}

/** Returns the last air date, or the release year alone when that date is unknown. */
export function getAiredDate({ airedTo, year }: AnimeCache): PartialDate | undefined {
  if (airedTo) return getUtcDate(airedTo);
  return year === null ? undefined : { year };
}

/** Returns the first air date, or the release year alone when that date is unknown. */
export function getPremiereDate({ airedFrom, year }: AnimeCache): PartialDate | undefined {
  if (airedFrom) return parsePartialDate(airedFrom);
  return year === null ? undefined : { year };
}

/** Compares at the lower of the two precisions, so 2023 is not before October 2023. */
export function isDateBefore(date: PartialDate, otherDate: PartialDate): boolean {
  const text = formatPartialDate(date);
  return text < formatPartialDate(otherDate).slice(0, text.length);
}

export function getPreviousDate({ year, month, day }: Required<PartialDate>): Required<PartialDate> {
  return getUtcDate(new Date(Date.UTC(year, month - 1, day - 1)).toISOString());
}

/** Returns the finish date of the rewatch at `rewatchIndex`, or of the first viewing without it. */
export function getFinishDate(entry: LibraryEntry, rewatchIndex?: number): PartialDate | null {
  if (rewatchIndex === undefined) return getCompletionDate(entry);
  const finishedOn = entry.rewatches?.[rewatchIndex]?.finishedOn;
  return finishedOn ? parsePartialDate(finishedOn) : null;
}
