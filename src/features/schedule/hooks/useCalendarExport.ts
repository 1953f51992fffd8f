import useLatestCallback from 'use-latest-callback';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import type { CalendarEvent } from '@/services/calendar';
import type { Airing } from '@mitacho/core/schedule/airings';

import { useAiringTitleFormatter } from './useAiringTitleFormatter';
import { useScheduleFormatters } from './useScheduleFormatters';
import { createCalendarFile } from '../utils/createCalendarFile';
import { getEpisodeUid } from '../utils/getEpisodeUid';

export const ALARM_LEAD_MINUTES = 10;

export function useCalendarExport() {
  const { calendar, files } = useServices();
  const formatAiringTitle = useAiringTitleFormatter();
  const { formatEpisode } = useScheduleFormatters();
  const { runOperation, ...operation } = useAsyncOperation();

  const createEvent = (airing: Airing): CalendarEvent => ({
    uid: getEpisodeUid(airing),
    summary: [formatAiringTitle(airing), formatEpisode(airing)].filter(Boolean).join(' '),
    location: airing.channel,
    startMs: airing.startMs,
    endMs: airing.endMs,
    alarmLeadMinutes: ALARM_LEAD_MINUTES,
  });
  const shareAirings = (airings: Airing[]) =>
    runOperation(() => files.shareFile(createCalendarFile(airings.map(createEvent), Date.now())));
  const addAiring = useLatestCallback((airing: Airing) => {
    if (calendar) void runOperation(() => calendar.openEventDialog(createEvent(airing)));
    else void shareAirings([airing]);
  });

  return { ...operation, hasEventDialog: calendar !== null, addAiring, shareAirings };
}
