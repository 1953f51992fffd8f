import { calendarDateSchema } from '@mitacho/core/primitives';

import type { JikanAnime } from './jikanAnimeSchema';

/** A date of which the catalogue may know only the year, or the year and the month. */
export interface PartialDate {
  year: number;
  month?: number;
  /** `YYYY-MM-DD`, when the day is known. */
  calendarDate?: string;
}

/**
 * @param isoText `YYYY`, `YYYY-MM` or a timestamp, in which Jikan pads an unknown month or day with 01.
 * @param displayText The same date as "2001", "Sep 2001" or "Sep 1, 2001", which reveals the padding.
 */
function parsePartialDate(
  isoText: string | null | undefined,
  displayText: string | undefined,
): PartialDate | undefined {
  const [dateText, year, month] = /^(\d{4})(?:-(0[1-9]|1[0-2])(?:-\d{2})?)?/.exec(isoText ?? '') ?? [];
  if (!year) return undefined;
  const isMonthKnown = month !== undefined && !/^\d{4}$/.test(displayText ?? '');
  const isDayKnown = isMonthKnown && !/^[a-z]+,? \d{4}$/i.test(displayText ?? '');
  return {
    year: Number(year),
    month: isMonthKnown ? Number(month) : undefined,
    calendarDate: isDayKnown ? calendarDateSchema.safeParse(dateText).data : undefined,
  };
}

export function parseAiredDates(aired: JikanAnime['aired']): { from?: PartialDate; to?: PartialDate } {
  const [fromText, toText] = aired?.string?.split(' to ') ?? [];
  return { from: parsePartialDate(aired?.from, fromText), to: parsePartialDate(aired?.to, toText) };
}
