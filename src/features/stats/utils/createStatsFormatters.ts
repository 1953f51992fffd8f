import { memoize } from 'es-toolkit/function/memoize';
import { round } from 'es-toolkit/math/round';
import type { TFunction } from 'i18next';

import type { Formatters } from '@/i18n/createFormatters';
import { MEDIA_TYPES, SOURCE_MATERIALS } from '@mitacho/core/catalogue/anime';
import { getSeasonAtIndex } from '@mitacho/core/catalogue/season';
import { truncateDate } from '@mitacho/core/library/completionDate';
import { type Category, type Dimension, EPISODE_RANGES } from '@mitacho/core/stats/dimensions';
import {
  type CalendarPeriod,
  DAYS_PER_WEEK,
  getEndDate,
  getStartDate,
  getWeekdayOfDay,
  type Period,
} from '@mitacho/core/stats/period';
import type { StatsTitle } from '@mitacho/core/stats/statsTitle';
import { getMeasureValue, type Measure, MINUTES_PER_HOUR, type Summary } from '@mitacho/core/stats/summary';

const UNKNOWN_VALUE_TEXT = '–';
const MIN_WHOLE_HOURS = 100;
const SUMMARY_QUANTITIES = ['titles', 'episodes', 'hours', 'meanScore'] as const;

/** From the longest unit. A duration takes the first unit that fits into it twice. */
const DURATION_UNITS = [
  { unit: 'years', dayCount: 365 },
  { unit: 'months', dayCount: 30 },
  { unit: 'weeks', dayCount: DAYS_PER_WEEK },
] as const;

export type Quantity = Measure | 'episodes' | 'weeklyEpisodes' | 'days' | 'percent';

export interface Change {
  direction: 'up' | 'down' | 'none';
  /** Such as "↓3". Below the axis label "1", a minus sign would read as the range "1–3". */
  text: string;
  description: string;
}

function roundValue(value: number, quantity: Quantity): number {
  const hasFraction = quantity === 'meanScore' || (quantity === 'hours' && Math.abs(value) < MIN_WHOLE_HOURS);
  return round(value, hasFraction || quantity === 'percent' || quantity === 'weeklyEpisodes' ? 1 : 0);
}

