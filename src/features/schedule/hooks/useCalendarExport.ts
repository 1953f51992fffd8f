import { useCallback } from 'react';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import type { Airing } from '@mitacho/core/schedule/airings';

import { useAiringTitleFormatter } from './useAiringTitleFormatter';
import { useScheduleFormatters } from './useScheduleFormatters';
import { createCalendarFile } from '../utils/createCalendarFile';

export const ALARM_LEAD_MINUTES = 10;

export function useCalendarExport() {
  const { files } = useServices();
  const formatAiringTitle = useAiringTitleFormatter();
  const { formatEpisode } = useScheduleFormatters();
  const { runOperation, ...operation } = useAsyncOperation();

  const shareAirings = useCallback(
    (airings: Airing[]) =>
      runOperation(() => {
        const events = airings.map((airing) => ({
          uid: `mitacho-${airing.animeId ?? encodeURIComponent(airing.title)}-${airing.episodeNumber ?? 0}-${airing.startMs}`,
          summary: [formatAiringTitle(airing), formatEpisode(airing)].filter(Boolean).join(' '),
          location: airing.channel,
          startMs: airing.startMs,
          endMs: airing.endMs,
          alarmLeadMinutes: ALARM_LEAD_MINUTES,
        }));
        return files.shareFile(createCalendarFile(events, Date.now()));
      }),
    [files, formatAiringTitle, formatEpisode, runOperation],
  );

  return { ...operation, shareAirings };
}
