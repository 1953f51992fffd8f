import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { selectStatsTitles } from '@/store/stats/statsSelectors';
import { getCategories } from '@mitacho/core/stats/dimensions';
import { sortTitles, type TitleOrder } from '@mitacho/core/stats/sortTitles';
import { summarizeTitles } from '@mitacho/core/stats/summary';
import { findTitles, type TitleQuery, type TitleScope } from '@mitacho/core/stats/titleQuery';
import { parseQueryParams } from '@mitacho/core/stats/titleQueryParams';

import { useStatsFormatters } from './useStatsFormatters';
import { useVisibleState } from './useVisibleState';

/** The first order of each list is its default. */
const DEFAULT_ORDERS: TitleOrder[] = ['date', 'score', 'time'];
const SCOPE_ORDERS: Partial<Record<TitleScope, TitleOrder[]>> = {
  scored: ['score', 'date', 'time'],
  compared: ['difference', 'score', 'date'],
  viewed: ['time', 'date', 'score'],
  episodes: ['episodes', 'date', 'score'],
};

function useTitleQuery(): TitleQuery | null {
  const { scope, unit, index, dimension, id, missingField, '#': fragment } = useLocalSearchParams();
  return useMemo(
    () => parseQueryParams({ scope, unit, index, dimension, id, missingField, '#': fragment }),
    [scope, unit, index, dimension, id, missingField, fragment],
  );
}

export function useStatsTitlesScreen() {
  const { t } = useTranslation();
  const { formatCategory, formatPeriod } = useStatsFormatters();
  const state = useVisibleState();
  const query = useTitleQuery();
  const orders = (query && SCOPE_ORDERS[query.scope]) ?? DEFAULT_ORDERS;
  const [order, setOrder] = useState(orders[0] ?? 'date');
  const titles = useMemo(
    () => (query ? sortTitles(findTitles(selectStatsTitles(state), query), order) : []),
    [state, query, order],
  );

  function describeQuery({
    scope,
    period,
    category,
    missingField,
  }: TitleQuery): [heading: string, caption?: string] {
    if (missingField)
      return [t('stats.titles.missingData'), t(`stats.missing.${missingField}`, { count: titles.length })];
    if (category) {
      const namedCategory =
        titles[0] && getCategories(titles[0], category.dimension).find(({ id }) => id === category.id);
      return [
        formatCategory(category.dimension, namedCategory ?? category),
        `${t(`stats.dimension.${category.dimension}`)} · ${formatPeriod(period)}`,
      ];
    }
    switch (scope) {
      case 'finished':
      case 'scored':
      case 'started':
      case 'compared':
      case 'viewed':
      case 'episodes':
        return [t(`stats.titles.scope.${scope}`), formatPeriod(period)];
      case 'inProgress':
        return [t('common.status.watching'), t('stats.titles.excludesDropped')];
      case 'on-hold':
      case 'dropped':
        return [t(`common.inactiveReason.${scope}`)];
      default:
        return [t(`common.status.${scope}`)];
    }
  }

  const [heading, caption] = query ? describeQuery(query) : [t('common.tabs.stats')];
  return {
    query,
    heading,
    caption,
    titles,
    summary: summarizeTitles(titles),
    orders,
    order,
    setOrder,
  };
}
