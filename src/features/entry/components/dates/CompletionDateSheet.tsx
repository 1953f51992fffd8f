import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { editEntries } from '@/store/library/editEntries';
import { selectEntry } from '@/store/library/librarySelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import {
  getAiredDate,
  getFinishDate,
  isFutureDate,
  type PartialDate,
} from '@mitacho/core/library/completionDate';

import { DateSheet } from './DateSheet';

interface CompletionDateSheetProps {
  animeIds: readonly number[];
  /** Undefined for the first viewing. */
  rewatchIndex?: number;
  onClose: () => void;
}

export function CompletionDateSheet({ animeIds, rewatchIndex, onClose }: CompletionDateSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const nowMs = useCurrentTime();
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const singleAnimeId = animeIds.length === 1 ? animeIds[0] : undefined;
  const singleEntry = useAppSelector((state) =>
    singleAnimeId ? selectEntry(state, singleAnimeId) : undefined,
  );
  const airedDate = (rewatchIndex === undefined ? animeIds : [])
    .map((animeId) => metadata[animeId])
    .map((anime) => anime && getAiredDate(anime))
    .find((date) => date && !isFutureDate(date, nowMs));

  function saveDate(date: PartialDate | 'aired' | null) {
    const targets = animeIds.map((animeId) => ({ animeId }));
    dispatch(editEntries(targets, { type: 'completionDate', date, rewatchIndex }));
  }

  return (
    <DateSheet
      title={t('entry.completionDate.label')}
      animeIds={animeIds}
      currentDate={singleEntry && getFinishDate(singleEntry, rewatchIndex)}
      extraOption={
        airedDate && {
          icon: 'tv-outline',
          label: t('entry.date.aired'),
          description: singleEntry ? formatDate(airedDate) : t('entry.completionDate.airedPerTitle'),
          onSelect: () => saveDate('aired'),
        }
      }
      clearOption={{ label: t('entry.date.unknown'), description: t('entry.completionDate.unknownHint') }}
      onSave={saveDate}
      onClose={onClose}
    />
  );
}
