import { useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editEntries } from '@/store/library/editEntries';
import { selectEntry } from '@/store/library/librarySelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import {
  getAiredDate,
  getCompletionDate,
  getLocalDate,
  isFutureDate,
  type PartialDate,
} from '@mitacho/core/library/completionDate';
import { type DateError, type DateFields, parseDateFields } from '@mitacho/core/library/parseDateFields';

export function useCompletionDateForm(animeIds: readonly number[], onClose: () => void) {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime();
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const singleAnimeId = animeIds.length === 1 ? animeIds[0] : undefined;
  const singleEntry = useAppSelector((state) =>
    singleAnimeId ? selectEntry(state, singleAnimeId) : undefined,
  );
  const [error, setError] = useState<DateError>();
  const [fields, setFields] = useState<DateFields>(() => {
    const date = singleEntry && getCompletionDate(singleEntry);
    return { year: String(date?.year ?? ''), month: String(date?.month ?? ''), day: String(date?.day ?? '') };
  });

  function saveDate(date: PartialDate | 'aired' | null) {
    onClose();
    const targets = animeIds.map((animeId) => ({ animeId }));
    dispatch(editEntries(targets, { type: 'completionDate', date }));
  }

  return {
    fields,
    error,
    today: getLocalDate(nowMs),
    /** The first usable air date among `animeIds`. */
    airedDate: animeIds
      .map((animeId) => metadata[animeId])
      .map((anime) => anime && getAiredDate(anime))
      .find((date) => date && !isFutureDate(date, nowMs)),
    saveDate,
    setField: (name: keyof DateFields, text: string) => {
      setFields({ ...fields, [name]: text });
      setError(undefined);
    },
    submitFields: () => {
      const result = parseDateFields(fields, Date.now());
      if ('error' in result) setError(result.error);
      else saveDate(result.date);
    },
  };
}
