import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import type { AiringPhase } from '@mitacho/core/schedule/airings';
import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

import { AddToCalendarButton } from './AddToCalendarButton';
import { AiringSummary } from './AiringSummary';
import { OtherAirings } from './OtherAirings';
import { useAiringTitleFormatter } from '../hooks/useAiringTitleFormatter';
import type { ScheduleActions } from '../hooks/useScheduleScreen';

interface ScheduleRowProps {
  row: EpisodeRow;
  phase: AiringPhase;
  actions: ScheduleActions;
}

export const ScheduleRow = memo(function ScheduleRow({ row, phase, actions }: ScheduleRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [row.key]);
  const { airing, otherAirings } = row;
  const { animeId } = airing;
  const title = useAiringTitleFormatter()(airing);
  const summary = <AiringSummary airing={airing} title={title} phase={phase} />;
  const hasOtherAirings = otherAirings.length > 0;

  return (
    <View
      testID="schedule-slot"
      style={[
        cardStyles.surface,
        styles.card,
        phase === 'on-air' && cardStyles.selected,
        phase === 'ended' && styles.ended,
      ]}
    >
      <View style={styles.row}>
        {animeId === null ? (
          <View accessible style={styles.summary}>
            {summary}
          </View>
        ) : (
          <Touchable onPress={() => actions.openDetail(animeId)} style={styles.summary}>
            {summary}
          </Touchable>
        )}
        <View style={styles.actions}>
          {phase === 'upcoming' && (
            <AddToCalendarButton airing={airing} title={title} onAdd={actions.addToCalendar} />
          )}
          {hasOtherAirings && (
            <Touchable
              aria-expanded={isExpanded}
              aria-label={t('schedule.otherAirings', { count: otherAirings.length, title })}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.expandButton}
            >
              <AppText variant="captionBold" color="accentText">
                +{otherAirings.length}
              </AppText>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accentText" />
            </Touchable>
          )}
        </View>
      </View>
      {isExpanded && hasOtherAirings && (
        <OtherAirings row={row} title={title} onAddToCalendar={actions.addToCalendar} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { margin: spacing.md / 2 },
  ended: { backgroundColor: colors.group, borderColor: colors.groupBorder },
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  actions: { justifyContent: 'center', paddingRight: spacing.xs },
  expandButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
  },
});
