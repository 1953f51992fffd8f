import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { createBackupFile, formatBackupJson } from '@mitacho/core/backup/backupFile';
import { formatMalXml } from '@mitacho/core/backup/mal/formatMalXml';
import type { LibraryFileFormat } from '@mitacho/core/backup/planImport';

import { backupExported } from './backupSlice';
import { selectEntries } from '../library/librarySelectors';
import { selectMetadataByAnimeId } from '../metadata/metadataSelectors';
import type { AppThunk } from '../storeTypes';

const FILE_DATE_FORMAT = 'YYYY-MM-DD';

function shareBackup(t: TFunction): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const backupFile = createBackupFile(selectEntries(getState()), Date.now());
    await files.shareFile({
      name: `mitacho-backup-${dayjs().format(FILE_DATE_FORMAT)}.json`,
      mimeType: 'application/json',
      contents: formatBackupJson(backupFile),
    });
    if (await files.confirmFileSaved(t)) dispatch(backupExported(backupFile.exportedAt));
  };
}

function shareMalList(shouldOverwrite: boolean): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { files }) => {
    await files.shareFile({
      name: `mitacho-myanimelist-${dayjs().format(FILE_DATE_FORMAT)}.xml`,
      mimeType: 'application/xml',
      contents: formatMalXml(selectEntries(getState()), selectMetadataByAnimeId(getState()), {
        shouldOverwrite,
      }),
    });
  };
}

/** `shouldOverwrite` tells MyAnimeList to overwrite the titles that its list already has. */
export function shareLibraryFile(
  format: LibraryFileFormat,
  t: TFunction,
  shouldOverwrite = false,
): AppThunk<Promise<void>> {
  return format === 'json' ? shareBackup(t) : shareMalList(shouldOverwrite);
}
