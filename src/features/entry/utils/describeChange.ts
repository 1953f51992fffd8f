import type { TFunction } from 'i18next';

import type { RecentChange } from '@/store/undo/recentChangesSlice';
import type { EntryChange } from '@mitacho/core/library/libraryEntry';
import { countFinishedRewatches, getCurrentProgress } from '@mitacho/core/library/progress';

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

/** The text of a change in the toast and in Recent changes. */
export function describeChange(t: TFunction, { edit, changes: [change] }: RecentChange): string {
  if (!change) return '';
  switch (edit.type) {
    case 'status':
    case 'inactiveReason':
      return describeStatus(t, change);
    case 'progress':
      return describeProgress(t, change);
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
