import { round } from 'es-toolkit/math/round';
import type { TFunction } from 'i18next';

import type { Formatters } from '@/i18n/createFormatters';
import { MEDIA_TYPES } from '@mitacho/core/catalogue/anime';
import { getSeasonAtIndex } from '@mitacho/core/catalogue/season';
import { truncateDate } from '@mitacho/core/library/completionDate';
import { type Category, type Dimension, LENGTH_RANGES } from '@mitacho/core/stats/dimensions';
import { type CalendarPeriod, getStartDate, type Period } from '@mitacho/core/stats/period';
import { getMeasureValue, type Measure, type Summary } from '@mitacho/core/stats/summary';

const UNKNOWN_VALUE_TEXT = '–';
const MIN_WHOLE_HOURS = 100;
const SUMMARY_QUANTITIES = ['titles', 'episodes', 'hours', 'meanScore'] as const;

export type Quantity = Measure | 'episodes' | 'percent';

export interface Change {
  direction: 'up' | 'down' | 'none';
  /** Signed, such as "+3". */
  text: string;
  description: string;
}

function roundValue(value: number, quantity: Quantity): number {
  const hasFraction = quantity === 'meanScore' || (quantity === 'hours' && Math.abs(value) < MIN_WHOLE_HOURS);
  return round(value, hasFraction || quantity === 'percent' ? 1 : 0);
}

export function createStatsFormatters(t: TFunction, language: string, formatters: Formatters) {
  const { formatDate, formatGenre, formatNumber, formatSeason } = formatters;
  let monthFormat: Intl.DateTimeFormat | undefined;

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
    const text = formatValue(value, quantity);
    return quantity === 'percent' ? `${text}%` : t(`stats.value.${quantity}`, { value: text });
  }

  /** Adds a unit only to hours and percentages, which a label beside the value does not imply. */
  function formatAmount(value: number | null, quantity: Quantity): string {
    const hasUnit = value !== null && (quantity === 'hours' || quantity === 'percent');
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
      text: `${difference > 0 ? '+' : '−'}${amount}`,
      description: t(`stats.change.${direction}`, { amount }),
    };
  }

  /** Omits a figure that is unknown or 0. Hours that leave out some titles are marked as a lower bound. */
  function formatSummary(summary: Summary) {
    return SUMMARY_QUANTITIES.flatMap((quantity) => {
      const value = quantity === 'episodes' ? summary.episodeCount : getMeasureValue(summary, quantity);
      const suffix = quantity === 'hours' && summary.untimedCount > 0 ? '+' : '';
      return value
        ? {
            quantity,
            label: t(`stats.summary.${quantity}`, { count: value }),
            text: formatValue(value, quantity) + suffix,
          }
        : [];
    });
  }

  function formatPeriod(period: Period): string {
    if (period.unit === 'all') return t('stats.period.allTime');
    if (period.unit === 'season') return formatSeason(getSeasonAtIndex(period.index));
    return formatDate(truncateDate(getStartDate(period), period.unit));
  }

  /** Names a season or a month without its year. */
  function formatShortPeriod(period: CalendarPeriod): string {
    const { year, month } = getStartDate(period);
    if (period.unit === 'year') return String(year);
    if (period.unit === 'season') return t(`common.season.${getSeasonAtIndex(period.index).season}`);
    monthFormat ??= new Intl.DateTimeFormat(language, { month: 'short' });
    return monthFormat.format(new Date(year, month - 1, 15));
  }

  function formatLength(rangeIndex: number, isShort: boolean): string {
    const lengthRange = LENGTH_RANGES[rangeIndex];
    if (!lengthRange) return t('stats.dimension.length');
    const { min, max } = lengthRange;
    if (min === max) return isShort ? String(min) : t('common.episodeCount', { count: min });
    if (max === Infinity)
      return t(isShort ? 'stats.value.openRange' : 'stats.value.openEpisodeRange', { min });
    return t(isShort ? 'stats.value.range' : 'stats.value.episodeRange', { min, max });
  }

  /** With `isShort`, omits the unit of a numeric category, for an axis. */
  function formatCategory(dimension: Dimension, { id, name }: Category, isShort = false): string {
    switch (dimension) {
      case 'genre':
        return formatGenre({ id, name: name ?? t('stats.dimension.genre') });
      case 'studio':
        return name ?? t('stats.dimension.studio');
      case 'format':
        return t(`common.mediaType.${MEDIA_TYPES[id] ?? 'other'}`);
      case 'releaseYear':
        return isShort ? String(id) : t('common.year', { year: id });
      case 'length':
        return formatLength(id, isShort);
      case 'score':
        return isShort ? String(id) : t('stats.value.score', { score: id });
    }
  }

  /** Joins the parts of a screen reader label, skipping absent ones. */
  const joinPhrases = (...phrases: (string | undefined)[]) =>
    phrases.filter(Boolean).join(t('stats.value.separator'));

  return {
    ...formatters,
    describeValue,
    formatAmount,
    formatCategory,
    formatChange,
    formatPeriod,
    formatShortPeriod,
    formatSummary,
    formatValue,
    joinPhrases,
  };
}

export type StatsFormatters = ReturnType<typeof createStatsFormatters>;
