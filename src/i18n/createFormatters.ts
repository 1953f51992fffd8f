import type { TFunction } from 'i18next';

import type { AnimeCache, NamedResource } from '@mitacho/core/catalogue/anime';
import { getDatePrecision, type PartialDate } from '@mitacho/core/library/completionDate';

import { JAPANESE_GENRE_NAMES } from './japaneseGenreNames';

const DATE_FORMATS = {
  year: { year: 'numeric' },
  month: { year: 'numeric', month: 'short' },
  day: { year: 'numeric', month: 'short', day: 'numeric' },
  dayOfYear: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  minute: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export function createFormatters(t: TFunction, language: string) {
  // Constructing an Intl formatter is slow, so each is created on first use and kept.
  const dateFormats: Partial<Record<keyof typeof DATE_FORMATS, Intl.DateTimeFormat>> = {};
  let numberFormat: Intl.NumberFormat | undefined;

  const getDateFormat = (precision: keyof typeof DATE_FORMATS) =>
    (dateFormats[precision] ??= new Intl.DateTimeFormat(language, DATE_FORMATS[precision]));
  const formatCalendarDate = (
    date: PartialDate,
    format: keyof typeof DATE_FORMATS = getDatePrecision(date),
  ) => getDateFormat(format).format(new Date(date.year, (date.month ?? 1) - 1, date.day ?? 1, 12));

  return {
    formatNumber: (value: number) => (numberFormat ??= new Intl.NumberFormat(language)).format(value),
    formatDateTime: (instant: string | number) => getDateFormat('minute').format(new Date(instant)),
    formatDate: (date: PartialDate) => formatCalendarDate(date),
    /** Omits the year of a day in the current year. */
    formatShortDate: (date: PartialDate) =>
      formatCalendarDate(date, date.day && date.year === new Date().getFullYear() ? 'dayOfYear' : undefined),
    /** `weekday` is 0 for Monday, which was the first day of 2024. */
    formatWeekdayName: (weekday: number) =>
      formatCalendarDate({ year: 2024, month: 1, day: 1 + weekday }, 'weekday'),
    formatShortWeekday: (date: Required<PartialDate>) => formatCalendarDate(date, 'shortWeekday'),
    formatGenre: ({ id, name }: NamedResource) =>
      language === 'ja' ? (JAPANESE_GENRE_NAMES[id] ?? name) : name,
    formatStudio: ({ name, nameJa }: NamedResource) => (language === 'ja' ? (nameJa ?? name) : name),
    /** Returns "" when `year` is unknown. */
    formatSeason: ({ year, season }: Pick<AnimeCache, 'year' | 'season'>): string => {
      if (year === null) return '';
      return season
        ? t('common.yearSeason', { year, season: t(`common.season.${season}`) })
        : t('common.year', { year });
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