export function createStatsFormatters(t: TFunction, language: string, formatters: Formatters) {
  const { formatDate, formatGenre, formatNumber, formatSeason, formatStudio } = formatters;
  const getNameFormat = memoize(
    (field: 'month' | 'weekday') => new Intl.DateTimeFormat(language, { [field]: 'short' }),
  );
  const formatMonthName = (month: number) => getNameFormat('month').format(new Date(2024, month - 1, 15));
  /** `weekday` is 0 for Monday, which was the first day of 2024. */
  const formatShortWeekday = (weekday: number) =>
    getNameFormat('weekday').format(new Date(2024, 0, 1 + weekday, 12));

  /** Returns the number without a unit. */
  function formatValue(value: number | null, quantity: Quantity): string {
    if (value === null) return UNKNOWN_VALUE_TEXT;
    const roundedValue = roundValue(value, quantity);
    return quantity === 'meanScore' ? roundedValue.toFixed(1) : formatNumber(roundedValue);
  }

  function describeValue(value: number | null, quantity: Quantity): string {
    if (value === null) return t('stats.value.unknown');
    if (quantity === 'titles') return t('common.titleCount', { count: value });
    if (quantity === 'episodes') return t('common.episodeCount', { count: value });
    if (quantity === 'days') return t('stats.duration.days', { count: value });
    const text = formatValue(value, quantity);
    return quantity === 'percent' ? `${text}%` : t(`stats.value.${quantity}`, { value: text });
  }

  /** Omits the time when no episode length is known. */
  function describeActivity(episodeCount: number, minuteCount: number): string {
    const time = minuteCount > 0 ? describeValue(minuteCount / MINUTES_PER_HOUR, 'hours') : undefined;
    return joinPhrases(describeValue(episodeCount, 'episodes'), time);
  }

  function describeDuration(totalDays: number): string {
    const { unit = 'days', dayCount = 1 } =
      DURATION_UNITS.find((candidate) => totalDays >= 2 * candidate.dayCount) ?? {};
    return t(`stats.duration.${unit}`, { count: Math.round(totalDays / dayCount) });
  }

  function describeScores({ userScore, anime }: StatsTitle): string {
    return t('stats.comparison.scores', {
      user: userScore ?? UNKNOWN_VALUE_TEXT,
      community: formatValue(anime?.communityScore ?? null, 'meanScore'),
    });
  }

  /** Omits the units that a label beside the value implies. */
  function formatAmount(value: number | null, quantity: Quantity): string {
    const hasUnit = value !== null && !['titles', 'episodes', 'meanScore'].includes(quantity);
    return hasUnit ? describeValue(value, quantity) : formatValue(value, quantity);
  }

  /** Returns undefined when either value is unknown. */
  function formatChange(
    value: number | null,
    previousValue: number | null,
    quantity: Quantity,
  ): Change | undefined {
    if (value === null || previousValue === null) return undefined;
    const difference = roundValue(
      roundValue(value, quantity) - roundValue(previousValue, quantity),
      quantity,
    );
    if (difference === 0) return { direction: 'none', text: '±0', description: t('stats.change.none') };
    const direction = difference > 0 ? 'up' : 'down';
    const amount =
      quantity === 'percent'
        ? t('stats.value.points', { value: formatValue(Math.abs(difference), quantity) })
        : formatAmount(Math.abs(difference), quantity);
    return {
      direction,
      text: `${difference > 0 ? '↑' : '↓'}${amount}`,
      description: t(`stats.change.${direction}`, { amount }),
    };
  }

  /** Omits a figure that is unknown or 0. Hours that leave out some titles are marked as a lower bound. */
  function formatSummary(summary: Summary, titleCountLabel?: string) {
    return SUMMARY_QUANTITIES.flatMap((quantity) => {
      const value = quantity === 'episodes' ? summary.episodeCount : getMeasureValue(summary, quantity);
      const suffix = quantity === 'hours' && summary.untimedCount > 0 ? '+' : '';
      return value
        ? {
            quantity,
            label:
              (quantity === 'titles' && titleCountLabel) || t(`stats.summary.${quantity}`, { count: value }),
            text: formatValue(value, quantity) + suffix,
          }
        : [];
    });
  }

  function formatPeriod(period: Period): string {
    if (period.unit === 'all') return t('stats.period.allTime');
    if (period.unit === 'season') return formatSeason(getSeasonAtIndex(period.index));
    if (period.unit === 'week') {
      const [start, end] = [getStartDate(period), getEndDate(period)];
      const formatDay = ({ month, day }: typeof start) =>
        t('stats.period.day', { month: formatMonthName(month), day });
      return start.year === end.year
        ? t('stats.period.week', { year: start.year, start: formatDay(start), end: formatDay(end) })
        : t('stats.period.weekAcrossYears', {
            startYear: start.year,
            endYear: end.year,
            start: formatDay(start),
            end: formatDay(end),
          });
    }
    return formatDate(truncateDate(getStartDate(period), period.unit));
  }

  /** Names a season or a month without its year. */
  function formatShortPeriod(period: CalendarPeriod): string {
    const { year, month } = getStartDate(period);
    if (period.unit === 'year') return String(year);
    if (period.unit === 'season') return t(`common.season.${getSeasonAtIndex(period.index).season}`);
    return formatMonthName(month);
  }

  /** Returns the two lines below a column of a timeline. */
  function formatAxisLabels(period: CalendarPeriod): { label: string; caption?: string } {
    const { year, month, day } = getStartDate(period);
    if (period.unit === 'year') return { label: String(year) };
    const label =
      period.unit === 'day' || period.unit === 'week' ? `${month}/${day}` : formatShortPeriod(period);
    return {
      label,
      caption: period.unit === 'day' ? formatShortWeekday(getWeekdayOfDay(period.index)) : String(year),
    };
  }

  function formatEpisodeRange(
    dimension: keyof typeof EPISODE_RANGES,
    rangeIndex: number,
    isShort: boolean,
  ): string {
    const episodeRange = EPISODE_RANGES[dimension][rangeIndex];
    if (!episodeRange) return t(`stats.dimension.${dimension}`);
    const { min, max } = episodeRange;
    if (min === max) return isShort ? String(min) : t('common.episodeCount', { count: min });
    if (max === Infinity)
      return t(isShort ? 'stats.value.openRange' : 'stats.value.openEpisodeRange', { min });
    return t(isShort ? 'stats.value.range' : 'stats.value.episodeRange', { min, max });
  }

  /** With `isShort`, omits the unit of a numeric category, for an axis. */
  function formatCategory(dimension: Dimension, category: Category, isShort = false): string {
    const { id, name = t(`stats.dimension.${dimension}`) } = category;
    switch (dimension) {
      case 'genre':
      case 'theme':
      case 'demographic':
        return formatGenre({ id, name });
      case 'studio':
        return formatStudio({ ...category, name });
      case 'tag':
        return name;
      case 'source':
        return t(`stats.source.${SOURCE_MATERIALS[id] ?? 'other'}`);
      case 'format':
        return t(`common.mediaType.${MEDIA_TYPES[id] ?? 'other'}`);
      case 'releaseYear':
        return isShort ? String(id) : t('common.year', { year: id });
      case 'length':
      case 'lastEpisode':
        return formatEpisodeRange(dimension, id, isShort);
      case 'score':
        return isShort ? String(id) : t('stats.value.score', { score: id });
    }
  }

  /** Joins the parts of a screen reader label, skipping absent ones. */
  const joinPhrases = (...phrases: (string | undefined)[]) =>
    phrases.filter(Boolean).join(t('stats.value.separator'));

  return {
    ...formatters,
    describeActivity,
    describeDuration,
    describeScores,
    describeValue,
    formatAmount,
    formatAxisLabels,
    formatCategory,
    formatChange,
    formatPeriod,
    formatShortPeriod,
    formatShortWeekday,
    formatSummary,
    formatValue,
    joinPhrases,
  };
}
