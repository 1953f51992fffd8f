import { selectBreakdown, selectFinishedTitles } from '@/store/stats/statsSelectors';
import { MAX_USER_SCORE } from '@mitacho/core/library/libraryEntry';
import { type BreakdownRow, fillRowGaps, getRow, rankRows } from '@mitacho/core/stats/breakdown';
import { type Dimension, EPISODE_RANGES } from '@mitacho/core/stats/dimensions';
import { getMeasureValue, type Measure } from '@mitacho/core/stats/summary';

import { useStatsContext } from './useStatsContext';
import { useStatsFormatters } from './useStatsFormatters';
import type { ChartDatum } from '../utils/chartDatum';

/** Keeps the release year axis of a small library from being a single column. */
const MIN_YEAR_SPAN = 5;

function arrangeRows(rows: BreakdownRow[], dimension: Dimension, measure: Measure): BreakdownRow[] {
  switch (dimension) {
    case 'releaseYear':
      return fillRowGaps(rows, [Math.max(...rows.map((row) => row.category.id)) - MIN_YEAR_SPAN]);
    case 'length':
      return fillRowGaps(rows, [...EPISODE_RANGES.length.keys()]);
    case 'score':
      return fillRowGaps(rows, [MAX_USER_SCORE]).reverse();
    default:
      return rankRows(rows, measure);
  }
}

/** Returns at most `limit` rows as chart data. `rowCount` includes the others. */
export function useBreakdownData(dimension: Dimension, measure: Measure, limit: number) {
  const { state, period, previousPeriod } = useStatsContext();
  const { describeValue, formatCategory, formatChange, formatValue, joinPhrases } = useStatsFormatters();
  const { rows, missingCount } = selectBreakdown(state, period, dimension);
  const previousRows = previousPeriod && selectBreakdown(state, previousPeriod, dimension).rows;
  const finishedCount = selectFinishedTitles(state, period).length;

  function createDatum({ category, summary }: BreakdownRow): ChartDatum {
    const value = getMeasureValue(summary, measure);
    const previousValue = previousRows && getMeasureValue(getRow(previousRows, category.id).summary, measure);
    const change = value || previousValue ? formatChange(value, previousValue, measure) : undefined;
    const caption =
      measure === 'titles'
        ? describeValue((100 * summary.titleCount) / finishedCount, 'percent')
        : describeValue(summary.titleCount, 'titles');
    return {
      key: `stats-${dimension}-${category.id}`,
      label: formatCategory(dimension, category, true),
      caption: category.name === undefined ? undefined : caption,
      value: value ?? 0,
      valueText: formatValue(value, measure),
      change,
      description: joinPhrases(
        formatCategory(dimension, category),
        describeValue(value, measure),
        caption,
        change?.description,
      ),
      query: { scope: 'finished', period, category: { dimension, id: category.id } },
    };
  }

  const hasValues = rows.some((row) => getMeasureValue(row.summary, measure) !== null);
  const arrangedRows = hasValues ? arrangeRows(rows, dimension, measure) : [];
  return { data: arrangedRows.slice(0, limit).map(createDatum), rowCount: arrangedRows.length, missingCount };
}
