import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import type { AiringPhase } from '@mitacho/core/schedule/airings';
import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

import { AddToCalendarButton } from './AddToCalendarButton';
import { AiringCard, AiringLink } from './AiringParts';
import { AiringSummary } from './AiringSummary';
import { EpisodeAirings } from './EpisodeAirings';
import { EpisodeButton } from './EpisodeButton';
import { useAiringTitleFormatter } from '../hooks/useAiringTitleFormatter';
import type { ScheduleActions } from '../hooks/useScheduleScreen';

interface ScheduleRowProps {
  row: EpisodeRow;
  phase: AiringPhase;
  countdown: string | null;
  actions: ScheduleActions;
}

export const ScheduleRow = memo(function ScheduleRow({ row, phase, countdown, actions }: ScheduleRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [row.key]);
  const { airing, otherAirings } = row;
  const { animeId } = airing;
  const title = useAiringTitleFormatter()(airing);
  const hasOtherAirings = otherAirings.length > 0;

  return (
    <AiringCard phase={phase} style={styles.card}>
      <View style={styles.row}>
        <AiringLink airing={airing} style={styles.summary}>
          <AiringSummary airing={airing} title={title} phase={phase} countdown={countdown} />
        </AiringLink>
        <View style={styles.actions}>
          {animeId !== null && (
            <EpisodeButton animeId={animeId} airing={airing} title={title} phase={phase} />
          )}
          {!hasOtherAirings && phase === 'upcoming' && (
            <AddToCalendarButton airing={airing} title={title} onAdd={actions.addToCalendar} />
          )}
          {hasOtherAirings && (
            <Touchable
              aria-expanded={isExpanded}
              aria-label={t('schedule.otherAirings', { count: otherAirings.length, title })}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.expandButton}
            >
              <View style={styles.expandIcons}>
                <Icon name="tv-outline" size={15} color="accentText" />
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={12} color="accentText" />
              </View>
              <AppText variant="badge" color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {t('schedule.otherAiringCount', { airingCount: otherAirings.length })}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
      {isExpanded && hasOtherAirings && (
        <EpisodeAirings row={row} title={title} onAddToCalendar={actions.addToCalendar} />
      )}
    </AiringCard>
  );
});

const styles = StyleSheet.create({
  card: { margin: spacing.md / 2 },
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
  actions: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  expandButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  expandIcons: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
