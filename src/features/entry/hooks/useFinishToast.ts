import { isEqual } from 'es-toolkit/predicate/isEqual';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { editEntries } from '@/store/library/editEntries';
import { overlayOpened } from '@/store/library/entryEditorSlice';
import type { RecentChange } from '@/store/undo/recentChangesSlice';
import { getFinishDate, getLocalDate } from '@mitacho/core/library/completionDate';
import { type EntryChange, isWatchedStatus } from '@mitacho/core/library/libraryEntry';

import { useEntryEditor } from './useEntryEditor';
import { findFinish } from '../utils/findFinish';

/** Returns what the toast adds to a change that finished titles. Each member is undefined when it does not apply. */
export function useFinishToast({ edit, changes, changedAt }: RecentChange, firstChange: EntryChange) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatShortDate } = useFormatters();
  const { episodesTotal } = useEntryEditor({ animeId: firstChange.entry.animeId });
  const finish = changes.length === 1 ? findFinish(edit, firstChange) : undefined;
  const finishDate = finish && getFinishDate(firstChange.entry, finish.rewatchIndex);
  const today = getLocalDate(Date.parse(changedAt));
  const keptDateTargets = changes
    .filter((change) => findFinish(edit, change)?.hasKeptDate && !isEqual(getFinishDate(change.entry), today))
    .map(({ entry }) => ({ animeId: entry.animeId }));

  function describeFinish(date: string) {
    return episodesTotal === null
      ? t('entry.toast.finished', { date })
      : t('entry.toast.finishedWithTotal', { date, total: episodesTotal });
  }
  function openDateSheet() {
    const animeIds = changes.map(({ entry }) => entry.animeId);
    dispatch(overlayOpened({ type: 'completionDate', animeIds, rewatchIndex: finish?.rewatchIndex }));
  }
  const replaceKeptDates = () =>
    dispatch(editEntries(keptDateTargets, { type: 'completionDate', date: today }));

  return {
    summary: finishDate ? describeFinish(formatShortDate(finishDate)) : undefined,
    openDateSheet:
      finish || (edit.type === 'status' && isWatchedStatus(edit.status)) ? openDateSheet : undefined,
    replaceKeptDates: keptDateTargets.length > 0 ? replaceKeptDates : undefined,
  };
}
