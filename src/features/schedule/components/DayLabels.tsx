import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { SectionHeading } from '@/components/SectionHeading';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/network/networkSlice';
import { colors, spacing } from '@/theme';
import {
  type BroadcastDay,
  formatBroadcastTime,
  getBroadcastTime,
} from '@mitacho/core/schedule/broadcastTime';

import { useScheduleFormatters } from '../hooks/useScheduleFormatters';
import { isJapanTimeZone } from '../utils/createScheduleFormatters';

export function DayHeader({ day, isToday, nowMs }: { day: BroadcastDay; isToday: boolean; nowMs: number }) {
  const { t } = useTranslation();
  const date = useScheduleFormatters().formatDay(day);
  const timeZoneNote = !isJapanTimeZone(nowMs) && (
    <AppText variant="caption" color="secondaryText">
      {t('schedule.japanTime')}
    </AppText>
  );
  return (
    <View style={styles.item}>
      <SectionHeading title={isToday ? `${t('schedule.today')} · ${date}` : date} trailing={timeZoneNote} />
    </View>
  );
}

export function DayDivider({ type, nowMs }: { type: 'now' | 'lateNight'; nowMs: number }) {
  const { t } = useTranslation();
  const isNow = type === 'now';
  const color = isNow ? 'accentText' : 'secondaryText';
  const time = formatBroadcastTime(getBroadcastTime(nowMs).startMinutes);
  const zonedTime = isJapanTimeZone(nowMs) ? time : t('schedule.withJapanTimeZone', { time });
  return (
    <View testID={`schedule-divider-${type}`} style={[styles.item, styles.divider]}>
      <Icon name={isNow ? 'time' : 'moon'} size={14} color={color} />
      <AppText variant="captionBold" color={color}>
        {isNow ? `${t('schedule.now')} ${zonedTime}` : t('schedule.lateNight')}
      </AppText>
      <View style={[styles.line, isNow && styles.nowLine]} />
    </View>
  );
}

interface DayFooterProps {
  fetchedAt: string;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Offers the refresh to those who cannot pull the list: keyboard, mouse and screen reader users. */
export function DayFooter({ fetchedAt, isRefreshing, onRefresh }: DayFooterProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <View style={[styles.item, styles.footer]}>
      <AppText variant="caption" color="secondaryText">
        {t('schedule.updatedAt', { date: formatDateTime(fetchedAt) })}
      </AppText>
      <Button
        variant="text"
        icon="refresh"
        label={t('schedule.refresh')}
        isBusy={isRefreshing}
        disabled={!isOnline}
        onPress={onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { padding: spacing.md / 2 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { flex: 1, height: 1, marginLeft: spacing.xs, backgroundColor: colors.border },
  nowLine: { backgroundColor: colors.accent },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
