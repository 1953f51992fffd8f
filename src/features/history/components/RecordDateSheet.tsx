import { useState } from 'react';

import { DateSheet } from '@/features/entry';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { moveHistoryRecord } from '@/store/library/watchHistory';
import { getPreviousDate, getUtcDate, type PartialDate } from '@mitacho/core/library/completionDate';
import { extractEpisode, type HistoryRecord } from '@mitacho/core/library/watchHistory';

import { EpisodePicker } from './EpisodePicker';
import { RecordSummary } from './RecordSummary';

interface RecordDateSheetProps {
  record: HistoryRecord;
  isToday: boolean;
  onClose: () => void;
}

export function RecordDateSheet({ record, isToday, onClose }: RecordDateSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [episode, setEpisode] = useState<number | 'all'>('all');
  const movedRecord = episode === 'all' ? record : extractEpisode(record, episode);
  const currentDate = getUtcDate(record.date);
  const previousDate = getPreviousDate(currentDate);
  const moveRecord = (date: PartialDate | null) => dispatch(moveHistoryRecord(movedRecord, date));
  return (
    <DateSheet
      title={t('history.dateSheet.title')}
      header={
        <>
          <RecordSummary record={record} />
          {record.episodeCount > 1 && <EpisodePicker record={record} value={episode} onChange={setEpisode} />}
        </>
      }
      animeIds={[record.animeId]}
      currentDate={currentDate}
      requiresDay={record.episodeCount > 0}
      extraDate={
        isToday
          ? undefined
          : { icon: 'arrow-undo-outline', label: t('history.dateSheet.previousDay'), date: previousDate }
      }
      clearOption={{ label: t('history.dateSheet.clear'), description: t('history.dateSheet.clearHint') }}
      onSave={moveRecord}
      onClose={onClose}
    />
  );
}
