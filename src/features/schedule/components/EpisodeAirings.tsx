import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';
import type { Airing } from '@mitacho/core/schedule/airings';
import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

import { AddToCalendarButton } from './AddToCalendarButton';
import { useScheduleFormatters } from '../hooks/useScheduleFormatters';

interface EpisodeAiringsProps {
  row: EpisodeRow;
  title: string;
  onAddToCalendar: (airing: Airing) => void;
}

export function EpisodeAirings({ row, title, onAddToCalendar }: EpisodeAiringsProps) {
  const { formatAiringTime, formatLocalTime } = useScheduleFormatters();
  const nowMs = useCurrentTime();
  return [row.airing, ...row.otherAirings].map((airing, index) => {
    const localTime = formatLocalTime(airing);
    return (
      <View key={index} testID="schedule-airing" style={styles.airing}>
        <View accessible style={styles.text}>
          <View>
            <AppText variant="label" color={airing.endMs > nowMs ? 'accentBright' : 'secondaryText'}>
              {formatAiringTime(airing, row.airing.startMs)}
            </AppText>
            {localTime && (
              <AppText variant="caption" color="secondaryText">
                {localTime}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color="bodyText" style={styles.channel}>
            {airing.channel}
          </AppText>
        </View>
        <View style={styles.action}>
          {airing.startMs > nowMs && (
            <AddToCalendarButton airing={airing} title={title} onAdd={onAddToCalendar} />
          )}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  airing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  channel: { flex: 1, textAlign: 'right' },
  action: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
