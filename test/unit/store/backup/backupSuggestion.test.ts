import { range } from 'es-toolkit';

import { selectIsBackupSuggested } from '@/store/backup/backupSelectors';
import { backupExported, backupSuggestionDismissed } from '@/store/backup/backupSlice';
import { entriesEdited } from '@/store/library/entriesSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';

import { createStoreWithEntries, NOW } from './importHelpers';
import { buildEntry } from '../../../fakes/builders';

test.each([
  ['an export', backupExported(NOW)],
  ['a dismissal', backupSuggestionDismissed()],
  ['turning on cloud sync', settingsChanged({ storageMode: 'cloud' })],
  ['removing the twentieth title', entriesEdited([buildEntry(20, { deleted: true })])],
])('the suggestion for a local library of 20 titles ends after %s', (_name, action) => {
  const store = createStoreWithEntries(range(1, 21).map((animeId) => buildEntry(animeId)));
  expect(selectIsBackupSuggested(store.getState())).toBe(true);
  store.dispatch(action);
  expect(selectIsBackupSuggested(store.getState())).toBe(false);
});
