import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { reminderSchedulingSettled } from '@/store/schedule/reminderStatusSlice';
import { selectViewerSchedule } from '@/store/schedule/scheduleSelectors';
import { planReminders } from '@mitacho/core/schedule/planReminders';

import { useScheduleFormatters } from './useScheduleFormatters';
import { createReminderNotifications } from '../utils/createReminderNotifications';

/** Planning reads the whole library, so it runs after an edit has been painted. */
const SCHEDULING_DELAY_MS = 400;

/** Keeps the system's pending notifications equal to the reminder plan, and opens the title of a tapped one. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const openDetail = useLatestCallback(useOpenDetail());
  const formatTitle = useTitleFormatter();
  const formatters = useScheduleFormatters();
  const settings = useAppSelector((state) => state.reminders);
  const schedule = useAppSelector((state) =>
    state.reminders.isEnabled ? selectViewerSchedule(state) : null,
  );
  const appliedPlanRef = useRef<string>(undefined);

  const applyPlan = useLatestCallback(async () => {
    if (!notifications) return;
    const plan =
      schedule &&
      createReminderNotifications(planReminders(schedule, settings, Date.now()), {
        ...formatters,
        t,
        formatTitle: (animeId) => formatTitle(animeId, schedule.metadata[animeId]),
      });
    const serializedPlan = JSON.stringify(plan);
    if (serializedPlan === appliedPlanRef.current) return;
    appliedPlanRef.current = serializedPlan;
    let hasSchedulingFailed = false;
    try {
      await (plan
        ? notifications.replaceNotifications(plan, t('reminders.title'))
        : notifications.clearNotifications());
    } catch {
      hasSchedulingFailed = true;
      appliedPlanRef.current = undefined;
    }
    if (plan) dispatch(reminderSchedulingSettled({ hasSchedulingFailed }));
  });

  useEffect(() => {
    const timer = setTimeout(() => void applyPlan(), SCHEDULING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [applyPlan, formatTitle, formatters, schedule, settings]);

  useEffect(() => {
    // Timers stop in the background, and a permission can change there, so both transitions apply the plan.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') appliedPlanRef.current = undefined;
      void applyPlan();
    });
    return () => subscription.remove();
  }, [applyPlan]);

  useEffect(() => notifications?.subscribeToTaps(openDetail), [notifications, openDetail]);
}
