import { useCallback, useRef, useState } from 'react';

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
  const [phase, setPhase] = useState<'idle' | 'sharing' | 'failed'>('idle');
  // A second tap can arrive before `phase` has rendered, and a second share sheet would be rejected.
  const isSharingRef = useRef(false);

  const shareAirings = useCallback(
    async (airings: Airing[]) => {
      if (isSharingRef.current) return;
      isSharingRef.current = true;
      setPhase('sharing');
      try {
        const events = airings.map((airing) => ({
          uid: `mitacho-${airing.animeId ?? encodeURIComponent(airing.title)}-${airing.episodeNumber ?? 0}-${airing.startMs}`,
          summary: [formatAiringTitle(airing), formatEpisode(airing)].filter(Boolean).join(' '),
          location: airing.channel,
          startMs: airing.startMs,
          endMs: airing.endMs,
          alarmLeadMinutes: ALARM_LEAD_MINUTES,
        }));
        await files.shareFile(createCalendarFile(events, Date.now()));
        setPhase('idle');
      } catch {
        setPhase('failed');
      }
      isSharingRef.current = false;
    },
    [files, formatAiringTitle, formatEpisode],
  );

  return { phase, shareAirings, dismissFailure: () => setPhase('idle') };
}
