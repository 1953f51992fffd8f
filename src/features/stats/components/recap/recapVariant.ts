import type { CalendarPeriod } from '@mitacho/core/stats/period';

const RECAP_VARIANTS = {
  month: { labelKey: 'stats.recap.month', color: 'success' },
  season: { labelKey: 'stats.recap.season', color: 'info' },
  year: { labelKey: 'stats.recap.year', color: 'favourite' },
} as const;

export function getRecapVariant({ unit }: CalendarPeriod) {
  return RECAP_VARIANTS[unit === 'month' || unit === 'season' ? unit : 'year'];
}
