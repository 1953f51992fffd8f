import { uniqBy } from 'es-toolkit/array/uniqBy';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { GroupLabel } from '@/components/SectionHeading';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { joinParts, useScheduleFormatters } from '@/features/schedule';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import {
  allTitlesSwitched,
  leadTimeSelected,
  remindersSwitched,
  titleReminderSwitched,
} from '@/store/schedule/remindersSlice';
import { selectViewerSchedule } from '@/store/schedule/scheduleSelectors';
import { spacing } from '@/theme';
import {
  isTitleReminderOn,
  listPossibleReminders,
  type Reminder,
} from '@mitacho/core/schedule/planReminders';

import { AccessBanner } from './AccessBanner';
import { SwitchRow } from './SwitchRow';
import { useNotificationAccess } from '../hooks/useNotificationAccess';

const LEAD_MINUTES_OPTIONS = [0, 5, 10, 30, 60];

export function RemindersSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isEnabled, leadMinutes } = useAppSelector((state) => state.reminders);
  const access = useNotificationAccess(isEnabled);
  return (
    <BottomSheet title={t('reminders.title')} onClose={onClose}>
      <SwitchRow
        label={t('reminders.mainSwitch')}
        description={t('reminders.mainSwitchHint')}
        isOn={isEnabled}
        onChange={(isOn) => access.applySwitch(isOn, remindersSwitched(isOn))}
      />
      <AccessBanner access={access} />
      {isEnabled && (
        <>
          <View style={styles.section}>
            <GroupLabel title={t('reminders.leadTime')} />
            <ChipGroup role="radiogroup" aria-label={t('reminders.leadTime')}>
              {LEAD_MINUTES_OPTIONS.map((minutes) => (
                <Chip
                  key={minutes}
                  role="radio"
                  label={minutes === 0 ? t('reminders.atStart') : t('reminders.minutesBefore', { minutes })}
                  isSelected={minutes === leadMinutes}
                  onPress={() => dispatch(leadTimeSelected(minutes))}
                />
              ))}
            </ChipGroup>
          </View>
          <TitleSwitches />
        </>
      )}
    </BottomSheet>
  );
}

function TitleSwitches() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatTitle = useTitleFormatter();
  const { formatDate, formatEpisode, formatLocalTime, formatZonedTime } = useScheduleFormatters();
  const nowMs = useCurrentTime();
  const settings = useAppSelector((state) => state.reminders);
  const schedule = useAppSelector(selectViewerSchedule);
  const nextReminders = uniqBy(
    listPossibleReminders(schedule, settings.leadMinutes, nowMs),
    ({ animeId }) => animeId,
  );

  function describeReminder(reminder: Reminder): string {
    if (reminder.type === 'premiere')
      return t('reminders.notification.premiere', { date: formatDate(reminder.date) });
    const { airing } = reminder;
    return joinParts([
      formatEpisode(airing),
      formatLocalTime(airing) ?? formatZonedTime(airing, nowMs),
      airing.channel,
    ]);
  }

  return (
    <View style={styles.section}>
      <GroupLabel title={t('reminders.titles')} />
      <SwitchRow
        label={t('reminders.allTitles')}
        description={t('reminders.allTitlesHint')}
        isOn={settings.isOnByDefault}
        onChange={(isOn) => dispatch(allTitlesSwitched(isOn))}
      />
      {nextReminders.map((reminder) => {
        const { animeId } = reminder;
        return (
          <SwitchRow
            key={animeId}
            label={formatTitle(animeId, schedule.metadata[animeId])}
            description={describeReminder(reminder)}
            isOn={isTitleReminderOn(settings, animeId)}
            onChange={(isOn) => dispatch(titleReminderSwitched({ animeId, isOn }))}
          />
        );
      })}
      <AppText variant="caption" color="secondaryText">
        {t(nextReminders.length > 0 ? 'reminders.limitHint' : 'reminders.empty')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
