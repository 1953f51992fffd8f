import dayjs from 'dayjs';

import { isFutureDate, MIN_COMPLETION_YEAR, type PartialDate } from './completionDate';
import { parseWholeNumber } from './parseWholeNumber';

export const DATE_FIELD_NAMES = ['year', 'month', 'day'] as const;

type DateFieldName = (typeof DATE_FIELD_NAMES)[number];
export type DateFields = Record<DateFieldName, string>;
export type DateError = DateFieldName | 'future' | 'incomplete';

const MAX_YEAR = 9999;

function parseInRange(text: string, minimum: number, maximum: number): number | undefined {
  const value = parseWholeNumber(text);
  return value !== null && value >= minimum && value <= maximum ? value : undefined;
}

/** Without `requiresDay`, an empty `day` gives a month, and an empty `day` and `month` give a year. */
export function parseDateFields(
  fields: DateFields,
  nowMs: number,
  requiresDay = false,
): { date: PartialDate } | { error: DateError } {
  const year = parseInRange(fields.year, MIN_COMPLETION_YEAR, MAX_YEAR);
  if (year === undefined) return { error: 'year' };
  const date: PartialDate = { year };
  const hasDay = fields.day.trim() !== '';
  if (requiresDay && !hasDay) return { error: 'incomplete' };
  if (hasDay || fields.month.trim() !== '') {
    date.month = parseInRange(fields.month, 1, 12);
    if (date.month === undefined) return { error: 'month' };
    if (hasDay) {
      date.day = parseInRange(fields.day, 1, dayjs(new Date(year, date.month - 1)).daysInMonth());
      if (date.day === undefined) return { error: 'day' };
    }
  }
  return isFutureDate(date, nowMs) ? { error: 'future' } : { date };
}
