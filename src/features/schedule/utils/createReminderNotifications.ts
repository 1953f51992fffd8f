import type { TFunction } from 'i18next';

import type { LocalNotification } from '@/services/NotificationService';
import type { Reminder } from '@mitacho/core/schedule/planReminders';

import { type createScheduleFormatters, joinParts } from './createScheduleFormatters';
import { getEpisodeUid } from './getEpisodeUid';

interface ReminderFormatters extends ReturnType<typeof createScheduleFormatters> {
  t: TFunction;
  formatTitle: (animeId: number) => string;
}

export function createReminderNotifications(
  reminders: Reminder[],
  formatters: ReminderFormatters,
): LocalNotification[] {
  const { t, formatTitle, formatCountdown, formatDate, formatEpisode, formatLocalTime, formatZonedTime } =
    formatters;
  const lastEpisodeReminder = reminders.filter(({ type }) => type === 'episode').at(-1);

  return reminders.map((reminder) => {
    const { animeId, triggerMs } = reminder;
    const notification = { animeId, triggerMs, title: formatTitle(animeId) };
    if (reminder.type === 'premiere')
      return {
        ...notification,
        id: `mitacho-${animeId}-premiere-${triggerMs}`,
        body: t('reminders.notification.premiere', { date: formatDate(reminder.date) }),
      };

    const { airing } = reminder;
    const body = joinParts([
      airing.isFirstEpisode && t('schedule.badge.firstEpisode'),
      airing.isFinalEpisode && t('schedule.badge.finalEpisode'),
      formatEpisode(airing),
      formatCountdown(airing, triggerMs) ?? t('reminders.notification.startingNow'),
      formatLocalTime(airing) ?? formatZonedTime(airing, triggerMs),
      airing.channel,
      // The app runs no background task, so only opening it schedules later episodes.
      reminder === lastEpisodeReminder && t('reminders.notification.renewal'),
    ]);
    return { ...notification, id: `${getEpisodeUid(airing)}-${triggerMs}`, body };
  });
}
