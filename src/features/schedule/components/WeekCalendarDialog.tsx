import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntriesByAnimeId } from '@/store/library/librarySelectors';
import type { Airing } from '@mitacho/core/schedule/airings';
import { type EpisodeRow, filterLibraryRows } from '@mitacho/core/schedule/buildScheduleWeek';

import { ALARM_LEAD_MINUTES } from '../hooks/useCalendarExport';

interface WeekCalendarDialogProps {
  rows: EpisodeRow[];
  nowMs: number;
  isSharing: boolean;
  onShare: (airings: Airing[]) => Promise<void>;
  onClose: () => void;
}

export function WeekCalendarDialog({ rows, nowMs, isSharing, onShare, onClose }: WeekCalendarDialogProps) {
  const { t } = useTranslation();
  const entries = useAppSelector(selectEntriesByAnimeId);
  const airings = filterLibraryRows(rows, entries)
    .map((row) => row.airing)
    .filter((airing) => airing.startMs > nowMs);

  // The dialog stays open meanwhile: iOS cannot present the share sheet from a modal that is closing.
  const footer = airings.length > 0 && (
    <Button
      icon="alarm-outline"
      label={t('schedule.calendar.add')}
      isBusy={isSharing}
      onPress={() => void onShare(airings).then(onClose)}
    />
  );
  return (
    <BottomSheet isDialog title={t('schedule.calendar.addWeek')} footer={footer} onClose={onClose}>
      <AppText color="bodyText">
        {airings.length > 0
          ? t('schedule.calendar.weekSummary', { count: airings.length, minutes: ALARM_LEAD_MINUTES })
          : t('schedule.calendar.emptyWeek')}
      </AppText>
    </BottomSheet>
  );
}
