import { MIN_COMPLETION_YEAR, type PartialDate } from '../library/completionDate';

const MAL_DATE_PATTERN = /^(\d{4}|0)(?:[-/](\d{1,2})(?:[-/](\d{1,2}))?)?$/;

/**
 * Reads `YYYY-MM-DD`, in which a zero is an unknown part, and keeps the leading parts that exist.
 * Date libraries are unsuitable: they roll `2013-00-00` back to 2012-11-30.
 * Returns null for an unknown date and undefined for text that is not a date.
 */
export function parseMalDate(text: string): PartialDate | null | undefined {
  if (text === '') return null;
  const match = MAL_DATE_PATTERN.exec(text);
  if (!match) return undefined;
  const [year = 0, month = 0, day = 0] = match.slice(1).map((part) => Number(part ?? 0));
  if (month > 12 || day > 31) return undefined;
  if (year < MIN_COMPLETION_YEAR) return null;
  if (month === 0) return { year };
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return day === 0 || day > dayCount ? { year, month } : { year, month, day };
}

export function formatMalDate(date: PartialDate | null): string {
  const padPart = (part: number | undefined, length: number) => String(part ?? 0).padStart(length, '0');
  return `${padPart(date?.year, 4)}-${padPart(date?.month, 2)}-${padPart(date?.day, 2)}`;
}
