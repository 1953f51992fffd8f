import { useTranslation } from '@/i18n/useTranslation';
import { selectActivity } from '@/store/stats/statsSelectors';
import { findCurrentStreak, getDatesOfDayRange, type Habits } from '@mitacho/core/stats/habits';
import { getDateRange, getPeriodIndex, getStartDate, isInPeriod } from '@mitacho/core/stats/period';

import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import type { ChartDatum } from '../../utils/chartDatum';
import { BarChart } from '../charts/BarChart';
import { ChartCard, Section } from '../Section';
import { StatTile, TileRow } from '../StatTile';

export function HabitsSection({ habits }: { habits: Habits }) {
  const { t } = useTranslation();
  const { state, period, today } = useStatsContext();
  const formatters = useStatsFormatters();
  const { activeDayCount, longestStreak, busiestDay, weekdays } = habits;
  const currentStreak = findCurrentStreak(selectActivity(state), getPeriodIndex(today, 'day'));
  const periodDates = period.unit === 'all' ? {} : getDateRange(period);

  const streaks = [
    ...(currentStreak.dayCount > 0 && isInPeriod(today, period)
      ? [{ kind: 'current', icon: 'flame', color: 'warning', streak: currentStreak } as const]
      : []),
    { kind: 'longest', icon: 'ribbon', color: 'favourite', streak: longestStreak } as const,
  ];
  const weekdayData = weekdays.map(({ episodeCount, minuteCount }, weekday): ChartDatum => ({
    key: `stats-weekday-${weekday}`,
    label: formatters.formatShortWeekday(weekday),
    value: episodeCount,
    valueText: formatters.formatValue(episodeCount, 'episodes'),
    description: formatters.joinPhrases(
      formatters.formatWeekdayName(weekday),
      formatters.describeActivity(episodeCount, minuteCount),
    ),
    query: { ...periodDates, weekday },
  }));

  return (
    <Section title={t('stats.habits.title')}>
      <TileRow>
        {streaks.map(({ kind, streak, ...appearance }) => (
          <StatTile
            key={kind}
            {...appearance}
            testID={`stats-${kind}-streak`}
            label={t(`stats.habits.streak.${kind}`)}
            quantity="days"
            value={streak.dayCount}
            caption={t('stats.habits.streakStart', {
              date: formatters.formatShortDate(getStartDate({ unit: 'day', index: streak.startIndex })),
            })}
            query={getDatesOfDayRange(streak)}
          />
        ))}
      </TileRow>
      <TileRow>
        <StatTile
          hasUnit
          testID="stats-busiest-day"
          label={t('stats.habits.busiestDay')}
          icon="flash"
          color="info"
          quantity="episodes"
          value={busiestDay.count}
          caption={formatters.formatPeriod(busiestDay.period)}
          query={getDateRange(busiestDay.period)}
        />
        <StatTile
          testID="stats-active-days"
          label={t('stats.habits.activeDays')}
          icon="checkmark-circle"
          color="success"
          quantity="days"
          value={activeDayCount}
          query={periodDates}
        />
      </TileRow>
      <ChartCard title={t('stats.habits.weekdays')}>
        <BarChart isInline data={weekdayData} gradient={{ startColor: 'accent', endColor: 'info' }} />
      </ChartCard>
    </Section>
  );
}
