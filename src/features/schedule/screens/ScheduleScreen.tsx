import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { Pager } from '@/components/pager/Pager';
import { usePagerHandle } from '@/components/pager/usePagerHandle';
import { Screen } from '@/components/Screen';
import { RemindersButton } from '@/features/reminders';
import { SeasonLinks } from '@/features/season';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

import { CalendarFailureBanner } from '../components/CalendarFailureBanner';
import { ChannelFilterSheet } from '../components/ChannelFilterSheet';
import { DayPage } from '../components/DayPage';
import { DaySwitcher } from '../components/DaySwitcher';
import { FilterBar } from '../components/FilterBar';
import { FirstLoadState } from '../components/FirstLoadState';
import { FreshnessBanner } from '../components/FreshnessBanner';
import { RegionPrompt } from '../components/RegionPrompt';
import { ScheduleCovers } from '../components/ScheduleCovers';
import { WeekCalendarDialog } from '../components/WeekCalendarDialog';
import { WeekGrid } from '../components/WeekGrid';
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
    isNextWeek,
    isGrid,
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

  function openDay(weekday: number) {
    schedule.selectWeekday(weekday);
    schedule.setIsGridPreferred(false);
  }

  const calendarLabel = t(isNextWeek ? 'schedule.calendar.addNextWeek' : 'schedule.calendar.addWeek');
  const headerActions = (todayWeekday !== null || isNextWeek) && (
    <>
      <IconButton
        variant="outlined"
        icon="locate-outline"
        label={t('schedule.goToNow')}
        onPress={schedule.scrollToNow}
      />
      <IconButton
        variant="outlined"
        icon="calendar-outline"
        label={calendarLabel}
        onPress={() => setActiveSheet('calendar')}
      />
      <RemindersButton />
    </>
  );

  const daySwitcher = (
    <DaySwitcher
      weekStart={weekStart}
      rowCounts={rowsByWeekday.map((rows) => rows.length)}
      todayWeekday={todayWeekday}
      selectedWeekday={schedule.selectedWeekday}
      onSelect={isGrid ? openDay : showPage}
    />
  );

  return (
    <Screen title={t('common.tabs.schedule')} headerActions={headerActions}>
      {!schedule.canShowGrid && daySwitcher}
      <View style={styles.controls}>
        <FilterBar onOpenChannelFilter={actions.openChannelFilter}>
          {schedule.hasNextWeek && (
            <Chip
              role="switch"
              label={t('schedule.nextWeek')}
              isSelected={isNextWeek}
              onPress={schedule.toggleWeek}
            />
          )}
          {schedule.canShowGrid && (
            <Chip
              role="switch"
              icon="grid-outline"
              label={t('schedule.weekGrid')}
              isSelected={isGrid}
              onPress={() => schedule.setIsGridPreferred(!isGrid)}
            />
          )}
          <SeasonLinks />
        </FilterBar>
        <RegionPrompt />
        <FreshnessBanner
          weekStart={weekStart}
          fetchedAt={fetchedAt}
          nowMs={nowMs}
          onRetry={actions.reloadSchedule}
        />
        <CalendarFailureBanner calendarExport={schedule.calendarExport} />
      </View>
      {/* On a wide screen the days are the headers of the grid's columns. */}
      {schedule.canShowGrid && daySwitcher}
      <ScheduleCovers nowMs={nowMs}>
        {isGrid ? (
          <WeekGrid
            key={weekStart}
            rowsByWeekday={rowsByWeekday}
            todayWeekday={todayWeekday}
            nowMs={nowMs}
            fetchedAt={fetchedAt}
            scrollToNowCount={schedule.scrollToNowCount}
            actions={actions}
          />
        ) : (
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
        )}
      </ScheduleCovers>
      {schedule.activeSheet === 'channels' && <ChannelFilterSheet onClose={closeSheet} />}
      {schedule.activeSheet === 'calendar' && (
        <WeekCalendarDialog title={calendarLabel} weekStart={weekStart} nowMs={nowMs} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
