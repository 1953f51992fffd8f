import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectViewerSchedule } from '@/store/schedule/scheduleSelectors';
import { spacing } from '@/theme';
import { listRemainingAirings } from '@mitacho/core/schedule/unwatchedAirings';

import { AddToCalendarButton } from './AddToCalendarButton';
import { CalendarFailureBanner } from './CalendarFailureBanner';
import { useAiringTitleFormatter } from '../hooks/useAiringTitleFormatter';
import { ALARM_LEAD_MINUTES, useCalendarExport } from '../hooks/useCalendarExport';
import { useScheduleFormatters } from '../hooks/useScheduleFormatters';
import { joinParts } from '../utils/createScheduleFormatters';

interface WeekCalendarDialogProps {
  title: string;
  weekStart: string;
  nowMs: number;
  onClose: () => void;
}

/** The system's dialog takes one event at a time, so a phone has a button for each episode. */
export function WeekCalendarDialog({ title, weekStart, nowMs, onClose }: WeekCalendarDialogProps) {
  const { t } = useTranslation();
  const formatAiringTitle = useAiringTitleFormatter();
  const { formatEpisode, formatZonedTime } = useScheduleFormatters();
  const calendarExport = useCalendarExport();
  const { hasEventDialog } = calendarExport;
  const airings = listRemainingAirings(useAppSelector(selectViewerSchedule), weekStart, nowMs);

  const summary = hasEventDialog
    ? t('schedule.calendar.dialogHint')
    : t('schedule.calendar.weekSummary', { count: airings.length, minutes: ALARM_LEAD_MINUTES });
  const footer = airings.length > 0 && (
    <Button
      variant={hasEventDialog ? 'secondary' : undefined}
      icon={hasEventDialog ? 'share-outline' : 'calendar-outline'}
      label={t(hasEventDialog ? 'schedule.calendar.shareFile' : 'schedule.calendar.add')}
      isBusy={calendarExport.isPending}
      onPress={() => void calendarExport.shareAirings(airings)}
    />
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <AppText color="bodyText">{airings.length > 0 ? summary : t('schedule.calendar.emptyWeek')}</AppText>
      <CalendarFailureBanner calendarExport={calendarExport} />
      {airings.map((airing, index) => (
        <View key={index} style={styles.row}>
          <View accessible style={styles.text}>
            <AppText variant="label" numberOfLines={2}>
              {formatAiringTitle(airing)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {joinParts([formatEpisode(airing), formatZonedTime(airing, nowMs), airing.channel])}
            </AppText>
          </View>
          {hasEventDialog && (
            <AddToCalendarButton
              airing={airing}
              title={formatAiringTitle(airing)}
              onAdd={calendarExport.addAiring}
            />
          )}
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
