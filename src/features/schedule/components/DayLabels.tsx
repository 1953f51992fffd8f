import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { SectionHeading } from '@/components/SectionHeading';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectIsOnline } from '@/store/network/networkSlice';
import { colors, spacing } from '@/theme';
import {
  type BroadcastDay,
  formatBroadcastTime,
  getBroadcastTime,
} from '@mitacho/core/schedule/broadcastTime';

import { useScheduleFormatters } from '../hooks/useScheduleFormatters';
import { isJapanTimeZone, joinParts } from '../utils/createScheduleFormatters';

interface DayHeaderProps {
  day: BroadcastDay;
  rowCount: number;
  isToday: boolean;
  nowMs: number;
}

export function DayHeader({ day, rowCount, isToday, nowMs }: DayHeaderProps) {
  const { t } = useTranslation();
  const date = useScheduleFormatters().formatDay(day);
  const isAbroad = !isJapanTimeZone(nowMs);
  const note = (
    <AppText variant="caption" color="secondaryText">
      {joinParts([
        t('common.titleCount', { count: rowCount }),
        isAbroad && !isToday && t('schedule.japanTime'),
      ])}
    </AppText>
  );
  return (
    <View style={styles.item}>
      <SectionHeading
        title={joinParts([isToday && t(isAbroad ? 'schedule.todayInJapan' : 'schedule.today'), date])}
        trailing={note}
      />
    </View>
  );
}

export function DayDivider({ type, nowMs }: { type: 'now' | 'lateNight'; nowMs: number }) {
  const { t } = useTranslation();
  const { formatLocalTime, formatWeekday } = useScheduleFormatters();
  const color = type === 'now' ? 'accentText' : 'secondaryText';

  /** Abroad, both clocks have their weekday, because Japan can be a day ahead. */
  function describeNow(): string {
    const { weekday, startMinutes } = getBroadcastTime(nowMs);
    const time = formatBroadcastTime(startMinutes);
    const localTime = formatLocalTime({ startMs: nowMs });
    if (!localTime) return `${t('schedule.now')} ${time}`;
    return joinParts([
      t('schedule.nowInJapan', { time: t('schedule.dayTime', { day: formatWeekday(weekday), time }) }),
      localTime,
    ]);
  }

  return (
    <View testID={`schedule-divider-${type}`} style={[styles.item, styles.divider]}>
      <Icon name={type === 'now' ? 'time' : 'moon'} size={14} color={color} />
      <AppText variant="captionBold" color={color} style={styles.dividerLabel}>
        {type === 'now' ? describeNow() : t('schedule.lateNight')}
      </AppText>
      <View style={[styles.line, type === 'now' && styles.nowLine]} />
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
  dividerLabel: { flexShrink: 1 },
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
