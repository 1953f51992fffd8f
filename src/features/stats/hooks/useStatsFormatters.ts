import { weakMapMemoize } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/i18n/createFormatters';

import { createStatsFormatters, type StatsFormatters } from '../utils/createStatsFormatters';

const getStatsFormatters = weakMapMemoize((i18n: I18n, formatters: Formatters) =>
  createStatsFormatters(i18n.getFixedT(i18n.language), i18n.language, formatters),
);

/** The result keeps its identity until the app language changes. */
export function useStatsFormatters(): StatsFormatters {
  return getStatsFormatters(useTranslation().i18n, useFormatters());
}
