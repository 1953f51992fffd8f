import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { Pager } from '@/components/pager/Pager';
import { usePagerHandle } from '@/components/pager/usePagerHandle';
import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';

import { ChannelFilterSheet } from '../components/ChannelFilterSheet';
import { DayPage } from '../components/DayPage';
import { DaySwitcher } from '../components/DaySwitcher';
import { FilterBar } from '../components/FilterBar';
import { FirstLoadState } from '../components/FirstLoadState';
import { FreshnessBanner } from '../components/FreshnessBanner';
import { WeekCalendarDialog } from '../components/WeekCalendarDialog';
import { useScheduleScreen } from '../hooks/useScheduleScreen';

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const { pagerRef, showPage } = usePagerHandle();
  const schedule = useScheduleScreen();
  const {
    nowMs,
    fetchedAt,
    weekStart,
    rowsByWeekday,
    todayWeekday,
    calendarExport,
    actions,
    setActiveSheet,
  } = schedule;
  const closeSheet = () => setActiveSheet(null);

  if (fetchedAt === null) {
    return (
      <Screen title={t('common.tabs.schedule')}>
        <FirstLoadState onRetry={() => void actions.reloadSchedule()} />
      </Screen>
    );
  }

  const headerActions = todayWeekday !== null && (
    <>
      <IconButton
        variant="outlined"
        icon="time-outline"
        label={t('schedule.goToNow')}
        onPress={schedule.scrollToNow}
      />
      <IconButton
        variant="outlined"
        icon="alarm-outline"
        label={t('schedule.calendar.addWeek')}
        onPress={() => setActiveSheet('calendar')}
      />
    </>
  );

  return (
    <Screen title={t('common.tabs.schedule')} headerActions={headerActions}>
      <DaySwitcher
        weekStart={weekStart}
        rowCounts={rowsByWeekday.map((rows) => rows.length)}
        todayWeekday={todayWeekday}
        selectedWeekday={schedule.selectedWeekday}
        onSelect={showPage}
      />
      <View style={styles.controls}>
        <FilterBar onOpenChannelFilter={actions.openChannelFilter} />
        <FreshnessBanner
          weekStart={weekStart}
          fetchedAt={fetchedAt}
          nowMs={nowMs}
          onRetry={actions.reloadSchedule}
        />
        {calendarExport.hasFailed && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t('schedule.calendar.failed')}
            onDismiss={calendarExport.resetOperation}
          />
        )}
      </View>
      <Pager
        ref={pagerRef}
        testID="schedule-pager"
        pageCount={rowsByWeekday.length}
        activeIndex={schedule.selectedWeekday}
        onPageSelected={schedule.selectWeekday}
        renderPage={(weekday) => (
          <DayPage
            key={weekStart}
            weekStart={weekStart}
            weekday={weekday}
            rows={rowsByWeekday[weekday] ?? []}
            nowMs={nowMs}
            fetchedAt={fetchedAt}
            isToday={weekday === todayWeekday}
            scrollToNowCount={weekday === todayWeekday ? schedule.scrollToNowCount : 0}
            actions={actions}
          />
        )}
      />
      {schedule.activeSheet === 'channels' && <ChannelFilterSheet onClose={closeSheet} />}
      {schedule.activeSheet === 'calendar' && (
        <WeekCalendarDialog
          rows={rowsByWeekday.flat()}
          nowMs={nowMs}
          isSharing={calendarExport.isPending}
          onShare={calendarExport.shareAirings}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
