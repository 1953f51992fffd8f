import { useTranslation } from 'react-i18next';

import { DateSheet } from '@/features/entry';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { moveHistoryRecord } from '@/store/library/watchHistory';
import { getPreviousDate, getUtcDate, type PartialDate } from '@mitacho/core/library/completionDate';
import type { HistoryRecord } from '@mitacho/core/library/watchHistory';

import { RecordSummary } from './RecordSummary';

interface RecordDateSheetProps {
  record: HistoryRecord;
  isToday: boolean;
  onClose: () => void;
}

export function RecordDateSheet({ record, isToday, onClose }: RecordDateSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const currentDate = getUtcDate(record.date);
  const previousDate = getPreviousDate(currentDate);
  const moveRecord = (date: PartialDate | null) => dispatch(moveHistoryRecord(record, date));
  return (
    <DateSheet
      title={t('history.dateSheet.title')}
      header={<RecordSummary record={record} />}
      animeIds={[record.animeId]}
      currentDate={currentDate}
      requiresDay={record.episodeCount > 0}
      extraOption={
        isToday
          ? undefined
          : {
              icon: 'arrow-undo-outline',
              label: t('history.dateSheet.previousDay'),
              description: formatDate(previousDate),
              onSelect: () => moveRecord(previousDate),
            }
      }
      clearOption={{ label: t('history.dateSheet.clear'), description: t('history.dateSheet.clearHint') }}
      onSave={moveRecord}
      onClose={onClose}
    />
  );
}
