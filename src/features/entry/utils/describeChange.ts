import type { TFunction } from 'i18next';

import type { RecentChange } from '@/store/undo/recentChangesSlice';
import { type EntryChange, isWatchedStatus } from '@mitacho/core/library/libraryEntry';
import { countFinishedRewatches, getCurrentProgress } from '@mitacho/core/library/progress';
import { findReplacedValue } from '@mitacho/core/library/revertSyncChange';

function describeStatus(t: TFunction, { previousEntry, entry }: EntryChange): string {
  const status = entry.inactiveReason
    ? t(`common.inactiveReason.${entry.inactiveReason}`)
    : t(`common.status.${entry.status}`);
  return t(previousEntry ? 'entry.toast.moved' : 'entry.toast.added', { status });
}

function describeProgress(t: TFunction, change: EntryChange): string {
  const { previousEntry, entry } = change;
  if (previousEntry?.status !== entry.status || previousEntry.inactiveReason !== entry.inactiveReason)
    return describeStatus(t, change);
  if (countFinishedRewatches(entry) > countFinishedRewatches(previousEntry))
    return t('undo.change.rewatchEnd.finished');
  return t('entry.toast.progress', { watchedEpisodes: getCurrentProgress(entry, null) });
}

function describeSyncChange(t: TFunction, { previousEntry, entry }: EntryChange): string {
  const replacedValue = previousEntry && findReplacedValue(previousEntry, entry);
  if (!replacedValue) return '';
  if (replacedValue !== 'progress') return t(`undo.change.sync.${replacedValue}`);
  if (isWatchedStatus(entry.status)) return t('undo.change.sync.rewatch');
  return isWatchedStatus(previousEntry.status)
    ? t('undo.change.sync.status', { status: t(`common.status.${previousEntry.status}`) })
    : t('undo.change.sync.progress', { watchedEpisodes: previousEntry.watchedEpisodes });
}

/** The text of a change in the toast and in Recent changes. */
export function describeChange(t: TFunction, { edit, changes: [change] }: RecentChange): string {
  if (!change) return '';
  switch (edit.type) {
    case 'status':
    case 'inactiveReason':
      return describeStatus(t, change);
    case 'progress':
      return describeProgress(t, change);
    case 'sync':
      return describeSyncChange(t, change);
    case 'remove':
      return t('entry.toast.removed');
    case 'completionDate':
      return t('entry.toast.completionDate');
    case 'score':
      return edit.userScore === null
        ? t('undo.change.scoreCleared')
        : t('undo.change.score', { score: edit.userScore });
    case 'rewatchEnd':
      return t(`undo.change.rewatchEnd.${edit.state}`);
    case 'episodeDate':
    case 'startDate':
    case 'rewatch':
    case 'rewatchCount':
    case 'topRank':
    case 'note':
    case 'tags':
      return t(`undo.change.${edit.type}`);
  }
}
