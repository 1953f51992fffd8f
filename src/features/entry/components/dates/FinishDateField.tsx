import { useState } from 'react';

import { SelectField } from '@/components/controls/SelectField';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { getFinishDate } from '@mitacho/core/library/completionDate';
import { isWatchedStatus, type LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { CompletionDateSheet } from './CompletionDateSheet';

interface FinishDateFieldProps {
  entry: LibraryEntry;
  /** Undefined for the first viewing. */
  rewatchIndex?: number;
  label?: string;
}

/** In Want and Watching it shows only a date kept from an earlier finish, which the next finish would reuse. */
export function FinishDateField({ entry, rewatchIndex, label }: FinishDateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const date = getFinishDate(entry, rewatchIndex);
  if (!date && rewatchIndex === undefined && !isWatchedStatus(entry.status)) return null;
  return (
    <>
      <SelectField
        label={label ?? t(`entry.completionDate.${isWatchedStatus(entry.status) ? 'label' : 'keptLabel'}`)}
        value={date ? formatDate(date) : t('entry.date.unknown')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <CompletionDateSheet
          animeIds={[entry.animeId]}
          rewatchIndex={rewatchIndex}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
