import { View } from 'react-native';

import { selectMissingCount } from '@/store/stats/statsSelectors';
import { ALL_TIME, convertPeriod } from '@mitacho/core/stats/period';

import { MissingDataNote } from './MissingDataNote';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

/** Reports the finished titles whose date is too imprecise for a period. */
export function UndatedTitleNotes() {
  const { state, period } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  const year = period.unit === 'all' || period.unit === 'year' ? null : convertPeriod(period, 'year');
  return (
    <View>
      {year && (
        <MissingDataNote
          count={selectMissingCount(state, year, 'finishMonth')}
          field="finishMonth"
          period={year}
          scopeLabel={formatPeriod(year)}
        />
      )}
      <MissingDataNote
        count={selectMissingCount(state, ALL_TIME, 'finishYear')}
        field="finishYear"
        period={ALL_TIME}
      />
    </View>
  );
}
